import { GATEWAY_ATTEMPTS } from '@/dev/fakes/gatewayAttempt';
import { BILLS } from '@/domain/bill';
import { BROADCASTS, NOTIFICATIONS } from '@/domain/notification';
import { startPaymentContract } from '@/domain/operations/payments';
import { ATTEMPT_TIMEOUT_MS, PAYMENTS } from '@/domain/payment';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { getReference } from '@/functions/src/core/records';
import { buildBill } from '@/test/factories/bills';
import { createHousehold } from '@/test/factories/core';
import { completePayment, decidePayment, failGatewayMethod } from '@/test/support/paymentServer';
import { createTestServer } from '@/test/support/server';

import { confirmPayment } from './confirmPayment';
import { reconcilePayments } from './reconcilePayments';

let server;
let household;
let billId;
let paymentId;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
  billId = (await server.database.putRecord(BILLS, buildBill(household.apartment))).id;
  paymentId = await startPayment();
});

async function startPayment() {
  const started = await server.callOperation(household.resident, startPaymentContract, {
    apartmentId: household.apartment.id,
    subjectType: 'bill',
    subjectId: billId,
  });
  return started.paymentId;
}

const sendWebhook = (fields = {}) => confirmPayment(server.dependencies, { paymentId, ...fields });
const updateBill = (fields) => getReference(server.dependencies, BILLS, billId).update(fields);
const getAttemptReference = () => getReference(server.dependencies, GATEWAY_ATTEMPTS, paymentId);

async function readStatuses() {
  const [bill, payment, attempt] = await Promise.all([
    server.database.findRecord(BILLS, billId),
    server.database.findRecord(PAYMENTS, paymentId),
    server.database.findRecord(GATEWAY_ATTEMPTS, paymentId),
  ]);
  return { bill: bill.status, payment: payment.status, gateway: attempt?.status };
}

async function reconcileAfter(delayMs) {
  server.clock.time += delayMs;
  await reconcilePayments(server.dependencies);
}

describe('the gateway status table', () => {
  test('pending keeps the bill locked', async () => {
    await sendWebhook();

    expect(await readStatuses()).toMatchObject({ bill: 'processing', payment: 'created' });
  });

  test('failed makes the bill payable again', async () => {
    await completePayment(server, paymentId, 'failed');

    expect(await readStatuses()).toMatchObject({ bill: 'failed', payment: 'failed' });
    expect(await startPayment()).not.toBe(paymentId);
  });

  test.each([
    [ATTEMPT_TIMEOUT_MS - 1, 'processing'],
    [ATTEMPT_TIMEOUT_MS, 'failed'],
  ])('not_found after %d ms leaves the bill %s', async (ageMs, bill) => {
    await getAttemptReference().delete();
    server.clock.time += ageMs;

    await sendWebhook();

    expect(await readStatuses()).toMatchObject({ bill });
  });

  test('succeeded for the current total pays the bill', async () => {
    await completePayment(server, paymentId);

    expect(await readStatuses()).toMatchObject({ bill: 'paid', payment: 'succeeded' });
  });

  test('succeeded after the attempt was recorded as failed pays the open bill', async () => {
    await completePayment(server, paymentId, 'failed');
    await getAttemptReference().update({ status: 'succeeded' });

    await sendWebhook();

    expect(await readStatuses()).toMatchObject({ bill: 'paid', payment: 'succeeded' });
  });

  test('succeeded for another amount is refunded and unlocks the bill', async () => {
    await updateBill({ total: 700_000 });

    await completePayment(server, paymentId);

    expect(await readStatuses()).toEqual({
      bill: 'unpaid',
      payment: 'refunded',
      gateway: 'refunded',
    });
  });

  test('succeeded for a withdrawn bill is refunded', async () => {
    await updateBill({ status: 'withdrawn' });

    await completePayment(server, paymentId);

    expect(await readStatuses()).toEqual({
      bill: 'withdrawn',
      payment: 'refunded',
      gateway: 'refunded',
    });
  });

  test('succeeded for a bill that another payment paid is refunded', async () => {
    await completePayment(server, paymentId, 'failed');
    await completePayment(server, await startPayment());
    await getAttemptReference().update({ status: 'succeeded' });

    await sendWebhook();

    expect(await readStatuses()).toEqual({
      bill: 'paid',
      payment: 'refunded',
      gateway: 'refunded',
    });
  });

  test('a refund made at the provider reopens the bill', async () => {
    await completePayment(server, paymentId);
    await server.dependencies.paymentGateway.refundPayment(paymentId);

    await sendWebhook();

    expect(await readStatuses()).toMatchObject({ bill: 'unpaid', payment: 'refunded' });
  });
});

