import { FieldValue } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { type Membership, MEMBERSHIPS } from '@/domain/membership';
import { approveMembershipsContract } from '@/domain/operations/memberships';
import { USERS } from '@/domain/user';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getReference } from '@/functions/src/core/records';
import { updateLookups } from '@/functions/src/lookups/updateLookups';

import { announceDecision } from './announceDecision';

/** Approves those of the memberships that are still pending. */
export const approveMemberships = defineOperation(approveMembershipsContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, membershipIds }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const snapshots = await transaction.getAll(
        ...membershipIds.map((id) => getReference(dependencies, MEMBERSHIPS, id)),
      );
      const memberships = snapshots
        .map((snapshot) => snapshot.data())
        .filter(
          (membership): membership is Membership =>
            membership?.complexId === complexId && membership.status === 'pending',
        );
      if (memberships.length === 0)
        throw new AppError('membershipAlreadyDecided', 'None of membershipIds is pending.');

      for (const membership of memberships) {
        transaction.update(getReference(dependencies, MEMBERSHIPS, membership.id), {
          status: 'approved',
        });
        updateLookups(transaction, dependencies, MEMBERSHIPS, {
          before: membership,
          after: { ...membership, status: 'approved' },
        });
        transaction.update(getReference(dependencies, USERS, membership.userId), {
          approvedComplexIds: FieldValue.arrayUnion(complexId),
        });
        announceDecision(transaction, dependencies, caller.user, membership, 'approved');
      }
      return { approvedCount: memberships.length };
    }),
});
