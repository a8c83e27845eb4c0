import { deleteApp, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  query,
  setDoc,
  terminate,
  where,
} from 'firebase/firestore';

import { FIREBASE_OPTIONS } from '@/dev/app/emulatorBackend';
import { getPorts } from '@/dev/ports';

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
  async putRecord({ name }, record) {
    await setDoc(doc(firestore, name, record.id), record);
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
