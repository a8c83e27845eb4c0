import { INVITATIONS } from '@/domain/invitation';
import {
  answerInvitationContract,
  cancelInvitationContract,
  getTeamContract,
  inviteMemberContract,
  listOwnInvitationsContract,
  removeMemberContract,
} from '@/domain/operations/team';
import { type AccessCases, USER_ACTORS } from '@/test/access/types';
import { buildInvitation } from '@/test/factories/team';

function createInvitation({ server, complex, users }) {
  return server.database.putRecord(INVITATIONS, buildInvitation(complex, users.neighbour.phone));
}

export const cases: AccessCases = {
  collections: [
    {
      collection: INVITATIONS,
      readers: ['staff'],
      createRecord: createInvitation,
      listFields: ['complexId'],
    },
  ],
  operations: [
    {
      contract: getTeamContract,
      callers: ['staff'],
      createInput: ({ complex }) => ({ complexId: complex.id }),
    },
    {
      contract: inviteMemberContract,
      callers: ['staff'],
      createInput: ({ complex }) => ({
        complexId: complex.id,
        contact: '+79160001122',
        role: 'guard',
        partnerId: null,
      }),
    },
    {
      contract: cancelInvitationContract,
      callers: ['staff'],
      createInput: async (fixture) => ({
        complexId: fixture.complex.id,
        invitationId: (await createInvitation(fixture)).id,
      }),
    },
    { contract: listOwnInvitationsContract, callers: USER_ACTORS, createInput: () => ({}) },
    {
      contract: answerInvitationContract,
      callers: ['neighbour'],
      createInput: async (fixture) => ({
        invitationId: (await createInvitation(fixture)).id,
        isAccepted: true,
      }),
    },
    {
      contract: removeMemberContract,
      callers: ['staff'],
      createInput: ({ complex, users }) => ({ complexId: complex.id, userId: users.guard.id }),
    },
  ],
};
