import { AppError } from '@/domain/errors';
import { refundOrderContract } from '@/domain/operations/shop';
import { canRefundOrder, ORDERS } from '@/domain/order';
import { REQUESTS } from '@/domain/request';
import { assertAccess } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { findRecord, getRecord } from '@/functions/src/core/records';
import { sendRefund } from '@/functions/src/payments/refunds';
import { applyStatusChange } from '@/functions/src/requests/events';

import { requireOperatorOrStaff } from './access';
import { applyOrderStatus } from './orderRecords';

export const refundOrder = defineOperation(refundOrderContract, {
  async access(dependencies, user, { orderId }) {
    const order = await findRecord(dependencies, ORDERS, orderId);
    assertAccess(order?.isPaid === true, `staff or the partner of paid order ${orderId}`);
    return requireOperatorOrStaff(dependencies, user, order);
  },
  async handle(dependencies, caller, { orderId, reason }) {
    const paymentId = await commitTransaction(dependencies, caller, async (transaction) => {
      const order = await getRecord(dependencies, ORDERS, orderId, transaction);
      const request = await getRecord(dependencies, REQUESTS, order.requestId, transaction);
      if (!canRefundOrder(order.status, order)) {
        throw new AppError(
          'orderNotRefundable',
          `Order ${orderId} has status ${order.status} and paymentStatus ${order.paymentStatus}.`,
        );
      }
      applyStatusChange(transaction, dependencies, request, {
        actorId: caller.user.id,
        party: 'assignee',
        status: 'done',
        reason,
        template: 'shop.notifications.unfulfilled',
      });
      return applyOrderStatus(transaction, dependencies, order, {
        status: 'done',
        refundReason: 'order_unfulfilled',
      });
    });
    if (paymentId) await sendRefund(dependencies, paymentId);
    return null;
  },
});
