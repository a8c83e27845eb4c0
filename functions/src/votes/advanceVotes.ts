import type { NotificationTemplate } from '@/domain/notification';
import { MINUTE_MS } from '@/domain/time';
import { getVotePhase, type Vote, VOTES } from '@/domain/vote';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import {
  findRecord,
  getCollection,
  getReference,
  listRecords,
  type Writer,
} from '@/functions/src/core/records';
import { enqueueBroadcast } from '@/functions/src/notifications/enqueue';

import { countVoteResults } from './countVoteResults';

/** A call that was accepted just before `closesAt` commits or times out within this time. */
export const TALLY_DELAY_MS = MINUTE_MS;
const VOTES_PER_RUN = 100;

/** Announces the votes that have opened, and stores the results of those that have closed. */
export async function advanceVotes(dependencies: ServerDependencies): Promise<void> {
  const now = dependencies.clock.getTime();
  const dueVotes = await listRecords(
    getCollection(dependencies, VOTES).where('nextActionAt', '<=', now).limit(VOTES_PER_RUN),
  );
  for (const { id, nextActionAt } of dueVotes) {
    await dependencies.firestore.runTransaction(async (transaction) => {
      const vote = await findRecord(dependencies, VOTES, id, transaction);
      if (vote?.nextActionAt !== nextActionAt) return;
      if (getVotePhase(vote, now) === 'open') announceVote(transaction, dependencies, vote);
      else if (now >= vote.closesAt + TALLY_DELAY_MS)
        await tallyVote(transaction, dependencies, vote);
    });
  }
}

export function announceVote(writer: Writer, dependencies: ServerDependencies, vote: Vote): void {
  writer.set(getReference(dependencies, VOTES, vote.id), {
    ...vote,
    nextActionAt: vote.closesAt + TALLY_DELAY_MS,
  });
  notifyResidents(writer, dependencies, vote, `votes.notifications.${vote.kind}Opened`);
}

async function tallyVote(
  writer: Writer,
  dependencies: ServerDependencies,
  vote: Vote,
): Promise<void> {
  writer.set(getReference(dependencies, VOTES, vote.id), {
    ...vote,
    finalResults: await countVoteResults(dependencies, vote),
    nextActionAt: null,
  });
  notifyResidents(writer, dependencies, vote, 'votes.notifications.closed');
}

function notifyResidents(
  writer: Writer,
  dependencies: ServerDependencies,
  { id, complexId, question }: Vote,
  template: NotificationTemplate,
): void {
  enqueueBroadcast(
    writer,
    dependencies,
    { type: 'approvedResidents' },
    {
      complexId,
      kind: 'votes',
      template,
      params: { question },
      link: { mode: 'resident', screen: 'VoteDetail', params: { voteId: id } },
    },
  );
}
