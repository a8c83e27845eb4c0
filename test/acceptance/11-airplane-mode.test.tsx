import { screen } from '@testing-library/react-native';

import { BILLS } from '@/domain/bill';
import { POSTS } from '@/domain/post';
import { buildBill } from '@/test/factories/bills';
import { createHousehold } from '@/test/factories/core';
import { buildPost } from '@/test/factories/news';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl, waitUntilCached } from '@/test/support/renderApp';

async function restartInAirplaneMode() {
  const { complex, apartment, resident } = await createHousehold(database);
  const post = await database.putRecord(POSTS, buildPost(complex));
  const bill = await database.putRecord(BILLS, buildBill(apartment));
  const { phone } = await renderApp({ user: resident });
  await waitUntilCached(phone, resident, [post.id, bill.id]);

  phone.isOnline = false;
  await renderApp({ phone });
  return post;
}

test('in airplane mode, News shows the cached posts with "last updated"', async () => {
  const post = await restartInAirplaneMode();

  expect(await screen.findByText(post.title)).toBeOnTheScreen();
  expect(screen.getByText(/last updated/)).toBeOnTheScreen();
});

test('in airplane mode, paying shows "No connection"', async () => {
  await restartInAirplaneMode();

  await tapControl('Pay');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});
