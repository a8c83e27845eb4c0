import { AppError } from '@/domain/errors';
import { isActiveMembership, MEMBERSHIPS } from '@/domain/membership';
import { revokeMembershipContract } from '@/domain/operations/memberships';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord } from '@/functions/src/core/records';
import { archivePasses, readPassesToArchive } from '@/functions/src/passes/archivePasses';

import { announceDecision } from './announceDecision';
import { endMembership } from './endMembership';
import { listUserMemberships } from './listUserMemberships';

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
      const [memberships, passes] = await Promise.all([
        listUserMemberships(dependencies, membership.userId, transaction),
        readPassesToArchive(transaction, dependencies, membership),
      ]);
      endMembership(transaction, dependencies, membership, memberships, { status: 'revoked' });
      archivePasses(transaction, dependencies, passes);
      announceDecision(transaction, dependencies, caller.user, membership, 'revoked');
      return null;
    }),
});
