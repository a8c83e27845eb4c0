import { limit, where } from 'firebase/firestore';

import {
  castBallotContract,
  type CastBallotInput,
  closeVoteContract,
  deleteVoteContract,
  getVoteProgressContract,
  getVoterStateContract,
  saveVoteContract,
  type StaffVoteInput,
  type VoteContent,
  type VoteProgress,
  type VoterState,
} from '@/domain/operations/votes';
import type { RemoteData, RemoteList } from '@/domain/remoteData';
import { type Clock, HOUR_MS } from '@/domain/time';
import { BALLOTS, getVotePhase, type Vote, VOTES } from '@/domain/vote';
import { useDependencies } from '@/lib/dependencies';
import { useComplex, useMembership } from '@/lib/session';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { createLiveQuery, fetchRecordPage, type PagedQuery, usePagedList } from './core/lists';
import { callOperation, type Mutation, useOperation } from './core/operations';
import { createRecordQuery, type QueryDefinition, useRemoteData } from './core/queries';

const VOTES_KEY = 'votes';
const CURRENT_VOTE_LIMIT = 50;

/** The open and the scheduled votes, the one that closes first on top. */
export function createCurrentVotesQuery(complexId: string, clock: Clock): QueryDefinition<Vote[]> {
  // Rounded down, so that the hooks of one screen make the same query and share its listener.
  const hourStart = Math.floor(clock.getTime() / HOUR_MS) * HOUR_MS;
  return createLiveQuery(
    {
      queryKey: [VOTES_KEY, complexId, 'current'],
      collection: VOTES,
      filters: [where('complexId', '==', complexId), where('closesAt', '>', hourStart)],
      order: [['closesAt', 'asc']],
    },
    CURRENT_VOTE_LIMIT,
  );
}

/** The votes in `phases` at this moment. The filter on the phone keeps a cached list correct as time passes. */
export function useCurrentVotes(...phases: ('open' | 'scheduled')[]): RemoteList<Vote> {
  const { clock } = useDependencies();
  const remote = useRemoteData(createCurrentVotesQuery(useComplex().id, clock));
  const now = Math.max(useCurrentTime(), remote.updatedAt);
  const data = remote.data?.filter((vote) =>
    phases.some((phase) => phase === getVotePhase(vote, now)),
  );
  return { ...remote, data };
}

export function useActiveVoteCount(): number | undefined {
  return useCurrentVotes('open').data?.length;
}

export function createClosedVotesQuery(complexId: string, clock: Clock): PagedQuery<Vote> {
  return {
    queryKey: [VOTES_KEY, complexId, 'closed'],
    fetchPage: (backend, cursor) =>
      fetchRecordPage(
        backend,
        {
          collection: VOTES,
          filters: [where('complexId', '==', complexId), where('closesAt', '<=', clock.getTime())],
          order: [['closesAt', 'desc']],
        },
        cursor,
      ),
  };
}

export function useClosedVotes(): RemoteList<Vote> {
  return usePagedList(createClosedVotesQuery(useComplex().id, useDependencies().clock));
}

/** The ids of the open votes in which the resident has voted from this apartment. */
export function useVotedVoteIds(): string[] | undefined {
  const { clock } = useDependencies();
  const { userId, apartmentId } = useMembership();
  return useRemoteData({
    queryKey: [VOTES_KEY, apartmentId, 'ballots'],
    async fetchData(backend) {
      const ballots = await backend.getRecords(BALLOTS, [
        where('userId', '==', userId),
        where('apartmentId', '==', apartmentId),
        where('voteClosesAt', '>', clock.getTime()),
        limit(CURRENT_VOTE_LIMIT),
      ]);
      return ballots.map((ballot) => ballot.voteId);
    },
  }).data;
}

/** The number of open votes in which the resident has not voted from this apartment. */
export function useUnansweredVoteCount(): number | undefined {
  const openVotes = useCurrentVotes('open').data;
  const votedVoteIds = useVotedVoteIds();
  return votedVoteIds && openVotes?.filter(({ id }) => !votedVoteIds.includes(id)).length;
}

export function useVote(voteId: string, listedVote?: Vote): RemoteData<Vote> {
  return useRemoteData({
    ...createRecordQuery([VOTES_KEY, 'vote', voteId], VOTES, voteId),
    placeholderData: listedVote,
  });
}

export function createVoterStateQuery(
  apartmentId: string,
  voteId: string,
): QueryDefinition<VoterState> {
  return {
    queryKey: [VOTES_KEY, apartmentId, 'state', voteId],
    fetchData: (backend) => callOperation(backend, getVoterStateContract, { apartmentId, voteId }),
    staleTime: 0,
  };
}

export function useVoterState(voteId: string): RemoteData<VoterState> {
  return useRemoteData(createVoterStateQuery(useMembership().apartmentId, voteId));
}

export function useCastBallot(): Mutation<CastBallotInput> {
  return useOperation(castBallotContract, [[VOTES_KEY, useMembership().apartmentId]]);
}

export function useVoteProgress(voteId: string): RemoteData<VoteProgress> {
  const complexId = useComplex().id;
  return useRemoteData({
    queryKey: [VOTES_KEY, complexId, 'progress', voteId],
    fetchData: (backend) => callOperation(backend, getVoteProgressContract, { complexId, voteId }),
    staleTime: 0,
  });
}

export function useSaveVote(): Mutation<
  VoteContent & { complexId: string; voteId: string | null },
  { voteId: string }
> {
  return useOperation(saveVoteContract, [[VOTES_KEY]]);
}

export function useDeleteVote(): Mutation<StaffVoteInput> {
  return useOperation(deleteVoteContract, [[VOTES_KEY]]);
}

export function useCloseVote(): Mutation<StaffVoteInput> {
  return useOperation(closeVoteContract, [[VOTES_KEY]]);
}
