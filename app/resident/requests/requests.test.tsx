import { screen, waitFor } from '@testing-library/react-native';

import { createStandIns } from '@/dev/app/standIns';
import { AppError } from '@/domain/errors';
import { MEMBERSHIPS } from '@/domain/membership';
import { REQUEST_EVENTS, REQUESTS } from '@/domain/request';
import { createAccountStorage } from '@/lib/accountStorage';
import { createDraftInputStorage } from '@/lib/draftInputStorage';
import { buildMembership, createHousehold } from '@/test/factories/core';
import { buildPhotoContent } from '@/test/factories/photos';
import { buildRequest } from '@/test/factories/requests';
import { database } from '@/test/support/clientDatabase';
import { getTapCount, renderApp, tapControl, typeText } from '@/test/support/renderApp';

async function fillRequestForm() {
  await tapControl('New request');
  await tapControl('Plumbing');
  await typeText('What happened?', 'A leak in the basement');
}

async function attachPhoto(phone) {
  phone.nextPhotos = [buildPhotoContent()];
  await tapControl('Add photo');
  await tapControl('Choose from gallery');
}

/** Replaces the first createRequest call with `failCall(sendCall)`. */
function failFirstAttempt(failCall) {
  let hasFailed = false;
  return (backend) => ({
    ...backend,
    callFunction(name, call) {
      const sendCall = () => backend.callFunction(name, call);
      if (hasFailed || call.name !== 'createRequest') return sendCall();
      hasFailed = true;
      return failCall(sendCall);
    },
  });
}

function refuseFirstAttempt() {
  return failFirstAttempt(() =>
    Promise.reject(new AppError('photoNotFound', 'The photo is missing.')),
  );
}

test('a request takes three taps from Home', async () => {
  const { resident } = await createHousehold(database);
  await renderApp({ user: resident });

  await fillRequestForm();
  await tapControl('Send request');

  expect(await screen.findByText(/^№ \d{6}/)).toBeOnTheScreen();
  expect(getTapCount()).toBe(3);
});

test('sending a request gives haptic feedback', async () => {
  const { resident } = await createHousehold(database);
  const { phone } = await renderApp({ user: resident });
  await fillRequestForm();

  await tapControl('Send request');

  await waitFor(() => expect(phone.haptics).toEqual(['success']));
});

test('a half-typed request survives a kill, with the photo that was being taken', async () => {
  const { resident } = await createHousehold(database);
  const { phone } = await renderApp({ user: resident });
  await fillRequestForm();
  await attachPhoto(phone);
  phone.recoveredPhotos = [buildPhotoContent()];

  await renderApp({ phone });
  await tapControl('New request');

  expect(await screen.findByDisplayValue('A leak in the basement')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/Remove photo/)).toHaveLength(2);
});

test('a sent request leaves no input for the next form', async () => {
  const { apartment, resident } = await createHousehold(database);
  const { phone } = await renderApp({ user: resident });
  await fillRequestForm();

  await tapControl('Send request');
  await screen.findByText(/^№ \d{6}/);

  const storage = createAccountStorage(createStandIns(phone), resident.id);
  expect(await createDraftInputStorage(storage, 'request', apartment.id).readInput()).toEqual({
    fields: null,
    photos: null,
  });
});

test('the drafts of an apartment that the user has left are removed', async () => {
  const { apartment, resident } = await createHousehold(database);
  const wrapBackend = refuseFirstAttempt();
  const { phone } = await renderApp({ user: resident, wrapBackend });
  await fillRequestForm();
  await tapControl('Send request');
  await screen.findByText('Not sent');
  await fillRequestForm();

  await database.putRecord(
    MEMBERSHIPS,
    buildMembership(resident, apartment, { status: 'revoked' }),
  );

  const { values } = createAccountStorage(createStandIns(phone), resident.id);
  await waitFor(async () =>
    expect((await values.getAllKeys()).filter((key) => /^(draft|unfinished)/.test(key))).toEqual(
      [],
    ),
  );
});

test('an offline request goes out on reconnect exactly once, although the reply is lost', async () => {
  const { resident } = await createHousehold(database);
  const wrapBackend = failFirstAttempt(async (sendCall) => {
    await sendCall();
    throw new AppError('unavailable', 'The reply was lost.');
  });
  const { phone, setOnline } = await renderApp({ user: resident, wrapBackend });
  await fillRequestForm();
  await attachPhoto(phone);
  setOnline(false);
  await tapControl('Send request');
  await screen.findByText('Sends when you are online');

  setOnline(true);

  await waitFor(() => expect(screen.queryByText('Draft')).toBeNull());
  expect(await database.listRecords(REQUESTS, { userId: resident.id })).toMatchObject([
    { photoUrls: [expect.any(String)] },
  ]);
});

