import { closeVoteContract } from '@/domain/operations/votes';
import { assertVoteIsOpen, VOTES } from '@/domain/vote';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getReference } from '@/functions/src/core/records';

import { TALLY_DELAY_MS } from './advanceVotes';

export const closeVote = defineOperation(closeVoteContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, voteId }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const vote = await getComplexRecord(
        dependencies,
        VOTES,
        { id: voteId, complexId },
        transaction,
      );
      const now = dependencies.clock.getTime();
      assertVoteIsOpen(vote, now);
      transaction.update(getReference(dependencies, VOTES, voteId), {
        closesAt: now,
        nextActionAt: now + TALLY_DELAY_MS,
      });
      return null;
    }),
});
