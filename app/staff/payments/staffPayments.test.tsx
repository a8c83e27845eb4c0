import { screen } from '@testing-library/react-native';

import { GATEWAY_ATTEMPTS } from '@/dev/fakes/gatewayAttempt';
import { BILLS } from '@/domain/bill';
import { PAYMENTS } from '@/domain/payment';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { buildBill } from '@/test/factories/bills';
import { createHousehold } from '@/test/factories/core';
import { buildPayment } from '@/test/factories/payments';
import { database } from '@/test/support/clientDatabase';
import { renderApp, serverClock, tapControl } from '@/test/support/renderApp';

let household;
let bill;

beforeEach(async () => {
  household = await createHousehold(database);
  bill = await database.putRecord(BILLS, buildBill(household.apartment));
});

function createPayment(fields) {
  const { apartment, resident } = household;
  return database.putRecord(PAYMENTS, buildPayment(apartment, bill, resident.id, fields));
}

async function openPayments() {
  await renderApp({ user: household.staff });
  await tapControl('Manage');
  await tapControl('Payments');
}

test('staff retry a failed refund', async () => {
  const { id, amount, createdAt } = await createPayment({
    status: 'refunding',
    refundReason: 'already_paid',
    refundFailureCount: 3,
  });
  await database.putRecord(GATEWAY_ATTEMPTS, { id, amount, createdAt, status: 'succeeded' });
  await openPayments();

  await tapControl('1 Failed refund');
  await tapControl('Retry the refund');
  await screen.findByText('No failed refunds');
  await tapControl('Refunds');

  expect(await screen.findByRole('button', { name: /Refunded/ })).toBeOnTheScreen();
});

test('only an attempt older than a day is listed as pending', async () => {
  const now = serverClock.getTime();
  await createPayment({ status: 'created', amount: 100, createdAt: now - DAY_MS - HOUR_MS });
  await createPayment({ status: 'created', amount: 200, createdAt: now - HOUR_MS });
  await openPayments();

  await tapControl('1 Pending over a day');

  expect(await screen.findByText('1.00 ₽')).toBeOnTheScreen();
  expect(screen.queryByText('2.00 ₽')).toBeNull();
});
