import { AppError } from '@/domain/errors';
import { saveVoteContract } from '@/domain/operations/votes';
import { type Vote, VOTES } from '@/domain/vote';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getReference } from '@/functions/src/core/records';

import { announceVote } from './advanceVotes';
import { assertVoteIsScheduled } from './assertVoteIsScheduled';

export const saveVote = defineOperation(saveVoteContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, voteId, ...content }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      if (voteId) await assertVoteIsScheduled(transaction, dependencies, { complexId, voteId });
      const now = dependencies.clock.getTime();
      const opensAt = Math.max(content.opensAt ?? now, now);
      if (content.closesAt <= opensAt) {
        throw new AppError(
          'voteEndsBeforeStart',
          `closesAt ${content.closesAt} is not after opensAt ${opensAt}.`,
        );
      }
      const reference = getReference(dependencies, VOTES, voteId ?? undefined);
      const vote: Vote = {
        ...content,
        id: reference.id,
        complexId,
        opensAt,
        finalResults: null,
        nextActionAt: opensAt,
      };
      if (opensAt === now) announceVote(transaction, dependencies, vote);
      else transaction.set(reference, vote);
      return { voteId: vote.id };
    }),
});
