import { INVITATIONS } from '@/domain/invitation';
import { cancelInvitationContract } from '@/domain/operations/team';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getReference } from '@/functions/src/core/records';

export const cancelInvitation = defineOperation(cancelInvitationContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, invitationId }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      await getComplexRecord(
        dependencies,
        INVITATIONS,
        { id: invitationId, complexId },
        transaction,
      );
      transaction.delete(getReference(dependencies, INVITATIONS, invitationId));
      return null;
    }),
});
