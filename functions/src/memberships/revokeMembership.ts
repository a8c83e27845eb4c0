import { AppError } from '@/domain/errors';
import { isActiveMembership, MEMBERSHIPS } from '@/domain/membership';
import { revokeMembershipContract } from '@/domain/operations/memberships';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord } from '@/functions/src/core/records';

import { announceDecision } from './announceDecision';
import { endMembership } from './endMembership';

/** Moves a resident out. */
export const revokeMembership = defineOperation(revokeMembershipContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, membershipId }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const membership = await getComplexRecord(
        dependencies,
        MEMBERSHIPS,
        { id: membershipId, complexId },
        transaction,
      );
      if (!isActiveMembership(membership))
        throw new AppError(
          'membershipEnded',
          `Membership ${membershipId} is already ${membership.status}.`,
        );
      await endMembership(transaction, dependencies, membership, { status: 'revoked' });
      announceDecision(transaction, dependencies, caller.user, membership, 'revoked');
      return null;
    }),
});
