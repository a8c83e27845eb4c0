import { uploadPhotoContract } from '@/domain/operations/photos';
import { MAXIMUM_PHOTO_BYTES, PHOTOS } from '@/domain/photo';
import { DAY_MS } from '@/domain/time';
import { createHousehold } from '@/test/factories/core';
import { buildJpeg, buildPhotoContent } from '@/test/factories/photos';
import { createTestServer } from '@/test/support/server';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

function uploadPhoto(fields = {}) {
  return server.callOperation(household.resident, uploadPhotoContract, {
    ...buildPhotoContent(),
    ...fields,
  });
}

test('an oversized photo is refused', async () => {
  await expect(uploadPhoto({ content: buildJpeg(MAXIMUM_PHOTO_BYTES + 3) })).rejects.toMatchObject({
    reason: 'photoTooLarge',
  });
});

test('a file that is not an image is refused', async () => {
  await expect(uploadPhoto({ content: btoa('%PDF-1.7') })).rejects.toMatchObject({
    reason: 'photoNotImage',
  });
});

test('an upload that is attached to nothing is kept for 90 days', async () => {
  await uploadPhoto();

  const [{ deleteAt }] = await server.database.listRecords(PHOTOS);
  expect(deleteAt.toMillis()).toBe(server.clock.time + 90 * DAY_MS);
});
