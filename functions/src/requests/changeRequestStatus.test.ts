import { MEMBERSHIPS } from '@/domain/membership';
import { NOTIFICATIONS } from '@/domain/notification';
import { changeRequestStatusContract } from '@/domain/operations/requests';
import { REQUEST_EVENTS, REQUEST_STATUSES, REQUESTS } from '@/domain/request';
import { buildMembership, createHousehold, createRoleHolder } from '@/test/factories/core';
import { buildRequest } from '@/test/factories/requests';
import { createTestServer } from '@/test/support/server';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

function createRequest(fields = {}) {
  return server.database.putRecord(
    REQUESTS,
    buildRequest(household.apartment, household.resident, fields),
  );
}

function changeStatus(user, party, request, toStatus) {
  return server.callOperation(user, changeRequestStatusContract, {
    requestId: request.id,
    party,
    fromStatus: request.status,
    toStatus,
    reason: toStatus === 'rejected' ? 'Duplicate' : null,
  });
}

async function listAllowedChanges(user, party, fields = {}) {
  const pairs = REQUEST_STATUSES.flatMap((from) => REQUEST_STATUSES.map((to) => [from, to]));
  const outcomes = await Promise.all(
    pairs.map(async ([from, to]) =>
      changeStatus(user, party, await createRequest({ ...fields, status: from }), to).then(
        () => `${from} → ${to}`,
        (error) => (error.reason === 'requestTransitionRefused' ? null : error.reason),
      ),
    ),
  );
  return outcomes.filter(Boolean);
}

describe('of all 36 pairs of statuses', () => {
  const assigneeChanges = [
    'new → accepted',
    'new → rejected',
    'accepted → in_progress',
    'in_progress → done',
  ];

  test('the author can only cancel a new request', async () => {
    expect(await listAllowedChanges(household.resident, 'author')).toEqual(['new → cancelled']);
  });

  test('staff can accept, reject, start and finish', async () => {
    expect(await listAllowedChanges(household.staff, 'assignee')).toEqual(assigneeChanges);
  });

  test('a guard is refused every one', async () => {
    const guard = await createRoleHolder(server.database, household.complex, 'guard');

    expect(await listAllowedChanges(guard, 'assignee')).toEqual(Array(36).fill('permissionDenied'));
  });

  test('a partner is refused every one in the management register', async () => {
    const partner = await createRoleHolder(server.database, household.complex, 'partner', {
      partnerId: 'bakery',
    });

    expect(await listAllowedChanges(partner, 'assignee')).toEqual(
      Array(36).fill('permissionDenied'),
    );
  });
});

test('a change writes its event', async () => {
  await changeStatus(household.staff, 'assignee', await createRequest(), 'accepted');

  expect(await server.database.listRecords(REQUEST_EVENTS)).toMatchObject([
    { type: 'status', newStatus: 'accepted' },
  ]);
});

test('a change notifies the author', async () => {
  await changeStatus(household.staff, 'assignee', await createRequest(), 'accepted');

  expect(await server.database.listRecords(NOTIFICATIONS)).toMatchObject([
    { userId: household.resident.id, template: 'requests.notifications.accepted' },
  ]);
});

test('a rejection records its reason and time', async () => {
  const request = await createRequest();

  await changeStatus(household.staff, 'assignee', request, 'rejected');

  expect(await server.database.findRecord(REQUESTS, request.id)).toMatchObject({
    closingReason: 'Duplicate',
    closedAt: server.clock.time,
  });
});

test('two dispatchers acting at once make one change, and the second is told', async () => {
  const request = await createRequest();
  const otherStaff = await createRoleHolder(server.database, household.complex, 'staff');

  const results = await Promise.allSettled([
    changeStatus(household.staff, 'assignee', request, 'accepted'),
    changeStatus(otherStaff, 'assignee', request, 'rejected'),
  ]);

  expect(results.map((result) => result.reason?.reason ?? 'changed').sort()).toEqual([
    'changed',
    'requestAlreadyChanged',
  ]);
  expect(await server.database.listRecords(REQUEST_EVENTS)).toHaveLength(1);
});

test('an author who moved out can no longer act on the request', async () => {
  const { resident, apartment } = household;
  const request = await createRequest();
  await server.database.putRecord(
    MEMBERSHIPS,
    buildMembership(resident, apartment, { status: 'revoked' }),
  );

  await expect(changeStatus(resident, 'author', request, 'cancelled')).rejects.toMatchObject({
    reason: 'permissionDenied',
  });
});
