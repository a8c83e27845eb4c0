import { AppError } from '@/domain/errors';
import { canTakeRole, INVITATIONS } from '@/domain/invitation';
import { answerInvitationContract } from '@/domain/operations/team';
import { listContacts, USERS } from '@/domain/user';
import { allowAnyUser, assertAccess } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { recordActivity } from '@/functions/src/core/recordActivity';
import { findRecord, getRecord, getReference } from '@/functions/src/core/records';

import { isValidInvitation } from './teamRecords';
import { updateRole } from './updateRole';

export const answerInvitation = defineOperation(answerInvitationContract, {
  access: allowAnyUser,
  handle: (dependencies, caller, { invitationId, isAccepted }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      // The profile is read again under the lock: two invitations may be accepted at once.
      const [user, invitation] = await Promise.all([
        getRecord(dependencies, USERS, caller.user.id, transaction),
        findRecord(dependencies, INVITATIONS, invitationId, transaction),
      ]);
      if (!invitation || !(await isValidInvitation(dependencies, invitation, transaction)))
        throw new AppError(
          'invitationExpired',
          `Invitation ${invitationId} is cancelled, answered or expired.`,
        );
      assertAccess(
        listContacts(user).includes(invitation.contact),
        `the holder of the contact of invitation ${invitationId}`,
      );
      transaction.delete(getReference(dependencies, INVITATIONS, invitationId));
      if (!isAccepted) return null;

      const { complexId, role, partnerId } = invitation;
      if (!canTakeRole(user, invitation))
        throw new AppError(
          'roleConflict',
          `The caller has role ${user.role} and cannot take role ${role}.`,
        );
      updateRole(transaction, dependencies, user, {
        role,
        partnerId,
        roleComplexIds: [...new Set([...user.roleComplexIds, complexId])],
      });
      recordActivity(transaction, dependencies, user, {
        complexId,
        subject: 'role',
        subjectUserId: user.id,
        template: 'team.activity.joined',
        params: { name: user.name, role },
      });
      return null;
    }),
});
