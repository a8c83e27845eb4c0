import { INVITATIONS } from '@/domain/invitation';
import { listOwnInvitationsContract } from '@/domain/operations/team';
import { listContacts } from '@/domain/user';
import { allowAnyUser } from '@/functions/src/core/access';
import { defineOperation } from '@/functions/src/core/operation';
import { getCollection } from '@/functions/src/core/records';

import { listValidInvitations } from './teamRecords';

const MAXIMUM_INVITATION_COUNT = 20;

export const listOwnInvitations = defineOperation(listOwnInvitationsContract, {
  access: allowAnyUser,
  handle: (dependencies, { user }) =>
    listValidInvitations(
      dependencies,
      getCollection(dependencies, INVITATIONS)
        .where('contact', 'in', listContacts(user))
        .limit(MAXIMUM_INVITATION_COUNT),
    ),
});
