import { AppError } from '@/domain/errors';
import { changeRequestStatusContract } from '@/domain/operations/requests';
import { ORDERS } from '@/domain/order';
import { canChangeStatus, REQUESTS } from '@/domain/request';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getRecord } from '@/functions/src/core/records';
import { advanceOrder, applyOrderStatus } from '@/functions/src/shop/orderRecords';

import { requireParty } from './access';
import { applyStatusChange } from './events';
import { notifyAssignee } from './notify';

export const changeRequestStatus = defineOperation(changeRequestStatusContract, {
  access: requireParty,
  handle: (dependencies, caller, { requestId, party, fromStatus, toStatus, reason }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      if (toStatus === 'new' || !canChangeStatus(fromStatus, toStatus, party)) {
        throw new AppError(
          'requestTransitionRefused',
          `The ${party} cannot change status ${fromStatus} to ${toStatus}.`,
        );
      }
      const { orderId } = caller.request;
      const isAborted = toStatus === 'cancelled' || toStatus === 'rejected';
      const [request, abortedOrder] = await Promise.all([
        getRecord(dependencies, REQUESTS, requestId, transaction),
        isAborted && orderId ? getRecord(dependencies, ORDERS, orderId, transaction) : null,
      ]);
      if (request.status !== fromStatus) {
        throw new AppError(
          'requestAlreadyChanged',
          `Request ${requestId} has status ${request.status}, not fromStatus ${fromStatus}.`,
        );
      }
      applyStatusChange(transaction, dependencies, request, {
        actorId: caller.user.id,
        party,
        status: toStatus,
        reason,
      });
      if (!abortedOrder) {
        if (orderId) advanceOrder(transaction, dependencies, orderId, toStatus);
        return null;
      }

      if (toStatus === 'cancelled') {
        notifyAssignee(
          transaction,
          dependencies,
          request,
          'shop.notifications.cancelledByResident',
          {},
        );
      }
      applyOrderStatus(transaction, dependencies, abortedOrder, {
        status: toStatus,
        refundReason: 'order_cancelled',
      });
      return null;
    }),
});
