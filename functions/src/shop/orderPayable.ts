import type { Transaction } from 'firebase-admin/firestore';

import type { BillStatus } from '@/domain/bill';
import { getOrderSubject, isAwaitingPayment, type Order, ORDERS } from '@/domain/order';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getRecord } from '@/functions/src/core/records';
import type { Payable } from '@/functions/src/payments/payable';
import { notifyAssignee } from '@/functions/src/requests/notify';

import { updateOrder } from './orderRecords';

function getPayableStatus({ status, paymentStatus }: Order): BillStatus {
  const isRefunded = paymentStatus === 'refunding' || paymentStatus === 'refunded';
  return isRefunded || status === 'cancelled' ? 'withdrawn' : paymentStatus;
}

export async function readOrderPayable(
  transaction: Transaction,
  dependencies: ServerDependencies,
  orderId: string,
): Promise<Payable> {
  const order = await getRecord(dependencies, ORDERS, orderId, transaction);
  const { apartmentId, userId, partnerId, total } = order;
  return {
    apartmentId,
    ownerId: userId,
    total,
    status: getPayableStatus(order),
    paymentId: order.paymentId,
    paymentFields: { billId: null, orderId, partnerId, subject: getOrderSubject(order) },
    withdrawnRefundReason: 'order_cancelled',
    writeStatus(paymentStatus, paymentId) {
      const isPaid = paymentStatus === 'paid';
      updateOrder(transaction, dependencies, order, { paymentStatus, paymentId, isPaid });
      // It sends nothing until the order is paid.
      notifyAssignee(transaction, dependencies, { ...order, isPaid }, 'shop.notifications.paid', {
        amount: total,
      });
    },
    writeRefundStatus(paymentStatus) {
      updateOrder(
        transaction,
        dependencies,
        order,
        isAwaitingPayment(order) ? { paymentStatus: 'unpaid', paymentId: null } : { paymentStatus },
      );
    },
  };
}
