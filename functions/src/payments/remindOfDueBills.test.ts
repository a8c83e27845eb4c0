import { BILLS } from '@/domain/bill';
import { BROADCASTS } from '@/domain/notification';
import { HOUR_MS } from '@/domain/time';
import { buildBill } from '@/test/factories/bills';
import { createHousehold } from '@/test/factories/core';
import { createTestServer } from '@/test/support/server';

import { remindOfDueBills } from './remindOfDueBills';

let server;
let apartment;

beforeEach(async () => {
  server = await createTestServer();
  ({ apartment } = await createHousehold(server.database, { timezone: 'Asia/Kamchatka' }));
  server.clock.time = Date.parse('2027-01-22T10:00:00+12:00');
});

async function runReminder(billFields = {}) {
  await server.database.putRecord(
    BILLS,
    buildBill(apartment, { dueDate: '2027-01-25', ...billFields }),
  );
  await remindOfDueBills(server.dependencies);
  return server.database.listRecords(BROADCASTS);
}

test("an apartment is reminded three days before the due date, in the complex's timezone", async () => {
  expect(await runReminder()).toMatchObject([{ audience: { apartmentIds: [apartment.id] } }]);
});

test('a later run on the same day sends nothing more', async () => {
  await runReminder();
  server.clock.time += HOUR_MS;

  expect(await runReminder()).toHaveLength(1);
});

test('nothing is sent before 10:00', async () => {
  server.clock.time -= 1;

  expect(await runReminder()).toEqual([]);
});

test.each([{ status: 'paid' }, { status: 'withdrawn' }, { total: 0 }, { dueDate: '2027-01-26' }])(
  'a bill with %j causes no reminder',
  async (fields) => {
    expect(await runReminder(fields)).toEqual([]);
  },
);
