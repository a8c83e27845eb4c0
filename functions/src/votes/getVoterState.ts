import { getVoterStateContract } from '@/domain/operations/votes';
import { BALLOTS, getBallotId, getVotePhase, VOTES } from '@/domain/vote';
import { requireMember } from '@/functions/src/core/access';
import { defineOperation } from '@/functions/src/core/operation';
import { findRecord, getComplexRecord } from '@/functions/src/core/records';

import { countVoteResults } from './countVoteResults';

export const getVoterState = defineOperation(getVoterStateContract, {
  access: requireMember,
  async handle(dependencies, { membership }, { voteId }) {
    const { complexId, userId } = membership;
    const vote = await getComplexRecord(dependencies, VOTES, { id: voteId, complexId });
    const ballot = await findRecord(dependencies, BALLOTS, getBallotId(vote, membership));
    const ownOptionIndex = ballot?.userId === userId ? ballot.optionIndex : null;
    const isClosed = getVotePhase(vote, dependencies.clock.getTime()) === 'closed';
    return {
      hasBallot: ballot !== null,
      ownOptionIndex,
      results:
        isClosed || ownOptionIndex !== null ? await countVoteResults(dependencies, vote) : null,
    };
  },
});
