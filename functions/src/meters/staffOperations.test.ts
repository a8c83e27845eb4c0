import { ACTIVITY_ENTRIES } from '@/domain/activity';
import { getReadingId, METERS } from '@/domain/meter';
import {
  acceptReadingContract,
  addMeterContract,
  adjustReadingContract,
  recordReadingContract,
  replaceMeterContract,
  submitReadingsContract,
} from '@/domain/operations/meters';
import { READINGS } from '@/domain/reading';
import { createHousehold } from '@/test/factories/core';
import { createMeter } from '@/test/factories/meters';
import { createTestServer } from '@/test/support/server';

let server;
let household;

beforeEach(async () => {
  server = await createTestServer();
  household = await createHousehold(server.database);
});

function addMeter(history) {
  return createMeter(server.database, household.apartment, history);
}

function callAsStaff(contract, input) {
  return server.callOperation(household.staff, contract, {
    complexId: household.complex.id,
    isRollover: false,
    reason: 'Checked on site',
    ...input,
  });
}

function findReading(meterId, period = '2027-01') {
  return server.database.findRecord(READINGS, getReadingId(meterId, period));
}

async function submitValue(meterId, valueThousandths, period = '2027-01') {
  server.clock.time = Date.parse(`${period}-18T12:00:00Z`);
  await server.callOperation(household.resident, submitReadingsContract, {
    apartmentId: household.apartment.id,
    period,
    readings: [{ meterId, valueThousandths, photoUrl: null }],
  });
  return findReading(meterId, period);
}

describe('a flagged typo of 1280 for 128', () => {
  let meterId;
  let readingId;

  beforeEach(async () => {
    meterId = (await addMeter({ consumptions: [4000] })).id;
    readingId = (await submitValue(meterId, 1_280_000)).id;
  });

  test('stays flagged but leaves the Queue when it is accepted', async () => {
    await callAsStaff(acceptReadingContract, { readingId });

    expect(await findReading(meterId)).toMatchObject({ flagged: true, needsReview: false });
  });

  test('stays as submitted beside its adjustment', async () => {
    await callAsStaff(adjustReadingContract, { readingId, valueThousandths: 128_000 });

    expect(await findReading(meterId)).toMatchObject({
      valueThousandths: 1_280_000,
      consumptionThousandths: 4000,
      needsReview: false,
      adjustment: { valueThousandths: 128_000, reason: 'Checked on site' },
    });
  });

  test("does not block the next month's reading once it is adjusted", async () => {
    await callAsStaff(adjustReadingContract, { readingId, valueThousandths: 128_000 });

    expect(await submitValue(meterId, 132_000, '2027-02')).toMatchObject({
      consumptionThousandths: 4000,
      flagged: false,
    });
  });

  test('cannot be corrected by the resident once it is adjusted', async () => {
    await callAsStaff(adjustReadingContract, { readingId, valueThousandths: 128_000 });

    await expect(submitValue(meterId, 125_000)).rejects.toMatchObject({ reason: 'readingLocked' });
  });

  test('leaves an activity entry when it is adjusted', async () => {
    await callAsStaff(adjustReadingContract, { readingId, valueThousandths: 128_000 });

    expect(await server.database.listRecords(ACTIVITY_ENTRIES)).toMatchObject([
      { actorId: household.staff.id, params: { from: 1_280_000, to: 128_000 } },
    ]);
  });
});

test("adjusting an earlier reading changes the next one's consumption", async () => {
  const { id } = await addMeter({ consumptions: [4000, 4000] });

  await callAsStaff(adjustReadingContract, {
    readingId: getReadingId(id, '2026-11'),
    valueThousandths: 123_000,
  });

  expect(await findReading(id, '2026-12')).toMatchObject({ consumptionThousandths: 5000 });
});

test('an adjustment cannot exceed the next reading', async () => {
  const { id } = await addMeter({ consumptions: [4000, 4000] });

  await expect(
    callAsStaff(adjustReadingContract, {
      readingId: getReadingId(id, '2026-11'),
      valueThousandths: 128_001,
    }),
  ).rejects.toMatchObject({
    reason: 'readingHigherThanNext',
  });
});

test('the fourth reading from the end cannot be adjusted', async () => {
  const { id } = await addMeter({ consumptions: [4000, 4000, 4000, 4000, 4000] });

  await expect(
    callAsStaff(adjustReadingContract, {
      readingId: getReadingId(id, '2026-09'),
      valueThousandths: 127_000,
    }),
  ).rejects.toMatchObject({
    reason: 'readingTooOld',
  });
});

test('an adjusted opening reading is the baseline of the first monthly one', async () => {
  const { id } = await addMeter();

  await callAsStaff(adjustReadingContract, {
    readingId: `${id}_opening`,
    valueThousandths: 12_000,
  });

  expect(await submitValue(id, 15_000)).toMatchObject({ consumptionThousandths: 3000 });
});

