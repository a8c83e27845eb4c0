import type { Topic } from '@/functions/src/core/operation';

import { advanceVotes } from './advanceVotes';
import { castBallot } from './castBallot';
import { closeVote } from './closeVote';
import { deleteVote } from './deleteVote';
import { getVoteProgress } from './getVoteProgress';
import { getVoterState } from './getVoterState';
import { saveVote } from './saveVote';

export const votesTopic: Topic = {
  operations: [saveVote, deleteVote, closeVote, getVoteProgress, castBallot, getVoterState],
  frequentJobs: [advanceVotes],
};
