import { EMPTY_REQUEST_FORM, type RequestFormValues } from '@/app/shared/requests/RequestFields';
import { DRAFT_VERSION } from '@/domain/draft';
import type { PhotoContent } from '@/domain/photo';
import { MAXIMUM_REQUEST_PHOTO_COUNT } from '@/domain/request';
import type { AccountStorage } from '@/lib/accountStorage';

import type { ResidentRequestValues } from './RequestForm';

interface StoredFields {
  version: typeof DRAFT_VERSION;
  fields: RequestFormValues;
}

export interface UnfinishedRequestStore {
  /** Adds `recoveredPhotos` to what was stored. */
  readValues(recoveredPhotos: PhotoContent[]): Promise<ResidentRequestValues>;
  writeValues(values: ResidentRequestValues, fieldName: string | undefined): Promise<void>;
  clearValues(): Promise<void>;
}

/** One apartment's half-typed request. The photos are a file of their own, which typing does not rewrite. */
export function createUnfinishedRequestStore(
  { values, files }: AccountStorage,
  apartmentId: string,
): UnfinishedRequestStore {
  const key = `unfinishedRequest.${apartmentId}`;
  return {
    async readValues(recoveredPhotos) {
      const [fieldsJson, photosJson] = await Promise.all([values.getItem(key), files.getItem(key)]);
      const fields = fieldsJson
        ? (JSON.parse(fieldsJson) as StoredFields).fields
        : EMPTY_REQUEST_FORM;
      const storedPhotos = JSON.parse(photosJson ?? '[]') as PhotoContent[];
      const photos = [...storedPhotos, ...recoveredPhotos].slice(0, MAXIMUM_REQUEST_PHOTO_COUNT);
      if (recoveredPhotos.length > 0) await files.setItem(key, JSON.stringify(photos));
      return { ...fields, photos };
    },
    writeValues: ({ photos, ...fields }, fieldName) =>
      fieldName === 'photos'
        ? files.setItem(key, JSON.stringify(photos))
        : values.setItem(
            key,
            JSON.stringify({ version: DRAFT_VERSION, fields } satisfies StoredFields),
          ),
    async clearValues() {
      await Promise.all([values.removeItem(key), files.removeItem(key)]);
    },
  };
}
