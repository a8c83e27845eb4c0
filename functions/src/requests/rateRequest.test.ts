import { rateRequestContract } from '@/domain/operations/requests';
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

function createRequest(fields = {}) {
  return server.database.putRecord(
    REQUESTS,
    buildRequest(household.apartment, household.resident, fields),
  );
}

function rateRequest(request, rating) {
  return server.callOperation(household.resident, rateRequestContract, {
    requestId: request.id,
    rating,
  });
}

test('a request that is not done cannot be rated', async () => {
  await expect(
    rateRequest(await createRequest({ status: 'in_progress' }), 5),
  ).rejects.toMatchObject({ reason: 'requestNotRatable' });
});

test('a request is rated only once', async () => {
  const request = await createRequest({ status: 'done' });
  await rateRequest(request, 4);

  await expect(rateRequest(request, 1)).rejects.toMatchObject({ reason: 'requestNotRatable' });
});
