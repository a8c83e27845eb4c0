import type { Firestore, Query } from 'firebase-admin/firestore';

import type { Collection, StoredRecord } from '@/domain/collection';
import { findRecord, getCollection, getReference, listRecords } from '@/functions/src/core/records';

import type { TestDatabase } from './database';

export function createAdminDatabase(firestore: Firestore): TestDatabase {
  return {
    async putRecord(collection, record) {
      await getReference({ firestore }, collection, record.id).set(record);
      return record;
    },
    findRecord: (collection, id) => findRecord({ firestore }, collection, id),
    listRecords<T extends StoredRecord>(collection: Collection<T>, filter: Partial<T> = {}) {
      let query: Query<T> = getCollection({ firestore }, collection);
      for (const [field, value] of Object.entries(filter)) query = query.where(field, '==', value);
      return listRecords(query);
    },
  };
}
