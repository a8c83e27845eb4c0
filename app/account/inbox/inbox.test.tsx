import { screen, waitFor } from '@testing-library/react-native';

import { getDeepLink, NOTIFICATIONS } from '@/domain/notification';
import { POSTS } from '@/domain/post';
import { USERS } from '@/domain/user';
import { createHousehold, createResident } from '@/test/factories/core';
import { buildPost } from '@/test/factories/news';
import { database } from '@/test/support/clientDatabase';
import { createPhone, renderApp, serverClock, tapControl } from '@/test/support/renderApp';

let household;

beforeEach(async () => {
  household = await createHousehold(database);
});

async function createAlertNotification(user) {
  const post = await database.putRecord(
    POSTS,
    buildPost(household.complex, { title: 'Gas check' }),
  );
  return database.putRecord(NOTIFICATIONS, {
    id: `notification-${post.id}`,
    userId: user.id,
    complexId: household.complex.id,
    kind: 'alerts',
    template: 'news.notifications.alert',
    params: { title: post.title, excerpt: 'On Monday' },
    link: { mode: 'resident', screen: 'PostDetail', params: { postId: post.id } },
    deliveryStatus: 'sent',
    createdAt: serverClock.getTime() - 1000,
  });
}

test('a tap that starts the app opens its screen, in the right mode', async () => {
  const staffResident = await createResident(database, household.apartment, {
    role: 'staff',
    roleComplexIds: [household.complex.id],
  });
  const phone = createPhone();
  phone.tapNotification(getDeepLink((await createAlertNotification(staffResident)).id));

  await renderApp({ user: staffResident, phone });

  expect(await screen.findByTestId('screen-PostDetail')).toBeOnTheScreen();
});

test('the bell opens the inbox, whose message opens its screen', async () => {
  await createAlertNotification(household.resident);
  await renderApp({ user: household.resident });

  await tapControl('Notifications, 1');
  await tapControl(/Important: Gas check/);

  expect(await screen.findByTestId('screen-PostDetail')).toBeOnTheScreen();
});

test('the bell counts every unread message, and one that arrives later', async () => {
  await Promise.all(Array.from({ length: 11 }, () => createAlertNotification(household.resident)));
  await renderApp({ user: household.resident });
  await screen.findByLabelText('Notifications, 11');

  await createAlertNotification(household.resident);

  expect(await screen.findByLabelText('Notifications, 12')).toBeOnTheScreen();
});

test('opening the inbox clears the count on the bell', async () => {
  await createAlertNotification(household.resident);
  await renderApp({ user: household.resident });

  await tapControl('Notifications, 1');
  await screen.findByText('Important: Gas check');
  await tapControl('Back');

  expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
});

test('when notifications are refused, More has a banner that opens the system settings', async () => {
  const phone = Object.assign(createPhone(), { notificationPermission: 'denied' });
  await renderApp({ user: household.resident, phone });

  await tapControl('More');
  await tapControl('Open settings');

  expect(phone.openedLinks).toEqual(['settings']);
});

test('a kind is switched off in the settings', async () => {
  await renderApp({ user: household.resident });

  await tapControl('More');
  await tapControl(/Notification settings/);
  await tapControl('Votes', 'switch');

  await waitFor(async () =>
    expect(await database.findRecord(USERS, household.resident.id)).toMatchObject({
      mutedNotificationKinds: ['votes'],
    }),
  );
});

test('a chosen language applies to the app and to its pushes', async () => {
  await renderApp({ user: household.resident });

  await tapControl('More');
  await tapControl(/Language/);
  await tapControl('Русский');

  expect(await screen.findByText('Мои квартиры')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await database.findRecord(USERS, household.resident.id)).toMatchObject({
      language: 'ru',
    }),
  );
});
