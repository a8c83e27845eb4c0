import { MEMBERSHIPS } from '@/domain/membership';
import { saveApartmentContract } from '@/domain/operations/apartments';
import { createHousehold } from '@/test/factories/core';
import { createTestServer } from '@/test/support/server';

import { TASKS } from './enqueueTask';
import { runPendingTasks, runTask } from './runTask';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

function renumberApartment(number) {
  const { id: apartmentId, complexId, building, accountNumber } = household.apartment;
  return server.callOperation(household.staff, saveApartmentContract, {
    complexId,
    apartmentId,
    building,
    number,
    accountNumber,
  });
}

test('a task whose trigger fires twice is done and deleted', async () => {
  await renumberApartment('49');
  const [{ id }] = await server.database.listRecords(TASKS);

  await runTask(server.dependencies, id);
  await runTask(server.dependencies, id);

  expect(await server.database.listRecords(TASKS)).toEqual([]);
});

test("a late task copies the apartment's latest address", async () => {
  await renumberApartment('49');
  const [{ id }] = await server.database.listRecords(TASKS);
  await renumberApartment('50');

  await runTask(server.dependencies, id);

  expect(await server.database.listRecords(MEMBERSHIPS)).toMatchObject([{ number: '50' }]);
});

test('a task that fails is kept and does not stop the next', async () => {
  const failingTask = await server.database.putRecord(TASKS, {
    id: '0',
    type: 'copyAddress',
    apartmentId: 'missing',
    createdAt: server.clock.time,
  });
  await renumberApartment('49');

  await runPendingTasks(server.dependencies);

  expect(await server.database.listRecords(TASKS)).toEqual([failingTask]);
});
