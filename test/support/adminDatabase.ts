import type { Firestore } from 'firebase-admin/firestore';

import { findRecord, getCollection, getReference, listRecords } from '@/functions/src/core/records';
import { listCollectionLookups } from '@/functions/src/lookups/definitions';
import { updateLookups } from '@/functions/src/lookups/updateLookups';

import { createRecordLister, type TestDatabase } from './database';

export function createAdminDatabase(firestore: Firestore): TestDatabase {
  return {
    async putRecord(collection, record) {
      const hasLookups = listCollectionLookups(collection).length > 0;
      const before = hasLookups ? await findRecord({ firestore }, collection, record.id) : null;
      const batch = firestore.batch();
      batch.set(getReference({ firestore }, collection, record.id), record);
      updateLookups(batch, { firestore }, collection, { before, after: record });
      await batch.commit();
      return record;
    },
    findRecord: (collection, id) => findRecord({ firestore }, collection, id),
    listRecords: createRecordLister((collection, condition) => {
      const reference = getCollection({ firestore }, collection);
      return listRecords(condition ? reference.where(condition[0], '==', condition[1]) : reference);
    }),
  };
}
