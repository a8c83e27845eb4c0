import { AppError } from '@/domain/errors';
import { INVITATIONS } from '@/domain/invitation';
import { removeMemberContract } from '@/domain/operations/team';
import { listContacts, USERS } from '@/domain/user';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { recordActivity } from '@/functions/src/core/recordActivity';
import { findRecord, getReference } from '@/functions/src/core/records';
import { enqueueTask } from '@/functions/src/tasks/enqueueTask';

import { getInvitationId } from './getInvitationId';
import { isLastStaffMember } from './teamRecords';
import { NO_ROLE, updateRole } from './updateRole';

export const removeMember = defineOperation(removeMemberContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, userId }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const [member, isLastStaff] = await Promise.all([
        findRecord(dependencies, USERS, userId, transaction),
        isLastStaffMember(dependencies, userId, complexId, transaction),
      ]);
      if (!member?.roleComplexIds.includes(complexId))
        throw new AppError('notFound', `User ${userId} has no role in complex ${complexId}.`);
      if (isLastStaff)
        throw new AppError(
          'cannotRemoveLastStaff',
          `User ${userId} is the last staff member of complex ${complexId}.`,
        );

      const roleComplexIds = member.roleComplexIds.filter((id) => id !== complexId);
      updateRole(
        transaction,
        dependencies,
        member,
        roleComplexIds.length > 0 ? { roleComplexIds } : NO_ROLE,
      );
      // An open invitation to the member could restore the role.
      for (const contact of listContacts(member))
        transaction.delete(
          getReference(dependencies, INVITATIONS, getInvitationId(complexId, contact)),
        );
      if (member.role === 'staff')
        enqueueTask(transaction, dependencies, {
          type: 'deleteSentInvitations',
          complexId,
          userId,
        });
      recordActivity(transaction, dependencies, caller.user, {
        complexId,
        subject: 'role',
        subjectUserId: userId,
        template: 'team.activity.removed',
        params: { name: member.name, role: member.role },
      });
      return null;
    }),
});
