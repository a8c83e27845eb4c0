import { deleteVoteContract } from '@/domain/operations/votes';
import { VOTES } from '@/domain/vote';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getReference } from '@/functions/src/core/records';

import { assertVoteIsScheduled } from './assertVoteIsScheduled';

export const deleteVote = defineOperation(deleteVoteContract, {
  access: requireStaff,
  handle: (dependencies, caller, input) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      await assertVoteIsScheduled(transaction, dependencies, input);
      transaction.delete(getReference(dependencies, VOTES, input.voteId));
      return null;
    }),
});
