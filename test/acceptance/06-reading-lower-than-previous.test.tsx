import { screen } from '@testing-library/react-native';

import { READINGS } from '@/domain/reading';
import { createHousehold } from '@/test/factories/core';
import { createMeter } from '@/test/factories/meters';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl, typeText } from '@/test/support/renderApp';

test('on day 18, 119.5 for a meter at 120.000 is rejected with "Reading lower than previous"', async () => {
  const { apartment, resident } = await createHousehold(database);
  const meter = await createMeter(database, apartment, { openingValue: 120_000 });
  await renderApp({ user: resident });

  await tapControl(/^Meters/);
  await typeText('Reading: Cold water № 7741', '119.5');
  await tapControl('Submit');

  expect(await screen.findByText('Reading lower than previous')).toBeOnTheScreen();
  expect(await database.listRecords(READINGS, { meterId: meter.id, type: 'monthly' })).toEqual([]);
});
