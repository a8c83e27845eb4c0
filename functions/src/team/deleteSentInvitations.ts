import { INVITATION_LIFETIME_MS } from '@/domain/invitation';
import type { Instant } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';

import { queryInvitations } from './teamRecords';

/** Deletes what a staff member sent before `removedAt`, so that it does not become valid again if they rejoin. */
export function deleteSentInvitations(
  dependencies: ServerDependencies,
  { complexId, userId }: { complexId: string; userId: string },
  removedAt: Instant,
): Promise<void> {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(
      queryInvitations(dependencies, complexId).where('invitedBy', '==', userId),
    );
    for (const document of docs) {
      const sentAt = document.data().expiresAt - INVITATION_LIFETIME_MS;
      if (sentAt <= removedAt) transaction.delete(document.ref);
    }
  });
}
