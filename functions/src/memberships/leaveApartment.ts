import { getMembershipId, isActiveMembership, MEMBERSHIPS } from '@/domain/membership';
import { leaveApartmentContract } from '@/domain/operations/memberships';
import { allowAnyUser, assertAccess } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getRecord } from '@/functions/src/core/records';

import { recordMembershipChange } from './announceDecision';
import { endMembership } from './endMembership';

export const leaveApartment = defineOperation(leaveApartmentContract, {
  access: allowAnyUser,
  handle: (dependencies, caller, { apartmentId }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const membership = await getRecord(
        dependencies,
        MEMBERSHIPS,
        getMembershipId(caller.user.id, apartmentId),
        transaction,
      );
      assertAccess(
        isActiveMembership(membership),
        `a pending or approved member of apartment ${apartmentId}`,
      );
      await endMembership(transaction, dependencies, membership, { status: 'revoked' });
      recordMembershipChange(transaction, dependencies, caller.user, membership, 'left');
      return null;
    }),
});
