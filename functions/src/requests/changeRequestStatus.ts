import { AppError } from '@/domain/errors';
import { changeRequestStatusContract } from '@/domain/operations/requests';
import { ORDERS } from '@/domain/order';
import { canChangeStatus, REQUESTS } from '@/domain/request';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getRecord } from '@/functions/src/core/records';
import { sendRefund } from '@/functions/src/payments/refunds';
import { advanceOrder, applyOrderStatus } from '@/functions/src/shop/orderRecords';

import { requireParty } from './access';
import { applyStatusChange } from './events';
import { notifyAssignee } from './notify';

export const changeRequestStatus = defineOperation(changeRequestStatusContract, {
  access: requireParty,
  async handle(dependencies, caller, { requestId, party, fromStatus, toStatus, reason }) {
    const refundPaymentId = await commitTransaction(dependencies, caller, async (transaction) => {
      if (toStatus === 'new' || !canChangeStatus(fromStatus, toStatus, party)) {
        throw new AppError(
          'requestTransitionRefused',
          `The ${party} cannot change status ${fromStatus} to ${toStatus}.`,
        );
      }
      const request = await getRecord(dependencies, REQUESTS, requestId, transaction);
      if (request.status !== fromStatus) {
        throw new AppError(
          'requestAlreadyChanged',
          `Request ${requestId} has status ${request.status}, not fromStatus ${fromStatus}.`,
        );
      }
      const isAborted = toStatus === 'cancelled' || toStatus === 'rejected';
      const abortedOrder =
        isAborted &&
        request.orderId &&
        (await getRecord(dependencies, ORDERS, request.orderId, transaction));
      applyStatusChange(transaction, dependencies, request, {
        actorId: caller.user.id,
        party,
        status: toStatus,
        reason,
      });
      if (!abortedOrder) {
        if (request.orderId) advanceOrder(transaction, dependencies, request.orderId, toStatus);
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
      return applyOrderStatus(transaction, dependencies, abortedOrder, {
        status: toStatus,
        refundReason: 'order_cancelled',
      });
    });
    if (refundPaymentId) await sendRefund(dependencies, refundPaymentId);
    return null;
  },
});
