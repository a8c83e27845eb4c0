import { getMembershipId, isActiveMembership, MEMBERSHIPS } from '@/domain/membership';
import { leaveApartmentContract } from '@/domain/operations/memberships';
import { allowAnyUser, assertAccess } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { findRecord } from '@/functions/src/core/records';

import { recordMembershipChange } from './announceDecision';
import { endMembership } from './endMembership';
import { listActiveMemberships } from './listActiveMemberships';

export const leaveApartment = defineOperation(leaveApartmentContract, {
  access: allowAnyUser,
  handle: (dependencies, caller, { apartmentId }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const userId = caller.user.id;
      const [membership, activeMemberships] = await Promise.all([
        findRecord(dependencies, MEMBERSHIPS, getMembershipId(userId, apartmentId), transaction),
        listActiveMemberships(dependencies, userId, transaction),
      ]);
      assertAccess(
        membership !== null && isActiveMembership(membership),
        `a pending or approved member of apartment ${apartmentId}`,
      );
      endMembership(transaction, dependencies, membership, activeMemberships, {
        status: 'revoked',
      });
      recordMembershipChange(transaction, dependencies, caller.user, membership, 'left');
      return null;
    }),
});
