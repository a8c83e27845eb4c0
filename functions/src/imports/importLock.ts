import type { Transaction } from 'firebase-admin/firestore';

import { defineCollection } from '@/domain/collection';
import { AppError } from '@/domain/errors';
import { BULK_TIMEOUT_SECONDS } from '@/domain/operations/contract';
import { type Instant, SECOND_MS } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findRecord, getReference } from '@/functions/src/core/records';

/** The id is the complex's. A lock whose instance has died ends at `expiresAt`. */
export const IMPORT_LOCKS = defineCollection<{ id: string; expiresAt: Instant }>('importLocks');

/** For a transaction that adds an apartment or a meter, which a running import would not see. */
export async function assertNoImportLock(
  transaction: Transaction,
  dependencies: ServerDependencies,
  complexId: string,
): Promise<void> {
  const lock = await findRecord(dependencies, IMPORT_LOCKS, complexId, transaction);
  if (lock && lock.expiresAt > dependencies.clock.getTime()) {
    throw new AppError(
      'importIsRunning',
      `An import locks complex ${complexId} until ${lock.expiresAt}.`,
    );
  }
}

/** An import checks for duplicates once and then writes in batches, so nothing else may add a record in between. */
export async function withImportLock<T>(
  dependencies: ServerDependencies,
  complexId: string,
  runLocked: () => Promise<T>,
): Promise<T> {
  const reference = getReference(dependencies, IMPORT_LOCKS, complexId);
  await dependencies.firestore.runTransaction(async (transaction) => {
    await assertNoImportLock(transaction, dependencies, complexId);
    transaction.set(reference, {
      id: complexId,
      expiresAt: dependencies.clock.getTime() + BULK_TIMEOUT_SECONDS * SECOND_MS,
    });
  });
  try {
    return await runLocked();
  } finally {
    await reference.delete();
  }
}
