import { SENT_MESSAGES } from '@/dev/fakes/sentMessage';
import { FEEDBACK } from '@/domain/feedback';
import { MEMBERSHIPS } from '@/domain/membership';
import {
  changeNameContract,
  changePasswordContract,
  confirmContactContract,
} from '@/domain/operations/accounts';
import { buildUser, createHousehold, createRandomPhone } from '@/test/factories/core';
import { PASSWORD, receiveCode } from '@/test/support/accounts';
import { createTestServer } from '@/test/support/server';

import { findContactOwnerId } from './contacts';
import { createAccount } from './createAccount';
import { emailFeedback } from './emailFeedback';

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
  const otherUser = buildUser();
  await createAccount(server.dependencies, otherUser, PASSWORD);

  await expect(changeContact(otherUser.phone)).rejects.toMatchObject({ reason: 'contactTaken' });
});

describe('feedback', () => {
  function createFeedback(text) {
    return server.database.putRecord(FEEDBACK, {
      id: 'feedback',
      userId: resident.id,
      text,
      appVersion: '1.0.0',
      device: 'Pixel',
      at: 0,
    });
  }

  test('is e-mailed once, although its trigger runs twice', async () => {
    await createFeedback('The font is small');

    await emailFeedback(server.dependencies, 'feedback');
    await emailFeedback(server.dependencies, 'feedback');

    expect(
      await server.database.listRecords(SENT_MESSAGES, {
        recipient: server.dependencies.feedbackEmail,
      }),
    ).toHaveLength(1);
  });

  test('stays text in the e-mail', async () => {
    await createFeedback('<img src=x>');
    server.dependencies.mailer.sendEmail = jest.fn();

    await emailFeedback(server.dependencies, 'feedback');

    expect(server.dependencies.mailer.sendEmail.mock.calls[0][0].html).not.toContain('<img');
  });
});
