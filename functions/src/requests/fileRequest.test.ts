import { NOTIFICATIONS } from '@/domain/notification';
import { fileRequestContract } from '@/domain/operations/requests';
import { REQUESTS } from '@/domain/request';
import { createHousehold } from '@/test/factories/core';
import { REQUEST_CONTENT } from '@/test/factories/requests';
import { createTestServer } from '@/test/support/server';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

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
