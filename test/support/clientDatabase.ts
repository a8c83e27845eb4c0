import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteField,
  doc,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  query,
  terminate,
  where,
  writeBatch,
} from 'firebase/firestore';

import { FIREBASE_OPTIONS } from '@/dev/app/emulatorBackend';
import { getPorts } from '@/dev/ports';
import { listCollectionLookups, LOOKUP_DOCUMENTS } from '@/functions/src/lookups/definitions';
import { listLookupChanges } from '@/functions/src/lookups/listLookupChanges';

import { createRecordLister, type TestDatabase } from './database';

// The Admin SDK does not load in the React Native environment. The emulator lets the token "owner" past the rules.
const app = initializeApp(FIREBASE_OPTIONS, 'owner');
const firestore = getFirestore(app);
connectFirestoreEmulator(firestore, '127.0.0.1', getPorts().firestore, { mockUserToken: 'owner' });

afterAll(async () => {
  await terminate(firestore);
  await deleteApp(app);
});

/** The database that the rendered app and the emulated functions use. Test files share it, so each test makes its own complex. */
export const database: TestDatabase = {
  async putRecord(recordCollection, record) {
    const hasLookups = listCollectionLookups(recordCollection).length > 0;
    const before = hasLookups ? await database.findRecord(recordCollection, record.id) : null;
    const batch = writeBatch(firestore).set(
      doc(firestore, recordCollection.name, record.id),
      record,
    );
    for (const { documentId, entry } of listLookupChanges(recordCollection, {
      before,
      after: record,
    })) {
      batch.set(
        doc(firestore, LOOKUP_DOCUMENTS.name, documentId),
        { id: documentId, entries: { [record.id]: entry ?? deleteField() } },
        { merge: true },
      );
    }
    await batch.commit();
    return record;
  },
  findRecord: async ({ name }, id) =>
    (await getDocFromServer(doc(firestore, name, id))).data() ?? null,
  listRecords: createRecordLister(async ({ name }, condition) => {
    const filters = condition ? [where(condition[0], '==', condition[1])] : [];
    const snapshot = await getDocsFromServer(query(collection(firestore, name), ...filters));
    return snapshot.docs.map((document) => document.data());
  }),
};
