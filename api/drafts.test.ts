import { readFileSync } from 'node:fs';

import { createMemoryStorage } from '@/dev/app/standIns';
import { COMPLEXES } from '@/domain/complex';
import { METERS } from '@/domain/meter';
import { READINGS } from '@/domain/reading';
import { REQUESTS } from '@/domain/request';
import { createDraftStorage } from '@/lib/draftStorage';
import { buildApartment, buildComplex, createResident } from '@/test/factories/core';
import { buildMeterHistory } from '@/test/factories/meters';
import { buildPhotoContent } from '@/test/factories/photos';
import { createTestServer } from '@/test/support/server';

import { sendDraft } from './drafts';

/** Puts the fixture on a phone as an earlier release stored it, and sends it with today's code. */
async function sendStoredDraft(fixtureName) {
  const { database, callOperation } = await createTestServer();
  const apartment = buildApartment(await database.putRecord(COMPLEXES, buildComplex()), {
    id: 'apartment',
  });
  const resident = await createResident(database, apartment);
  await database.putRecord(METERS, { ...buildMeterHistory(apartment).meter, id: 'meter' });
  const json = readFileSync(`test/fixtures/drafts/${fixtureName}.json`, 'utf8');
  const stores = { values: createMemoryStorage(), files: createMemoryStorage() };
  const key = `draft.${JSON.parse(json).id}`;
  await stores.values.setItem(key, json);
  await stores.files.setItem(key, JSON.stringify([buildPhotoContent()]));

  const storage = createDraftStorage(stores);
  const [draft] = await storage.readDrafts();
  const backend = {
    callFunction: (_name, call) => callOperation(resident, call, call.input, call.idempotencyKey),
  };
  await sendDraft(backend, draft, await storage.readPhotos(draft.id));
  return database;
}

test('a version 1 request draft is still sent', async () => {
  const database = await sendStoredDraft('request.v1');

  expect(await database.listRecords(REQUESTS)).toMatchObject([
    { isEmergency: true, photoUrls: [expect.any(String)] },
  ]);
});

test('a version 1 readings draft is still sent', async () => {
  const database = await sendStoredDraft('readings.v1');

  expect(await database.listRecords(READINGS)).toMatchObject([
    { valueThousandths: 124_310, photoUrl: expect.any(String) },
  ]);
});
