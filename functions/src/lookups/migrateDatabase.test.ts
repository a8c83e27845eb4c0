import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { APARTMENTS } from '@/domain/apartment';
import { MEMBERSHIPS } from '@/domain/membership';
import { saveApartmentContract } from '@/domain/operations/apartments';
import { getCollection, getReference } from '@/functions/src/core/records';
import { buildApartment, createHousehold } from '@/test/factories/core';
import { readLookupEntries } from '@/test/support/lookups';
import { createTestServer, WORKER_PROJECT_ID } from '@/test/support/server';

import { ACTIVE_MEMBERSHIPS_BY_USER, APARTMENTS_BY_ACCOUNT, LOOKUP_DOCUMENTS } from './definitions';
import { migrateDatabase, MIGRATION_PAGE_SIZE } from './migrateDatabase';
import { readLookup } from './readLookup';
import { STORED_FORMATS } from './storedFormat';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

async function revertToVersion1() {
  const { dependencies } = server;
  for (const collection of [STORED_FORMATS, LOOKUP_DOCUMENTS])
    await dependencies.firestore.recursiveDelete(getCollection(dependencies, collection));
}

function addDuplicateApartment() {
  const { complexId, building, number, accountNumber } = household.apartment;
  return server.callOperation(household.staff, saveApartmentContract, {
    complexId,
    apartmentId: null,
    building,
    number,
    accountNumber,
  });
}

test('before the migration, an operation that needs a lookup is refused', async () => {
  await revertToVersion1();

  await expect(addDuplicateApartment()).rejects.toMatchObject({ reason: 'unavailable' });
});

test('after the migrate command, an operation finds the records of version 1', async () => {
  await revertToVersion1();

  await promisify(execFile)('npm', ['run', '-s', 'migrate', '--', '--project', WORKER_PROJECT_ID], {
    env: process.env,
  });

  await expect(addDuplicateApartment()).rejects.toMatchObject({ reason: 'apartmentExists' });
});

test('a second migration gives the same lookups', async () => {
  await migrateDatabase(server.dependencies);
  const entries = await readLookupEntries(server);

  await migrateDatabase(server.dependencies);

  expect(await readLookupEntries(server)).toEqual(entries);
});

test('the migration drops the entry of a record that was deleted past the server', async () => {
  const { dependencies } = server;
  await dependencies.firestore.recursiveDelete(getCollection(dependencies, MEMBERSHIPS));

  await migrateDatabase(dependencies);

  expect(
    await readLookup(dependencies, ACTIVE_MEMBERSHIPS_BY_USER, [household.resident.id]),
  ).toEqual([]);
});

test('the migration reads a collection of more than one page', async () => {
  const { dependencies } = server;
  const batch = dependencies.firestore.batch();
  for (let index = 0; index < MIGRATION_PAGE_SIZE; index += 1) {
    const apartment = buildApartment(household.complex, {
      number: `A${index}`,
      accountNumber: `A${index}`,
    });
    batch.set(getReference(dependencies, APARTMENTS, apartment.id), apartment);
  }
  await batch.commit();

  await migrateDatabase(dependencies);

  expect(
    Object.keys(await readLookupEntries(server)).filter((id) =>
      id.startsWith(APARTMENTS_BY_ACCOUNT.name),
    ),
  ).toHaveLength(MIGRATION_PAGE_SIZE + 1);
});
