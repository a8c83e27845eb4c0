import { TEST_START_TIME } from '@/dev/services/environment';
import type { Complex } from '@/domain/complex';
import { getPinnedUntil, type Post } from '@/domain/post';

import { createRandomId } from './core';

export function buildPost(complex: Complex, fields: Partial<Post> = {}): Post {
  const post = {
    id: createRandomId(),
    complexId: complex.id,
    title: 'The skating rink is open',
    body: 'Every day until 21:00 in the north yard.',
    isAlert: false,
    alertEndsAt: null,
    imageUrl: null,
    thumbnail: null,
    publishedAt: TEST_START_TIME,
    authorId: 'author',
    ...fields,
  };
  return { ...post, pinnedUntil: getPinnedUntil(post) };
}
