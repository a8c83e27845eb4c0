import { splitIntoChunks } from '@/domain/lists';
import { BROADCASTS, NOTIFICATIONS } from '@/domain/notification';
import { MINUTE_MS } from '@/domain/time';
import { USERS } from '@/domain/user';
import { getReference } from '@/functions/src/core/records';
import {
  buildUser,
  createHousehold,
  createResident,
  createRoleHolder,
} from '@/test/factories/core';
import { createTestServer } from '@/test/support/server';

import { enqueueBroadcast } from './enqueue';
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
])('a broadcast to %s reaches %j', async (type, expectedNames) => {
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

test('a broadcast that two triggers expand at once reaches each user once', async () => {
  await createBroadcast({ type: 'residents' });

  await Promise.all([
    expandBroadcast(server.dependencies, 'id'),
    expandBroadcast(server.dependencies, 'id'),
  ]);

  expect(await listRecipientIds()).toEqual([household.resident.id]);
});

test('a broadcast to 10,000 residents resumes after an interruption and reaches each once', async () => {
  const { firestore } = server.dependencies;
  const residents = Array.from({ length: 9999 }, () =>
    buildUser({ residentComplexIds: [household.complex.id] }),
  );
  for (const users of splitIntoChunks(residents, 500)) {
    await commitWrites((batch) =>
      users.forEach((user) => batch.set(getReference(server.dependencies, USERS, user.id), user)),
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
  await expect(expandBroadcast(server.dependencies, 'id')).rejects.toThrow('The instance stopped.');
  batchSpy.mockRestore();

  server.clock.time += 5 * MINUTE_MS;
  await resumeBroadcasts(server.dependencies);

  expect(await listRecipientIds()).toEqual(
    [household.resident, ...residents].map(({ id }) => id).sort(),
  );
  expect(await server.database.findRecord(BROADCASTS, 'id')).toMatchObject({ isFinished: true });
});
