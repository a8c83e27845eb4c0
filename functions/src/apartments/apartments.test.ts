import { APARTMENTS } from '@/domain/apartment';
import { BILLS } from '@/domain/bill';
import { MEMBERSHIPS } from '@/domain/membership';
import { METERS } from '@/domain/meter';
import {
  getApartmentGridContract,
  getMonthSummaryContract,
  GRID_PAGE_SIZE,
  listBuildingsContract,
  saveApartmentContract,
} from '@/domain/operations/apartments';
import { runPendingTasks } from '@/functions/src/tasks/runTask';
import { buildBill } from '@/test/factories/bills';
import { buildApartment, createHousehold } from '@/test/factories/core';
import { createMeter } from '@/test/factories/meters';
import { createTestServer } from '@/test/support/server';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

function callAsStaff(contract, input = {}) {
  return server.callOperation(household.staff, contract, {
    complexId: household.complex.id,
    ...input,
  });
}

function createApartments(addresses) {
  return Promise.all(
    addresses.map(([building, number], index) =>
      server.database.putRecord(
        APARTMENTS,
        buildApartment(household.complex, { building, number, accountNumber: `A${index}` }),
      ),
    ),
  );
}

function createBills(billFields) {
  return Promise.all(
    billFields.map((fields) =>
      server.database.putRecord(BILLS, buildBill(household.apartment, fields)),
    ),
  );
}

function getGrid(fields = {}) {
  return callAsStaff(getApartmentGridContract, {
    building: '2',
    period: '2026-12',
    cursor: null,
    ...fields,
  });
}

test.each([
  [{ building: 'д. 2', number: 'кв 48', accountNumber: '1' }, 'apartmentExists'],
  [{ building: '2', number: '49', accountNumber: 'л/с 002 0048' }, 'accountNumberTaken'],
])('adding %j fails with %s', async (details, reason) => {
  await expect(
    callAsStaff(saveApartmentContract, { apartmentId: null, ...details }),
  ).rejects.toMatchObject({ reason });
});

describe('an edited address', () => {
  const OLD_DETAILS = { building: '2', number: '48', accountNumber: '0020048' };
  const NEW_DETAILS = { building: '2', number: '48А', accountNumber: '777' };

  async function editApartment() {
    await callAsStaff(saveApartmentContract, {
      apartmentId: household.apartment.id,
      ...NEW_DETAILS,
    });
    await runPendingTasks(server.dependencies);
  }

  test("reaches the residents' memberships", async () => {
    await editApartment();

    expect(await server.database.listRecords(MEMBERSHIPS)).toMatchObject([NEW_DETAILS]);
  });

  test('reaches the meters', async () => {
    await createMeter(server.database, household.apartment);

    await editApartment();

    expect(await server.database.listRecords(METERS)).toMatchObject([
      { address: { number: '48А' } },
    ]);
  });

  test('frees the old address and account', async () => {
    await editApartment();

    await callAsStaff(saveApartmentContract, { apartmentId: null, ...OLD_DETAILS });

    expect(await server.database.listRecords(APARTMENTS)).toHaveLength(2);
  });
});

test('of two simultaneous additions of one apartment, one is stored', async () => {
  const input = { apartmentId: null, building: '9', number: '9', accountNumber: '9' };

  await Promise.allSettled([input, input].map(() => callAsStaff(saveApartmentContract, input)));

  expect(await server.database.listRecords(APARTMENTS, { building: '9' })).toHaveLength(1);
});

test("another complex's apartment cannot be edited", async () => {
  const { apartment } = await createHousehold(server.database);

  await expect(
    callAsStaff(saveApartmentContract, {
      apartmentId: apartment.id,
      building: '9',
      number: '9',
      accountNumber: '9',
    }),
  ).rejects.toMatchObject({ reason: 'notFound' });
});

test('buildings are listed once each, in natural order', async () => {
  await createApartments([
    ['10', '1'],
    ['2 корп. 1', '1'],
    ['2к1', '2'],
    ['1', '1'],
  ]);

  expect(await callAsStaff(listBuildingsContract, { lastBuilding: null })).toEqual([
    '1',
    '2',
    '2 корп. 1',
    '10',
  ]);
});

test('the list of buildings continues after the last one of a page', async () => {
  await createApartments([
    ['1', '1'],
    ['10', '1'],
  ]);

  expect(await callAsStaff(listBuildingsContract, { lastBuilding: '2' })).toEqual(['10']);
});

test("the grid has one building's apartments in natural order", async () => {
  await createApartments([
    ['2', '100'],
    ['2', '9'],
    ['2', 'кл. 7'],
    ['2', '48А'],
    ['2к1', '1'],
  ]);

  expect((await getGrid()).tiles.map(({ number }) => number)).toEqual([
    '9',
    '48',
    '48А',
    '100',
    'кл. 7',
  ]);
});

test('the grid continues on the next page', async () => {
  await createApartments(
    Array.from({ length: GRID_PAGE_SIZE }, (_, index) => ['2', String(101 + index)]),
  );

  const { nextCursor } = await getGrid();

  expect(await getGrid({ cursor: nextCursor })).toMatchObject({
    tiles: [{ number: String(100 + GRID_PAGE_SIZE) }],
    nextCursor: null,
  });
});

test.each([
  [[], 'unbilled'],
  [[{ status: 'paid' }], 'paid'],
  [[{ status: 'withdrawn', withdrawalReason: 'paid_at_bank' }], 'paid'],
  [[{ status: 'withdrawn', withdrawalReason: 'issued_in_error' }], 'unbilled'],
  [[{ status: 'paid' }, { category: 'other', dueDate: '2027-01-18' }], 'unpaid'],
  [[{ dueDate: '2027-01-17' }], 'overdue'],
])('bills %j make a tile %s', async (bills, standing) => {
  await createBills(bills);

  expect((await getGrid()).tiles).toMatchObject([{ standing }]);
});

test("the month's sums leave out credits and other months", async () => {
  await createBills([
    { status: 'paid', total: 1000 },
    { category: 'capital_repair', status: 'failed', total: 200 },
    { category: 'other', total: -30 },
    { period: '2026-11', total: 4 },
  ]);

  expect(await callAsStaff(getMonthSummaryContract, { period: null })).toEqual({
    period: '2026-12',
    collected: 1000,
    outstanding: 200,
  });
});
