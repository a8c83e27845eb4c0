import { screen } from '@testing-library/react-native';

import { BILLS } from '@/domain/bill';
import { buildBill } from '@/test/factories/bills';
import { createHousehold } from '@/test/factories/core';
import { database } from '@/test/support/clientDatabase';
import { setPaymentDecision } from '@/test/support/paymentPage';
import { renderApp, tapControl } from '@/test/support/renderApp';

test('a declined payment shows an error, and the failed bill can be paid again', async () => {
  const { apartment, resident } = await createHousehold(database);
  await database.putRecord(BILLS, buildBill(apartment));
  const { phone } = await renderApp({ user: resident });
  setPaymentDecision(phone, 'decline');

  await tapControl('Payments');
  await tapControl('Pay 6,712.16 ₽');
  await screen.findByText('Utilities, December 2026');
  await tapControl('Pay 6,712.16 ₽');

  expect(await screen.findByText('Payment declined')).toBeOnTheScreen();
  await tapControl('Close');
  expect(await screen.findByText('Failed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay 6,712.16 ₽' })).toBeEnabled();
});
