import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import type { StaffVoteInput } from '@/domain/operations/votes';
import { getVotePhase, VOTES } from '@/domain/vote';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getComplexRecord } from '@/functions/src/core/records';

/** A vote is fixed once it opens. */
export async function assertVoteIsScheduled(
  transaction: Transaction,
  dependencies: ServerDependencies,
  { complexId, voteId }: StaffVoteInput,
): Promise<void> {
  const vote = await getComplexRecord(dependencies, VOTES, { id: voteId, complexId }, transaction);
  if (getVotePhase(vote, dependencies.clock.getTime()) !== 'scheduled') {
    throw new AppError('voteAlreadyOpened', `Vote ${voteId} opened at ${vote.opensAt}.`);
  }
}
