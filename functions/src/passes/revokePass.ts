import { AppError } from '@/domain/errors';
import { revokePassContract } from '@/domain/operations/passes';
import { isRevocable, PASSES } from '@/domain/pass';
import { requireMember } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { findRecord, getReference } from '@/functions/src/core/records';

/** Any resident of the apartment may revoke its passes. */
export const revokePass = defineOperation(revokePassContract, {
  access: requireMember,
  handle: (dependencies, caller, { apartmentId, passId }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const pass = await findRecord(dependencies, PASSES, passId, transaction);
      if (pass?.apartmentId !== apartmentId || pass.isArchived) {
        throw new AppError('notFound', `The pass does not exist in apartment ${apartmentId}.`);
      }
      if (!isRevocable(pass))
        throw new AppError('passNotRevocable', `The pass has status ${pass.status}.`);
      transaction.update(getReference(dependencies, PASSES, passId), { status: 'revoked' });
      return null;
    }),
});
