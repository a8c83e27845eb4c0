import type { Topic } from '@/functions/src/core/operation';

import { answerInvitation } from './answerInvitation';
import { cancelInvitation } from './cancelInvitation';
import { getTeam } from './getTeam';
import { inviteMember } from './inviteMember';
import { listOwnInvitations } from './listOwnInvitations';
import { removeMember } from './removeMember';

export const teamTopic: Topic = {
  operations: [
    getTeam,
    inviteMember,
    cancelInvitation,
    listOwnInvitations,
    answerInvitation,
    removeMember,
  ],
};
