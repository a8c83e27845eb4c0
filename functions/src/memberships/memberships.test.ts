import { APARTMENTS } from '@/domain/apartment';
import { getMembershipId, MEMBERSHIPS } from '@/domain/membership';
import { BROADCASTS, NOTIFICATIONS } from '@/domain/notification';
import {
  approveMembershipsContract,
  leaveApartmentContract,
  linkApartmentContract,
  rejectMembershipContract,
  revokeMembershipContract,
} from '@/domain/operations/memberships';
import { PASSES } from '@/domain/pass';
import { USERS } from '@/domain/user';
import { runPendingTasks } from '@/functions/src/tasks/runTask';
import {
  buildApartment,
  buildMembership,
  buildUser,
  createHousehold,
  createResident,
} from '@/test/factories/core';
import { buildPass } from '@/test/factories/passes';
import { createTestServer } from '@/test/support/server';

let server;
let household;
let complexId;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
  complexId = household.complex.id;
});

describe('linking', () => {
  let user;

  beforeEach(async () => {
    user = await server.database.putRecord(USERS, buildUser());
  });

  function linkApartment(fields = {}) {
    return server.callOperation(user, linkApartmentContract, {
      complexId,
      building: '2',
      number: '48',
      accountNumber: '0020048',
      ...fields,
    });
  }

  test.each([
    ['1', '12а', '0010012'],
    ['1', '12a', '001 0012'],
    ['5к2', '7', '005 00 07'],
    ['дом 5 корпус 2', 'кв. 7', 'л/с 0050007'],
  ])('building %s, apartment %s, account %s is found', async (building, number, accountNumber) => {
    await server.database.putRecord(
      APARTMENTS,
      buildApartment(household.complex, { building: '1', number: '12А', accountNumber: '0010012' }),
    );
    await server.database.putRecord(
      APARTMENTS,
      buildApartment(household.complex, {
        building: '5 корп. 2',
        number: '7',
        accountNumber: '0050007',
      }),
    );

    await linkApartment({ building, number, accountNumber });

    expect(await server.database.listRecords(MEMBERSHIPS, { userId: user.id })).toMatchObject([
      { status: 'pending' },
    ]);
  });

  test.each([{ building: '3' }, { number: '49' }, { accountNumber: '0020049' }])(
    'a mismatch in %j does not name the field',
    async (fields) => {
      await expect(linkApartment(fields)).rejects.toMatchObject({
        reason: 'apartmentMismatch',
        params: {},
      });
    },
  );

  test('the eleventh guess in an hour is refused, even if it is right', async () => {
    for (let index = 0; index < 10; index += 1)
      await linkApartment({ accountNumber: String(index) }).catch(() => undefined);

    await expect(linkApartment()).rejects.toMatchObject({ reason: 'rateLimited' });
  });

  test('staff are told', async () => {
    await linkApartment();

    expect(await server.database.listRecords(BROADCASTS)).toMatchObject([
      { audience: { type: 'staff' } },
    ]);
  });

  test('linking an approved apartment again does not make it pending', async () => {
    user = household.resident;

    await expect(linkApartment()).rejects.toMatchObject({ reason: 'apartmentAlreadyLinked' });
  });

  test('a rejected user can apply again', async () => {
    user = await createResident(server.database, household.apartment, { status: 'rejected' });

    await linkApartment();

    expect(await server.database.listRecords(MEMBERSHIPS, { userId: user.id })).toMatchObject([
      { status: 'pending' },
    ]);
  });
});

describe('deciding', () => {
  async function createApplicant(apartment = household.apartment) {
    const user = await createResident(server.database, apartment, { status: 'pending' });
    return getMembershipId(user.id, apartment.id);
  }

  function approveMemberships(membershipIds) {
    return server.callOperation(household.staff, approveMembershipsContract, {
      complexId,
      membershipIds,
    });
  }

  test('100 memberships are approved at once', async () => {
    const membershipIds = await Promise.all(Array.from({ length: 100 }, () => createApplicant()));

    await approveMemberships(membershipIds);

    expect(await server.database.listRecords(MEMBERSHIPS, { status: 'pending' })).toEqual([]);
  });

  test("another complex's membership in the list is left alone", async () => {
    const otherId = await createApplicant((await createHousehold(server.database)).apartment);

    await approveMemberships([await createApplicant(), otherId]);

    expect(await server.database.findRecord(MEMBERSHIPS, otherId)).toMatchObject({
      status: 'pending',
    });
  });

  test('a rejection tells the resident its reason', async () => {
    await server.callOperation(household.staff, rejectMembershipContract, {
      complexId,
      membershipId: await createApplicant(),
      reason: 'Wrong apartment',
    });

    expect(await server.database.listRecords(NOTIFICATIONS)).toMatchObject([
      { params: { reason: 'Wrong apartment' } },
    ]);
  });

  test('the second dispatcher to decide is told', async () => {
    const membershipId = await createApplicant();
    await server.callOperation(household.staff, rejectMembershipContract, {
      complexId,
      membershipId,
      reason: 'Wrong apartment',
    });

    await expect(approveMemberships([membershipId])).rejects.toMatchObject({
      reason: 'membershipAlreadyDecided',
    });
  });
});

describe('ending', () => {
  function leaveApartment() {
    return server.callOperation(household.resident, leaveApartmentContract, {
      apartmentId: household.apartment.id,
    });
  }

  test("moving out ends access to the complex's news and votes", async () => {
    await server.callOperation(household.staff, revokeMembershipContract, {
      complexId,
      membershipId: getMembershipId(household.resident.id, household.apartment.id),
    });

    expect(await server.database.findRecord(USERS, household.resident.id)).toMatchObject({
      residentComplexIds: [],
      approvedComplexIds: [],
    });
  });

  test('a second apartment keeps access to the complex', async () => {
    await server.database.putRecord(
      MEMBERSHIPS,
      buildMembership(household.resident, buildApartment(household.complex, { number: '49' })),
    );

    await leaveApartment();

    expect(await server.database.findRecord(USERS, household.resident.id)).toMatchObject({
      approvedComplexIds: [complexId],
    });
  });

  function createPass(createdAt) {
    return server.database.putRecord(
      PASSES,
      buildPass(household.apartment, household.resident, { createdAt }),
    );
  }

  test("leaving revokes and archives the resident's passes", async () => {
    await createPass(server.clock.time);

    await leaveApartment();
    await runPendingTasks(server.dependencies);

    expect(await server.database.listRecords(PASSES)).toMatchObject([
      { status: 'revoked', isArchived: true },
    ]);
  });

  test('a pass that is made after moving back in is not archived by a late task', async () => {
    await leaveApartment();
    await createPass(server.clock.time + 1);

    await runPendingTasks(server.dependencies);

    expect(await server.database.listRecords(PASSES)).toMatchObject([
      { status: 'active', isArchived: false },
    ]);
  });
});