test('a rollover from 99998 to 4 is consumption 6', async () => {
  const { id: meterId } = await addMeter({ openingValue: 99_998_000 });

  await callAsStaff(recordReadingContract, { meterId, valueThousandths: 4000, isRollover: true });

  expect(await findReading(meterId)).toMatchObject({
    consumptionThousandths: 6000,
    isRollover: true,
  });
});

test('moving a rollover to the month before leaves the next reading its own consumption', async () => {
  const { id: meterId } = await addMeter({ openingValue: 99_990_000, consumptions: [9000] });
  await callAsStaff(recordReadingContract, { meterId, valueThousandths: 10_000, isRollover: true });
  await callAsStaff(adjustReadingContract, {
    readingId: getReadingId(meterId, '2026-12'),
    valueThousandths: 4000,
    isRollover: true,
  });

  expect(await findReading(meterId)).toMatchObject({
    consumptionThousandths: 6000,
    isRollover: false,
  });
});

test('an unusual reading that staff enter is flagged too', async () => {
  const { id: meterId } = await addMeter({ consumptions: [4000] });

  await callAsStaff(recordReadingContract, { meterId, valueThousandths: 1_280_000 });

  expect(await findReading(meterId)).toMatchObject({
    flagged: true,
    earlierConsumptions: [{ period: '2026-12', consumptionThousandths: 4000 }],
  });
});

test('staff enter a reading outside the window', async () => {
  const { id: meterId } = await addMeter();
  server.clock.time = Date.parse('2027-01-28');

  await callAsStaff(recordReadingContract, { meterId, valueThousandths: 125_000 });

  expect(await findReading(meterId)).toMatchObject({ submittedBy: household.staff.id });
});

test("staff cannot overwrite a resident's reading", async () => {
  const { id: meterId } = await addMeter();
  await submitValue(meterId, 125_000);

  await expect(
    callAsStaff(recordReadingContract, { meterId, valueThousandths: 126_000 }),
  ).rejects.toMatchObject({ reason: 'readingExists' });
});

test('the same meter cannot be added twice', async () => {
  const { apartmentId, kind, serial } = await addMeter();

  await expect(
    callAsStaff(addMeterContract, { apartmentId, kind, serial, valueThousandths: 0 }),
  ).rejects.toMatchObject({ reason: 'meterExists' });
});

test('a serial number in another case and spacing is the same meter', async () => {
  const { apartmentId, kind } = await addMeter({ serial: 'A039908' });

  await expect(
    callAsStaff(addMeterContract, { apartmentId, kind, serial: 'а03 9908', valueThousandths: 0 }),
  ).rejects.toMatchObject({ reason: 'meterExists' });
});

describe('a meter replaced at 812 by one at 0', () => {
  let oldMeter;

  beforeEach(async () => {
    oldMeter = await addMeter({ openingValue: 800_000, consumptions: [8000] });
  });

  async function replaceMeter(serial = '9001') {
    return (
      await callAsStaff(replaceMeterContract, {
        meterId: oldMeter.id,
        finalThousandths: 812_000,
        serial,
        valueThousandths: 0,
      })
    ).meterId;
  }

  test('gives consumption 3 when the new one reads 3', async () => {
    expect(await submitValue(await replaceMeter(), 3000)).toMatchObject({
      consumptionThousandths: 3000,
    });
  });

  test("cannot give the new one the serial number of another of the apartment's meters", async () => {
    await addMeter({ kind: oldMeter.kind, serial: 'AB 77' });

    await expect(replaceMeter('ab77')).rejects.toMatchObject({ reason: 'meterExists' });
  });

  test('may pass its serial number to the new one', async () => {
    expect(
      await server.database.findRecord(METERS, await replaceMeter(oldMeter.serial)),
    ).toMatchObject({ serial: oldMeter.serial, isActive: true });
  });

  test('keeps its history in the series of the new one', async () => {
    const { seriesId } = await server.database.findRecord(METERS, await replaceMeter());

    const readings = await server.database.listRecords(READINGS, { seriesId });
    expect(
      readings
        .sort((left, right) => left.submittedAt - right.submittedAt)
        .map(({ valueThousandths }) => valueThousandths),
    ).toEqual([800_000, 808_000, 812_000, 0]);
  });

  test("keeps the resident's reading of that month, with the final value as its adjustment", async () => {
    await submitValue(oldMeter.id, 811_000);

    await replaceMeter();

    expect(await findReading(oldMeter.id)).toMatchObject({
      valueThousandths: 811_000,
      consumptionThousandths: 4000,
      adjustment: { valueThousandths: 812_000 },
    });
  });

  test('takes no more readings', async () => {
    await replaceMeter();

    await expect(submitValue(oldMeter.id, 815_000)).rejects.toMatchObject({
      reason: 'meterReplaced',
    });
  });
});
