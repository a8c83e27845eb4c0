import { USERS } from '@/domain/user';
import {
  createAccountHolder,
  createRandomEmail,
  PASSWORD,
  receiveCode,
  submitCode,
} from '@/test/support/accounts';
import { createTestServer } from '@/test/support/server';

const REGISTRATION = { purpose: 'register', contact: '+79000001122' };

let server;

beforeEach(async () => {
  server = await createTestServer();
});

test('no user exists before the code is confirmed', async () => {
  await receiveCode(server, REGISTRATION);

  expect(await server.database.listRecords(USERS)).toEqual([]);
});

test('three spellings of a phone number are one login', async () => {
  const code = await receiveCode(server, { purpose: 'register', contact: '+7 (900) 000-11-22' });
  await submitCode(server, { purpose: 'register', contact: '8 900 000 11 22', code });

  await expect(
    receiveCode(server, { purpose: 'signIn', contact: '9000001122', password: PASSWORD }),
  ).resolves.toMatch(/^\d{6}$/);
});

test('a retry after a lost reply gets a session for the same account', async () => {
  const code = await receiveCode(server, REGISTRATION);
  await submitCode(server, { ...REGISTRATION, code, idempotencyKey: 'key' });

  await expect(
    submitCode(server, { ...REGISTRATION, code, idempotencyKey: 'key' }),
  ).resolves.toHaveProperty('customToken');
  expect(await server.database.listRecords(USERS)).toHaveLength(1);
});

test('only the holder of the code learns that the contact has an account', async () => {
  const { phone: contact } = await createAccountHolder(server);
  const code = await receiveCode(server, { purpose: 'register', contact });

  await expect(submitCode(server, { purpose: 'register', contact, code })).rejects.toMatchObject({
    reason: 'contactTaken',
  });
});

test('an account made directly at Firebase with the same e-mail gives the address up to the new user', async () => {
  const contact = createRandomEmail();
  const otherAccount = await server.dependencies.auth.createUser({
    email: contact,
    password: 'other password',
  });

  await submitCode(server, {
    purpose: 'register',
    contact,
    code: await receiveCode(server, { purpose: 'register', contact }),
  });

  const [user] = await server.database.listRecords(USERS);
  expect(user.id).not.toBe(otherAccount.uid);
  expect((await server.dependencies.auth.getUserByEmail(contact)).uid).toBe(user.id);
});

test('a user who set the e-mail on their own account loses the address, not the account', async () => {
  const contact = createRandomEmail();
  const otherAccount = await createAccountHolder(server);
  await server.dependencies.auth.updateUser(otherAccount.id, { email: contact });

  await submitCode(server, {
    purpose: 'register',
    contact,
    code: await receiveCode(server, { purpose: 'register', contact }),
  });

  expect((await server.dependencies.auth.getUser(otherAccount.id)).email).not.toBe(contact);
});
