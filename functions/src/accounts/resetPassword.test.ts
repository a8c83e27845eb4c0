import { SENT_MESSAGES } from '@/dev/fakes/sentMessage';
import { authenticateUser } from '@/functions/src/core/router';
import { PUSH_TOKENS } from '@/functions/src/gateways/pushGateway';
import { createRandomPhone } from '@/test/factories/core';
import {
  createAccountHolder,
  createRandomEmail,
  PASSWORD,
  receiveCode,
  submitCode,
} from '@/test/support/accounts';
import { createTestServer } from '@/test/support/server';

let server;

beforeEach(async () => {
  server = await createTestServer();
});

async function resetPassword(contact) {
  const code = await receiveCode(server, { purpose: 'resetPassword', contact });
  return submitCode(server, {
    purpose: 'resetPassword',
    contact,
    code,
    password: 'another password',
  });
}

test('a reset replaces the password', async () => {
  const { phone: contact } = await createAccountHolder(server);

  await resetPassword(contact);

  await expect(
    receiveCode(server, { purpose: 'signIn', contact, password: PASSWORD }),
  ).rejects.toMatchObject({ reason: 'invalidCredentials' });
  await expect(
    receiveCode(server, { purpose: 'signIn', contact, password: 'another password' }),
  ).resolves.toMatch(/^\d{6}$/);
});

test('a reset ends earlier sessions', async () => {
  const user = await createAccountHolder(server);
  const earlierSession = { uid: user.id, authTime: Date.now() / 1000 - 60 };

  await resetPassword(user.phone);

  await expect(authenticateUser(server.dependencies, earlierSession)).rejects.toMatchObject({
    reason: 'sessionExpired',
  });
});

test('a reset stops pushes to the phones that it signs out', async () => {
  const user = await createAccountHolder(server);
  await server.dependencies.pushGateway.registerToken({
    userId: user.id,
    token: 'token',
    platform: 'ios',
  });

  await resetPassword(user.phone);

  expect(await server.database.listRecords(PUSH_TOKENS)).toEqual([]);
});

test("a reset is reported to the account's other contact", async () => {
  const user = await createAccountHolder(server, { email: createRandomEmail() });

  await resetPassword(user.phone);

  expect(await server.database.listRecords(SENT_MESSAGES, { recipient: user.email })).toMatchObject(
    [{ title: 'Your Kalitka password was changed' }],
  );
});

test('a reset of an unknown contact says so only after the code', async () => {
  await expect(resetPassword(createRandomPhone())).rejects.toMatchObject({
    reason: 'accountNotFound',
  });
});
