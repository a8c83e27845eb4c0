import { SENT_MESSAGES } from '@/dev/fakes/sentMessage';
import { BROADCASTS, NOTIFICATIONS } from '@/domain/notification';
import {
  registerPushTokenContract,
  removePushTokenContract,
} from '@/domain/operations/notifications';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { USERS } from '@/domain/user';
import { getReference } from '@/functions/src/core/records';
import { PUSH_TOKENS } from '@/functions/src/gateways/pushGateway';
import {
  buildUser,
  createHousehold,
  createResident,
  createRoleHolder,
} from '@/test/factories/core';
import { createTestServer } from '@/test/support/server';

import { deliverNotification, retryNotifications } from './deliverNotification';
import { enqueueBroadcast, enqueueNotification } from './enqueue';
import { expandBroadcast, resumeBroadcasts } from './expandBroadcast';

let server;
let household;
let message;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
  message = {
    complexId: household.complex.id,
    kind: 'alerts',
    template: 'news.notifications.alert',
    params: { title: 'Water', excerpt: 'Off' },
    link: { mode: 'resident', screen: 'News' },
  };
});

async function commitWrites(addWrites) {
  const batch = server.dependencies.firestore.batch();
  addWrites(batch);
  await batch.commit();
}

function registerToken(token, user = household.resident) {
  return server.callOperation(user, registerPushTokenContract, { token, platform: 'android' });
}

function listPushes() {
  return server.database.listRecords(SENT_MESSAGES, { channel: 'push' });
}

describe('a push', () => {
  async function deliverMessage(userFields = {}) {
    await server.database.putRecord(USERS, { ...household.resident, ...userFields });
    await commitWrites((batch) =>
      enqueueNotification(batch, server.dependencies, household.resident.id, message, 'id'),
    );
    await deliverNotification(server.dependencies, 'id');
  }

  function breakGateway() {
    return jest
      .spyOn(server.dependencies.pushGateway, 'sendMessage')
      .mockRejectedValue(new Error('The gateway is down.'));
  }

  beforeEach(() => registerToken('token'));

  test("is in the recipient's language", async () => {
    await deliverMessage({ language: 'ru' });

    expect(await listPushes()).toMatchObject([
      { title: 'Важно: Water', deepLink: 'kalitka://notifications/id' },
    ]);
  });

  test("leaves placeholders in a user's text as text", async () => {
    message.params.title = '$t(common.save) {{excerpt}} $&';
    await deliverMessage();

    expect(await listPushes()).toMatchObject([
      { title: expect.stringContaining(message.params.title) },
    ]);
  });

  test('is sent once, although its trigger runs twice', async () => {
    await deliverMessage();
    await deliverNotification(server.dependencies, 'id');

    expect(await listPushes()).toHaveLength(1);
  });

  test('of a muted kind is not sent, and stays in the inbox', async () => {
    await deliverMessage({ mutedNotificationKinds: ['alerts'] });

    expect([await listPushes(), await server.database.listRecords(NOTIFICATIONS)]).toMatchObject([
      [],
      [{ id: 'id' }],
    ]);
  });

  test('is retried after the gateway fails', async () => {
    const gatewaySpy = breakGateway();
    await deliverMessage();
    gatewaySpy.mockRestore();

    server.clock.time += 5 * MINUTE_MS;
    await retryNotifications(server.dependencies);

    expect(await listPushes()).toHaveLength(1);
  });

  test('is given up after six attempts', async () => {
    const gatewaySpy = breakGateway();
    await deliverMessage();

    for (let index = 0; index < 10; index += 1) {
      server.clock.time += DAY_MS;
      await retryNotifications(server.dependencies);
    }

    expect(gatewaySpy).toHaveBeenCalledTimes(6);
  });

  test('removes the token of a dead device and keeps the others', async () => {
    await registerToken('dead-token');

    await deliverMessage();

    expect(await server.database.listRecords(PUSH_TOKENS)).toMatchObject([{ token: 'token' }]);
  });
});

describe('a token', () => {
  test('moves to the account that registers it last', async () => {
    await registerToken('token');
    await registerToken('token', household.staff);

    expect(await server.database.listRecords(PUSH_TOKENS)).toMatchObject([
      { userId: household.staff.id },
    ]);
  });

  test('cannot be removed by another user', async () => {
    await registerToken('token');

    await server.callOperation(household.staff, removePushTokenContract, { token: 'token' });

    expect(await server.database.listRecords(PUSH_TOKENS)).toHaveLength(1);
  });
});

describe('a broadcast', () => {
  function createBroadcast(audience) {
    return commitWrites((batch) =>
      enqueueBroadcast(batch, server.dependencies, audience, message, 'id'),
    );
  }

  async function listRecipientIds() {
    return (await server.database.listRecords(NOTIFICATIONS)).map(({ userId }) => userId).sort();
  }

  test.each([
    ['residents', ['approved', 'pending']],
    ['approvedResidents', ['approved']],
    ['apartments', ['approved']],
    ['staff', ['staff']],
    ['partner', ['partner']],
  ])('to %s reaches %j', async (type, expectedNames) => {
    const users = {
      approved: household.resident,
      staff: household.staff,
      pending: await createResident(server.database, household.apartment, { status: 'pending' }),
      guard: await createRoleHolder(server.database, household.complex, 'guard'),
      partner: await createRoleHolder(server.database, household.complex, 'partner', {
        partnerId: 'partner',
      }),
    };
    await createHousehold(server.database);
    const apartmentIds = [
      ...Array.from({ length: 40 }, (_, index) => `empty-${index}`),
      household.apartment.id,
    ];
    await createBroadcast({ type, partnerId: 'partner', apartmentIds });

    await expandBroadcast(server.dependencies, 'id');

    expect(await listRecipientIds()).toEqual(expectedNames.map((name) => users[name].id).sort());
  });

  test('that two triggers expand at once reaches each user once', async () => {
    await createBroadcast({ type: 'residents' });

    await Promise.all([
      expandBroadcast(server.dependencies, 'id'),
      expandBroadcast(server.dependencies, 'id'),
    ]);

    expect(await listRecipientIds()).toEqual([household.resident.id]);
  });

  test('to 10,000 residents resumes after an interruption and reaches each once', async () => {
    const { firestore } = server.dependencies;
    const residents = Array.from({ length: 9999 }, () =>
      buildUser({ residentComplexIds: [household.complex.id] }),
    );
    for (let start = 0; start < residents.length; start += 500) {
      await commitWrites((batch) =>
        residents
          .slice(start, start + 500)
          .forEach((user) => batch.set(getReference(server.dependencies, USERS, user.id), user)),
      );
    }
    await createBroadcast({ type: 'residents' });
    const createBatch = firestore.batch.bind(firestore);
    const batchSpy = jest
      .spyOn(firestore, 'batch')
      .mockImplementationOnce(createBatch)
      .mockImplementationOnce(() => {
        throw new Error('The instance stopped.');
      });
    await expect(expandBroadcast(server.dependencies, 'id')).rejects.toThrow(
      'The instance stopped.',
    );
    batchSpy.mockRestore();

    server.clock.time += 5 * MINUTE_MS;
    await resumeBroadcasts(server.dependencies);

    expect(await listRecipientIds()).toEqual(
      [household.resident, ...residents].map(({ id }) => id).sort(),
    );
    expect(await server.database.findRecord(BROADCASTS, 'id')).toMatchObject({ isFinished: true });
  });
});
