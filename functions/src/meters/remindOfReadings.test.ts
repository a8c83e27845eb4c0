import { METERS } from '@/domain/meter';
import { BROADCASTS } from '@/domain/notification';
import { createHousehold } from '@/test/factories/core';
import { createMeter } from '@/test/factories/meters';
import { createTestServer } from '@/test/support/server';

import { remindOfReadings } from './remindOfReadings';

let server;
let meter;

beforeEach(async () => {
  server = await createTestServer();
  const { apartment } = await createHousehold(server.database, { timezone: 'Asia/Kamchatka' });
  meter = await createMeter(server.database, apartment);
});

async function runReminder(localTime) {
  server.clock.time = Date.parse(`${localTime}+12:00`);
  await remindOfReadings(server.dependencies);
  return server.database.listRecords(BROADCASTS);
}

test.each([
  ['2027-01-15T10:00', 'meters.notifications.windowOpened'],
  ['2027-01-25T10:00', 'meters.notifications.lastDay'],
])('at %s an apartment without readings gets %s', async (localTime, template) => {
  expect(await runReminder(localTime)).toMatchObject([
    { audience: { apartmentIds: [meter.apartmentId] }, message: { template } },
  ]);
});

test.each(['2027-01-15T09:59', '2027-01-16T10:00', '2027-01-26T10:00'])(
  'nothing is sent at %s',
  async (localTime) => {
    expect(await runReminder(localTime)).toEqual([]);
  },
);

test('a later run on the same day sends nothing more', async () => {
  await runReminder('2027-01-15T10:00');

  expect(await runReminder('2027-01-15T11:00')).toHaveLength(1);
});

test('an apartment that has submitted is not reminded', async () => {
  await server.database.putRecord(METERS, { ...meter, lastPeriod: '2027-01' });

  expect(await runReminder('2027-01-25T10:00')).toEqual([]);
});
