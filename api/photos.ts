import { uploadPhotoContract } from '@/domain/operations/photos';
import { getPhotoId, type PhotoContent, type PhotoReference, PHOTOS } from '@/domain/photo';
import type { RemoteData } from '@/domain/remoteData';
import { MINUTE_MS } from '@/domain/time';
import type { Backend } from '@/lib/backend';

import { callOperation } from './core/operations';
import { useRemoteData } from './core/queries';

/** A photo in a form: one just picked, or one that the record already has. */
export type FormPhoto = PhotoContent | PhotoReference;

/**
 * Uploads the photos that have no path yet, under keys derived from the parent mutation's key. They go
 * one at a time: sharing a slow connection, all of them would run into the timeout of a call.
 */
export async function uploadPhotos(
  backend: Backend,
  photos: FormPhoto[],
  idempotencyKey: string,
): Promise<string[]> {
  const photoUrls: string[] = [];
  for (const [index, photo] of photos.entries()) {
    const { photoUrl } =
      'url' in photo
        ? { photoUrl: photo.url }
        : await callOperation(backend, uploadPhotoContract, photo, `${idempotencyKey}-${index}`);
    photoUrls.push(photoUrl);
  }
  return photoUrls;
}

/** The full-size JPEG in base64. It is too large for the stored cache, so it stays in memory. */
export function usePhotoContent(photo: FormPhoto): RemoteData<string> {
  const photoUrl = 'url' in photo ? photo.url : null;
  const remote = useRemoteData({
    queryKey: ['photos', photoUrl],
    enabled: photoUrl !== null,
    staleTime: Infinity,
    gcTime: MINUTE_MS,
    meta: { isPersisted: false },
    fetchData: async (backend) =>
      (await backend.getRecord(PHOTOS, getPhotoId(photoUrl ?? ''))).content,
  });
  return 'content' in photo ? { ...remote, data: photo.content, error: null } : remote;
}
