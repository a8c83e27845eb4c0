import { type DocumentReference, FieldValue, type SetOptions } from 'firebase-admin/firestore';

import type { Collection, StoredRecord } from '@/domain/collection';
import { type Database, getReference } from '@/functions/src/core/records';

import { LOOKUP_DOCUMENTS } from './definitions';
import { listLookupChanges, type RecordChange } from './listLookupChanges';

/** A transaction or a batch. */
interface MergeWriter {
  set(reference: DocumentReference, fields: object, options: SetOptions): unknown;
}

/** Call it in the commit that creates or deletes a record, or changes a field that a lookup uses. */
export function updateLookups<T extends StoredRecord>(
  writer: MergeWriter,
  database: Database,
  collection: Collection<T>,
  change: RecordChange<NoInfer<T>>,
): void {
  for (const { documentId, recordId, entry } of listLookupChanges(collection, change)) {
    writer.set(
      getReference(database, LOOKUP_DOCUMENTS, documentId),
      { id: documentId, entries: { [recordId]: entry ?? FieldValue.delete() } },
      { merge: true },
    );
  }
}
