import { Filter } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { INVITATIONS } from '@/domain/invitation';
import { removeMemberContract } from '@/domain/operations/team';
import { listContacts, USERS } from '@/domain/user';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { recordActivity } from '@/functions/src/core/recordActivity';
import { findRecord, getReference, listRecords } from '@/functions/src/core/records';

import { isLastStaffMember, queryInvitations } from './teamRecords';

export const removeMember = defineOperation(removeMemberContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, userId }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const member = await findRecord(dependencies, USERS, userId, transaction);
      if (!member?.roleComplexIds.includes(complexId))
        throw new AppError('notFound', `User ${userId} has no role in complex ${complexId}.`);
      const [isLastStaff, invitations] = await Promise.all([
        isLastStaffMember(dependencies, member, complexId, transaction),
        listRecords(
          queryInvitations(dependencies, complexId).where(
            Filter.or(
              Filter.where('invitedBy', '==', userId),
              Filter.where('contact', 'in', listContacts(member)),
            ),
          ),
        ),
      ]);
      if (isLastStaff)
        throw new AppError(
          'cannotRemoveLastStaff',
          `User ${userId} is the last staff member of complex ${complexId}.`,
        );

      const roleComplexIds = member.roleComplexIds.filter((id) => id !== complexId);
      transaction.update(
        getReference(dependencies, USERS, userId),
        roleComplexIds.length > 0
          ? { roleComplexIds }
          : { roleComplexIds, role: 'resident', partnerId: null },
      );
      // An open invitation from or to the member could restore the role.
      for (const { id } of invitations)
        transaction.delete(getReference(dependencies, INVITATIONS, id));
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
