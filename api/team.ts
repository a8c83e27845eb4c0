import {
  answerInvitationContract,
  cancelInvitationContract,
  getTeamContract,
  inviteMemberContract,
  type InviteMemberInput,
  type ListedInvitation,
  listOwnInvitationsContract,
  removeMemberContract,
  type Team,
} from '@/domain/operations/team';
import type { RemoteData } from '@/domain/remoteData';
import { useComplex } from '@/lib/session';

import { COMPLEX_KEY } from './complex';
import { callOperation, type Mutation, useOperation } from './core/operations';
import { type QueryDefinition, useRemoteData } from './core/queries';

const TEAM_KEY = 'team';

/** Never fresh, since partners are added and invitations are accepted on other screens and phones. */
function createTeamQuery(complexId: string): QueryDefinition<Team> {
  return {
    queryKey: [TEAM_KEY, complexId],
    staleTime: 0,
    fetchData: (backend) => callOperation(backend, getTeamContract, { complexId }),
  };
}

export function useTeam(): RemoteData<Team> {
  return useRemoteData(createTeamQuery(useComplex().id));
}

export function useInviteMember(): Mutation<InviteMemberInput, { invitationId: string }> {
  return useOperation(inviteMemberContract, [[TEAM_KEY], [COMPLEX_KEY]]);
}

export function useCancelInvitation(): Mutation<{ complexId: string; invitationId: string }> {
  return useOperation(cancelInvitationContract, [[TEAM_KEY], [COMPLEX_KEY]]);
}

export function useRemoveMember(): Mutation<{ complexId: string; userId: string }> {
  return useOperation(removeMemberContract, [[TEAM_KEY], [COMPLEX_KEY]]);
}

export function useOwnInvitations(): RemoteData<ListedInvitation[]> {
  return useRemoteData({
    queryKey: [TEAM_KEY, 'ownInvitations'],
    staleTime: 0,
    fetchData: (backend) => callOperation(backend, listOwnInvitationsContract, {}),
  });
}

export function useAnswerInvitation(): Mutation<{ invitationId: string; isAccepted: boolean }> {
  return useOperation(answerInvitationContract, [[TEAM_KEY]]);
}
