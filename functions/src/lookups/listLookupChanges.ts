import { isDeepStrictEqual } from 'node:util';

import type { Collection, StoredRecord } from '@/domain/collection';

import { getLookupDocumentId, listCollectionLookups } from './definitions';

/** `before` is null for a new record, and `after` for a deleted one. */
export interface RecordChange<T> {
  before: T | null;
  after: T | null;
}

interface LookupChange {
  documentId: string;
  recordId: string;
  /** Null removes the record from the lookup document. */
  entry: object | null;
}

function getEntriesByDocumentId<T extends StoredRecord>(
  collection: Collection<T>,
  record: T | null,
): Map<string, object> {
  if (!record) return new Map();
  return new Map(
    listCollectionLookups(collection).flatMap((lookup) =>
      lookup
        .listKeys(record)
        .map((key) => [getLookupDocumentId(lookup, key), lookup.getEntry(record)]),
    ),
  );
}

export function listLookupChanges<T extends StoredRecord>(
  collection: Collection<T>,
  { before, after }: RecordChange<T>,
): LookupChange[] {
  const recordId = (after ?? before)?.id;
  if (!recordId) throw new Error('before and after are both null.');
  const oldEntries = getEntriesByDocumentId(collection, before);
  const newEntries = getEntriesByDocumentId(collection, after);
  return [...new Set([...oldEntries.keys(), ...newEntries.keys()])]
    .filter((id) => !isDeepStrictEqual(oldEntries.get(id), newEntries.get(id)))
    .map((documentId) => ({ documentId, recordId, entry: newEntries.get(documentId) ?? null }));
}
