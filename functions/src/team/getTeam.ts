import { TEAM_ROLES } from '@/domain/invitation';
import { getTeamContract } from '@/domain/operations/team';
import { PARTNERS } from '@/domain/partner';
import { listContacts } from '@/domain/user';
import { requireStaff } from '@/functions/src/core/access';
import { defineOperation } from '@/functions/src/core/operation';
import { getCollection, listRecords } from '@/functions/src/core/records';

import { listValidInvitations, queryInvitations, queryTeam } from './teamRecords';

const MAXIMUM_RECORD_COUNT = 500;

export const getTeam = defineOperation(getTeamContract, {
  access: requireStaff,
  async handle(dependencies, _caller, { complexId }) {
    const [users, invitations, partners] = await Promise.all([
      listRecords(queryTeam(dependencies, complexId).limit(MAXIMUM_RECORD_COUNT)),
      listValidInvitations(
        dependencies,
        queryInvitations(dependencies, complexId).limit(MAXIMUM_RECORD_COUNT),
      ),
      listRecords(
        getCollection(dependencies, PARTNERS)
          .where('complexId', '==', complexId)
          .limit(MAXIMUM_RECORD_COUNT),
      ),
    ]);
    users.sort((left, right) => left.name.localeCompare(right.name));
    return {
      members: TEAM_ROLES.flatMap((role) =>
        users
          .filter((user) => user.role === role)
          .map((user) => ({
            id: user.id,
            name: user.name,
            contact: listContacts(user)[0] ?? '',
            role,
            partnerName: partners.find(({ id }) => id === user.partnerId)?.name ?? null,
          })),
      ),
      invitations,
      partners: partners.map(({ id, name }) => ({ id, name })),
    };
  },
});
