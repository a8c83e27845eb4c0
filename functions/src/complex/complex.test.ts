import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { COMPLEXES } from '@/domain/complex';
import { INVITATIONS } from '@/domain/invitation';
import { getSetupStatusContract, saveComplexSettingsContract } from '@/domain/operations/complex';
import { getReference } from '@/functions/src/core/records';
import { CURRENT_FORMAT, STORED_FORMATS } from '@/functions/src/lookups/storedFormat';
import { buildComplex, createHousehold } from '@/test/factories/core';
import { createTestServer, WORKER_PROJECT_ID } from '@/test/support/server';

import { createComplex } from './createComplex';

const NEW_COMPLEX = {
  name: 'Birch Grove',
  timezone: 'Asia/Yekaterinburg',
  contact: '8 916 000 11 22',
};

let server;

beforeEach(async () => {
  server = await createTestServer();
});

test('the create-complex command stores the complex and a staff invitation', async () => {
  const options = Object.entries({ ...NEW_COMPLEX, project: WORKER_PROJECT_ID }).flatMap(
    ([name, value]) => [`--${name}`, value],
  );

  await promisify(execFile)('npm', ['run', '-s', 'create-complex', '--', ...options], {
    env: process.env,
  });

  const [complex] = await server.database.listRecords(COMPLEXES, {
    name: 'Birch Grove',
    timezone: 'Asia/Yekaterinburg',
  });
  expect(await server.database.listRecords(INVITATIONS)).toMatchObject([
    { complexId: complex.id, contact: '+79160001122', role: 'staff' },
  ]);
});

test.each([
  [{ timezone: 'Moscow' }, 'timezone must be an IANA name'],
  [{ contact: 'Olga' }, 'contact must be an e-mail address'],
  [{ name: undefined }, '"name" is required'],
])('a new complex with %j is refused', async (fields, message) => {
  await expect(createComplex(server.dependencies, { ...NEW_COMPLEX, ...fields })).rejects.toThrow(
    message,
  );
});

test('creating a complex again replaces a mistyped invitation', async () => {
  const { complex } = await createComplex(server.dependencies, NEW_COMPLEX);

  await createComplex(server.dependencies, { ...NEW_COMPLEX, contact: 'olga@example.com' });

  expect(await server.database.listRecords(INVITATIONS)).toMatchObject([
    { complexId: complex.id, contact: 'olga@example.com' },
  ]);
});

test('a complex that has staff is not created again', async () => {
  await createHousehold(server.database);

  await expect(createComplex(server.dependencies, NEW_COMPLEX)).rejects.toThrow(
    'exists and has staff',
  );
});

test('the first complex gives a new database its format version', async () => {
  await getReference(server.dependencies, STORED_FORMATS, CURRENT_FORMAT.id).delete();

  await createComplex(server.dependencies, NEW_COMPLEX);

  expect(await server.database.listRecords(STORED_FORMATS)).toEqual([CURRENT_FORMAT]);
});

test('the checklist reports each step', async () => {
  const { complex, staff } = await createHousehold(server.database);

  expect(
    await server.callOperation(staff, getSetupStatusContract, { complexId: complex.id }),
  ).toEqual({
    apartments: true,
    meters: false,
    team: false,
    bills: false,
  });
});

test.each([
  [{ phone: '8 (495) 123-45-67' }, { phone: '+74951234567' }],
  [{ emergencyPhone: '112' }, { emergencyPhone: '112' }],
  [{ email: '' }, { email: null }],
])('the setting %j is stored as %j', async (typedFields, storedFields) => {
  const { complex, staff } = await createHousehold(server.database);
  await server.callOperation(staff, saveComplexSettingsContract, {
    ...complex,
    ...typedFields,
    complexId: complex.id,
  });

  expect(await server.database.findRecord(COMPLEXES, complex.id)).toEqual({
    ...complex,
    ...storedFields,
  });
});

describe('the name of another complex', () => {
  async function saveSettings(storedName, fields) {
    await server.database.putRecord(COMPLEXES, buildComplex({ name: 'Берёзовая роща' }));
    const { complex, staff } = await createHousehold(server.database, { name: storedName });
    return server.callOperation(staff, saveComplexSettingsContract, {
      ...complex,
      ...fields,
      complexId: complex.id,
    });
  }

  test.each(['Берёзовая роща', 'березовая  РОЩА'])('cannot be taken as "%s"', async (name) => {
    await expect(saveSettings('Сосны', { name })).rejects.toMatchObject({
      reason: 'complexNameTaken',
    });
  });

  test('does not block the other settings of a complex that already has it', async () => {
    await saveSettings('Берёзовая роща', { requestDueDays: 3 });

    expect(await server.database.listRecords(COMPLEXES, { requestDueDays: 3 })).toHaveLength(1);
  });
});
