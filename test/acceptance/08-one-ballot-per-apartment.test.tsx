import { screen } from '@testing-library/react-native';

import { BALLOTS, VOTES } from '@/domain/vote';
import { createHousehold, createResident } from '@/test/factories/core';
import { buildVote } from '@/test/factories/votes';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl } from '@/test/support/renderApp';

test('the second resident of an apartment sees "already voted", and one ballot is counted', async () => {
  const { complex, apartment, resident } = await createHousehold(database);
  const housemate = await createResident(database, apartment);
  const vote = await database.putRecord(VOTES, buildVote(complex));

  await renderApp({ user: resident });
  await tapControl('1 Active vote');
  await tapControl(/barrier/);
  await tapControl('Yes', 'radio');
  await tapControl('Submit vote');
  await tapControl('Confirm');
  expect(await screen.findByLabelText('Yes, 100%, 1 vote, your choice')).toBeOnTheScreen();

  await renderApp({ user: housemate });
  await tapControl('1 Active vote');
  await tapControl(/barrier/);
  expect(await screen.findByText('Already voted')).toBeOnTheScreen();
  expect(screen.queryByText('Submit vote')).toBeNull();
  expect(screen.queryByText('Yes')).toBeNull();
  expect(await database.listRecords(BALLOTS, { voteId: vote.id })).toHaveLength(1);
});
