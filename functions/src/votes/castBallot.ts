import { AppError } from '@/domain/errors';
import { castBallotContract } from '@/domain/operations/votes';
import { assertVoteIsOpen, BALLOTS, getBallotId, VOTES } from '@/domain/vote';
import { requireMember } from '@/functions/src/core/access';
import { commitBatch } from '@/functions/src/core/commit';
import { isAlreadyExistsError } from '@/functions/src/core/firestoreErrors';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getReference } from '@/functions/src/core/records';

export const castBallot = defineOperation(castBallotContract, {
  access: requireMember,
  handle: (dependencies, caller, { apartmentId, voteId, optionIndex }) =>
    commitBatch(dependencies, caller, async (batch) => {
      const { complexId, userId } = caller.membership;
      const vote = await getComplexRecord(dependencies, VOTES, { id: voteId, complexId });
      const now = dependencies.clock.getTime();
      assertVoteIsOpen(vote, now);
      if (optionIndex >= vote.options.length) {
        throw new AppError('invalidInput', `Vote ${voteId} has no optionIndex ${optionIndex}.`);
      }
      const id = getBallotId(vote, caller.membership);
      batch.create(getReference(dependencies, BALLOTS, id), {
        id,
        voteId,
        complexId,
        apartmentId,
        userId,
        optionIndex,
        voteClosesAt: vote.closesAt,
        at: now,
      });
      return null;
    }).catch((error: unknown) => {
      throw isAlreadyExistsError(error)
        ? new AppError('alreadyVoted', `The caller's ballot in vote ${voteId} already exists.`)
        : error;
    }),
});
