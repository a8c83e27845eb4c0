import { FieldPath } from 'firebase-admin/firestore';

import type { Collection, StoredRecord } from '@/domain/collection';
import {
  type Database,
  getCollection,
  getReference,
  listRecords,
} from '@/functions/src/core/records';

import { LOOKUP_DOCUMENTS, LOOKUPS } from './definitions';
import { CURRENT_FORMAT, STORED_FORMATS } from './storedFormat';
import { updateLookups } from './updateLookups';

export const MIGRATION_PAGE_SIZE = 500;

/**
 * Builds every lookup anew and changes no record, so it can be run again after an interruption.
 * Returns the number of records that it read.
 */
export async function migrateDatabase(database: Database): Promise<number> {
  const formatReference = getReference(database, STORED_FORMATS, CURRENT_FORMAT.id);
  await formatReference.delete();
  await database.firestore.recursiveDelete(getCollection(database, LOOKUP_DOCUMENTS));
  let recordCount = 0;
  for (const collection of new Set(LOOKUPS.map((lookup) => lookup.collection)))
    recordCount += await addCollectionToLookups(database, collection);
  await formatReference.set(CURRENT_FORMAT);
  return recordCount;
}

/** Each page is a transaction, so an operation changes a record either before it is read here or after its entry is written. */
async function addCollectionToLookups(
  database: Database,
  collection: Collection<StoredRecord>,
  lastId?: string,
): Promise<number> {
  const query = getCollection(database, collection)
    .orderBy(FieldPath.documentId())
    .limit(MIGRATION_PAGE_SIZE);
  const page = await database.firestore.runTransaction(async (transaction) => {
    const records = await listRecords(lastId ? query.startAfter(lastId) : query, transaction);
    for (const record of records)
      updateLookups(transaction, database, collection, { before: null, after: record });
    return records;
  });
  if (page.length < MIGRATION_PAGE_SIZE) return page.length;
  return page.length + (await addCollectionToLookups(database, collection, page.at(-1)?.id));
}
