import { AppError } from '@/domain/errors';
import { changeRequestStatusContract } from '@/domain/operations/requests';
import { canChangeStatus, REQUESTS } from '@/domain/request';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getRecord } from '@/functions/src/core/records';

import { requireParty } from './access';
import { applyStatusChange } from './events';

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
      const request = await getRecord(dependencies, REQUESTS, requestId, transaction);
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
      return null;
    }),
});
