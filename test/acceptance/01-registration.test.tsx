import { screen } from '@testing-library/react-native';

import { MEMBERSHIPS } from '@/domain/membership';
import { POSTS } from '@/domain/post';
import { createHousehold, createRandomId, createRandomPhone } from '@/test/factories/core';
import { buildPost } from '@/test/factories/news';
import { database } from '@/test/support/clientDatabase';
import { linkApartment, registerUser } from '@/test/support/journeys';
import { renderApp } from '@/test/support/renderApp';

test('after registering by phone and linking an apartment, the membership is pending and only News is accessible', async () => {
  const { complex } = await createHousehold(database, { name: `Grove ${createRandomId()}` });
  const post = await database.putRecord(POSTS, buildPost(complex));
  await renderApp();

  const user = await registerUser(createRandomPhone());
  await linkApartment(complex.name, '2', '48', '002 0048');

  expect(await database.listRecords(MEMBERSHIPS, { userId: user.id })).toMatchObject([
    { status: 'pending' },
  ]);
  expect(await screen.findByText(post.title)).toBeOnTheScreen();
  expect(
    screen.queryByText(/^(Payments|Requests|Services|Amount due|Meters|Votes|New pass)$/),
  ).toBeNull();
});