describe('the webhook', () => {
  test('a forged success changes nothing', async () => {
    await sendWebhook({ status: 'succeeded', amount: 671_216 });

    expect(await readStatuses()).toMatchObject({ bill: 'processing', payment: 'created' });
  });

  test('a repeated success changes nothing', async () => {
    await completePayment(server, paymentId);
    const paidBill = await server.database.findRecord(BILLS, billId);
    const payments = await server.database.listRecords(PAYMENTS);
    server.clock.time += MINUTE_MS;

    await sendWebhook();

    expect(await server.database.findRecord(BILLS, billId)).toEqual(paidBill);
    expect(await server.database.listRecords(PAYMENTS)).toEqual(payments);
  });

  test.each([
    [{ paymentId: 'unknown' }, 200],
    [{ paymentId: 'bills/1' }, 400],
    [{}, 400],
    [undefined, 400],
  ])('body %j is answered with %d', async (body, status) => {
    expect(await confirmPayment(server.dependencies, body)).toBe(status);
  });

  test('an unreachable gateway is answered with 500, so that it is sent again', async () => {
    failGatewayMethod(server, 'getPaymentStatus');

    expect(await sendWebhook()).toBe(500);
  });
});

describe('reconciliation', () => {
  test('pays a bill whose webhook was lost', async () => {
    await decidePayment(server, paymentId, 'succeeded');

    await reconcileAfter(5 * MINUTE_MS);

    expect(await readStatuses()).toMatchObject({ bill: 'paid' });
  });

  test('finds a late success of a failed attempt a day later', async () => {
    await completePayment(server, paymentId, 'failed');
    await getAttemptReference().update({ status: 'succeeded' });

    await reconcileAfter(DAY_MS);

    expect(await readStatuses()).toMatchObject({ bill: 'paid' });
  });

  test('stops asking about an attempt that is still failed a day later', async () => {
    await completePayment(server, paymentId, 'failed');

    await reconcileAfter(DAY_MS);

    expect(await server.database.listRecords(PAYMENTS)).toMatchObject([{ nextCheckAt: null }]);
  });

  test('keeps the bill locked while the gateway is unreachable', async () => {
    failGatewayMethod(server, 'getPaymentStatus');

    await reconcileAfter(DAY_MS);

    expect(await readStatuses()).toMatchObject({ bill: 'processing' });
  });
});

describe('a refund that the gateway refuses', () => {
  let restoreGateway;

  beforeEach(async () => {
    restoreGateway = failGatewayMethod(server, 'refundPayment');
    await updateBill({ status: 'withdrawn' });
    await completePayment(server, paymentId);
  });

  test('is reported to staff once, however often it fails', async () => {
    await reconcileAfter(5 * MINUTE_MS);

    expect(await server.database.listRecords(PAYMENTS)).toMatchObject([{ refundFailureCount: 2 }]);
    expect(await server.database.listRecords(BROADCASTS)).toMatchObject([
      { audience: { type: 'staff' } },
    ]);
  });

  test('is retried until it succeeds', async () => {
    restoreGateway();
    await reconcileAfter(5 * MINUTE_MS);

    expect(await readStatuses()).toMatchObject({ payment: 'refunded', gateway: 'refunded' });
  });

  test('is reported to the payer once it succeeds', async () => {
    restoreGateway();
    await reconcileAfter(5 * MINUTE_MS);

    expect(await server.database.listRecords(NOTIFICATIONS)).toMatchObject([
      { userId: household.resident.id, template: 'payments.notifications.refunded' },
    ]);
  });
});
