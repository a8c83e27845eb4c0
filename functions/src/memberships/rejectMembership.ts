import { AppError } from '@/domain/errors';
import { rejectMembershipContract } from '@/domain/operations/memberships';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';

import { announceDecision } from './announceDecision';
import { endMembership } from './endMembership';
import { readTargetMembership } from './readTargetMembership';

export const rejectMembership = defineOperation(rejectMembershipContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, membershipId, reason }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const { membership, activeMemberships } = await readTargetMembership(
        transaction,
        dependencies,
        { complexId, membershipId },
      );
      if (membership.status !== 'pending')
        throw new AppError(
          'membershipAlreadyDecided',
          `Membership ${membershipId} is ${membership.status}, not pending.`,
        );

      endMembership(transaction, dependencies, membership, activeMemberships, {
        status: 'rejected',
        rejectionReason: reason,
      });
      announceDecision(transaction, dependencies, caller.user, membership, 'rejected', reason);
      return null;
    }),
});
