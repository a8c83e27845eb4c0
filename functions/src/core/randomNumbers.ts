import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import type { Collection, StoredRecord } from '@/domain/collection';

import type { ServerDependencies } from './dependencies';
import { findRecord } from './records';

const MAXIMUM_ATTEMPT_COUNT = 200;

/** A random number of `digitCount` digits for which `collection` has no document `getId(number)` yet. */
export async function findUnusedNumber(
  transaction: Transaction,
  dependencies: ServerDependencies,
  {
    collection,
    digitCount,
    getId,
  }: { collection: Collection<StoredRecord>; digitCount: number; getId(number: number): string },
): Promise<number> {
  for (let attemptCount = 0; attemptCount < MAXIMUM_ATTEMPT_COUNT; attemptCount += 1) {
    const number = randomInt(10 ** (digitCount - 1), 10 ** digitCount);
    if (!(await findRecord(dependencies, collection, getId(number), transaction))) return number;
  }
  throw new Error(`${collection.name} has almost no unused number of digitCount ${digitCount}.`);
}
