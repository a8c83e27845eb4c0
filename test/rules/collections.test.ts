import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  collectionCases,
  createAccessFixture,
  getCaseName,
  getIdentity,
} from '@/test/access/fixture';
import { ACTORS } from '@/test/access/types';
import { connectWithRules, isAllowed } from '@/test/support/rules';
import { createTestServer } from '@/test/support/server';

describe.each(collectionCases.map((accessCase) => [getCaseName(accessCase), accessCase]))(
  '%s',
  (_name, accessCase) => {
    const collectionName = accessCase.collection.name;
    let record;
    let clients;

    beforeAll(async () => {
      const fixture = await createAccessFixture(await createTestServer());
      record = await accessCase.createRecord(fixture);
      clients = await Promise.all(
        ACTORS.map((actor) => connectWithRules(getIdentity(fixture, actor))),
      );
    });

    async function findAllowedActors(sendRequest) {
      const results = await Promise.all(
        clients.map((firestore) => isAllowed(sendRequest(firestore))),
      );
      return ACTORS.filter((_actor, index) => results[index]).sort();
    }

    test('only its readers get the document', async () => {
      expect(
        await findAllowedActors((firestore) =>
          getDocFromServer(doc(firestore, collectionName, record.id)),
        ),
      ).toEqual([...accessCase.readers].sort());
    });

    test('only its readers list it', async () => {
      const filters = (accessCase.listFields ?? []).map((field) =>
        where(field, '==', record[field]),
      );
      const expectedActors = accessCase.listFields
        ? [...(accessCase.listReaders ?? accessCase.readers)].sort()
        : [];

      expect(
        await findAllowedActors((firestore) =>
          getDocsFromServer(query(collection(firestore, collectionName), ...filters)),
        ),
      ).toEqual(expectedActors);
    });

    test('nobody creates a copy', async () => {
      expect(
        await findAllowedActors((firestore) =>
          setDoc(doc(firestore, collectionName, 'copy'), JSON.parse(JSON.stringify(record))),
        ),
      ).toEqual([]);
    });

    test('nobody updates it', async () => {
      expect(
        await findAllowedActors((firestore) =>
          updateDoc(doc(firestore, collectionName, record.id), {
            status: 'paid',
            isPaid: true,
            role: 'staff',
          }),
        ),
      ).toEqual([]);
    });

    test('nobody deletes it', async () => {
      expect(
        await findAllowedActors((firestore) =>
          deleteDoc(doc(firestore, collectionName, record.id)),
        ),
      ).toEqual([]);
    });
  },
);
