import type { Collection, StoredRecord } from '@/domain/collection';
import type { Photo, PhotoContent } from '@/domain/photo';

import { createRandomId } from './core';

/** Bytes with a JPEG signature, which is all that the server checks. */
export function buildJpeg(byteCount = 300): string {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), Buffer.alloc(byteCount - 3, 1)]).toString(
    'base64',
  );
}

export function buildPhotoContent(): PhotoContent {
  return { content: buildJpeg(3000), thumbnail: buildJpeg() };
}

/** An upload of `userId`, attached to `parent` when that is given. */
export function buildPhoto(
  userId: string,
  parent?: { collection: Collection<StoredRecord>; id: string },
): Photo {
  return {
    ...buildPhotoContent(),
    id: createRandomId(),
    userId,
    parentCollection: parent?.collection.name ?? null,
    parentId: parent?.id ?? null,
    deleteAt: null,
  };
}
