import { BROADCASTS } from '@/domain/notification';
import { deletePostContract, savePostContract } from '@/domain/operations/news';
import { uploadPhotoContract } from '@/domain/operations/photos';
import { PHOTOS } from '@/domain/photo';
import { POSTS } from '@/domain/post';
import { createHousehold } from '@/test/factories/core';
import { buildPost } from '@/test/factories/news';
import { buildPhotoContent } from '@/test/factories/photos';
import { createTestServer } from '@/test/support/server';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

function savePost(fields = {}) {
  return server.callOperation(household.staff, savePostContract, {
    complexId: household.complex.id,
    postId: null,
    title: 'No hot water',
    body: 'From 10:00 to 16:00.',
    isAlert: false,
    alertEndsAt: null,
    imageUrl: null,
    ...fields,
  });
}

test('an edit keeps the publication time', async () => {
  const publishedAt = server.clock.time;
  const { postId } = await savePost();
  server.clock.time += 1000;

  await savePost({ postId, title: 'Corrected' });

  expect(await server.database.findRecord(POSTS, postId)).toMatchObject({
    title: 'Corrected',
    publishedAt,
  });
});

test('an alert is broadcast once, however often it is edited', async () => {
  const { postId } = await savePost({ isAlert: true });
  await savePost({ postId, isAlert: true, body: 'From 11:00.' });

  expect(await server.database.listRecords(BROADCASTS)).toHaveLength(1);
});

test('an alert cannot end in the past', async () => {
  await expect(
    savePost({ isAlert: true, alertEndsAt: server.clock.time - 1 }),
  ).rejects.toMatchObject({ reason: 'alertEndInPast' });
});

test('removing the image deletes its photo', async () => {
  const { photoUrl } = await server.callOperation(
    household.staff,
    uploadPhotoContract,
    buildPhotoContent(),
  );
  const { postId } = await savePost({ imageUrl: photoUrl });

  await savePost({ postId, imageUrl: null });

  expect(await server.database.listRecords(PHOTOS)).toEqual([]);
});

test('deleting a post deletes its photo', async () => {
  const { complex, staff } = household;
  const { photoUrl } = await server.callOperation(staff, uploadPhotoContract, buildPhotoContent());
  const { postId } = await savePost({ imageUrl: photoUrl });
  await server.callOperation(staff, deletePostContract, { complexId: complex.id, postId });

  expect(await server.database.listRecords(PHOTOS)).toEqual([]);
});

test("another user's upload cannot be attached", async () => {
  const { photoUrl } = await server.callOperation(
    household.resident,
    uploadPhotoContract,
    buildPhotoContent(),
  );

  await expect(savePost({ imageUrl: photoUrl })).rejects.toMatchObject({ reason: 'photoNotFound' });
});

test("another complex's post cannot be edited", async () => {
  const { complex: otherComplex } = await createHousehold(server.database);
  const otherPost = await server.database.putRecord(POSTS, buildPost(otherComplex));

  await expect(savePost({ postId: otherPost.id })).rejects.toMatchObject({ reason: 'notFound' });
});
