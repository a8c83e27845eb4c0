import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { type Order, ORDERS, type OrderSummary } from '@/domain/order';
import { PAYMENTS, type RefundReason } from '@/domain/payment';
import { REQUESTS, type RequestStatus } from '@/domain/request';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getReference } from '@/functions/src/core/records';
import { getRefundRequestFields } from '@/functions/src/payments/refundRequest';
import { enqueueTask } from '@/functions/src/tasks/enqueueTask';

export function getOrderSummary({ sellerName, total, paymentStatus }: Order): OrderSummary {
  return { sellerName, total, paymentStatus };
}

/**
 * Changes an order together with the fields that its request repeats. The seller first sees an order
 * when it is paid, so payment postpones `dueAt` by the time since `createdAt`.
 */
export function updateOrder(
  transaction: Transaction,
  dependencies: ServerDependencies,
  order: Order,
  fields: Partial<Pick<Order, 'status' | 'paymentStatus' | 'isPaid' | 'paymentId'>>,
): void {
  const nextOrder = { ...order, ...fields };
  const isFirstPayment = nextOrder.isPaid && !order.isPaid;
  const unpaidDurationMs = dependencies.clock.getTime() - order.createdAt;
  transaction.update(getReference(dependencies, ORDERS, order.id), fields);
  transaction.update(getReference(dependencies, REQUESTS, order.requestId), {
    isPaid: nextOrder.isPaid,
    orderSummary: getOrderSummary(nextOrder),
    ...(isFirstPayment && { dueAt: FieldValue.increment(unpaidDurationMs) }),
  });
}

/** Copies a request's next status to its order. No money moves, so the order is not read. */
export function advanceOrder(
  transaction: Transaction,
  dependencies: ServerDependencies,
  orderId: string,
  status: RequestStatus,
): void {
  transaction.update(getReference(dependencies, ORDERS, orderId), { status });
}

/**
 * Closes an order that will not be fulfilled. With a `refundReason`, a paid order's payment
 * becomes `refunding`, and a task sends the refund to the gateway.
 */
export function applyOrderStatus(
  transaction: Transaction,
  dependencies: ServerDependencies,
  order: Order,
  { status, refundReason }: { status: RequestStatus; refundReason: RefundReason | null },
): void {
  const { paymentId, paymentStatus, isPaid } = order;
  if (refundReason && paymentId && paymentStatus === 'paid') {
    transaction.update(
      getReference(dependencies, PAYMENTS, paymentId),
      getRefundRequestFields(refundReason, dependencies.clock.getTime()),
    );
    updateOrder(transaction, dependencies, order, { status, paymentStatus: 'refunding' });
    enqueueTask(transaction, dependencies, { type: 'sendRefund', paymentId });
    return;
  }
  // A pending attempt no longer locks a cancelled order. If it succeeds, `settlePayment` refunds it.
  updateOrder(transaction, dependencies, order, {
    status,
    paymentStatus: isPaid ? paymentStatus : 'unpaid',
  });
}
