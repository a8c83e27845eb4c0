import {
  castBallotContract,
  getVoteProgressContract,
  getVoterStateContract,
} from '@/domain/operations/votes';
import { BALLOTS, VOTES } from '@/domain/vote';
import { buildApartment, createHousehold, createResident } from '@/test/factories/core';
import { buildVote } from '@/test/factories/votes';
import { createTestServer } from '@/test/support/server';

import { countVoteResults } from './countVoteResults';

let server;
let household;
let housemate;
let vote;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
  housemate = await createResident(server.database, household.apartment);
  vote = await server.database.putRecord(VOTES, buildVote(household.complex));
});

function castBallot(user, optionIndex = 0, apartment = household.apartment) {
  return server.callOperation(user, castBallotContract, {
    apartmentId: apartment.id,
    voteId: vote.id,
    optionIndex,
  });
}

function getVoterState(user) {
  return server.callOperation(user, getVoterStateContract, {
    apartmentId: household.apartment.id,
    voteId: vote.id,
  });
}

function getVoteProgress() {
  return server.callOperation(household.staff, getVoteProgressContract, {
    complexId: household.complex.id,
    voteId: vote.id,
  });
}

/** Casts 300 ballots at once, from 150 apartments with two residents each. */
async function castSimultaneousBallots() {
  const apartments = Array.from({ length: 150 }, () => buildApartment(household.complex));
  const voters = await Promise.all(
    [...apartments, ...apartments].map(async (apartment) => ({
      apartment,
      user: await createResident(server.database, apartment),
    })),
  );
  const outcomes = await Promise.allSettled(
    voters.map(({ user, apartment }, index) => castBallot(user, index % 3, apartment)),
  );
  return outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.reason);
}

test('300 simultaneous ballots are all counted', async () => {
  vote = await server.database.putRecord(VOTES, { ...vote, onePerApartment: false });

  expect(await castSimultaneousBallots()).toEqual([]);
  expect(await countVoteResults(server.dependencies, vote)).toEqual({
    optionCounts: [100, 100, 100],
    ballotCount: 300,
    eligibleCount: 302,
  });
});

test('of 300 simultaneous ballots, one per apartment is counted', async () => {
  expect(await castSimultaneousBallots()).toEqual(Array(150).fill('alreadyVoted'));
  expect(await countVoteResults(server.dependencies, vote)).toMatchObject({ ballotCount: 150 });
});

test('a second ballot does not replace the first', async () => {
  await castBallot(household.resident, 0);

  await expect(castBallot(household.resident, 1)).rejects.toMatchObject({ reason: 'alreadyVoted' });
  expect(await server.database.listRecords(BALLOTS)).toMatchObject([{ optionIndex: 0 }]);
});

test.each([
  ['opensAt', 0],
  ['closesAt', -1],
])('a ballot at %s %d ms is accepted', async (field, offsetMs) => {
  server.clock.time = vote[field] + offsetMs;

  await castBallot(household.resident);

  expect(await server.database.listRecords(BALLOTS)).toHaveLength(1);
});

test.each([
  ['opensAt', -1, 'voteNotOpen'],
  ['closesAt', 0, 'voteClosed'],
])('a ballot at %s %d ms is refused with %s', async (field, offsetMs, reason) => {
  server.clock.time = vote[field] + offsetMs;

  await expect(castBallot(household.resident)).rejects.toMatchObject({ reason });
});

test('an option that the vote does not have is refused', async () => {
  await expect(castBallot(household.resident, 3)).rejects.toMatchObject({ reason: 'invalidInput' });
});

test("a resident cannot vote in another complex's vote", async () => {
  const { resident, apartment } = await createHousehold(server.database);

  await expect(castBallot(resident, 0, apartment)).rejects.toMatchObject({ reason: 'notFound' });
});

describe('results', () => {
  test('are hidden from a resident who has not voted', async () => {
    expect(await getVoterState(household.resident)).toMatchObject({ results: null });
  });

  test('are shown to a resident who has voted', async () => {
    await castBallot(household.resident, 1);

    expect(await getVoterState(household.resident)).toEqual({
      hasBallot: true,
      ownOptionIndex: 1,
      results: { optionCounts: [0, 1, 0], ballotCount: 1, eligibleCount: 1 },
    });
  });

  test("and the choice are hidden from the voter's housemate", async () => {
    await castBallot(household.resident, 1);

    expect(await getVoterState(housemate)).toEqual({
      hasBallot: true,
      ownOptionIndex: null,
      results: null,
    });
  });

  test('are hidden from staff, who see the turnout', async () => {
    await castBallot(household.resident);

    expect(await getVoteProgress()).toEqual({
      turnout: { ballotCount: 1, eligibleCount: 1 },
      results: null,
    });
  });

  test('are shown to residents and staff once the vote closes', async () => {
    await castBallot(household.resident, 2);
    server.clock.time = vote.closesAt;

    const expected = { results: { optionCounts: [0, 0, 1] } };
    expect(await getVoterState(housemate)).toMatchObject(expected);
    expect(await getVoteProgress()).toMatchObject(expected);
  });
});
