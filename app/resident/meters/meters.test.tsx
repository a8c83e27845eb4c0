import { screen, waitFor } from '@testing-library/react-native';

import { READINGS } from '@/domain/reading';
import { createHousehold } from '@/test/factories/core';
import { createMeter } from '@/test/factories/meters';
import { buildPhotoContent } from '@/test/factories/photos';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl, typeText } from '@/test/support/renderApp';

const COLD_WATER = 'Reading: Cold water № 7741';

/** Cold water is at 124.000 after a month of 4.000. Hot water is at 120.000, without a history. */
async function openMeters(options = {}) {
  const { apartment, resident } = await createHousehold(database);
  await createMeter(database, apartment, { consumptions: [4000] });
  await createMeter(database, apartment, { kind: 'hot_water', serial: '7742' });
  const app = await renderApp({ user: resident, ...options });
  await tapControl('Meters, 2');
  return {
    ...app,
    listReadings: () =>
      database.listRecords(READINGS, { apartmentId: apartment.id, period: '2027-01' }),
  };
}

test('the form names the apartment and the last day', async () => {
  await openMeters();

  expect(await screen.findByText('Building 2, apt 48 · submit by 25 January')).toBeOnTheScreen();
});

test('consumption is shown while typing', async () => {
  await openMeters();

  await typeText(COLD_WATER, '128,31');

  expect(screen.getByText('Used 4.310 m³')).toBeOnTheScreen();
});

test('sending readings gives haptic feedback', async () => {
  const { phone } = await openMeters();
  await typeText(COLD_WATER, '128,31');

  await tapControl('Submit');

  await waitFor(() => expect(phone.haptics).toEqual(['success']));
});

test('a fourth decimal is an error', async () => {
  await openMeters();

  await typeText(COLD_WATER, '128.3101');
  await tapControl('Submit');

  expect(await screen.findByText('Enter a number with at most three decimals')).toBeOnTheScreen();
});

describe('half-typed readings', () => {
  test('survive a kill, with their photo', async () => {
    const { phone } = await openMeters();
    phone.nextPhotos = [buildPhotoContent()];
    await typeText(COLD_WATER, '128,3');
    await tapControl('Add a photo: Hot water № 7742');
    await tapControl('Take a photo');
    await screen.findByLabelText('Remove the photo: Hot water № 7742');

    await renderApp({ phone });
    await tapControl(/^Meters/);

    expect(await screen.findByDisplayValue('128,3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remove the photo: Hot water № 7742')).toBeOnTheScreen();
  });

  test('are sent after a kill', async () => {
    const { phone, listReadings } = await openMeters();
    await typeText(COLD_WATER, '128,3');
    await renderApp({ phone });
    await tapControl(/^Meters/);
    await screen.findByDisplayValue('128,3');

    await tapControl('Submit');
    await screen.findByText('Submitted');

    expect(await listReadings()).toMatchObject([{ valueThousandths: 128_300 }]);
  });
});

test('readings sent offline go out on reconnect, each with its own photo', async () => {
  const { phone, setOnline, listReadings } = await openMeters();
  phone.nextPhotos = [buildPhotoContent()];
  await typeText(COLD_WATER, '128');
  await typeText('Reading: Hot water № 7742', '121');
  await tapControl('Add a photo: Hot water № 7742');
  await tapControl('Take a photo');
  setOnline(false);
  await tapControl('Submit');
  await screen.findAllByText('Sends when you are online');

  setOnline(true);

  await waitFor(() => expect(screen.getAllByText('Submitted')).toHaveLength(2));
  expect(
    (await listReadings()).map(({ kind, photoUrl }) => [kind, photoUrl !== null]).sort(),
  ).toEqual([
    ['cold_water', false],
    ['hot_water', true],
  ]);
});

test('an unusual value is sent only after the resident confirms it', async () => {
  const { listReadings } = await openMeters();
  await typeText(COLD_WATER, '1280');
  await tapControl('Submit');
  await tapControl('Check again');
  expect(await listReadings()).toEqual([]);

  await tapControl('Submit');
  await tapControl('It is right');

  await screen.findByText('Submitted');
  expect(await listReadings()).toMatchObject([{ flagged: true }]);
});

test('a submitted reading can be corrected', async () => {
  const { listReadings } = await openMeters();
  await typeText(COLD_WATER, '129');
  await tapControl('Submit');

  await tapControl('Change');
  await typeText(COLD_WATER, '128');
  await tapControl('Submit');

  await screen.findByText('Used 4.000 m³');
  await waitFor(async () =>
    expect(await listReadings()).toMatchObject([{ valueThousandths: 128_000 }]),
  );
});

test('a reading that arrives after its window stays with an explanation until it is discarded', async () => {
  const { apartment, resident } = await createHousehold(database);
  await createMeter(database, apartment);
  const { phone, setOnline } = await renderApp({
    user: resident,
    clock: { getTime: () => Date.parse('2026-12-25T12:00:00Z') },
  });
  await tapControl(/^Meters/);
  await typeText(COLD_WATER, '125');
  setOnline(false);
  await tapControl('Submit');
  await screen.findByText('Sends when you are online');
  phone.isOnline = true;

  await renderApp({ phone });
  await tapControl(/^Meters/);

  expect(
    await screen.findByText(/^Readings for December 2026 are not being accepted now/),
  ).toBeOnTheScreen();
  await tapControl('Discard');
  await tapControl('Discard');
  await waitFor(() => expect(screen.queryByText('Not sent')).toBeNull());
});

test('the history has a chart and a list', async () => {
  await openMeters();

  await tapControl('History: Cold water');

  expect(await screen.findByLabelText('December 2026: 4.000 m³')).toBeOnTheScreen();
  expect(screen.getByText('Opening reading of № 7741')).toBeOnTheScreen();
});
