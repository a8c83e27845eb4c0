import { BROADCASTS, NOTIFICATIONS } from '@/domain/notification';
import { commentOnRequestContract } from '@/domain/operations/requests';
import { REQUESTS } from '@/domain/request';
import { createHousehold } from '@/test/factories/core';
import { buildRequest } from '@/test/factories/requests';
import { createTestServer } from '@/test/support/server';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

function createRequest() {
  return server.database.putRecord(REQUESTS, buildRequest(household.apartment, household.resident));
}

test("a dispatcher's comment notifies the author", async () => {
  const { id: requestId } = await createRequest();

  await server.callOperation(household.staff, commentOnRequestContract, {
    requestId,
    party: 'assignee',
    text: 'On our way',
  });

  expect(await server.database.listRecords(NOTIFICATIONS)).toMatchObject([
    { userId: household.resident.id, params: { excerpt: 'On our way' } },
  ]);
});

test("the author's comment notifies the staff", async () => {
  const { id: requestId } = await createRequest();

  await server.callOperation(household.resident, commentOnRequestContract, {
    requestId,
    party: 'author',
    text: 'Any news?',
  });

  expect(await server.database.listRecords(BROADCASTS)).toMatchObject([
    { audience: { type: 'staff' } },
  ]);
});
