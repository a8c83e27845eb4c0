import { NOTIFICATIONS } from '@/domain/notification';
import { startPaymentContract } from '@/domain/operations/payments';
import { changeRequestStatusContract } from '@/domain/operations/requests';
import { refundOrderContract } from '@/domain/operations/shop';
import { ORDERS } from '@/domain/order';
import { PARTNERS } from '@/domain/partner';
import { PAYMENTS } from '@/domain/payment';
import { REQUESTS } from '@/domain/request';
import { reconcilePayments } from '@/functions/src/payments/reconcilePayments';
import { runPendingTasks } from '@/functions/src/tasks/runTask';
import { createHousehold } from '@/test/factories/core';
import { buildOrder, createShop, storeOrder } from '@/test/factories/shop';
import { completePayment, failGatewayMethod } from '@/test/support/paymentServer';
import { createTestServer } from '@/test/support/server';

let server;
let household;
let shop;
let orderId;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
  shop = await createShop(server.database, household.complex);
});

async function createOrder(fields = {}) {
  const records = buildOrder(household.apartment, household.resident, shop.item, fields);
  orderId = (await storeOrder(server.database, records)).order.id;
}

async function changeStatus(toStatus, fromStatus = 'new') {
  const isAuthor = toStatus === 'cancelled';
  await server.callOperation(
    isAuthor ? household.resident : shop.operator,
    changeRequestStatusContract,
    {
      requestId: orderId,
      party: isAuthor ? 'author' : 'assignee',
      fromStatus,
      toStatus,
      reason: toStatus === 'rejected' ? 'Out of stock' : null,
    },
  );
  await runPendingTasks(server.dependencies);
}

async function refundOrder() {
  await server.callOperation(shop.operator, refundOrderContract, {
    orderId,
    reason: 'Out of stock',
  });
  await runPendingTasks(server.dependencies);
}

function startPayment() {
  return server.callOperation(household.resident, startPaymentContract, {
    apartmentId: household.apartment.id,
    subjectType: 'order',
    subjectId: orderId,
  });
}

/** Also checks that the request repeats the order's statuses. */
async function readStatuses() {
  const { status, paymentStatus } = await server.database.findRecord(ORDERS, orderId);
  expect(await server.database.findRecord(REQUESTS, orderId)).toMatchObject({
    status,
    orderSummary: { paymentStatus },
  });
  return [status, paymentStatus];
}

test.each(['cancelled', 'rejected'])('a paid order that is %s is refunded once', async (status) => {
  const refundPayment = jest.spyOn(server.dependencies.paymentGateway, 'refundPayment');
  await createOrder();

  await changeStatus(status);
  await reconcilePayments(server.dependencies);

  expect(await readStatuses()).toEqual([status, 'refunded']);
  expect(refundPayment).toHaveBeenCalledTimes(1);
});

test('a refund whose task runs after reconciliation is announced once', async () => {
  await createOrder({ status: 'accepted' });
  await server.callOperation(shop.operator, refundOrderContract, {
    orderId,
    reason: 'Out of stock',
  });
  await reconcilePayments(server.dependencies);

  await runPendingTasks(server.dependencies);

  expect(
    await server.database.listRecords(NOTIFICATIONS, {
      template: 'payments.notifications.refunded',
    }),
  ).toHaveLength(1);
});

test('a cancellation succeeds while the gateway is down, and its refund follows', async () => {
  await createOrder();
  const restoreGateway = failGatewayMethod(server, 'refundPayment');

  await changeStatus('cancelled');
  expect(await readStatuses()).toEqual(['cancelled', 'refunding']);

  restoreGateway();
  await reconcilePayments(server.dependencies);
  expect(await readStatuses()).toEqual(['cancelled', 'refunded']);
});

test('cancel racing accept has one winner and at most one refund', async () => {
  const refundPayment = jest.spyOn(server.dependencies.paymentGateway, 'refundPayment');
  await createOrder();

  const [cancellation, acceptance] = await Promise.allSettled([
    changeStatus('cancelled'),
    changeStatus('accepted'),
  ]);

  const isCancelled = cancellation.status === 'fulfilled';
  expect((isCancelled ? acceptance : cancellation).reason.reason).toBe('requestAlreadyChanged');
  expect(await readStatuses()).toEqual(
    isCancelled ? ['cancelled', 'refunded'] : ['accepted', 'paid'],
  );
  expect(refundPayment).toHaveBeenCalledTimes(isCancelled ? 1 : 0);
});

test('a payment that succeeds after the cancellation is refunded and never reaches the partner', async () => {
  await createOrder({ isPaid: false });
  const { paymentId } = await startPayment();
  await changeStatus('cancelled');

  await completePayment(server, paymentId);

  expect(await readStatuses()).toEqual(['cancelled', 'refunded']);
  expect(await server.database.findRecord(ORDERS, orderId)).toMatchObject({ isPaid: false });
});

test('a cancelled order cannot be paid', async () => {
  await createOrder({ isPaid: false });
  await changeStatus('cancelled');

  await expect(startPayment()).rejects.toMatchObject({ reason: 'notPayable' });
});

test('the partner cannot accept an unpaid order', async () => {
  await createOrder({ isPaid: false });

  await expect(changeStatus('accepted')).rejects.toMatchObject({ reason: 'permissionDenied' });
});

test('refunding an accepted order closes it as done and refunded', async () => {
  await createOrder({ status: 'accepted' });

  await refundOrder();

  expect(await readStatuses()).toEqual(['done', 'refunded']);
  expect(await server.database.listRecords(PAYMENTS)).toMatchObject([
    { refundReason: 'order_unfulfilled' },
  ]);
});

test.each(['new', 'done'])('a %s order cannot be refunded as unfulfilled', async (status) => {
  await createOrder({ status });

  await expect(refundOrder()).rejects.toMatchObject({ reason: 'orderNotRefundable' });
});

test('a partner that is switched off finishes its open order', async () => {
  await createOrder({ status: 'in_progress' });
  await server.database.putRecord(PARTNERS, { ...shop.partner, active: false });

  await changeStatus('done', 'in_progress');

  expect(await readStatuses()).toEqual(['done', 'paid']);
});
