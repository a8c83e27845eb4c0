import { BROADCASTS } from '@/domain/notification';
import { closeVoteContract, deleteVoteContract, saveVoteContract } from '@/domain/operations/votes';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { BALLOTS, VOTES } from '@/domain/vote';
import { createHousehold } from '@/test/factories/core';
import { buildBallot, buildVote } from '@/test/factories/votes';
import { createTestServer } from '@/test/support/server';

import { advanceVotes } from './advanceVotes';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

function callAsStaff(contract, input) {
  return server.callOperation(household.staff, contract, {
    complexId: household.complex.id,
    ...input,
  });
}

function saveVote(fields = {}) {
  return callAsStaff(saveVoteContract, {
    ...buildVote(household.complex),
    voteId: null,
    opensAt: null,
    ...fields,
  });
}

async function listTemplatesAfter(delayMs) {
  server.clock.time += delayMs;
  await advanceVotes(server.dependencies);
  const broadcasts = await server.database.listRecords(BROADCASTS);
  return broadcasts.map(({ message }) => message.template).sort();
}

test('a vote that opens at once is announced once', async () => {
  await saveVote();

  expect(await listTemplatesAfter(MINUTE_MS)).toEqual(['votes.notifications.voteOpened']);
});

test('a scheduled poll is announced when it opens, and not before', async () => {
  await saveVote({ kind: 'poll', opensAt: server.clock.time + DAY_MS });

  expect(await listTemplatesAfter(DAY_MS - 1)).toEqual([]);
  expect(await listTemplatesAfter(1)).toEqual(['votes.notifications.pollOpened']);
});

test('a scheduled vote can be edited', async () => {
  const opensAt = server.clock.time + DAY_MS;
  const { voteId } = await saveVote({ opensAt });

  await saveVote({ voteId, opensAt, question: 'Corrected' });

  expect(await server.database.listRecords(VOTES)).toMatchObject([{ question: 'Corrected' }]);
});

test('an open vote cannot be edited', async () => {
  const { voteId } = await saveVote();

  await expect(saveVote({ voteId, question: 'Changed' })).rejects.toMatchObject({
    reason: 'voteAlreadyOpened',
  });
});

test('an open vote cannot be deleted', async () => {
  const { voteId } = await saveVote();

  await expect(callAsStaff(deleteVoteContract, { voteId })).rejects.toMatchObject({
    reason: 'voteAlreadyOpened',
  });
});

test('a vote must close after it opens', async () => {
  await expect(saveVote({ closesAt: server.clock.time })).rejects.toMatchObject({
    reason: 'voteEndsBeforeStart',
  });
});

test.each([[['Yes']], [['Yes', ' Yes ']], [['Yes', '']]])(
  'options %j are refused',
  async (options) => {
    await expect(saveVote({ options })).rejects.toMatchObject({ reason: 'invalidInput' });
  },
);

describe('a minute after a vote is closed early', () => {
  let templates;

  beforeEach(async () => {
    const { voteId } = await saveVote();
    const vote = await server.database.findRecord(VOTES, voteId);
    const voter = { userId: household.resident.id, apartmentId: household.apartment.id };
    await server.database.putRecord(BALLOTS, buildBallot(vote, voter, 1));
    await callAsStaff(closeVoteContract, { voteId });
    templates = await listTemplatesAfter(MINUTE_MS);
  });

  test('its results are stored on it', async () => {
    expect(await server.database.listRecords(VOTES)).toMatchObject([
      { finalResults: { optionCounts: [0, 1, 0] }, nextActionAt: null },
    ]);
  });

  test('the residents are told', () => {
    expect(templates).toContain('votes.notifications.closed');
  });
});
