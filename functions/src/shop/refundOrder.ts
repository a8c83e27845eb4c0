import { AppError } from '@/domain/errors';
import { refundOrderContract } from '@/domain/operations/shop';
import { canRefundOrder, ORDERS } from '@/domain/order';
import { REQUESTS } from '@/domain/request';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getRecord } from '@/functions/src/core/records';
import { applyStatusChange } from '@/functions/src/requests/events';

import { requireSellerOrStaff } from './access';
import { applyOrderStatus } from './orderRecords';

export const refundOrder = defineOperation(refundOrderContract, {
  access: requireSellerOrStaff,
  handle: (dependencies, caller, { orderId, reason }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const [order, request] = await Promise.all([
        getRecord(dependencies, ORDERS, orderId, transaction),
        getRecord(dependencies, REQUESTS, caller.order.requestId, transaction),
      ]);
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
      applyOrderStatus(transaction, dependencies, order, {
        status: 'done',
        refundReason: 'order_unfulfilled',
      });
      return null;
    }),
});
