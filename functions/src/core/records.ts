import type {
  CollectionReference,
  DocumentReference,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import type { Collection, StoredRecord } from '@/domain/collection';
import { AppError } from '@/domain/errors';

import type { ServerDependencies } from './dependencies';
import { readSnapshot } from './readSnapshot';

export type Database = Pick<ServerDependencies, 'firestore'>;

/** The write methods that a transaction and a batch share. */
export interface Writer {
  create<T>(reference: DocumentReference<T>, record: T): unknown;
  set<T>(reference: DocumentReference<T>, record: T): unknown;
  delete<T>(reference: DocumentReference<T>): unknown;
}

export function getCollection<T extends StoredRecord>(
  { firestore }: Database,
  collection: Collection<T>,
): CollectionReference<T, T> {
  return firestore.collection(collection.name) as CollectionReference<T, T>;
}

/** Without `id`, the reference has a new random id. */
export function getReference<T extends StoredRecord>(
  database: Database,
  collection: Collection<T>,
  id?: string,
): DocumentReference<T, T> {
  const collectionReference = getCollection(database, collection);
  return id === undefined ? collectionReference.doc() : collectionReference.doc(id);
}

export async function findRecord<T extends StoredRecord>(
  database: Database,
  collection: Collection<T>,
  id: string,
  transaction?: Transaction,
): Promise<T | null> {
  const reference = getReference(database, collection, id);
  const snapshot = await readSnapshot(transaction ?? database.firestore, reference);
  return snapshot.data() ?? null;
}

/** Throws `notFound` when the document does not exist. */
export async function getRecord<T extends StoredRecord>(
  database: Database,
  collection: Collection<T>,
  id: string,
  transaction?: Transaction,
): Promise<T> {
  const record = await findRecord(database, collection, id, transaction);
  if (!record) throw new AppError('notFound', `${collection.name}/${id} does not exist.`);
  return record;
}

/** Throws `notFound` also for a record of another complex, so that a role in one complex reaches no other. */
export async function getComplexRecord<T extends StoredRecord & { complexId: string }>(
  database: Database,
  collection: Collection<T>,
  { id, complexId }: { id: string; complexId: string },
  transaction?: Transaction,
): Promise<T> {
  const record = await findRecord(database, collection, id, transaction);
  if (record?.complexId !== complexId) {
    throw new AppError(
      'notFound',
      `${collection.name}/${id} does not exist in complex ${complexId}.`,
    );
  }
  return record;
}

export async function listRecords<T>(query: Query<T>, transaction?: Transaction): Promise<T[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => document.data());
}
