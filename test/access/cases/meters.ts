import { METERS } from '@/domain/meter';
import {
  acceptReadingContract,
  addMeterContract,
  adjustReadingContract,
  recordReadingContract,
  replaceMeterContract,
  submitReadingsContract,
} from '@/domain/operations/meters';
import { READINGS } from '@/domain/reading';
import { createPhotoCase } from '@/test/access/commonCases';
import { type AccessCases, type CollectionCase, MEMBERS } from '@/test/access/types';
import { buildMeterHistory, createMeter } from '@/test/factories/meters';

async function createFlaggedReading({ server: { database }, apartment }) {
  const { meter, readings } = buildMeterHistory(apartment, { consumptions: [50_000] });
  await database.putRecord(METERS, meter);
  return database.putRecord(READINGS, { ...readings[1], flagged: true, needsReview: true });
}

async function createMeterInput({ server, complex, apartment }, fields) {
  return {
    complexId: complex.id,
    meterId: (await createMeter(server.database, apartment)).id,
    ...fields,
  };
}

async function createReadingInput(fixture, fields = {}) {
  return {
    complexId: fixture.complex.id,
    readingId: (await createFlaggedReading(fixture)).id,
    ...fields,
  };
}

const readingCase: CollectionCase = {
  collection: READINGS,
  readers: [...MEMBERS, 'staff'],
  createRecord: createFlaggedReading,
  listFields: ['complexId', 'apartmentId'],
};

export const cases: AccessCases = {
  collections: [
    {
      collection: METERS,
      readers: [...MEMBERS, 'staff'],
      createRecord: ({ server, apartment }) => createMeter(server.database, apartment),
      listFields: ['complexId', 'apartmentId'],
    },
    readingCase,
    createPhotoCase(readingCase),
  ],
  operations: [
    {
      contract: submitReadingsContract,
      callers: MEMBERS,
      createInput: async ({ server, apartment }) => ({
        apartmentId: apartment.id,
        period: '2027-01',
        readings: [
          {
            meterId: (await createMeter(server.database, apartment)).id,
            valueThousandths: 125_000,
            photoUrl: null,
          },
        ],
      }),
    },
    {
      contract: addMeterContract,
      callers: ['staff'],
      createInput: ({ complex, apartment }) => ({
        complexId: complex.id,
        apartmentId: apartment.id,
        kind: 'gas',
        serial: '318',
        valueThousandths: 0,
      }),
    },
    {
      contract: recordReadingContract,
      callers: ['staff'],
      createInput: (fixture) =>
        createMeterInput(fixture, { valueThousandths: 125_000, isRollover: false }),
    },
    {
      contract: replaceMeterContract,
      callers: ['staff'],
      createInput: (fixture) =>
        createMeterInput(fixture, {
          finalThousandths: 125_000,
          serial: '9001',
          valueThousandths: 0,
          reason: 'Expired',
        }),
    },
    {
      contract: acceptReadingContract,
      callers: ['staff'],
      createInput: (fixture) => createReadingInput(fixture),
    },
    {
      contract: adjustReadingContract,
      callers: ['staff'],
      createInput: (fixture) =>
        createReadingInput(fixture, {
          valueThousandths: 125_000,
          isRollover: false,
          reason: 'Typo',
        }),
    },
  ],
};
