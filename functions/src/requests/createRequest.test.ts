import { BROADCASTS } from '@/domain/notification';
import { uploadPhotoContract } from '@/domain/operations/photos';
import { createRequestContract } from '@/domain/operations/requests';
import { PHOTOS } from '@/domain/photo';
import { REQUESTS } from '@/domain/request';
import { DAY_MS } from '@/domain/time';
import { createHousehold } from '@/test/factories/core';
import { buildPhotoContent } from '@/test/factories/photos';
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

test('a request gets a six-digit number', async () => {
  expect(String((await createRequest()).number)).toMatch(/^\d{6}$/);
});

test("a request is due after the complex's requestDueDays", async () => {
  const { requestId } = await createRequest();

  expect(await server.database.findRecord(REQUESTS, requestId)).toMatchObject({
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
  const { photoUrl } = await server.callOperation(
    household.resident,
    uploadPhotoContract,
    buildPhotoContent(),
  );

  const { requestId } = await createRequest({ photoUrls: [photoUrl] });

  expect(await server.database.listRecords(PHOTOS)).toMatchObject([
    { parentId: requestId, deleteAt: null },
  ]);
});

test('a sixth photo is refused', async () => {
  const photoUrls = ['a', 'b', 'c', 'd', 'e', 'f'].map((id) => `photos/${id}`);

  await expect(createRequest({ photoUrls })).rejects.toMatchObject({ reason: 'requestPhotoLimit' });
});
