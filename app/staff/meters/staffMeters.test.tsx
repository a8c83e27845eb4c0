import { screen } from '@testing-library/react-native';

import { METERS } from '@/domain/meter';
import { READINGS } from '@/domain/reading';
import { createHousehold } from '@/test/factories/core';
import { buildMeterHistory, createMeter } from '@/test/factories/meters';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl, typeText } from '@/test/support/renderApp';

async function openFlaggedReading() {
  const { apartment, staff } = await createHousehold(database);
  const { meter, readings } = buildMeterHistory(apartment, { consumptions: [4000, 1_156_000] });
  await database.putRecord(METERS, meter);
  const reading = await database.putRecord(READINGS, {
    ...readings.at(-1),
    flagged: true,
    needsReview: true,
  });
  await renderApp({ user: staff });
  await tapControl('Readings 1');
  return reading;
}

async function openMeters(history) {
  const { apartment, staff } = await createHousehold(database);
  await createMeter(database, apartment, history);
  await renderApp({ user: staff });
  await tapControl('Manage');
  await tapControl('Meters');
}

test('a flagged reading is accepted from the Queue', async () => {
  await openFlaggedReading();

  await tapControl('Accept');

  expect(await screen.findByText('No readings to check')).toBeOnTheScreen();
});

test('a flagged reading is adjusted with a reason', async () => {
  const { id } = await openFlaggedReading();

  await tapControl('Adjust');
  await typeText('Reading, m³', '128');
  await typeText('Reason', 'An extra zero');
  await tapControl('Save');

  await screen.findByText('No readings to check');
  expect(await database.findRecord(READINGS, id)).toMatchObject({
    adjustment: { valueThousandths: 128_000, reason: 'An extra zero' },
  });
});

test('staff record a rollover', async () => {
  await openMeters({ openingValue: 99_998_000 });
  await tapControl(/Cold water/);

  await tapControl('Enter reading');
  await typeText('Reading, m³', '4');
  await tapControl('The counter passed through zero');
  await tapControl('Save');

  expect(await screen.findByText('+6.000 m³')).toBeOnTheScreen();
});

test('a replaced meter shows the history of both', async () => {
  await openMeters();
  await tapControl(/Cold water/);

  await tapControl('Replace');
  await typeText('Last reading of the old meter', '812');
  await typeText('Serial number of the new meter', '9001');
  await tapControl('Replace');
  await screen.findByText('Replace meter № 7741?');
  await tapControl('Replace');

  expect(await screen.findByText(/^№ 9001/)).toBeOnTheScreen();
  expect(await screen.findByText('812.000')).toBeOnTheScreen();
});

test('staff add a meter to an apartment', async () => {
  await openMeters();
  await tapControl('Find an apartment');
  await typeText('Number, account or resident', '48');
  await tapControl(/0020048/);

  await tapControl('Add meter');
  await tapControl('Gas');
  await typeText('Serial number', '00318');
  await typeText('Current reading', '12,5');
  await tapControl('Save');

  expect(await screen.findByText('12.500 m³')).toBeOnTheScreen();
});
