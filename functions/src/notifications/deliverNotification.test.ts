import { SENT_MESSAGES } from '@/dev/fakes/sentMessage';
import { NOTIFICATIONS } from '@/domain/notification';
import { registerPushTokenContract } from '@/domain/operations/notifications';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { USERS } from '@/domain/user';
import { PUSH_TOKENS } from '@/functions/src/gateways/pushGateway';
import { createHousehold } from '@/test/factories/core';
import { createTestServer } from '@/test/support/server';

import { deliverNotification, retryNotifications } from './deliverNotification';
import { enqueueNotification } from './enqueue';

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
  await registerToken('token');
});

function registerToken(token) {
  return server.callOperation(household.resident, registerPushTokenContract, {
    token,
    platform: 'android',
  });
}

function listPushes() {
  return server.database.listRecords(SENT_MESSAGES, { channel: 'push' });
}

async function deliverMessage(userFields = {}) {
  await server.database.putRecord(USERS, { ...household.resident, ...userFields });
  const batch = server.dependencies.firestore.batch();
  enqueueNotification(batch, server.dependencies, household.resident.id, message, 'id');
  await batch.commit();
  await deliverNotification(server.dependencies, 'id');
}

function failPushGateway() {
  return jest
    .spyOn(server.dependencies.pushGateway, 'sendMessage')
    .mockRejectedValue(new Error('The gateway is down.'));
}

test("a push is in the recipient's language", async () => {
  await deliverMessage({ language: 'ru' });

  expect(await listPushes()).toMatchObject([
    { title: 'Важно: Water', deepLink: 'kalitka://notifications/id' },
  ]);
});

test("a push leaves placeholders in a user's text as text", async () => {
  message.params.title = '$t(common.save) {{excerpt}} $&';
  await deliverMessage();

  expect(await listPushes()).toMatchObject([
    { title: expect.stringContaining(message.params.title) },
  ]);
});

test('a push is sent once, although its trigger runs twice', async () => {
  await deliverMessage();
  await deliverNotification(server.dependencies, 'id');

  expect(await listPushes()).toHaveLength(1);
});

test('a push of a muted kind is not sent, and stays in the inbox', async () => {
  await deliverMessage({ mutedNotificationKinds: ['alerts'] });

  expect([await listPushes(), await server.database.listRecords(NOTIFICATIONS)]).toMatchObject([
    [],
    [{ id: 'id' }],
  ]);
});

test('a push is retried after the gateway fails', async () => {
  const gatewaySpy = failPushGateway();
  await deliverMessage();
  gatewaySpy.mockRestore();

  server.clock.time += 5 * MINUTE_MS;
  await retryNotifications(server.dependencies);

  expect(await listPushes()).toHaveLength(1);
});

test('a push is given up after six attempts', async () => {
  const gatewaySpy = failPushGateway();
  await deliverMessage();

  for (let index = 0; index < 10; index += 1) {
    server.clock.time += DAY_MS;
    await retryNotifications(server.dependencies);
  }

  expect(gatewaySpy).toHaveBeenCalledTimes(6);
});

test('a push removes the token of a dead device and keeps the others', async () => {
  await registerToken('dead-token');

  await deliverMessage();

  expect(await server.database.listRecords(PUSH_TOKENS)).toMatchObject([{ token: 'token' }]);
});
