import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { getPhotoId, type PhotoReference, PHOTOS } from '@/domain/photo';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import type { Caller } from '@/functions/src/core/operation';
import { getReference, type Writer } from '@/functions/src/core/records';

/** Reads the caller's unattached uploads, without their content. Call it before the transaction's writes. */
export async function readUploads(
  transaction: Transaction,
  dependencies: ServerDependencies,
  caller: Caller,
  photoUrls: string[],
): Promise<PhotoReference[]> {
  if (photoUrls.length === 0) return [];
  const references = photoUrls.map((url) => getReference(dependencies, PHOTOS, getPhotoId(url)));
  const snapshots = await transaction.getAll(...references, {
    fieldMask: ['userId', 'parentId', 'thumbnail'],
  });
  return snapshots.map((snapshot) => {
    const photo = snapshot.data();
    if (photo?.userId !== caller.user.id || photo.parentId !== null) {
      throw new AppError(
        'photoNotFound',
        `${snapshot.ref.path} is not an unattached upload of the caller.`,
      );
    }
    return { url: snapshot.ref.path, thumbnail: photo.thumbnail };
  });
}

/** Makes the photos permanent, and readable by whoever may read `parent`. */
export function attachPhotos<T>(
  transaction: Transaction,
  dependencies: ServerDependencies,
  photos: PhotoReference[],
  parent: DocumentReference<T>,
): void {
  for (const { url } of photos) {
    transaction.update(getReference(dependencies, PHOTOS, getPhotoId(url)), {
      parentCollection: parent.parent.id,
      parentId: parent.id,
      deleteAt: null,
    });
  }
}

export function deletePhoto(
  writer: Writer,
  dependencies: ServerDependencies,
  photoUrl: string | null,
): void {
  if (photoUrl) writer.delete(getReference(dependencies, PHOTOS, getPhotoId(photoUrl)));
}

/** Sets, keeps or removes the single photo of `parent`. It reads, then writes: call it after the other reads. */
export async function replacePhoto<T>(
  transaction: Transaction,
  dependencies: ServerDependencies,
  caller: Caller,
  {
    parent,
    currentPhoto,
    nextUrl,
  }: { parent: DocumentReference<T>; currentPhoto: PhotoReference | null; nextUrl: string | null },
): Promise<PhotoReference | null> {
  if (currentPhoto?.url === nextUrl) return currentPhoto;
  const uploads = await readUploads(transaction, dependencies, caller, nextUrl ? [nextUrl] : []);
  attachPhotos(transaction, dependencies, uploads, parent);
  deletePhoto(transaction, dependencies, currentPhoto?.url ?? null);
  return uploads[0] ?? null;
}
