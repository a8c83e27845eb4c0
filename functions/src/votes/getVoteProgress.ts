import { getVoteProgressContract } from '@/domain/operations/votes';
import { getVotePhase, VOTES } from '@/domain/vote';
import { requireStaff } from '@/functions/src/core/access';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord } from '@/functions/src/core/records';

import { countVoteResults } from './countVoteResults';

export const getVoteProgress = defineOperation(getVoteProgressContract, {
  access: requireStaff,
  async handle(dependencies, _caller, { complexId, voteId }) {
    const vote = await getComplexRecord(dependencies, VOTES, { id: voteId, complexId });
    const results = await countVoteResults(dependencies, vote);
    const { ballotCount, eligibleCount } = results;
    const isClosed = getVotePhase(vote, dependencies.clock.getTime()) === 'closed';
    return { turnout: { ballotCount, eligibleCount }, results: isClosed ? results : null };
  },
});
