import { isActiveMembership } from '@/domain/membership';
import { leaveApartmentContract } from '@/domain/operations/memberships';
import { allowAnyUser, assertAccess } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { archivePasses, readPassesToArchive } from '@/functions/src/passes/archivePasses';

import { recordMembershipChange } from './announceDecision';
import { endMembership } from './endMembership';
import { listUserMemberships } from './listUserMemberships';

export const leaveApartment = defineOperation(leaveApartmentContract, {
  access: allowAnyUser,
  handle: (dependencies, caller, { apartmentId }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const userId = caller.user.id;
      const [memberships, passes] = await Promise.all([
        listUserMemberships(dependencies, userId, transaction),
        readPassesToArchive(transaction, dependencies, { userId, apartmentId }),
      ]);
      const membership = memberships
        .filter(isActiveMembership)
        .find((candidate) => candidate.apartmentId === apartmentId);
      assertAccess(
        membership !== undefined,
        `a pending or approved member of apartment ${apartmentId}`,
      );
      endMembership(transaction, dependencies, membership, memberships, { status: 'revoked' });
      archivePasses(transaction, dependencies, passes);
      recordMembershipChange(transaction, dependencies, caller.user, membership, 'left');
      return null;
    }),
});
