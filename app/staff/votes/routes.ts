import type { ScreenMap } from '@/app/navigation/types';
import type { Vote } from '@/domain/vote';

import { StaffVoteDetailScreen } from './StaffVoteDetailScreen';
import { StaffVotesScreen } from './StaffVotesScreen';
import { VoteFormScreen } from './VoteFormScreen';

export type StaffVotesRoutes = {
  StaffVotes: undefined;
  StaffVoteDetail: { listedVote: Vote };
  VoteForm: { vote: Vote | null };
};

export const staffVotesScreens: ScreenMap<StaffVotesRoutes> = {
  StaffVotes: StaffVotesScreen,
  StaffVoteDetail: StaffVoteDetailScreen,
  VoteForm: VoteFormScreen,
};
