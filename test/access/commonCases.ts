import type { Collection, StoredRecord } from '@/domain/collection';
import { PHOTOS } from '@/domain/photo';
import { buildPhoto } from '@/test/factories/photos';

import type { CollectionCase } from './types';

/** A collection that no client reads, not even the user whom a document names. */
export function createServerOnlyCase(collection: Collection<StoredRecord>): CollectionCase {
  return {
    collection,
    readers: [],
    createRecord: ({ server, complex, users }) =>
      server.database.putRecord(collection, {
        id: users.approved.id,
        userId: users.approved.id,
        complexId: complex.id,
      }),
    listFields: ['userId', 'complexId'],
  };
}

/** A photo that is attached to the record of `parentCase`, and so has the same readers. */
export function createPhotoCase(parentCase: CollectionCase): CollectionCase {
  const { collection, readers, createRecord } = parentCase;
  return {
    description: `attached to one of ${collection.name}`,
    collection: PHOTOS,
    readers,
    async createRecord(fixture) {
      const { id } = await createRecord(fixture);
      const photo = buildPhoto(fixture.users.approved.id, { collection, id });
      return fixture.server.database.putRecord(PHOTOS, photo);
    },
    listFields: null,
  };
}
