import type { ScreenMap } from '@/app/navigation/types';
import type { Vote } from '@/domain/vote';

import { VoteDetailScreen } from './VoteDetailScreen';
import { VotesScreen } from './VotesScreen';

export type ResidentVotesRoutes = {
  Votes: undefined;
  VoteDetail: { voteId: string; listedVote?: Vote };
};

export const residentVotesScreens: ScreenMap<ResidentVotesRoutes> = {
  Votes: VotesScreen,
  VoteDetail: VoteDetailScreen,
};
