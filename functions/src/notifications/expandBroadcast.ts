import { BROADCASTS } from '@/domain/notification';
import { MINUTE_MS } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { isPreconditionError } from '@/functions/src/core/firestoreErrors';
import { getCollection, getReference, listRecords } from '@/functions/src/core/records';

import { enqueueNotification } from './enqueue';
import { listRecipientPage } from './recipients';

/** A younger broadcast is left to its trigger. */
const RESUME_DELAY_MS = 2 * MINUTE_MS;
const RESUME_BATCH_SIZE = 200;

/** Writes one page of notifications and the cursor in one commit. False when there is nothing left for this run. */
async function expandNextPage(
  dependencies: ServerDependencies,
  broadcastId: string,
): Promise<boolean> {
  const snapshot = await getReference(dependencies, BROADCASTS, broadcastId).get();
  const broadcast = snapshot.data();
  if (!broadcast || broadcast.isFinished) return false;

  const { message } = broadcast;
  const { recipients, nextCursor } = await listRecipientPage(dependencies, broadcast);
  const batch = dependencies.firestore.batch();
  batch.update(
    snapshot.ref,
    { cursor: nextCursor, isFinished: nextCursor === null },
    { lastUpdateTime: snapshot.updateTime },
  );
  for (const { userId, apartmentId } of recipients) {
    enqueueNotification(
      batch,
      dependencies,
      userId,
      apartmentId ? { ...message, link: { ...message.link, apartmentId } } : message,
    );
  }
  try {
    await batch.commit();
    return nextCursor !== null;
  } catch (error) {
    // Another run has written this page, and carries on from it.
    if (isPreconditionError(error)) return false;
    throw error;
  }
}

export async function expandBroadcast(
  dependencies: ServerDependencies,
  broadcastId: string,
): Promise<void> {
  while (await expandNextPage(dependencies, broadcastId));
}

export async function resumeBroadcasts(dependencies: ServerDependencies): Promise<void> {
  const interruptedBroadcasts = await listRecords(
    getCollection(dependencies, BROADCASTS)
      .where('isFinished', '==', false)
      .where('createdAt', '<=', dependencies.clock.getTime() - RESUME_DELAY_MS)
      .limit(RESUME_BATCH_SIZE),
  );
  for (const { id } of interruptedBroadcasts) await expandBroadcast(dependencies, id);
}
