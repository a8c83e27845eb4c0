import { AppError } from '@/domain/errors';
import { MEMBERSHIPS } from '@/domain/membership';
import { rejectMembershipContract } from '@/domain/operations/memberships';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord } from '@/functions/src/core/records';

import { announceDecision } from './announceDecision';
import { endMembership } from './endMembership';
import { listUserMemberships } from './listUserMemberships';

export const rejectMembership = defineOperation(rejectMembershipContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, membershipId, reason }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const membership = await getComplexRecord(
        dependencies,
        MEMBERSHIPS,
        { id: membershipId, complexId },
        transaction,
      );
      if (membership.status !== 'pending')
        throw new AppError(
          'membershipAlreadyDecided',
          `Membership ${membershipId} is ${membership.status}, not pending.`,
        );
      const memberships = await listUserMemberships(dependencies, membership.userId, transaction);
      endMembership(transaction, dependencies, membership, memberships, {
        status: 'rejected',
        rejectionReason: reason,
      });
      announceDecision(transaction, dependencies, caller.user, membership, 'rejected', reason);
      return null;
    }),
});
