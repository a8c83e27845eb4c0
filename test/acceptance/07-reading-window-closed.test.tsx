import { screen } from '@testing-library/react-native';

import { createHousehold } from '@/test/factories/core';
import { createMeter } from '@/test/factories/meters';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl } from '@/test/support/renderApp';

test('on day 3 the form is disabled and shows the date of the next window', async () => {
  const { apartment, resident } = await createHousehold(database);
  await createMeter(database, apartment);
  await renderApp({
    user: resident,
    clock: { getTime: () => Date.parse('2027-02-03T12:00:00+03:00') },
  });

  await tapControl(/^Meters/);

  expect(await screen.findByText('The next window opens on 15 February.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reading: Cold water № 7741')).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});
