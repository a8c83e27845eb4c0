import { screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '@/api/core/lists';
import { REQUESTS } from '@/domain/request';
import { createHousehold, createResident } from '@/test/factories/core';
import { buildRequest } from '@/test/factories/requests';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl } from '@/test/support/renderApp';

describe('with more pending residents than a page holds', () => {
  const pendingCount = PAGE_SIZE + 3;

  beforeEach(async () => {
    const { apartment, staff } = await createHousehold(database);
    await Promise.all(
      Array.from({ length: pendingCount }, () =>
        createResident(database, apartment, { status: 'pending' }),
      ),
    );
    await renderApp({ user: staff });
  });

  test('the tab counts all of them', async () => {
    expect(await screen.findByRole('tab', { name: `Residents ${pendingCount}` })).toBeOnTheScreen();
  });

  test('approving the first page leaves the rest in the count', async () => {
    await tapControl(/^Residents/);
    await tapControl(`Approve the first ${PAGE_SIZE}`);
    await tapControl('Approve');

    expect(await screen.findByRole('tab', { name: 'Residents 3' })).toBeOnTheScreen();
  });
});

test("a request that arrives raises its tab's count at once", async () => {
  const { apartment, resident, staff } = await createHousehold(database);
  await renderApp({ user: staff });
  await screen.findByText('No requests here');

  await database.putRecord(REQUESTS, buildRequest(apartment, resident));

  expect(await screen.findByRole('tab', { name: 'Requests 1' })).toBeOnTheScreen();
});
