import { randomBytes } from 'node:crypto';

import { createMemoryStorage } from '@/dev/app/standIns';
import { TEST_PASSWORD } from '@/dev/seed/people';
import { seedDatabase } from '@/dev/seed/seedDatabase';
import { DAY_MS } from '@/domain/time';
import indexFile from '@/firestore.indexes.json';
import { migrateDatabase } from '@/functions/src/lookups/migrateDatabase';
import { TASKS } from '@/functions/src/tasks/enqueueTask';
import { runPendingTasks } from '@/functions/src/tasks/runTask';
import { frequentJobs, hourlyJobs } from '@/functions/src/topics';
import { createEncryptedStore } from '@/lib/encryptedStore';
import { collectionCases } from '@/test/access/fixture';
import { receiveCode } from '@/test/support/accounts';
import { createTestServer, readAllDocuments } from '@/test/support/server';

import {
  findStoredUser,
  loadStoredCollections,
  storedCollections,
  storedPhone,
  version1Collections,
} from './fixture';

test('every collection has a stored sample', () => {
  const collectionNames = new Set(collectionCases.map(({ collection }) => collection.name));

  expect([...collectionNames].filter((name) => !storedCollections[name]?.length)).toEqual([]);
});

test("today's code writes no field that the stored samples lack", async () => {
  const server = await createTestServer();
  await seedDatabase(server.dependencies);

  const missingFields = Object.entries(await readAllDocuments(server)).flatMap(
    ([path, document]) => {
      const [name] = path.split('/');
      const storedFields = storedCollections[name]?.flatMap(Object.keys) ?? [];
      return name.startsWith('dev')
        ? []
        : Object.keys(document)
            .filter((field) => !storedFields.includes(field))
            .map((field) => `${name}.${field}`);
    },
  );

  expect([...new Set(missingFields)]).toEqual([]);
});

test('every collection with a deleteAt field has a TTL policy', () => {
  const expiringNames = Object.keys(storedCollections).filter((name) =>
    storedCollections[name].some((record) => 'deleteAt' in record),
  );

  expect(
    indexFile.fieldOverrides
      .filter(({ ttl }) => ttl)
      .map(({ collectionGroup }) => collectionGroup)
      .sort(),
  ).toEqual(expiringNames.sort());
});

test('migrating version 1 gives the documents of version 2', async () => {
  const server = await createTestServer();
  const { firestore } = server.dependencies;
  const listDocuments = (collections) =>
    Object.entries(collections).flatMap(([name, records]) =>
      records.map((record) => [`${name}/${record.id}`, record]),
    );
  await Promise.all(
    listDocuments(version1Collections).map(([path, record]) => firestore.doc(path).set(record)),
  );
  const version1Documents = await readAllDocuments(server, ['storedFormats']);

  await migrateDatabase(server.dependencies);

  const { lookups, storedFormats } = storedCollections;
  expect(await readAllDocuments(server)).toEqual({
    ...version1Documents,
    ...Object.fromEntries(listDocuments({ lookups, storedFormats })),
  });
});

test('the stored tasks are done', async () => {
  const server = await createTestServer();
  await loadStoredCollections(server.database);

  await runPendingTasks(server.dependencies);

  expect(await server.database.listRecords(TASKS)).toEqual([]);
});

test('a stored contact and password still sign in', async () => {
  const server = await createTestServer();
  await loadStoredCollections(server.database);

  await expect(
    receiveCode(server, {
      purpose: 'signIn',
      contact: findStoredUser('resident').phone,
      password: TEST_PASSWORD,
    }),
  ).resolves.toMatch(/^\d{6}$/);
});

test.each([0, 7, 40])(
  'every scheduled job runs on the stored documents %i days later',
  async (dayCount) => {
    const server = await createTestServer();
    await loadStoredCollections(server.database);
    server.clock.time += dayCount * DAY_MS;

    const results = await Promise.allSettled(
      [...frequentJobs, ...hourlyJobs].map((runJob) => runJob(server.dependencies)),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
  },
);

test('a value that was encrypted on a phone is still decrypted', async () => {
  const { key, ciphertext, plaintext } = storedPhone.encryptedSample;
  const storage = createMemoryStorage();
  await storage.setItem('name', ciphertext);

  expect(
    await createEncryptedStore(
      storage,
      Promise.resolve(Buffer.from(key, 'base64')),
      randomBytes,
    ).getItem('name'),
  ).toBe(plaintext);
});
