import { APARTMENTS } from '@/domain/apartment';
import { saveApartmentContract } from '@/domain/operations/apartments';
import { runImportContract } from '@/domain/operations/imports';
import { MINUTE_MS } from '@/domain/time';
import { createHousehold } from '@/test/factories/core';
import { buildImportInput, buildTextFile } from '@/test/factories/imports';
import { createTestServer } from '@/test/support/server';

import { IMPORT_LOCKS, withImportLock } from './importLock';

let server;
let complex;
let staff;

beforeEach(async () => {
  server = await createTestServer();
  ({ complex, staff } = await createHousehold(server.database));
});

function importApartment(number) {
  return server.callOperation(
    staff,
    runImportContract,
    buildImportInput(
      complex,
      'apartments',
      buildTextFile(['Дом;Квартира;Лицевой счёт', `1;${number};0010001`]),
    ),
  );
}

function saveApartment() {
  return server.callOperation(staff, saveApartmentContract, {
    complexId: complex.id,
    apartmentId: null,
    building: '1',
    number: '3',
    accountNumber: '0010001',
  });
}

test('two files and the form that add one account at once make one apartment', async () => {
  await Promise.allSettled([importApartment('1'), importApartment('2'), saveApartment()]);

  expect(await server.database.listRecords(APARTMENTS, { accountNumber: '0010001' })).toHaveLength(
    1,
  );
});

test('the form is refused while an import runs', async () => {
  await expect(
    withImportLock(server.dependencies, complex.id, saveApartment),
  ).rejects.toMatchObject({ reason: 'importIsRunning' });
});

test('the lock of an import that died ends by itself', async () => {
  await server.database.putRecord(IMPORT_LOCKS, {
    id: complex.id,
    expiresAt: server.clock.time + MINUTE_MS,
  });
  server.clock.time += MINUTE_MS;

  await expect(importApartment('1')).resolves.toMatchObject({ counts: { created: 1 } });
});
