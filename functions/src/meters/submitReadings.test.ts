import { getReadingId } from '@/domain/meter';
import { submitReadingsContract } from '@/domain/operations/meters';
import { uploadPhotoContract } from '@/domain/operations/photos';
import { PHOTOS } from '@/domain/photo';
import { READINGS } from '@/domain/reading';
import { buildApartment, createHousehold } from '@/test/factories/core';
import { createMeter } from '@/test/factories/meters';
import { buildPhotoContent } from '@/test/factories/photos';
import { createTestServer } from '@/test/support/server';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database, { timezone: 'Asia/Kamchatka' });
});

function addMeter(history) {
  return createMeter(server.database, household.apartment, history);
}

function submitReadings(readings, idempotencyKey) {
  const input = {
    apartmentId: household.apartment.id,
    period: '2027-01',
    readings: readings.map((reading) => ({ photoUrl: null, ...reading })),
  };
  return server.callOperation(household.resident, submitReadingsContract, input, idempotencyKey);
}

async function submitValue(meter, valueThousandths, photoUrl = null) {
  await submitReadings([{ meterId: meter.id, valueThousandths, photoUrl }]);
  return server.database.findRecord(READINGS, getReadingId(meter.id, '2027-01'));
}

function listMonthlyReadings() {
  return server.database.listRecords(READINGS, { type: 'monthly' });
}

async function uploadPhoto() {
  return (await server.callOperation(household.resident, uploadPhotoContract, buildPhotoContent()))
    .photoUrl;
}

test('a reading lower than the previous one is refused', async () => {
  await expect(submitValue(await addMeter(), 119_999)).rejects.toMatchObject({
    reason: 'readingLowerThanPrevious',
  });
});

test('a reading equal to the previous one is allowed', async () => {
  expect(await submitValue(await addMeter(), 120_000)).toMatchObject({ consumptionThousandths: 0 });
});

test('a correction lowers a typo and leaves one reading for the period', async () => {
  const meter = await addMeter();
  await submitValue(meter, 1_243_000);

  await submitValue(meter, 124_300);

  expect(await listMonthlyReadings()).toMatchObject([
    { valueThousandths: 124_300, consumptionThousandths: 4300 },
  ]);
});

test('a correction keeps the earlier photo', async () => {
  const meter = await addMeter();
  const photoUrl = await uploadPhoto();
  await submitValue(meter, 125_000, photoUrl);

  expect(await submitValue(meter, 124_000)).toMatchObject({ photoUrl });
});

test("a correction's new photo replaces the earlier one", async () => {
  const meter = await addMeter();
  await submitValue(meter, 125_000, await uploadPhoto());

  const reading = await submitValue(meter, 124_000, await uploadPhoto());

  expect((await server.database.listRecords(PHOTOS)).map(({ id }) => `photos/${id}`)).toEqual([
    reading.photoUrl,
  ]);
});

test('one refused reading stores none of the others', async () => {
  const [first, second] = [await addMeter(), await addMeter()];

  await submitReadings([
    { meterId: first.id, valueThousandths: 125_000 },
    { meterId: second.id, valueThousandths: 1 },
  ]).catch(() => undefined);

  expect(await listMonthlyReadings()).toEqual([]);
});

test("a neighbour's meter is refused", async () => {
  const meter = await createMeter(server.database, buildApartment(household.complex));

  await expect(submitValue(meter, 125_000)).rejects.toMatchObject({ reason: 'notFound' });
});

test.each([
  [[], 900_000, false],
  [[4000], 12_000, false],
  [[4000], 12_001, true],
  [[2000, 4000], 9001, true],
  [[90_000, 3000, 4000, 5000], 12_000, false],
  [[90_000, 3000, 4000, 5000], 12_001, true],
])('after consumptions %j, %d is flagged: %s', async (consumptions, consumption, flagged) => {
  const meter = await addMeter({ openingValue: 0, consumptions });
  const lastValue = consumptions.reduce((sum, value) => sum + value, 0);

  expect(await submitValue(meter, lastValue + consumption)).toMatchObject({
    flagged,
    needsReview: flagged,
  });
});

test('correcting a flagged reading clears the flag', async () => {
  const meter = await addMeter({ consumptions: [4000, 4000, 4000] });
  await submitValue(meter, 1_360_000);

  expect(await submitValue(meter, 136_000)).toMatchObject({ flagged: false, needsReview: false });
});

test.each(['2027-01-15T00:00:00+12:00', '2027-01-25T23:59:59+12:00'])(
  'a reading is accepted at %s',
  async (time) => {
    server.clock.time = Date.parse(time);

    expect(await submitValue(await addMeter(), 125_000)).toMatchObject({ period: '2027-01' });
  },
);

test.each(['2027-01-14T23:59:59+12:00', '2027-01-26T00:00:00+12:00', '2027-02-18T12:00:00+12:00'])(
  "January's reading is refused at %s",
  async (time) => {
    server.clock.time = Date.parse(time);

    await expect(submitValue(await addMeter(), 125_000)).rejects.toMatchObject({
      reason: 'readingWindowClosed',
    });
  },
);

test('a retry after the window closed succeeds when the first attempt was in time', async () => {
  const readings = [{ meterId: (await addMeter()).id, valueThousandths: 125_000 }];
  await submitReadings(readings, 'draft');
  server.clock.time = Date.parse('2027-01-27');

  await expect(submitReadings(readings, 'draft')).resolves.toBeNull();
});
