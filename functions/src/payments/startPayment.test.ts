import { logger } from 'firebase-functions/logger';

import { GATEWAY_ATTEMPTS } from '@/dev/fakes/gatewayAttempt';
import { APARTMENTS } from '@/domain/apartment';
import { BILLS } from '@/domain/bill';
import { startPaymentContract } from '@/domain/operations/payments';
import { ATTEMPT_TIMEOUT_MS, PAYMENTS } from '@/domain/payment';
import { buildBill } from '@/test/factories/bills';
import { buildApartment, createHousehold, createResident } from '@/test/factories/core';
import { completePayment, failGatewayMethod } from '@/test/support/paymentServer';
import { createTestServer } from '@/test/support/server';

import { reconcilePayments } from './reconcilePayments';

let server;
let household;
let bill;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
  bill = await server.database.putRecord(BILLS, buildBill(household.apartment));
});

function startPayment(user = household.resident, fields = {}) {
  return server.callOperation(user, startPaymentContract, {
    apartmentId: household.apartment.id,
    subjectType: 'bill',
    subjectId: bill.id,
    ...fields,
  });
}

test('starting a payment locks the bill and does not pay it', async () => {
  const { paymentId } = await startPayment();

  expect(await server.database.findRecord(BILLS, bill.id)).toMatchObject({
    status: 'processing',
    paymentId,
  });
});

test("the gateway is asked for the bill's total, whatever amount the client sends", async () => {
  await startPayment(household.resident, { amount: 1 });

  expect(await server.database.listRecords(GATEWAY_ATTEMPTS)).toMatchObject([{ amount: 671_216 }]);
});

test('50 simultaneous starts make one payment', async () => {
  const results = await Promise.all(Array.from({ length: 50 }, () => startPayment()));

  const payments = await server.database.listRecords(PAYMENTS);
  expect(payments).toHaveLength(1);
  expect(new Set(results.map((result) => result.paymentId))).toEqual(new Set([payments[0].id]));
});

test('the payer continues a pending attempt on the same page', async () => {
  const firstResult = await startPayment();

  expect(await startPayment()).toEqual(firstResult);
});

test('a pending attempt locks the bill against another resident', async () => {
  const housemate = await createResident(server.database, household.apartment);
  await startPayment();

  await expect(startPayment(housemate)).rejects.toMatchObject({ reason: 'paymentInProgress' });
});

test.each([
  [{ status: 'paid' }, 'alreadyPaid'],
  [{ status: 'withdrawn' }, 'notPayable'],
  [{ total: 0 }, 'notPayable'],
  [{ total: -500 }, 'notPayable'],
])('a bill with %j is refused with %s', async (fields, reason) => {
  await server.database.putRecord(BILLS, { ...bill, ...fields });

  await expect(startPayment()).rejects.toMatchObject({ reason });
});

test("a member of one apartment cannot pay another apartment's bill", async () => {
  const apartment = await server.database.putRecord(APARTMENTS, buildApartment(household.complex));
  const neighbour = await createResident(server.database, apartment);

  await expect(startPayment(neighbour, { apartmentId: apartment.id })).rejects.toMatchObject({
    reason: 'permissionDenied',
  });
});

test('a failed gateway call is logged for the operator', async () => {
  const logSpy = jest.spyOn(logger, 'error').mockImplementation(() => undefined);
  failGatewayMethod(server, 'createPayment');
  await startPayment().catch(() => undefined);

  expect(logSpy).toHaveBeenCalledTimes(1);
});

describe('when the gateway call fails after the bill was locked', () => {
  beforeEach(async () => {
    const restoreGateway = failGatewayMethod(server, 'createPayment');
    await expect(startPayment()).rejects.toMatchObject({ reason: 'paymentServiceUnavailable' });
    restoreGateway();
  });

  test('a retry pays the bill with the same attempt', async () => {
    const { paymentId } = await startPayment();
    await completePayment(server, paymentId);

    expect(await server.database.listRecords(PAYMENTS)).toMatchObject([{ status: 'succeeded' }]);
  });

  test('reconciliation unlocks the bill after the attempt timeout', async () => {
    server.clock.time += ATTEMPT_TIMEOUT_MS;
    await reconcilePayments(server.dependencies);

    expect(await server.database.findRecord(BILLS, bill.id)).toMatchObject({ status: 'failed' });
  });
});
