import { finishSignInContract } from '@/domain/operations/accounts';
import { MINUTE_MS } from '@/domain/time';
import { createRandomPhone } from '@/test/factories/core';
import {
  createAccountHolder,
  createRandomEmail,
  PASSWORD,
  receiveCode,
  repeatAttempt,
  submitCode,
} from '@/test/support/accounts';
import { createTestServer } from '@/test/support/server';

import { startSignIn } from './startSignIn';

let server;

beforeEach(async () => {
  server = await createTestServer();
});

function getOtherCode(code) {
  return code === '000000' ? '000001' : '000000';
}

function signInByPhone(contact, password) {
  return receiveCode(server, { purpose: 'signIn', contact, password });
}

test('a wrong password and an unknown phone get the same reason', async () => {
  const { phone } = await createAccountHolder(server);

  await expect(signInByPhone(phone, 'wrong password')).rejects.toMatchObject({
    reason: 'invalidCredentials',
  });
  await expect(signInByPhone(createRandomPhone(), PASSWORD)).rejects.toMatchObject({
    reason: 'invalidCredentials',
  });
});

describe('after five wrong passwords', () => {
  let phone;

  beforeEach(async () => {
    ({ phone } = await createAccountHolder(server));
    await repeatAttempt(5, () => signInByPhone(phone, 'wrong password'));
  });

  test('the right one is refused for 15 minutes', async () => {
    server.clock.time += 15 * MINUTE_MS - 1;

    await expect(signInByPhone(phone, PASSWORD)).rejects.toMatchObject({ reason: 'loginLocked' });
  });

  test('the right one works after 15 minutes', async () => {
    server.clock.time += 15 * MINUTE_MS;

    await expect(signInByPhone(phone, PASSWORD)).resolves.toMatch(/^\d{6}$/);
  });
});

test('the right password on the fifth try signs in', async () => {
  const { phone: contact } = await createAccountHolder(server);
  await repeatAttempt(4, () => signInByPhone(contact, 'wrong password'));

  const code = await signInByPhone(contact, PASSWORD);

  await expect(submitCode(server, { purpose: 'signIn', contact, code })).resolves.toHaveProperty(
    'customToken',
  );
});

test('five wrong codes lock the login against the right one', async () => {
  const { phone: contact } = await createAccountHolder(server);
  const code = await signInByPhone(contact, PASSWORD);
  await repeatAttempt(5, () =>
    submitCode(server, { purpose: 'signIn', contact, code: getOtherCode(code) }),
  );

  await expect(submitCode(server, { purpose: 'signIn', contact, code })).rejects.toMatchObject({
    reason: 'loginLocked',
  });
});

test('the sixth e-mail sign-in is refused', async () => {
  const contact = createRandomEmail();
  await repeatAttempt(5, () => startSignIn(server.dependencies, { contact }));

  await expect(startSignIn(server.dependencies, { contact })).rejects.toMatchObject({
    reason: 'loginLocked',
  });
});

test('a finished e-mail sign-in clears the count', async () => {
  const user = await createAccountHolder(server, { email: createRandomEmail() });
  await repeatAttempt(5, () => startSignIn(server.dependencies, { contact: user.email }));

  await server.callOperation(user, finishSignInContract, {});

  await expect(startSignIn(server.dependencies, { contact: user.email })).resolves.toBeNull();
});
