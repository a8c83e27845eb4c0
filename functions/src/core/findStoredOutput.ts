import { OPERATION_RESULTS } from './commit';
import type { ServerDependencies } from './dependencies';
import type { Caller } from './operation';
import { findRecord } from './records';

/** A mutation with several commits checks this first, so that a repeated `idempotencyKey` repeats none of them. */
export async function findStoredOutput<Output>(
  dependencies: ServerDependencies,
  { resultId }: Pick<Caller, 'resultId'>,
): Promise<Output | null> {
  const result = resultId && (await findRecord(dependencies, OPERATION_RESULTS, resultId));
  return result ? (JSON.parse(result.outputJson) as Output) : null;
}
