import { MEMBERSHIPS } from '@/domain/membership';
import { NOTIFICATIONS } from '@/domain/notification';
import {
  createPassContract,
  reviewPassContract,
  revokePassContract,
} from '@/domain/operations/passes';
import { PASSES } from '@/domain/pass';
import { DAY_MS } from '@/domain/time';
import { buildApartment, buildMembership, createHousehold } from '@/test/factories/core';
import { buildPass, PASS_CONTENT } from '@/test/factories/passes';
import { createTestServer } from '@/test/support/server';

import { createPass as createPassOperation } from './createPass';

const { validFrom } = PASS_CONTENT;
const VEHICLE = { type: 'vehicle', plate: 'а 123 вс 777' };

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

async function createPass(fields = {}) {
  const { passId } = await server.callOperation(household.resident, createPassContract, {
    ...PASS_CONTENT,
    apartmentId: household.apartment.id,
    ...fields,
  });
  return server.database.findRecord(PASSES, passId);
}

function reviewPass({ id: passId, complexId }, rejectionReason = null) {
  return server.callOperation(household.staff, reviewPassContract, {
    complexId,
    passId,
    rejectionReason,
  });
}

function revokePass({ id: passId }) {
  return server.callOperation(household.resident, revokePassContract, {
    apartmentId: household.apartment.id,
    passId,
  });
}

test('a pass has an 8-digit code', async () => {
  expect((await createPass()).code).toMatch(/^\d{8}$/);
});

test('a pedestrian pass is active at once', async () => {
  expect(await createPass()).toMatchObject({ status: 'active' });
});

test('a pedestrian pass drops a plate that was typed', async () => {
  expect(await createPass({ plate: 'A123BC777' })).toMatchObject({ plate: null });
});

test('a vehicle pass is pending', async () => {
  expect(await createPass(VEHICLE)).toMatchObject({ status: 'pending' });
});

test('a plate is stored normalised', async () => {
  expect(await createPass(VEHICLE)).toMatchObject({ plate: 'A123BC777' });
});

test('a pass may last exactly 30 days', async () => {
  expect(await createPass({ validTo: validFrom + 30 * DAY_MS })).toMatchObject({
    status: 'active',
  });
});

test.each([
  [{ validTo: validFrom }, 'passEndsBeforeStart'],
  [{ validTo: validFrom + 30 * DAY_MS + 1 }, 'passTooLong'],
  [{ validTo: validFrom + 1 }, 'passEndsInPast'],
  [{ type: 'vehicle', plate: 'A12' }, 'plateInvalid'],
  [{ type: 'vehicle', plate: null }, 'invalidInput'],
])('%j is refused with %s', async (fields, reason) => {
  await expect(createPass(fields)).rejects.toMatchObject({ reason });
});

test('a resident who is moved out after the access check gets no pass', async () => {
  const { resident, apartment } = household;
  const membership = buildMembership(resident, apartment);
  await server.database.putRecord(MEMBERSHIPS, { ...membership, status: 'revoked' });

  await expect(
    createPassOperation.handle(
      server.dependencies,
      { user: resident, membership, resultId: 'result' },
      { ...PASS_CONTENT, apartmentId: apartment.id },
    ),
  ).rejects.toMatchObject({ reason: 'permissionDenied' });
});

test('the resident is told of an approval', async () => {
  await reviewPass(await createPass(VEHICLE));

  expect(await server.database.listRecords(NOTIFICATIONS)).toMatchObject([
    { userId: household.resident.id, template: 'passes.notifications.approved' },
  ]);
});

test('the resident is told the reason of a rejection', async () => {
  await reviewPass(await createPass(VEHICLE), 'No spaces');

  expect(await server.database.listRecords(NOTIFICATIONS)).toMatchObject([
    { template: 'passes.notifications.rejected', params: { reason: 'No spaces' } },
  ]);
});

test('a pass that its author revoked cannot be approved', async () => {
  const pass = await createPass(VEHICLE);
  await revokePass(pass);

  await expect(reviewPass(pass)).rejects.toMatchObject({ reason: 'passNotPending' });
});

test("a neighbour's pass cannot be revoked", async () => {
  const pass = await server.database.putRecord(
    PASSES,
    buildPass(buildApartment(household.complex), household.staff),
  );

  await expect(revokePass(pass)).rejects.toMatchObject({ reason: 'notFound' });
});
