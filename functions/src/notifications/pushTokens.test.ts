import {
  registerPushTokenContract,
  removePushTokenContract,
} from '@/domain/operations/notifications';
import { PUSH_TOKENS } from '@/functions/src/gateways/pushGateway';
import { createHousehold } from '@/test/factories/core';
import { createTestServer } from '@/test/support/server';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

function registerToken(token, user = household.resident) {
  return server.callOperation(user, registerPushTokenContract, { token, platform: 'android' });
}

test('a token moves to the account that registers it last', async () => {
  await registerToken('token');
  await registerToken('token', household.staff);

  expect(await server.database.listRecords(PUSH_TOKENS)).toMatchObject([
    { userId: household.staff.id },
  ]);
});

test('a token cannot be removed by another user', async () => {
  await registerToken('token');

  await server.callOperation(household.staff, removePushTokenContract, { token: 'token' });

  expect(await server.database.listRecords(PUSH_TOKENS)).toHaveLength(1);
});

test('a token is removed by its user', async () => {
  await registerToken('token');
  await server.callOperation(household.resident, removePushTokenContract, { token: 'token' });

  expect(await server.database.listRecords(PUSH_TOKENS)).toEqual([]);
});
