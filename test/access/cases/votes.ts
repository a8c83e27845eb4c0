import {
  castBallotContract,
  closeVoteContract,
  deleteVoteContract,
  getVoteProgressContract,
  getVoterStateContract,
  saveVoteContract,
} from '@/domain/operations/votes';
import { DAY_MS } from '@/domain/time';
import { BALLOTS, VOTES } from '@/domain/vote';
import { type AccessCases, APPROVED_RESIDENTS, MEMBERS } from '@/test/access/types';
import { buildBallot, buildVote } from '@/test/factories/votes';

function createVote({ server, complex }, fields = {}) {
  return server.database.putRecord(VOTES, buildVote(complex, fields));
}

async function createStaffInput(fixture, fields = {}) {
  return { complexId: fixture.complex.id, voteId: (await createVote(fixture, fields)).id };
}

async function createVoterInput(fixture) {
  return { apartmentId: fixture.apartment.id, voteId: (await createVote(fixture)).id };
}

export const cases: AccessCases = {
  collections: [
    {
      collection: VOTES,
      readers: [...APPROVED_RESIDENTS, 'staff'],
      createRecord: createVote,
      listFields: ['complexId'],
    },
    {
      collection: BALLOTS,
      readers: ['approved'],
      createRecord: ({ server, complex, apartment, users }) =>
        server.database.putRecord(
          BALLOTS,
          buildBallot(buildVote(complex), { userId: users.approved.id, apartmentId: apartment.id }),
        ),
      listFields: ['complexId', 'userId', 'apartmentId'],
    },
  ],
  operations: [
    {
      contract: saveVoteContract,
      callers: ['staff'],
      createInput({ complex }) {
        const { id, finalResults, nextActionAt, ...content } = buildVote(complex);
        return { ...content, voteId: null };
      },
    },
    {
      contract: deleteVoteContract,
      callers: ['staff'],
      createInput: (fixture) =>
        createStaffInput(fixture, { opensAt: fixture.server.clock.time + DAY_MS }),
    },
    {
      contract: closeVoteContract,
      callers: ['staff'],
      createInput: (fixture) => createStaffInput(fixture),
    },
    {
      contract: getVoteProgressContract,
      callers: ['staff'],
      createInput: (fixture) => createStaffInput(fixture),
    },
    {
      contract: castBallotContract,
      callers: MEMBERS,
      createInput: async (fixture) => ({ ...(await createVoterInput(fixture)), optionIndex: 0 }),
    },
    { contract: getVoterStateContract, callers: MEMBERS, createInput: createVoterInput },
  ],
};
