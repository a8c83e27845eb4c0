import { isRevocable, PASSES } from '@/domain/pass';
import type { Instant } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection, getReference, listRecords } from '@/functions/src/core/records';

/**
 * Revokes the passes of a resident who left at `leftAt`, and hides them from the apartment's other
 * residents. A later pass belongs to a new membership, and stays.
 */
export function archivePasses(
  dependencies: ServerDependencies,
  { userId, apartmentId }: { userId: string; apartmentId: string },
  leftAt: Instant,
): Promise<void> {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const passes = await listRecords(
      getCollection(dependencies, PASSES)
        .where('apartmentId', '==', apartmentId)
        .where('userId', '==', userId)
        .where('isArchived', '==', false),
      transaction,
    );
    for (const pass of passes.filter(({ createdAt }) => createdAt <= leftAt)) {
      transaction.update(getReference(dependencies, PASSES, pass.id), {
        isArchived: true,
        status: isRevocable(pass) ? 'revoked' : pass.status,
      });
    }
  });
}
