import { AppError } from '@/domain/errors';
import { isActiveMembership } from '@/domain/membership';
import { revokeMembershipContract } from '@/domain/operations/memberships';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';

import { announceDecision } from './announceDecision';
import { endMembership } from './endMembership';
import { readTargetMembership } from './readTargetMembership';

/** Moves a resident out. */
export const revokeMembership = defineOperation(revokeMembershipContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, membershipId }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const { membership, activeMemberships } = await readTargetMembership(
        transaction,
        dependencies,
        { complexId, membershipId },
      );
      if (!isActiveMembership(membership))
        throw new AppError(
          'membershipEnded',
          `Membership ${membershipId} is already ${membership.status}.`,
        );
      endMembership(transaction, dependencies, membership, activeMemberships, {
        status: 'revoked',
      });
      announceDecision(transaction, dependencies, caller.user, membership, 'revoked');
      return null;
    }),
});
