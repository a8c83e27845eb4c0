import { screen, waitFor } from '@testing-library/react-native';

import { BILLS } from '@/domain/bill';
import { MEMBERSHIPS } from '@/domain/membership';
import { getDeepLink, NOTIFICATIONS } from '@/domain/notification';
import { POSTS } from '@/domain/post';
import { USERS } from '@/domain/user';
import { buildBill } from '@/test/factories/bills';
import {
  buildApartment,
  buildMembership,
  createHousehold,
  createResident,
} from '@/test/factories/core';
import { buildPost } from '@/test/factories/news';
import { database } from '@/test/support/clientDatabase';
import { signOut } from '@/test/support/journeys';
import {
  createPhone,
  readCache,
  renderApp,
  serverClock,
  tapControl,
  waitUntilCached,
} from '@/test/support/renderApp';

const PUSH_TOKENS = { name: 'pushTokens' };

let household;

beforeEach(async () => {
  household = await createHousehold(database);
});

async function renderWithCachedBill() {
  const bill = await database.putRecord(BILLS, buildBill(household.apartment));
  const { phone } = await renderApp({ user: household.resident });
  await waitUntilCached(phone, household.resident, [bill.id]);
  return { phone, bill };
}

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

describe('membership', () => {
  test('an approval opens the app without a restart', async () => {
    const applicant = await createResident(database, household.apartment, { status: 'pending' });
    await renderApp({ user: applicant });
    await screen.findByText('Approval is pending');

    await database.putRecord(USERS, { ...applicant, approvedComplexIds: [household.complex.id] });
    await database.putRecord(MEMBERSHIPS, buildMembership(applicant, household.apartment));

    expect(await screen.findByRole('tab', { name: 'Payments' })).toBeOnTheScreen();
  });

  test("the staff's reason for a rejection reaches the applicant", async () => {
    const applicant = await createResident(database, household.apartment, { status: 'pending' });
    await renderApp({ user: household.staff });
    await tapControl(/^Residents/);
    await tapControl('Reject');
    await tapControl('Wrong apartment');
    await tapControl('Reject');
    await screen.findByText('Nobody is waiting');

    await renderApp({ user: applicant });

    expect(await screen.findByText('Reason: Wrong apartment')).toBeOnTheScreen();
  });

  test("Home's title switches the apartment", async () => {
    const secondApartment = buildApartment(household.complex, { building: '1', number: '5' });
    await database.putRecord(
      MEMBERSHIPS,
      buildMembership(household.resident, secondApartment, { createdAt: 0 }),
    );
    await database.putRecord(BILLS, buildBill(secondApartment));
    await renderApp({ user: household.resident });

    await tapControl(/Building 2, apt 48/);
    await tapControl(/Building 1, apt 5/);

    expect(await screen.findByText('6,712.16 ₽')).toBeOnTheScreen();
  });

  test("moving out drops the apartment's data from the phone", async () => {
    const { phone, bill } = await renderWithCachedBill();

    await database.putRecord(
      MEMBERSHIPS,
      buildMembership(household.resident, household.apartment, { status: 'revoked' }),
    );

    await screen.findByText('Link apartment');
    await waitFor(async () =>
      expect(await readCache(phone, household.resident)).not.toContain(bill.id),
    );
  });
});

describe('the phone', () => {
  test('stores no plain text', async () => {
    const { phone } = await renderWithCachedBill();

    const { values } = phone.storages;
    const storedValues = await Promise.all((await values.getAllKeys()).map(values.getItem));

    expect(storedValues.length).toBeGreaterThanOrEqual(3);
    expect(
      storedValues.flatMap((value) => [value, Buffer.from(value, 'base64').toString()]).join(),
    ).not.toMatch(/Smirnova|0020048|Maintenance|refreshToken/);
  });

  test('shows the cached Home before any request is answered', async () => {
    const { phone } = await renderWithCachedBill();
    const stallRequest = () => new Promise(() => undefined);
    const ignoreListener = () => () => undefined;

    await renderApp({
      phone,
      wrapBackend: (backend) => ({
        ...backend,
        getRecord: stallRequest,
        getRecords: stallRequest,
        countRecords: stallRequest,
        callFunction: stallRequest,
        watchRecord: ignoreListener,
        watchRecords: ignoreListener,
      }),
    });

    expect(await screen.findByText('6,712.16 ₽')).toBeOnTheScreen();
  });

  test('keeps nothing of an account after sign-out', async () => {
    const { phone } = await renderWithCachedBill();

    await signOut();

    expect(
      (await phone.storages.values.getAllKeys()).filter((key) =>
        key.includes(household.resident.id),
      ),
    ).toEqual([]);
  });

  test('shows a second account nothing of the first, even offline', async () => {
    const { phone } = await renderWithCachedBill();
    const { resident: secondUser } = await createHousehold(database);
    await signOut();

    phone.isOnline = false;
    await renderApp({ phone, user: secondUser });

    await screen.findByText('No connection');
    expect(screen.queryByText(/6,712.16|Building 2/)).toBeNull();
  });

  test('removes its push token at sign-out', async () => {
    await renderApp({ user: household.resident });
    await waitFor(async () =>
      expect(
        await database.listRecords(PUSH_TOKENS, { userId: household.resident.id }),
      ).toHaveLength(1),
    );

    await signOut();

    expect(await database.listRecords(PUSH_TOKENS, { userId: household.resident.id })).toEqual([]);
  });

  test('is signed out by a password reset elsewhere', async () => {
    await renderWithCachedBill();

    await database.putRecord(USERS, {
      ...household.resident,
      sessionsValidAfter: Math.ceil(Date.now() / 1000) + 1,
    });

    expect(await screen.findByText('Forgot password')).toBeOnTheScreen();
  });

  test('stops the listeners of a screen that closes', async () => {
    const post = await database.putRecord(POSTS, buildPost(household.complex));
    const watchedIds = new Set();
    await renderApp({
      user: household.resident,
      wrapBackend: (backend) => ({
        ...backend,
        watchRecord(source, id, observer) {
          const stopListener = backend.watchRecord(source, id, observer);
          watchedIds.add(id);
          return () => {
            watchedIds.delete(id);
            stopListener();
          };
        },
      }),
    });
    await tapControl(new RegExp(post.title));
    expect(watchedIds).toContain(post.id);

    await tapControl('Back');

    expect(watchedIds).not.toContain(post.id);
  });

  test('reports a render error and offers a restart', async () => {
    const post = await database.putRecord(
      POSTS,
      buildPost(household.complex, { publishedAt: 'not an instant' }),
    );
    const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await renderApp({ user: household.resident });
    await screen.findByText('Something went wrong');
    await database.putRecord(POSTS, { ...post, publishedAt: serverClock.getTime() });

    await tapControl('Restart');

    expect(await screen.findByText(post.title)).toBeOnTheScreen();
    expect(errorSpy).toHaveBeenCalledWith(expect.any(RangeError));
    errorSpy.mockRestore();
  });
});

describe('notifications', () => {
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

  test('when they are refused, More has a banner that opens the system settings', async () => {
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
});
