import { BROADCASTS, NOTIFICATIONS } from '@/domain/notification';
import { uploadPhotoContract } from '@/domain/operations/photos';
import { createRequestContract, fileRequestContract } from '@/domain/operations/requests';
import { MAXIMUM_PHOTO_BYTES, PHOTOS } from '@/domain/photo';
import { REQUESTS } from '@/domain/request';
import { DAY_MS } from '@/domain/time';
import { createHousehold } from '@/test/factories/core';
import { buildJpeg, buildPhotoContent } from '@/test/factories/photos';
import { REQUEST_CONTENT } from '@/test/factories/requests';
import { createTestServer } from '@/test/support/server';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database, { requestDueDays: 3 });
});

function createRequest(fields = {}) {
  return server.callOperation(household.resident, createRequestContract, {
    ...REQUEST_CONTENT,
    apartmentId: household.apartment.id,
    photoUrls: [],
    ...fields,
  });
}

function fileRequest(fields = {}) {
  return server.callOperation(household.staff, fileRequestContract, {
    ...REQUEST_CONTENT,
    complexId: household.complex.id,
    apartmentId: household.apartment.id,
    userId: null,
    contactName: 'Pyotr',
    contactPhone: null,
    ...fields,
  });
}

function uploadPhoto(fields = {}) {
  return server.callOperation(household.resident, uploadPhotoContract, {
    ...buildPhotoContent(),
    ...fields,
  });
}

test("a request gets a six-digit number and the complex's due date", async () => {
  const { requestId, number } = await createRequest();

  expect(String(number)).toMatch(/^\d{6}$/);
  expect(await server.database.findRecord(REQUESTS, requestId)).toMatchObject({
    number,
    status: 'new',
    dueAt: server.clock.time + 3 * DAY_MS,
  });
});

test('staff are told that a request is an emergency', async () => {
  await createRequest({ isEmergency: true });

  expect(await server.database.listRecords(BROADCASTS)).toMatchObject([
    { audience: { type: 'staff' }, message: { template: 'requests.notifications.emergency' } },
  ]);
});

test('an uploaded photo is attached to the request', async () => {
  const { photoUrl } = await uploadPhoto();

  const { requestId } = await createRequest({ photoUrls: [photoUrl] });

  expect(await server.database.listRecords(PHOTOS)).toMatchObject([
    { parentId: requestId, deleteAt: null },
  ]);
});

test('a sixth photo is refused', async () => {
  const photoUrls = ['a', 'b', 'c', 'd', 'e', 'f'].map((id) => `photos/${id}`);

  await expect(createRequest({ photoUrls })).rejects.toMatchObject({ reason: 'requestPhotoLimit' });
});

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

test('a request for a caller without an account has no author', async () => {
  const { requestId } = await fileRequest({ contactPhone: '8 916 123-45-67' });

  expect(await server.database.findRecord(REQUESTS, requestId)).toMatchObject({
    userId: null,
    contactPhone: '+79161234567',
  });
});

test('a resident is told of a request filed for them', async () => {
  await fileRequest({ userId: household.resident.id });

  expect(await server.database.listRecords(NOTIFICATIONS)).toMatchObject([
    { userId: household.resident.id },
  ]);
});

test('a request cannot be filed for a user who lives elsewhere', async () => {
  await expect(fileRequest({ userId: household.staff.id })).rejects.toMatchObject({
    reason: 'requestCallerNotResident',
  });
});
