import { TEST_START_TIME } from '@/dev/services/environment';
import type { Apartment } from '@/domain/apartment';
import { applyReading, getLastValue } from '@/domain/consumption';
import {
  buildMeterRecords,
  buildReading,
  type Meter,
  type MeterKind,
  METERS,
} from '@/domain/meter';
import { type Reading, READINGS, type Thousandths } from '@/domain/reading';
import { getPeriod, type Instant, shiftPeriod } from '@/domain/time';
import type { TestDatabase } from '@/test/support/database';

import { createRandomId } from './core';

const TIMEZONE = 'Europe/Moscow';

interface MeterHistory {
  kind?: MeterKind;
  serial?: string;
  openingValue?: Thousandths;
  /** One a month, oldest first. The last is of the month before `now`. */
  consumptions?: Thousandths[];
  now?: Instant;
}

/** Without a history: cold water meter № 7741, at 120.000. */
export function buildMeterHistory(
  apartment: Apartment,
  {
    kind = 'cold_water',
    serial = '7741',
    openingValue = 120_000,
    consumptions = [],
    now = TEST_START_TIME,
  }: MeterHistory = {},
): { meter: Meter; readings: Reading[] } {
  const currentPeriod = getPeriod(now, TIMEZONE);
  const getPastPeriod = (index: number): string =>
    shiftPeriod(currentPeriod, index - consumptions.length);
  const getSubmissionTime = (index: number): Instant =>
    Date.parse(`${getPastPeriod(index)}-${17 + (Math.abs(index * 3) % 7)}T16:00:00Z`);
  const opening = buildMeterRecords({
    id: createRandomId(),
    apartment,
    kind,
    serial,
    valueThousandths: openingValue,
    staffId: 'staff',
    now: getSubmissionTime(-1),
    timezone: TIMEZONE,
  });
  let { meter } = opening;
  const readings = consumptions.map((consumptionThousandths, index) => {
    const reading = buildReading(meter, {
      period: getPastPeriod(index),
      valueThousandths: getLastValue(meter) + consumptionThousandths,
      consumptionThousandths,
      submittedBy: 'staff',
      submittedAt: getSubmissionTime(index),
    });
    meter = applyReading(meter, reading);
    return reading;
  });
  return { meter, readings: [opening.reading, ...readings] };
}

export async function createMeter(
  database: TestDatabase,
  apartment: Apartment,
  history?: MeterHistory,
): Promise<Meter> {
  const { meter, readings } = buildMeterHistory(apartment, history);
  await Promise.all(readings.map((reading) => database.putRecord(READINGS, reading)));
  return database.putRecord(METERS, meter);
}
