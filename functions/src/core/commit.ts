import type { Transaction, WriteBatch } from 'firebase-admin/firestore';

import { defineCollection } from '@/domain/collection';
import { DAY_MS } from '@/domain/time';

import type { ServerDependencies } from './dependencies';
import type { Caller } from './operation';
import { findRecord, getReference, type Writer } from './records';

interface OperationResult {
  id: string;
  userId: string;
  outputJson: string;
  deleteAt: Date;
}

export const OPERATION_RESULTS = defineCollection<OperationResult>('operationResults');

/** Longer than a draft is expected to wait on a phone between two attempts. */
const RESULT_RETENTION_MS = 90 * DAY_MS;

/**
 * Runs a mutation's one transaction and stores its output in the same commit. A repeated
 * `idempotencyKey` fails that commit, so nothing changes and the stored output is returned.
 */
export function commitTransaction<Output>(
  dependencies: ServerDependencies,
  caller: Caller,
  applyChanges: (transaction: Transaction) => Promise<Output>,
): Promise<Output> {
  return replayOnFailure(dependencies, caller, () =>
    dependencies.firestore.runTransaction(async (transaction) => {
      const output = await applyChanges(transaction);
      await caller.rateLimitCheck;
      storeOutput(transaction, dependencies, caller, output);
      return output;
    }),
  );
}

/** `commitTransaction` without locks, for create-only writes and writes with preconditions. */
export function commitBatch<Output>(
  dependencies: ServerDependencies,
  caller: Caller,
  applyChanges: (batch: WriteBatch) => Output | Promise<Output>,
): Promise<Output> {
  return replayOnFailure(dependencies, caller, async () => {
    const batch = dependencies.firestore.batch();
    const output = await applyChanges(batch);
    await caller.rateLimitCheck;
    storeOutput(batch, dependencies, caller, output);
    await batch.commit();
    return output;
  });
}

/** When `runAttempt` fails and this call has already committed, returns the output of that commit. */
export async function replayOnFailure<Output>(
  dependencies: ServerDependencies,
  { resultId }: Pick<Caller, 'resultId'>,
  runAttempt: () => Promise<Output>,
): Promise<Output> {
  try {
    return await runAttempt();
  } catch (error) {
    const result = resultId && (await findRecord(dependencies, OPERATION_RESULTS, resultId));
    if (!result) throw error;
    return JSON.parse(result.outputJson) as Output;
  }
}

function storeOutput(
  writer: Writer,
  dependencies: ServerDependencies,
  { resultId, user }: Caller,
  output: unknown,
): void {
  if (!resultId) throw new Error('caller.resultId is null: only a mutation can commit.');
  writer.create(getReference(dependencies, OPERATION_RESULTS, resultId), {
    id: resultId,
    userId: user.id,
    outputJson: JSON.stringify(output ?? null),
    deleteAt: new Date(dependencies.clock.getTime() + RESULT_RETENTION_MS),
  });
}
