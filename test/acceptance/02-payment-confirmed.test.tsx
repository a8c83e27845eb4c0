import { screen } from '@testing-library/react-native';

import { BILLS } from '@/domain/bill';
import { PAYMENTS } from '@/domain/payment';
import { buildBill } from '@/test/factories/bills';
import { createHousehold } from '@/test/factories/core';
import { database } from '@/test/support/clientDatabase';
import { setPaymentDecision } from '@/test/support/paymentPage';
import { renderApp, tapControl } from '@/test/support/renderApp';

test('a confirmed payment shows a receipt, and the bill shows paid', async () => {
  const { apartment, resident } = await createHousehold(database);
  const bill = await database.putRecord(BILLS, buildBill(apartment));
  const { phone } = await renderApp({ user: resident });
  setPaymentDecision(phone, 'approve', { sendsWebhook: true });

  await tapControl('Payments');
  await tapControl('Pay 6,712.16 ₽');
  await screen.findByText('Utilities, December 2026');
  await tapControl('Pay 6,712.16 ₽');

  await screen.findByText('Share PDF');
  const [payment] = await database.listRecords(PAYMENTS, { billId: bill.id });
  expect(screen.getByText(payment.reference)).toBeOnTheScreen();
  expect(screen.getByText(/^\d+ January 2027, \d\d:\d\d$/)).toBeOnTheScreen();
  await tapControl('Done');
  expect(await screen.findByText(/^Paid \d+ January$/)).toBeOnTheScreen();
  expect(screen.queryByText('Pay 6,712.16 ₽')).toBeNull();
});
