import { groupItems, splitIntoChunks } from '@/domain/lists';
import { announceBills } from '@/functions/src/bills/issueBill';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { isAlreadyExistsError, isPreconditionError } from '@/functions/src/core/firestoreErrors';

import type { PlannedRecord } from './plan';

export const DOCUMENTS_PER_BATCH = 400;
export const CONCURRENT_BATCH_COUNT = 5;

/** An apartment's records share a batch, so that its residents get one notification. */
function splitIntoBatches(records: PlannedRecord[]): PlannedRecord[][] {
  const batches: PlannedRecord[][] = [];
  let documentCount = DOCUMENTS_PER_BATCH;
  for (const group of groupItems(records, (record) => record.apartmentId)) {
    const groupCount = group.reduce((sum, { write }) => sum + (write?.documentCount ?? 0), 0);
    if (documentCount + groupCount > DOCUMENTS_PER_BATCH) {
      batches.push([]);
      documentCount = 0;
    }
    batches.at(-1)?.push(...group);
    documentCount += groupCount;
  }
  return batches;
}

/** Returns the stored records: all of them or, when one has changed since it was read, none. */
async function commitRecords(
  dependencies: ServerDependencies,
  records: PlannedRecord[],
): Promise<PlannedRecord[]> {
  const batch = dependencies.firestore.batch();
  for (const { write } of records) write?.addToBatch(batch);
  const newBills = records.flatMap(({ outcome, bill }) =>
    outcome === 'created' && bill ? [bill] : [],
  );
  announceBills(batch, dependencies, newBills);
  try {
    await batch.commit();
    return records;
  } catch (error) {
    if (isAlreadyExistsError(error) || isPreconditionError(error)) return [];
    throw error;
  }
}

/** Yields the records that each group of concurrent batches has stored. */
export async function* writeRecords(
  dependencies: ServerDependencies,
  records: PlannedRecord[],
): AsyncGenerator<PlannedRecord[]> {
  for (const batches of splitIntoChunks(splitIntoBatches(records), CONCURRENT_BATCH_COUNT)) {
    const storedRecords = await Promise.all(
      batches.map((batch) => commitRecords(dependencies, batch)),
    );
    yield storedRecords.flat();
  }
}
