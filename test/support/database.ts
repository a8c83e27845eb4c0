import type { Collection, StoredRecord } from '@/domain/collection';

/** Direct access to Firestore, past the rules, to arrange data and to check it. */
export interface TestDatabase {
  putRecord<T extends StoredRecord>(collection: Collection<T>, record: T): Promise<T>;
  findRecord<T extends StoredRecord>(collection: Collection<T>, id: string): Promise<T | null>;
  /** The records whose fields equal those of `filter`. */
  listRecords<T extends StoredRecord>(collection: Collection<T>, filter?: Partial<T>): Promise<T[]>;
}
