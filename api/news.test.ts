import { POST_READS, POSTS } from '@/domain/post';
import { createBackend } from '@/lib/backend';
import { createHousehold } from '@/test/factories/core';
import { buildPost } from '@/test/factories/news';
import { connectWithRules } from '@/test/support/rules';
import { createTestServer } from '@/test/support/server';

import { PAGE_SIZE } from './core/lists';
import { createFeedQuery } from './news';

let server;
let complex;
let reader;
let backend;

beforeEach(async () => {
  server = await createTestServer();
  const household = await createHousehold(server.database);
  complex = household.complex;
  reader = { userId: household.resident.id, complexId: complex.id };
  backend = createBackend(null, await connectWithRules({ uid: reader.userId }), null);
});

function markRead({ id: postId, publishedAt }) {
  return server.database.putRecord(POST_READS, {
    ...reader,
    id: `${reader.userId}_${postId}`,
    postId,
    publishedAt,
    isAlert: false,
    readAt: 0,
  });
}

test('pages hold every post once, with its read mark, even when many share an instant', async () => {
  const posts = await Promise.all(
    Array.from({ length: PAGE_SIZE + 5 }, (_, index) =>
      server.database.putRecord(POSTS, buildPost(complex, { publishedAt: Math.floor(index / 10) })),
    ),
  );
  await Promise.all(posts.map(markRead));

  const firstPage = await createFeedQuery(reader).fetchPage(backend, null);
  const secondPage = await createFeedQuery(reader).fetchPage(backend, firstPage.nextCursor);

  const readIds = [...firstPage.items, ...secondPage.items]
    .filter(({ isRead }) => isRead)
    .map(({ id }) => id);
  expect(readIds.sort()).toEqual(posts.map(({ id }) => id).sort());
});

test('the marks of deleted posts do not hide that an older post was read', async () => {
  await markRead(await server.database.putRecord(POSTS, buildPost(complex, { publishedAt: 1 })));
  await Promise.all(
    Array.from({ length: PAGE_SIZE }, () => markRead(buildPost(complex, { publishedAt: 2 }))),
  );

  expect((await createFeedQuery(reader).fetchPage(backend, null)).items).toMatchObject([
    { isRead: true },
  ]);
});
