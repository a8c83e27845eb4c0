import { screen } from '@testing-library/react-native';

import { createHousehold } from '@/test/factories/core';
import { database } from '@/test/support/clientDatabase';
import { renderApp, tapControl, typeText } from '@/test/support/renderApp';

async function requestVehiclePass(plate) {
  const { resident, staff } = await createHousehold(database);
  const { phone } = await renderApp({ user: resident });
  await tapControl('New pass');
  await tapControl('By car');
  await typeText('Guest name', 'Taxi');
  await typeText('Car plate', plate);
  await tapControl('Create pass');
  return { phone, staff };
}

test('a 3-character plate is a validation error', async () => {
  await requestVehiclePass('A12');

  expect(await screen.findByText('A plate has 6–9 letters and digits')).toBeOnTheScreen();
});

test('a vehicle pass is pending until staff approve it, then active with a QR code', async () => {
  const { phone, staff } = await requestVehiclePass('а 123 вс 777');
  await screen.findByText('Pending');
  expect(screen.queryByLabelText('QR code of the pass')).toBeNull();

  await renderApp({ user: staff });
  await tapControl('Passes 1');
  await tapControl('Approve');
  await screen.findByText('No passes to approve');

  await renderApp({ phone });
  await tapControl('New pass');
  await tapControl('Passes');
  await tapControl('Active');
  expect(await screen.findByLabelText('QR code of the pass')).toBeOnTheScreen();
});
