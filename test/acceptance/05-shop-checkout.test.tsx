import { screen } from '@testing-library/react-native';

import { createHousehold } from '@/test/factories/core';
import { createShop } from '@/test/factories/shop';
import { database } from '@/test/support/clientDatabase';
import { setPaymentDecision } from '@/test/support/paymentPage';
import { renderApp, tapControl } from '@/test/support/renderApp';

test('an order from a partner appears under Shop, not under Management company', async () => {
  const { complex, resident } = await createHousehold(database);
  await createShop(database, complex);
  const { phone } = await renderApp({ user: resident });
  setPaymentDecision(phone, 'approve');

  await tapControl('Services');
  await tapControl(/Spring Water/);
  await tapControl(/Water, 19 l/);
  await tapControl('Add to cart');
  await tapControl('Cart · 390.00 ₽');
  await tapControl('Checkout');
  expect(await screen.findByText('Building 2, apt 48')).toBeOnTheScreen();
  await tapControl('Order and pay 390.00 ₽');
  await screen.findByText('Share PDF');
  await tapControl('Done', 'button');
  await tapControl('Back');

  expect(await screen.findByRole('tab', { name: /^Shop/, selected: true })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Spring Water' })).toHaveTextContent(
    /390\.00 ₽Paid/,
  );
  await tapControl('Management company');
  expect(await screen.findByText('No requests — create one')).toBeOnTheScreen();
});
