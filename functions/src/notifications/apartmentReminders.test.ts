import { setTimeout } from 'node:timers/promises';

import { logger } from 'firebase-functions/logger';

import { COMPLEXES } from '@/domain/complex';
import { BROADCASTS } from '@/domain/notification';
import { buildComplex } from '@/test/factories/core';
import { createTestServer } from '@/test/support/server';

import { sendApartmentReminders } from './apartmentReminders';

const COMPLEX_COUNT = 12;

let server;

beforeEach(async () => {
  server = await createTestServer();
  server.clock.time = Date.parse('2027-01-15T12:00:00+03:00');
  for (let index = 0; index < COMPLEX_COUNT; index += 1)
    await server.database.putRecord(COMPLEXES, buildComplex({ id: `complex-${index}` }));
});

function sendReminders(listApartmentIds) {
  return sendApartmentReminders(server.dependencies, ({ id: complexId }) => ({
    message: { complexId, template: 'meters.notifications.windowOpened' },
    listApartmentIds: () => listApartmentIds(complexId),
  }));
}

test('the records of at most five complexes are in memory at once', async () => {
  let runningCount = 0;
  let highestCount = 0;
  await sendReminders(async () => {
    runningCount += 1;
    highestCount = Math.max(highestCount, runningCount);
    await setTimeout(300);
    runningCount -= 1;
    return [];
  });

  expect(highestCount).toBeLessThanOrEqual(5);
});

test('a complex whose query fails does not stop the others', async () => {
  jest.spyOn(logger, 'error').mockImplementation(() => undefined);
  await sendReminders(async (complexId) => {
    if (complexId === 'complex-0') throw new Error('The query timed out.');
    return ['apartment'];
  });

  expect(await server.database.listRecords(BROADCASTS)).toHaveLength(COMPLEX_COUNT - 1);
});

test('2,001 apartments take two broadcasts', async () => {
  const apartmentIds = Array.from({ length: 2001 }, (_, index) => `apartment-${index}`);
  await sendReminders(async (complexId) => (complexId === 'complex-0' ? apartmentIds : []));

  const broadcasts = await server.database.listRecords(BROADCASTS);
  expect(broadcasts.map(({ audience }) => audience.apartmentIds.length)).toEqual([2000, 1]);
});
