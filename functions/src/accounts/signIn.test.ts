import { randomUUID } from 'node:crypto';

import { SENT_MESSAGES } from '@/dev/fakes/sentMessage';
import { AppError } from '@/domain/errors';
import { finishSignInContract } from '@/domain/operations/accounts';
import { MINUTE_MS } from '@/domain/time';
import { USERS } from '@/domain/user';
import { authenticateUser } from '@/functions/src/core/router';
import { PUSH_TOKENS } from '@/functions/src/gateways/pushGateway';
import { buildUser, createRandomPhone } from '@/test/factories/core';
import { createRandomEmail, PASSWORD, receiveCode } from '@/test/support/accounts';
import { createTestServer } from '@/test/support/server';

import { ONE_TIME_CODES } from './codes';
import { createAccount } from './createAccount';
import { requestCode } from './requestCode';
import { startSignIn } from './startSignIn';
import { verifyCode } from './verifyCode';

let server;

beforeEach(async () => {
  server = await createTestServer();
});

function sendCode(input) {
  return verifyCode(server.dependencies, {
    idempotencyKey: randomUUID(),
    name: 'Ivan',
    language: 'en',
    password: PASSWORD,
    ...input,
  });
}

async function createUser(fields = {}) {
  const user = buildUser(fields);
  await createAccount(server.dependencies, user, PASSWORD);
  return user;
}

async function repeatAttempt(count, runAttempt) {
  for (let index = 0; index < count; index += 1) await runAttempt().catch(() => undefined);
}

function getOtherCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('registration', () => {
  const registration = { purpose: 'register', contact: '+79000001122' };

  test('no user exists before the code is confirmed', async () => {
    await receiveCode(server, registration);

    expect(await server.database.listRecords(USERS)).toEqual([]);
  });

  test('three spellings of a phone number are one login', async () => {
    const code = await receiveCode(server, { purpose: 'register', contact: '+7 (900) 000-11-22' });
    await sendCode({ purpose: 'register', contact: '8 900 000 11 22', code });

    await expect(
      receiveCode(server, { purpose: 'signIn', contact: '9000001122', password: PASSWORD }),
    ).resolves.toMatch(/^\d{6}$/);
  });

  test('only the hash of a code is stored', async () => {
    const code = await receiveCode(server, registration);

    expect(Object.values((await server.database.listRecords(ONE_TIME_CODES))[0])).not.toContain(
      code,
    );
  });

  test('a code expires after 10 minutes', async () => {
    const code = await receiveCode(server, registration);
    server.clock.time += 10 * MINUTE_MS;

    await expect(sendCode({ ...registration, code })).rejects.toMatchObject({
      reason: 'codeExpired',
    });
  });

  test('a code works once', async () => {
    const code = await receiveCode(server, registration);
    await sendCode({ ...registration, code });

    await expect(sendCode({ ...registration, code })).rejects.toMatchObject({
      reason: 'codeExpired',
    });
  });

  test('a retry after a lost reply gets a session for the same account', async () => {
    const code = await receiveCode(server, registration);
    await sendCode({ ...registration, code, idempotencyKey: 'key' });

    await expect(
      sendCode({ ...registration, code, idempotencyKey: 'key' }),
    ).resolves.toHaveProperty('customToken');
    expect(await server.database.listRecords(USERS)).toHaveLength(1);
  });

  test('a code serves only its own purpose', async () => {
    const { phone: contact } = await createUser();
    const code = await receiveCode(server, { purpose: 'register', contact });

    await expect(sendCode({ purpose: 'resetPassword', contact, code })).rejects.toMatchObject({
      reason: 'codeExpired',
    });
  });

  test('only the holder of the code learns that the contact has an account', async () => {
    const { phone: contact } = await createUser();
    const code = await receiveCode(server, { purpose: 'register', contact });

    await expect(sendCode({ purpose: 'register', contact, code })).rejects.toMatchObject({
      reason: 'contactTaken',
    });
  });

  test('an account made directly at Firebase with the same e-mail is neither in the way nor shared', async () => {
    const contact = createRandomEmail();
    const squatter = await server.dependencies.auth.createUser({
      email: contact,
      password: 'squatter password',
    });

    await sendCode({
      purpose: 'register',
      contact,
      code: await receiveCode(server, { purpose: 'register', contact }),
    });

    const [user] = await server.database.listRecords(USERS);
    expect(user.id).not.toBe(squatter.uid);
    expect((await server.dependencies.auth.getUserByEmail(contact)).uid).toBe(user.id);
  });

  test('a user who set the e-mail on their own account loses the address, not the account', async () => {
    const contact = createRandomEmail();
    const squatter = await createUser();
    await server.dependencies.auth.updateUser(squatter.id, { email: contact });

    await sendCode({
      purpose: 'register',
      contact,
      code: await receiveCode(server, { purpose: 'register', contact }),
    });

    expect((await server.dependencies.auth.getUser(squatter.id)).email).not.toBe(contact);
  });

  test('the sixth code in an hour is refused', async () => {
    await repeatAttempt(5, () => receiveCode(server, registration));

    await expect(receiveCode(server, registration)).rejects.toMatchObject({
      reason: 'rateLimited',
    });
  });

  test('the eleventh code in a day is refused', async () => {
    await repeatAttempt(10, () => {
      server.clock.time += 61 * MINUTE_MS;
      return receiveCode(server, registration);
    });

    await expect(receiveCode(server, registration)).rejects.toMatchObject({
      reason: 'rateLimited',
    });
  });

  test('one address gets 200 codes an hour', async () => {
    const requestForNewPhone = () =>
      requestCode(
        server.dependencies,
        { identity: null, address: '127.0.0.1' },
        { purpose: 'register', contact: createRandomPhone(), language: 'en' },
      );
    await repeatAttempt(200, requestForNewPhone);

    await expect(requestForNewPhone()).rejects.toMatchObject({ reason: 'rateLimited' });
  });

  test.each([
    ['smsGateway', 'sendMessage', '+79000001122'],
    ['mailer', 'sendEmail', 'ivan@kalitka.example'],
  ])('a failing %s gives a clear reason', async (gateway, method, contact) => {
    server.dependencies[gateway][method] = () =>
      Promise.reject(new AppError('unavailable', 'The gateway is down.'));

    await expect(receiveCode(server, { purpose: 'register', contact })).rejects.toMatchObject({
      reason: 'codeNotSent',
    });
  });
});

