import type { Firestore } from 'firebase-admin/firestore';

import { findRecord, getCollection, getReference, listRecords } from '@/functions/src/core/records';

import { createRecordLister, type TestDatabase } from './database';

export function createAdminDatabase(firestore: Firestore): TestDatabase {
  return {
    async putRecord(collection, record) {
      await getReference({ firestore }, collection, record.id).set(record);
      return record;
    },
    findRecord: (collection, id) => findRecord({ firestore }, collection, id),
    listRecords: createRecordLister((collection, condition) => {
      const reference = getCollection({ firestore }, collection);
      return listRecords(condition ? reference.where(condition[0], '==', condition[1]) : reference);
    }),
  };
}
