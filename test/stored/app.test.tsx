import { screen, waitFor } from '@testing-library/react-native';

import { createStandIns } from '@/dev/app/standIns';
import { READINGS } from '@/domain/reading';
import { REQUESTS } from '@/domain/request';
import { database } from '@/test/support/clientDatabase';
import { createPhone, renderApp, tapControl } from '@/test/support/renderApp';

import { findStoredUser, loadStoredCollections, storedPhone, version1Collections } from './fixture';

beforeAll(() => loadStoredCollections(database, version1Collections));

describe('documents stored by version 1', () => {
  async function waitUntilLoaded() {
    await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
  }

  test.each([
    ['resident', ['News']],
    ['resident', ['Payments']],
    ['resident', ['Requests']],
    ['resident', ['Requests', /^Shop/]],
    ['resident', ['Services']],
    ['resident', [/^Meters/]],
    ['resident', [/^Votes/]],
    ['resident', ['Services', 'Passes']],
    ['resident', [/^Notifications/]],
    ['staff', ['Queue']],
    ['staff', [/^Passes/]],
    ['staff', [/^Readings/]],
    ['staff', [/^Residents/]],
    ['staff', ['Apartments']],
    ['staff', ['Manage', 'Bills']],
    ['staff', ['Manage', 'Payments']],
    ['staff', ['Manage', 'Team']],
    ['staff', ['Manage', 'Activity']],
    ['staff', ['Manage', 'Partners']],
    ['guard', ['Expected']],
    ['guard', ['Log']],
    ['partner', ['Orders']],
    ['partner', ['Catalogue']],
  ])('open for the %s under %s', async (userId, controlNames) => {
    await renderApp({ user: findStoredUser(userId) });

    for (const name of controlNames) await tapControl(name);
    await waitUntilLoaded();

    expect(screen.queryByText(/Could not load|Something went wrong|undefined|NaN/)).toBeNull();
  });
});

describe('a phone that version 1 wrote to', () => {
  async function restorePhone(isOnline) {
    const phone = Object.assign(createPhone(), { isOnline });
    const { valueStore, fileStore } = createStandIns(phone);
    for (const [key, value] of Object.entries(storedPhone.values))
      await valueStore.setItem(key, JSON.stringify(value));
    for (const [key, value] of Object.entries(storedPhone.files))
      await fileStore.setItem(key, JSON.stringify(value));
    await renderApp({ phone, user: findStoredUser('resident') });
  }

  test('shows its cached news offline', async () => {
    await restorePhone(false);

    expect(
      await screen.findByText(version1Collections.posts.find(({ isAlert }) => isAlert).title),
    ).toBeOnTheScreen();
  });

  test('restores its half-typed request with the photo', async () => {
    await restorePhone(false);

    await tapControl('New request');

    expect(await screen.findByDisplayValue('Лифт шумит по ночам')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove photo 1')).toBeOnTheScreen();
  });

  test('restores its cart', async () => {
    await restorePhone(false);

    await tapControl('Services');

    expect(await screen.findByLabelText('Cart, 1')).toBeOnTheScreen();
  });

  test('sends its queued request and readings', async () => {
    await restorePhone(true);

    await waitFor(async () =>
      expect(
        await database.listRecords(REQUESTS, {
          userId: 'resident',
          description: 'Течёт труба в подвале',
        }),
      ).toMatchObject([{ photoUrls: [expect.any(String)] }]),
    );
    await waitFor(async () =>
      expect(
        await database.listRecords(READINGS, {
          submittedBy: 'resident',
          valueThousandths: 999_000,
        }),
      ).toHaveLength(1),
    );
  });
});
