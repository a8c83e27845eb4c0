import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import type { Collection, StoredRecord } from '@/domain/collection';

import type { ServerDependencies } from './dependencies';
import { findRecord } from './records';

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
  let number: number;
  do {
    number = randomInt(10 ** (digitCount - 1), 10 ** digitCount);
  } while (await findRecord(dependencies, collection, getId(number), transaction));
  return number;
}
