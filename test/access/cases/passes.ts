import {
  checkPassContract,
  createPassContract,
  listExpectedGuestsContract,
  reviewPassContract,
  revokePassContract,
} from '@/domain/operations/passes';
import { PASS_ENTRIES, PASSES } from '@/domain/pass';
import { type AccessCases, MEMBERS } from '@/test/access/types';
import { buildPass, buildPassEntry, PASS_CONTENT } from '@/test/factories/passes';

function createPass({ server, apartment, users }, fields = {}) {
  return server.database.putRecord(PASSES, buildPass(apartment, users.approved, fields));
}

async function createEntry(fixture, passFields = {}) {
  return fixture.server.database.putRecord(
    PASS_ENTRIES,
    buildPassEntry(await createPass(fixture, passFields), fixture.users.guard),
  );
}

const passListFields = ['complexId', 'apartmentId', 'isArchived'];

export const cases: AccessCases = {
  collections: [
    {
      collection: PASSES,
      readers: [...MEMBERS, 'staff'],
      createRecord: (fixture) => createPass(fixture),
      listFields: passListFields,
    },
    {
      description: 'archived',
      collection: PASSES,
      readers: ['staff'],
      createRecord: (fixture) => createPass(fixture, { isArchived: true }),
      listFields: passListFields,
    },
    {
      collection: PASS_ENTRIES,
      readers: [...MEMBERS, 'staff', 'guard'],
      createRecord: (fixture) => createEntry(fixture),
      listFields: ['complexId', 'passId'],
    },
    {
      description: 'of an archived pass',
      collection: PASS_ENTRIES,
      readers: ['staff', 'guard'],
      createRecord: (fixture) => createEntry(fixture, { isArchived: true }),
      listFields: ['complexId', 'passId'],
    },
  ],
  operations: [
    {
      contract: createPassContract,
      callers: MEMBERS,
      createInput: ({ apartment }) => ({
        ...PASS_CONTENT,
        type: 'vehicle',
        plate: 'A123BC777',
        apartmentId: apartment.id,
      }),
    },
    {
      contract: revokePassContract,
      callers: MEMBERS,
      createInput: async (fixture) => ({
        apartmentId: fixture.apartment.id,
        passId: (await createPass(fixture)).id,
      }),
    },
    {
      contract: reviewPassContract,
      callers: ['staff'],
      createInput: async (fixture) => ({
        complexId: fixture.complex.id,
        passId: (await createPass(fixture, { plate: 'A123BC777', status: 'pending' })).id,
        rejectionReason: null,
      }),
    },
    {
      contract: checkPassContract,
      callers: ['guard', 'staff'],
      createInput: async (fixture) => ({
        complexId: fixture.complex.id,
        code: (await createPass(fixture)).code,
      }),
    },
    {
      contract: listExpectedGuestsContract,
      callers: ['guard', 'staff'],
      createInput: ({ complex }) => ({
        complexId: complex.id,
        searchText: 'Maria',
        cursor: [PASS_CONTENT.validTo, PASS_CONTENT.validFrom, 'pass'],
      }),
    },
  ],
};
