import { screen, waitFor } from '@testing-library/react-native';

import { BILLS } from '@/domain/bill';
import { AppError } from '@/domain/errors';
import { PAYMENTS } from '@/domain/payment';
import { buildBill } from '@/test/factories/bills';
import { createHousehold, createResident } from '@/test/factories/core';
import { buildPayment } from '@/test/factories/payments';
import { database } from '@/test/support/clientDatabase';
import { setPaymentDecision } from '@/test/support/paymentPage';
import { getTapCount, renderApp, tapControl } from '@/test/support/renderApp';

const CAPITAL_REPAIR = {
  category: 'capital_repair',
  lines: [{ service: 'Capital repair', amount: 113_000 }],
  dueDate: '2027-01-15',
};

let household;
let bill;

beforeEach(async () => {
  household = await createHousehold(database, { name: 'Birch <b>Grove</b>' });
  bill = await database.putRecord(BILLS, buildBill(household.apartment));
});

test('the payment page of the earliest bill is two taps from Home, and the next bill is offered', async () => {
  await database.putRecord(BILLS, buildBill(household.apartment, CAPITAL_REPAIR));
  const { phone } = await renderApp({ user: household.resident });
  setPaymentDecision(phone, 'approve');

  await screen.findByText('7,842.16 ₽');
  await tapControl('Pay');
  await tapControl('Pay 1,130.00 ₽');

  expect(await screen.findByText('Next bill: 6,712.16 ₽')).toBeOnTheScreen();
  expect(getTapCount()).toBe(2);
});

test.each([
  ['approve', 'success'],
  ['decline', 'error'],
])('the decision "%s" plays the %s haptic', async (decision, expectedHaptic) => {
  const { phone } = await renderApp({ user: household.resident });
  setPaymentDecision(phone, decision);

  await tapControl('Pay');
  await tapControl('Pay 6,712.16 ₽');

  await waitFor(() => expect(phone.haptics).toEqual([expectedHaptic]));
});

test('a payer who left the page continues the same attempt', async () => {
  const { phone } = await renderApp({ user: household.resident });
  await tapControl('Pay');
  await tapControl('Pay 6,712.16 ₽');
  await screen.findByText('Continue payment');

  setPaymentDecision(phone, 'approve');
  await tapControl('Continue payment');

  await screen.findByText('Share PDF');
  expect(await database.listRecords(PAYMENTS, { billId: bill.id })).toHaveLength(1);
});

test('the sheet explains an unavailable payment service and keeps its button', async () => {
  await renderApp({
    user: household.resident,
    wrapBackend: (backend) => ({
      ...backend,
      callFunction: (name, call) =>
        call.name === 'startPayment'
          ? Promise.reject(new AppError('paymentServiceUnavailable', 'The gateway timed out.'))
          : backend.callFunction(name, call),
    }),
  });

  await tapControl('Pay');
  await tapControl('Pay 6,712.16 ₽');

  expect(await screen.findByText(/not responding. No money was taken/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay 6,712.16 ₽' })).toBeEnabled();
});

test("the sheet explains a housemate's pending attempt", async () => {
  const housemate = await createResident(database, household.apartment);
  const payment = await database.putRecord(
    PAYMENTS,
    buildPayment(household.apartment, bill, housemate.id, { status: 'created' }),
  );
  await database.putRecord(BILLS, { ...bill, status: 'processing', paymentId: payment.id });
  await renderApp({ user: household.resident });

  await tapControl('Pay');

  expect(await screen.findByText(/Another resident .* is paying/)).toBeOnTheScreen();
});

test.each([
  ['3 days overdue', CAPITAL_REPAIR],
  ['Nothing to pay', { category: 'other', lines: [{ service: 'Overpayment', amount: -100 }] }],
  ['Paid at the bank', { status: 'withdrawn', withdrawalReason: 'paid_at_bank' }],
])('the list shows "%s"', async (expectedText, fields) => {
  await database.putRecord(BILLS, buildBill(household.apartment, fields));
  await renderApp({ user: household.resident });

  await tapControl('Payments');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a receipt from the history is shared as a PDF in which names stay text', async () => {
  const payment = await database.putRecord(
    PAYMENTS,
    buildPayment(household.apartment, bill, household.resident.id),
  );
  const { phone } = await renderApp({ user: household.resident });

  await tapControl('Payments');
  await tapControl('Payment history');
  await tapControl(/Utilities, December 2026/);
  await tapControl('Share PDF');

  await waitFor(() => expect(phone.sharedPdfs).toHaveLength(1));
  const [{ html }] = phone.sharedPdfs;
  expect(html).toContain(payment.reference);
  expect(html).toContain('Birch &#60;b&#62;Grove&#60;/b&#62;');
});