test('a refused draft shows the reason, and its edited copy replaces it', async () => {
  const { resident } = await createHousehold(database);
  const wrapBackend = refuseFirstAttempt();
  await renderApp({ user: resident, wrapBackend });
  await fillRequestForm();
  await tapControl('Send request');
  await screen.findByText('The photo did not upload. Attach it again.');

  await tapControl('Edit');
  await typeText('What happened?', 'A leak by the lift');
  await tapControl('Send request');

  await screen.findByText(/^№ \d{6}/);
  await waitFor(() => expect(screen.queryByText('Draft')).toBeNull());
  expect(await database.listRecords(REQUESTS, { userId: resident.id })).toMatchObject([
    { description: 'A leak by the lift' },
  ]);
});

test('an edited draft keeps its photo', async () => {
  const { resident } = await createHousehold(database);
  const wrapBackend = refuseFirstAttempt();
  const { phone } = await renderApp({ user: resident, wrapBackend });
  await fillRequestForm();
  await attachPhoto(phone);
  await tapControl('Send request');

  await tapControl('Edit');

  expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
});

test("an emergency offers the complex's emergency phone", async () => {
  const { complex, resident } = await createHousehold(database);
  const { phone } = await renderApp({ user: resident });
  await tapControl('New request');

  await tapControl('Emergency');
  await tapControl('Call the emergency service');

  expect(phone.openedLinks).toEqual([`tel:${complex.emergencyPhone}`]);
});

describe('a stored request', () => {
  async function openRegister(fields = {}, options = {}) {
    const { apartment, resident } = await createHousehold(database);
    const request = await database.putRecord(REQUESTS, buildRequest(apartment, resident, fields));
    const app = await renderApp({ user: resident, ...options });
    await tapControl('Requests', 'tab');
    return { ...app, request };
  }

  test('that is an open order is counted on the Shop tab', async () => {
    await openRegister({ register: 'shop' });

    expect(await screen.findByRole('tab', { name: 'Shop 1' })).toBeOnTheScreen();
  });

  test('gives haptic feedback when a comment is sent', async () => {
    const { phone } = await openRegister();
    await tapControl(/dripping/);
    await typeText('Write a comment', 'The valve is closed');

    await tapControl('Send');

    await waitFor(() => expect(phone.haptics).toEqual(['success']));
  });

  test('takes a comment', async () => {
    const { request } = await openRegister();
    await tapControl(/dripping/);

    await typeText('Write a comment', 'The valve is closed');
    await tapControl('Send');

    await screen.findByText('The valve is closed');
    expect(await database.listRecords(REQUEST_EVENTS, { requestId: request.id })).toMatchObject([
      { party: 'author' },
    ]);
  });

  test('stops listening to its events when its page closes', async () => {
    const stopListener = jest.fn();
    const wrapBackend = (backend) => ({
      ...backend,
      watchRecords: (collection, ...parameters) =>
        collection === REQUEST_EVENTS
          ? stopListener
          : backend.watchRecords(collection, ...parameters),
    });
    await openRegister({}, { wrapBackend });
    await tapControl(/dripping/);
    await screen.findByTestId('status-timeline');
    expect(stopListener).not.toHaveBeenCalled();

    await tapControl('Back');

    await waitFor(() => expect(stopListener).toHaveBeenCalledTimes(1));
  });

  test('says so when its comments cannot be loaded', async () => {
    const { setOnline } = await openRegister();
    await screen.findByText(/dripping/);
    setOnline(false);

    await tapControl(/dripping/);

    expect(await screen.findByText('Photos and comments did not load.')).toBeOnTheScreen();
  });

  test('is cancelled after a confirmation', async () => {
    await openRegister();
    await tapControl(/dripping/);

    await tapControl('Cancel request');
    await tapControl('Cancel request');

    expect(await screen.findByLabelText(/^Cancelled, Today/)).toBeOnTheScreen();
  });

  test('is rated from the list of done requests', async () => {
    await openRegister({ status: 'done' });
    await tapControl('Done', 'radio');

    await tapControl('Rate 4 out of 5');
    await tapControl('Rate');

    expect(await screen.findByLabelText('Rated 4 out of 5')).toBeOnTheScreen();
  });
});
