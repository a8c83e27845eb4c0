import { defineCollection } from './collection';
import { getPhotoReference, type PhotoReference } from './photo';
import type { Instant } from './time';

export interface Post {
  id: string;
  complexId: string;
  title: string;
  body: string;
  isAlert: boolean;
  alertEndsAt: Instant | null;
  /** `getPinnedUntil` of the two fields above, stored so that one query finds the pinned alerts. */
  pinnedUntil: Instant;
  imageUrl: string | null;
  thumbnail: string | null;
  publishedAt: Instant;
  authorId: string;
}

interface PostRead {
  id: string;
  postId: string;
  userId: string;
  complexId: string;
  /** Copied from the post, so that the marks of a page can be read together with the page. */
  publishedAt: Instant;
  isAlert: boolean;
  readAt: Instant;
}

export const POSTS = defineCollection<Post>('posts');
export const POST_READS = defineCollection<PostRead>('postReads');

export function getPinnedUntil({
  isAlert,
  alertEndsAt,
}: Pick<Post, 'isAlert' | 'alertEndsAt'>): Instant {
  return isAlert ? (alertEndsAt ?? Number.MAX_SAFE_INTEGER) : 0;
}

export function isPinned(post: Post, now: Instant): boolean {
  return post.pinnedUntil > now;
}

export function getPostImage({ imageUrl, thumbnail }: Post): PhotoReference | null {
  return getPhotoReference(imageUrl, thumbnail);
}
