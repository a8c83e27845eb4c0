import type { BulkWriter, DocumentReference } from 'firebase-admin/firestore';

import type { Collection, StoredRecord } from '@/domain/collection';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection } from '@/functions/src/core/records';

/** Field paths and the values that they must equal, or are set to. */
type Fields = Record<string, unknown>;

export interface Eraser {
  findRecords(collection: Collection<StoredRecord>, filter: Fields): Promise<DocumentReference[]>;
  updateRecords(
    collection: Collection<StoredRecord>,
    filter: Fields,
    changes: Fields,
  ): Promise<unknown>;
  deleteRecords(collection: Collection<StoredRecord>, filter: Fields): Promise<unknown>;
}

export function createEraser(dependencies: ServerDependencies, writer: BulkWriter): Eraser {
  async function findRecords(
    collection: Collection<StoredRecord>,
    filter: Fields,
  ): Promise<DocumentReference[]> {
    let query = getCollection(dependencies, collection).select();
    for (const [field, value] of Object.entries(filter)) query = query.where(field, '==', value);
    return (await query.get()).docs.map(({ ref }) => ref);
  }
  async function writeRecords(
    collection: Collection<StoredRecord>,
    filter: Fields,
    writeRecord: (reference: DocumentReference) => Promise<unknown>,
  ): Promise<unknown> {
    const writes = (await findRecords(collection, filter)).map(writeRecord);
    return Promise.all([...writes, writer.flush()]);
  }
  return {
    findRecords,
    updateRecords: (collection, filter, changes) =>
      writeRecords(collection, filter, (reference) => writer.update(reference, changes)),
    deleteRecords: (collection, filter) =>
      writeRecords(collection, filter, (reference) => writer.delete(reference)),
  };
}