describe('the lock', () => {
  function signInByPhone(contact, password) {
    return receiveCode(server, { purpose: 'signIn', contact, password });
  }

  test('a wrong password and an unknown phone get the same reason', async () => {
    const { phone } = await createUser();

    await expect(signInByPhone(phone, 'wrong password')).rejects.toMatchObject({
      reason: 'invalidCredentials',
    });
    await expect(signInByPhone(createRandomPhone(), PASSWORD)).rejects.toMatchObject({
      reason: 'invalidCredentials',
    });
  });

  test('the sixth sign-in is refused even with the right password, until 15 minutes pass', async () => {
    const { phone } = await createUser();
    await repeatAttempt(5, () => signInByPhone(phone, 'wrong password'));

    server.clock.time += 15 * MINUTE_MS - 1;
    await expect(signInByPhone(phone, PASSWORD)).rejects.toMatchObject({ reason: 'loginLocked' });
    server.clock.time += 1;
    await expect(signInByPhone(phone, PASSWORD)).resolves.toMatch(/^\d{6}$/);
  });

  test('the right password on the fifth try signs in', async () => {
    const { phone: contact } = await createUser();
    await repeatAttempt(4, () => signInByPhone(contact, 'wrong password'));

    const code = await signInByPhone(contact, PASSWORD);

    await expect(sendCode({ purpose: 'signIn', contact, code })).resolves.toHaveProperty(
      'customToken',
    );
  });

  test('five wrong codes lock the login against the right one', async () => {
    const { phone: contact } = await createUser();
    const code = await signInByPhone(contact, PASSWORD);
    await repeatAttempt(5, () =>
      sendCode({ purpose: 'signIn', contact, code: getOtherCode(code) }),
    );

    await expect(sendCode({ purpose: 'signIn', contact, code })).rejects.toMatchObject({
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
    const user = await createUser({ email: createRandomEmail() });
    await repeatAttempt(5, () => startSignIn(server.dependencies, { contact: user.email }));

    await server.callOperation(user, finishSignInContract, {});

    await expect(startSignIn(server.dependencies, { contact: user.email })).resolves.toBeNull();
  });
});

describe('a password reset', () => {
  async function resetPassword(contact) {
    const code = await receiveCode(server, { purpose: 'resetPassword', contact });
    return sendCode({ purpose: 'resetPassword', contact, code, password: 'another password' });
  }

  test('replaces the password', async () => {
    const { phone: contact } = await createUser();

    await resetPassword(contact);

    await expect(
      receiveCode(server, { purpose: 'signIn', contact, password: PASSWORD }),
    ).rejects.toMatchObject({ reason: 'invalidCredentials' });
    await expect(
      receiveCode(server, { purpose: 'signIn', contact, password: 'another password' }),
    ).resolves.toMatch(/^\d{6}$/);
  });

  test('ends earlier sessions', async () => {
    const user = await createUser();
    const earlierSession = { uid: user.id, authTime: Date.now() / 1000 - 60 };

    await resetPassword(user.phone);

    await expect(authenticateUser(server.dependencies, earlierSession)).rejects.toMatchObject({
      reason: 'sessionExpired',
    });
  });

  test('stops pushes to the phones that it signs out', async () => {
    const user = await createUser();
    await server.dependencies.pushGateway.registerToken({
      userId: user.id,
      token: 'token',
      platform: 'ios',
    });

    await resetPassword(user.phone);

    expect(await server.database.listRecords(PUSH_TOKENS)).toEqual([]);
  });

  test("is reported to the account's other contact", async () => {
    const user = await createUser({ email: createRandomEmail() });

    await resetPassword(user.phone);

    expect(
      await server.database.listRecords(SENT_MESSAGES, { recipient: user.email }),
    ).toMatchObject([{ title: 'Your Kalitka password was changed' }]);
  });

  test('of an unknown contact says so only after the code', async () => {
    await expect(resetPassword(createRandomPhone())).rejects.toMatchObject({
      reason: 'accountNotFound',
    });
  });
});

test.each([null, 'text', {}, { contact: 7 }, { purpose: 'other', contact: '+79000001122' }])(
  'the public callables refuse the input %j with a reason',
  async (input) => {
    const calls = [
      requestCode(server.dependencies, { identity: null, address: '127.0.0.1' }, input),
      verifyCode(server.dependencies, input),
      startSignIn(server.dependencies, { contact: input }),
    ];

    expect(
      await Promise.all(calls.map((call) => call.catch((error) => error instanceof AppError))),
    ).toEqual([true, true, true]);
  },
);
