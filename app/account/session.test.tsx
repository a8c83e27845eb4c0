import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { BILLS } from '@/domain/bill';
import { MEMBERSHIPS } from '@/domain/membership';
import { POSTS } from '@/domain/post';
import { USERS } from '@/domain/user';
import { buildBill } from '@/test/factories/bills';
import { buildMembership, createHousehold, createResident } from '@/test/factories/core';
import { buildPost } from '@/test/factories/news';
import { database } from '@/test/support/clientDatabase';
import { signOut } from '@/test/support/journeys';
import {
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

  test('does not register its push token again when Home is refreshed', async () => {
    const { backend } = await renderApp({
      user: household.resident,
      wrapBackend: (realBackend) => ({
        ...realBackend,
        callFunction: jest.fn(realBackend.callFunction),
      }),
    });
    await waitFor(() => expect(backend.callFunction).toHaveBeenCalledTimes(1));
    await act(() => backend.callFunction.mock.results[0].value);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await waitFor(() =>
      expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false),
    );

    expect(backend.callFunction).toHaveBeenCalledTimes(1);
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

  test('invalidates its push token once it is online after an offline sign-out', async () => {
    const { phone, setOnline } = await renderApp({ user: household.resident });
    const { pushToken } = phone;
    await screen.findByText('No news yet');
    setOnline(false);
    await signOut();

    setOnline(true);

    await waitFor(() => expect(phone.pushToken).not.toBe(pushToken));
  });

  test("drops a staff member's cache when the role is removed", async () => {
    const applicant = await createResident(database, household.apartment, { status: 'pending' });
    const { phone } = await renderApp({ user: household.staff });
    await tapControl(/^Residents/);
    await waitUntilCached(phone, household.staff, [applicant.id]);

    await database.putRecord(USERS, { ...household.staff, role: 'resident', roleComplexIds: [] });

    await waitFor(async () =>
      expect(await readCache(phone, household.staff)).not.toContain(applicant.id),
    );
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
    const { phone } = await renderApp({ user: household.resident });
    await screen.findByText('Something went wrong');
    await waitUntilCached(phone, household.resident, [post.id]);
    await database.putRecord(POSTS, { ...post, publishedAt: serverClock.getTime() });

    await tapControl('Restart');

    expect(await screen.findByText(post.title)).toBeOnTheScreen();
    expect(errorSpy).toHaveBeenCalledWith(expect.any(RangeError));
    errorSpy.mockRestore();
  });
});
