import { AppError } from '@/domain/errors';
import { reviewPassContract } from '@/domain/operations/passes';
import { getPassStatus, PASSES } from '@/domain/pass';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getReference } from '@/functions/src/core/records';
import { enqueueNotification } from '@/functions/src/notifications/enqueue';

import { createPassMessage } from './messages';

export const reviewPass = defineOperation(reviewPassContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, passId, rejectionReason }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const pass = await getComplexRecord(
        dependencies,
        PASSES,
        { id: passId, complexId },
        transaction,
      );
      const status = getPassStatus(pass, dependencies.clock.getTime());
      if (status !== 'pending')
        throw new AppError('passNotPending', `The pass has status ${status}.`);
      const isApproved = rejectionReason === null;
      transaction.update(getReference(dependencies, PASSES, passId), {
        status: isApproved ? 'active' : 'revoked',
        rejectionReason,
      });
      enqueueNotification(
        transaction,
        dependencies,
        pass.userId,
        createPassMessage(
          { ...pass, rejectionReason },
          isApproved ? 'passes.notifications.approved' : 'passes.notifications.rejected',
        ),
      );
      return null;
    }),
});
