import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time';
import { BALLOTS, VOTES } from '@/domain/vote';
import { createHousehold } from '@/test/factories/core';
import { buildVote } from '@/test/factories/votes';
import { database } from '@/test/support/clientDatabase';
import { renderApp, serverClock, tapControl, typeText } from '@/test/support/renderApp';

test('voting offline shows "No connection" and casts nothing', async () => {
  const { complex, resident } = await createHousehold(database);
  const vote = await database.putRecord(VOTES, buildVote(complex));
  const { setOnline } = await renderApp({ user: resident });
  await tapControl('1 Active vote');
  await tapControl(/barrier/);
  await tapControl('Yes', 'radio');

  setOnline(false);
  await tapControl('Submit vote');
  await tapControl('Confirm');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(await database.listRecords(BALLOTS, { voteId: vote.id })).toEqual([]);
});

test('a resident sees the results of a closed vote, and not a scheduled vote', async () => {
  const { complex, resident } = await createHousehold(database);
  const now = serverClock.getTime();
  await database.putRecord(VOTES, buildVote(complex, { opensAt: now + DAY_MS }));
  await database.putRecord(
    VOTES,
    buildVote(complex, {
      closesAt: now - 1,
      finalResults: { optionCounts: [3, 1, 0], ballotCount: 4, eligibleCount: 8 },
    }),
  );
  await renderApp({ user: resident });

  await tapControl('0 Active votes');
  await screen.findByText('No active votes');
  await tapControl('Closed', 'tab');
  await tapControl(/barrier/);

  expect(await screen.findByLabelText('No, 25%, 1 vote')).toBeOnTheScreen();
});

test('staff open a vote with edited options and see its turnout', async () => {
  const { complex, staff } = await createHousehold(database);
  await renderApp({ user: staff });

  await tapControl('Manage');
  await tapControl('Votes');
  await tapControl('New vote');
  await typeText('Question', 'Which colour for the fence?');
  await tapControl('Add an option');
  await typeText('Option 3', 'Green');
  await tapControl('Remove option 1');
  await tapControl('Open the vote');
  await tapControl('Open now');
  await tapControl(/Which colour/);

  expect(await screen.findByText('0 of 1 apartment')).toBeOnTheScreen();
  expect(await database.listRecords(VOTES, { complexId: complex.id })).toMatchObject([
    { options: ['No', 'Green'] },
  ]);
});
