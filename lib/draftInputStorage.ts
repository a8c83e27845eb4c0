import { DRAFT_VERSION, type Draft } from '@/domain/draft';

import type { AccountStorage } from './accountStorage';

/** The input of a form that has not been sent. The photos are a file of their own, which typing does not rewrite. */
interface DraftInputStorage<Fields, Photos> {
  readInput(): Promise<{ fields: Fields | null; photos: Photos | null }>;
  writeFields(fields: Fields): Promise<void>;
  writePhotos(photos: Photos): Promise<void>;
  removeInput(): Promise<void>;
}

const KEY_PREFIXES: Record<Draft['kind'], string> = {
  request: 'unfinishedRequest.',
  readings: 'unfinishedReadings.',
};

export function createDraftInputStorage<Fields, Photos>(
  { values, files }: AccountStorage,
  kind: Draft['kind'],
  apartmentId: string,
): DraftInputStorage<Fields, Photos> {
  const key = KEY_PREFIXES[kind] + apartmentId;
  return {
    async readInput() {
      const [fieldsJson, photosJson] = await Promise.all([values.getItem(key), files.getItem(key)]);
      return {
        fields: fieldsJson ? (JSON.parse(fieldsJson) as { fields: Fields }).fields : null,
        photos: photosJson ? (JSON.parse(photosJson) as Photos) : null,
      };
    },
    writeFields: (fields) =>
      values.setItem(key, JSON.stringify({ version: DRAFT_VERSION, fields })),
    writePhotos: (photos) => files.setItem(key, JSON.stringify(photos)),
    async removeInput() {
      await Promise.all([values.removeItem(key), files.removeItem(key)]);
    },
  };
}

export async function removeApartmentInput(
  storage: AccountStorage,
  apartmentId: string,
): Promise<void> {
  await createDraftInputStorage(storage, 'request', apartmentId).removeInput();
  await createDraftInputStorage(storage, 'readings', apartmentId).removeInput();
}
