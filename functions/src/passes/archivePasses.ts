import type { Transaction } from 'firebase-admin/firestore';

import { isRevocable, type Pass, PASSES } from '@/domain/pass';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection, getReference, listRecords } from '@/functions/src/core/records';

/** The read step of `archivePasses`. Call it before the transaction's writes. */
export function readPassesToArchive(
  transaction: Transaction,
  dependencies: ServerDependencies,
  { userId, apartmentId }: { userId: string; apartmentId: string },
): Promise<Pass[]> {
  return listRecords(
    getCollection(dependencies, PASSES)
      .where('apartmentId', '==', apartmentId)
      .where('userId', '==', userId)
      .where('isArchived', '==', false),
    transaction,
  );
}

/** Revokes the passes of a resident who leaves, and hides them from the apartment's other residents. */
export function archivePasses(
  transaction: Transaction,
  dependencies: ServerDependencies,
  passes: Pass[],
): void {
  for (const pass of passes) {
    transaction.update(getReference(dependencies, PASSES, pass.id), {
      isArchived: true,
      status: isRevocable(pass) ? 'revoked' : pass.status,
    });
  }
}
