import { MINUTE_MS } from '@/domain/time';
import { createAccountHolder, receiveCode, submitCode } from '@/test/support/accounts';
import { createTestServer } from '@/test/support/server';

import { ONE_TIME_CODES } from './codes';

const REGISTRATION = { purpose: 'register', contact: '+79000001122' };

let server;

beforeEach(async () => {
  server = await createTestServer();
});

test('only the hash of a code is stored', async () => {
  const code = await receiveCode(server, REGISTRATION);

  expect(Object.values((await server.database.listRecords(ONE_TIME_CODES))[0])).not.toContain(code);
});

test('a code expires after 10 minutes', async () => {
  const code = await receiveCode(server, REGISTRATION);
  server.clock.time += 10 * MINUTE_MS;

  await expect(submitCode(server, { ...REGISTRATION, code })).rejects.toMatchObject({
    reason: 'codeExpired',
  });
});

test('a code works once', async () => {
  const code = await receiveCode(server, REGISTRATION);
  await submitCode(server, { ...REGISTRATION, code });

  await expect(submitCode(server, { ...REGISTRATION, code })).rejects.toMatchObject({
    reason: 'codeExpired',
  });
});

test('a code serves only its own purpose', async () => {
  const { phone: contact } = await createAccountHolder(server);
  const code = await receiveCode(server, { purpose: 'register', contact });

  await expect(
    submitCode(server, { purpose: 'resetPassword', contact, code }),
  ).rejects.toMatchObject({
    reason: 'codeExpired',
  });
});
