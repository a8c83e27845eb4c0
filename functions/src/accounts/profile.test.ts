import { SENT_MESSAGES } from '@/dev/fakes/sentMessage';
import { MEMBERSHIPS } from '@/domain/membership';
import {
  changeNameContract,
  changePasswordContract,
  confirmContactContract,
} from '@/domain/operations/accounts';
import { createHousehold, createRandomPhone } from '@/test/factories/core';
import { createAccountHolder, PASSWORD, receiveCode } from '@/test/support/accounts';
import { createTestServer } from '@/test/support/server';

import { findContactOwnerId } from './contacts';
import { createAccount } from './createAccount';

let server;
let resident;

beforeEach(async () => {
  server = await createTestServer();
  ({ resident } = await createHousehold(server.database));
  await createAccount(server.dependencies, resident, PASSWORD);
});

async function changeContact(contact, password = PASSWORD) {
  const code = await receiveCode(
    server,
    { purpose: 'changeContact', contact, password },
    resident.id,
  );
  return server.callOperation(resident, confirmContactContract, { contact, code });
}

test('a new phone number does not reach the staff of a complex that the user has left', async () => {
  const [membership] = await server.database.listRecords(MEMBERSHIPS);
  await server.database.putRecord(MEMBERSHIPS, { ...membership, status: 'revoked' });

  await changeContact(createRandomPhone());

  expect(await server.database.listRecords(MEMBERSHIPS)).toMatchObject([
    { userContact: resident.phone },
  ]);
});

test('a new name reaches the memberships that staff see', async () => {
  await server.callOperation(resident, changeNameContract, { name: 'Anna Orlova' });

  expect(await server.database.listRecords(MEMBERSHIPS)).toMatchObject([
    { userName: 'Anna Orlova' },
  ]);
});

test('changing the password needs the current one', async () => {
  await expect(
    server.callOperation(resident, changePasswordContract, {
      currentPassword: 'wrong',
      password: 'another password',
    }),
  ).rejects.toMatchObject({ reason: 'wrongPassword' });
});

test('an account is sent at most 10 security notices a day', async () => {
  for (let index = 0; index < 11; index += 1) {
    await server.callOperation(resident, changePasswordContract, {
      currentPassword: PASSWORD,
      password: PASSWORD,
    });
  }

  expect(await server.database.listRecords(SENT_MESSAGES)).toHaveLength(10);
});

test('changing a contact needs the current password', async () => {
  await expect(changeContact(createRandomPhone(), 'wrong')).rejects.toMatchObject({
    reason: 'wrongPassword',
  });
});

test('a new phone number replaces the old one as the login', async () => {
  const phone = createRandomPhone();

  await changeContact(phone);

  expect([
    await findContactOwnerId(server.dependencies, phone),
    await findContactOwnerId(server.dependencies, resident.phone),
  ]).toEqual([resident.id, null]);
});

test('the old contact is told of the change', async () => {
  await changeContact(createRandomPhone());

  expect(
    await server.database.listRecords(SENT_MESSAGES, { recipient: resident.phone }),
  ).toMatchObject([{ title: 'Your Kalitka contacts were changed' }]);
});

test("another account's contact cannot be taken", async () => {
  const otherUser = await createAccountHolder(server);

  await expect(changeContact(otherUser.phone)).rejects.toMatchObject({ reason: 'contactTaken' });
});
