import { defineCollection } from './collection';

export const MAXIMUM_PHOTO_BYTES = 700_000;
export const MAXIMUM_THUMBNAIL_BYTES = 8_000;

/** A JPEG and its thumbnail, both in base64. */
export interface PhotoContent {
  content: string;
  thumbnail: string;
}

/** An uploaded photo: its document path and its thumbnail. */
export interface PhotoReference {
  url: string;
  thumbnail: string;
}

export interface Photo extends PhotoContent {
  id: string;
  userId: string;
  /** Whoever may read the parent record may read the photo. Null until the photo is attached. */
  parentCollection: string | null;
  parentId: string | null;
  /** The TTL field. Null once the photo is attached. */
  deleteAt: Date | null;
}

export const PHOTOS = defineCollection<Photo>('photos');

export function getPhotoUrl(photoId: string): string {
  return `${PHOTOS.name}/${photoId}`;
}

export function getPhotoId(photoUrl: string): string {
  return photoUrl.slice(PHOTOS.name.length + 1);
}

/** From the two fields in which a record stores its one photo. */
export function getPhotoReference(
  url: string | null,
  thumbnail: string | null,
): PhotoReference | null {
  return url && thumbnail ? { url, thumbnail } : null;
}

export function getBase64Length(byteCount: number): number {
  return Math.ceil(byteCount / 3) * 4;
}
