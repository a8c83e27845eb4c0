import type { Draft } from '@/domain/draft';
import type { PhotoContent } from '@/domain/photo';

import type { AccountStorage } from './accountStorage';

export interface DraftStorage {
  /** Oldest first. */
  readDrafts(): Promise<Draft[]>;
  readPhotos(draftId: string): Promise<PhotoContent[]>;
  writeDraft(draft: Draft, photos?: PhotoContent[]): Promise<void>;
  removeDraft(draftId: string): Promise<void>;
}

const KEY_PREFIX = 'draft.';

/** A draft is one JSON value, and its photos one file with the same key. A draft never exists without its photos. */
export function createDraftStorage({ values, files }: AccountStorage): DraftStorage {
  return {
    async readDrafts() {
      const keys = (await values.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
      const jsonTexts = await Promise.all(keys.map((key) => values.getItem(key)));
      return jsonTexts
        .flatMap((json) => (json === null ? [] : [JSON.parse(json) as Draft]))
        .sort((left, right) => left.createdAt - right.createdAt);
    },
    readPhotos: async (draftId) =>
      JSON.parse((await files.getItem(KEY_PREFIX + draftId)) ?? '[]') as PhotoContent[],
    async writeDraft(draft, photos) {
      if (photos) await files.setItem(KEY_PREFIX + draft.id, JSON.stringify(photos));
      await values.setItem(KEY_PREFIX + draft.id, JSON.stringify(draft));
    },
    async removeDraft(draftId) {
      await values.removeItem(KEY_PREFIX + draftId);
      await files.removeItem(KEY_PREFIX + draftId);
    },
  };
}
