import { listExpectedGuestsContract } from '@/domain/operations/passes';
import { PASSES } from '@/domain/pass';
import { DAY_MS } from '@/domain/time';
import { createHousehold, createRoleHolder } from '@/test/factories/core';
import { buildPass, PASS_CONTENT } from '@/test/factories/passes';
import { createTestServer } from '@/test/support/server';

const { validTo } = PASS_CONTENT;

let server;
let household;
let guard;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
  guard = await createRoleHolder(server.database, household.complex, 'guard');
});

function createPass(fields = {}) {
  return server.database.putRecord(
    PASSES,
    buildPass(household.apartment, household.resident, fields),
  );
}

function listGuests(searchText = '', cursor = null) {
  return server.callOperation(guard, listExpectedGuestsContract, {
    complexId: household.complex.id,
    searchText,
    cursor,
  });
}

async function listNames(searchText) {
  return (await listGuests(searchText)).items.map(({ guestName }) => guestName).sort();
}

test("the expected guests are today's active and pending passes", async () => {
  const now = server.clock.time;
  await Promise.all([
    createPass({ guestName: 'Active' }),
    createPass({ guestName: 'Later today', validFrom: validTo - 1 }),
    createPass({ guestName: 'Pending', status: 'pending' }),
    createPass({ guestName: 'Used', status: 'used' }),
    createPass({ guestName: 'Expired', validTo: now - 1 }),
    createPass({ guestName: 'Tomorrow', validFrom: now + DAY_MS, validTo: now + 2 * DAY_MS }),
  ]);

  expect(await listNames()).toEqual(['Active', 'Later today', 'Pending']);
});

test.each([
  ['123', 'Taxi'],
  ['вс 77', 'Taxi'],
  ['tax', 'Taxi'],
  ['ФЁДОР', 'Иван Федоров'],
])('the expected guests are found by "%s"', async (searchText, expectedName) => {
  await createPass({ guestName: 'Taxi', plate: 'A123BC777' });
  await createPass({ guestName: 'Иван Федоров' });

  expect(await listNames(searchText)).toEqual([expectedName]);
});

test('the expected guests continue on the next page', async () => {
  await Promise.all(Array.from({ length: 23 }, () => createPass()));
  const { nextCursor } = await listGuests();

  expect(await listGuests('', nextCursor)).toMatchObject({
    items: [{}, {}, {}],
    nextCursor: null,
  });
});
