import { COMPLEXES } from '@/domain/complex';
import { getMembershipId, MEMBERSHIPS } from '@/domain/membership';
import {
  approveMembershipsContract,
  leaveApartmentContract,
  linkApartmentContract,
  rejectMembershipContract,
  revokeMembershipContract,
} from '@/domain/operations/memberships';
import { APARTMENTS } from '@/domain/apartment';
import { type AccessCases, MEMBERS, USER_ACTORS } from '@/test/access/types';
import { buildApartment } from '@/test/factories/core';

function getTarget({ complex, apartment, users }, actor) {
  return { complexId: complex.id, membershipId: getMembershipId(users[actor].id, apartment.id) };
}

function findMembership(fixture) {
  return fixture.server.database.findRecord(
    MEMBERSHIPS,
    getTarget(fixture, 'approved').membershipId,
  );
}

export const cases: AccessCases = {
  collections: [
    {
      collection: COMPLEXES,
      readers: USER_ACTORS,
      createRecord: async ({ complex }) => complex,
      listFields: [],
    },
    {
      collection: MEMBERSHIPS,
      readers: ['approved', 'staff'],
      createRecord: findMembership,
      listFields: ['userId', 'complexId'],
    },
  ],
  operations: [
    {
      contract: linkApartmentContract,
      callers: USER_ACTORS,
      async createInput({ server, complex }) {
        const { building, number, accountNumber } = await server.database.putRecord(
          APARTMENTS,
          buildApartment(complex, { number: '50', accountNumber: '0020050' }),
        );
        return { complexId: complex.id, building, number, accountNumber };
      },
    },
    {
      contract: approveMembershipsContract,
      callers: ['staff'],
      createInput: (fixture) => ({
        complexId: fixture.complex.id,
        membershipIds: [getTarget(fixture, 'pending').membershipId],
      }),
    },
    {
      contract: rejectMembershipContract,
      callers: ['staff'],
      createInput: (fixture) => ({ ...getTarget(fixture, 'pending'), reason: 'Wrong apartment' }),
    },
    {
      contract: revokeMembershipContract,
      callers: ['staff'],
      createInput: (fixture) => getTarget(fixture, 'approved'),
    },
    {
      contract: leaveApartmentContract,
      callers: [...MEMBERS, 'pending'],
      createInput: ({ apartment }) => ({ apartmentId: apartment.id }),
    },
  ],
};
