import type { Query } from 'firebase-admin/firestore';

import { APARTMENTS } from '@/domain/apartment';
import { USERS } from '@/domain/user';
import { BALLOTS, type Vote, type VoteResults } from '@/domain/vote';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection } from '@/functions/src/core/records';

async function countDocuments(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

/** The stored results of a closed vote, or a count of the ballots so far. The caller decides who may see them. */
export async function countVoteResults(
  dependencies: ServerDependencies,
  { id, complexId, options, onePerApartment, finalResults }: Vote,
): Promise<VoteResults> {
  if (finalResults) return finalResults;
  const ballots = getCollection(dependencies, BALLOTS).where('voteId', '==', id);
  const eligibleVoters = onePerApartment
    ? getCollection(dependencies, APARTMENTS).where('complexId', '==', complexId)
    : getCollection(dependencies, USERS).where('approvedComplexIds', 'array-contains', complexId);
  const [eligibleCount, ...optionCounts] = await Promise.all([
    countDocuments(eligibleVoters),
    ...options.map((_, index) => countDocuments(ballots.where('optionIndex', '==', index))),
  ]);
  return {
    eligibleCount,
    optionCounts,
    ballotCount: optionCounts.reduce((sum, count) => sum + count, 0),
  };
}
