import type { Collection, StoredRecord } from '@/domain/collection';

/** Direct access to Firestore, past the rules, to arrange data and to check it. */
export interface TestDatabase {
  /** Also updates the record's lookups. */
  putRecord<T extends StoredRecord>(collection: Collection<T>, record: T): Promise<T>;
  findRecord<T extends StoredRecord>(collection: Collection<T>, id: string): Promise<T | null>;
  /** The records whose fields equal those of `filter`. */
  listRecords<T extends StoredRecord>(collection: Collection<T>, filter?: Partial<T>): Promise<T[]>;
}

type QueryByField = <T extends StoredRecord>(
  collection: Collection<T>,
  condition: [field: string, value: unknown] | undefined,
) => Promise<T[]>;

/** Only the first field goes into the query, so that a test's own lookups need no composite index. */
export function createRecordLister(queryByField: QueryByField): TestDatabase['listRecords'] {
  return async (collection, filter = {}) => {
    const [firstCondition, ...otherConditions] = Object.entries(filter);
    const records = await queryByField(collection, firstCondition);
    return records.filter((record) =>
      otherConditions.every(([field, value]) => Reflect.get(record, field) === value),
    );
  };
}
