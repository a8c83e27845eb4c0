import type { Meter, ReadingSummary } from './meter';
import { getEffectiveValue, type Reading, type Thousandths } from './reading';
import type { Period } from './time';

const AVERAGED_PERIOD_COUNT = 3;
const UNUSUAL_FACTOR = 3;
/** The current period, which a correction replaces, and the averaged ones before it. */
const RECENT_READING_COUNT = AVERAGED_PERIOD_COUNT + 1;

export function findSummary(meter: Meter, period: Period): ReadingSummary | undefined {
  return meter.recentReadings.find((summary) => summary.period === period);
}

/** At most the three that make the average, newest first. */
export function listSummariesBefore(meter: Meter, period: Period): ReadingSummary[] {
  return meter.recentReadings
    .filter((summary) => summary.period < period)
    .slice(0, AVERAGED_PERIOD_COUNT);
}

export function getLastValue(meter: Meter): Thousandths {
  return meter.recentReadings[0]?.valueThousandths ?? meter.openingThousandths;
}

/** What a reading for `period` is compared with. That period's own reading is not, so a typo can be lowered. */
export function getBaseline(meter: Meter, period: Period): Thousandths {
  return listSummariesBefore(meter, period)[0]?.valueThousandths ?? meter.openingThousandths;
}

/**
 * Null when `value` is lower than `baseline`. With `isRollover`, a lower value means that the
 * counter, which has as many digits as `baseline`, restarted from zero.
 */
export function getConsumption(
  baseline: Thousandths,
  value: Thousandths,
  isRollover = false,
): Thousandths | null {
  if (value >= baseline) return value - baseline;
  return isRollover ? 10 ** String(baseline).length - baseline + value : null;
}

/** More than three times the average of as many of the last three periods as exist. */
export function isUnusualConsumption(
  meter: Meter,
  period: Period,
  consumption: Thousandths,
): boolean {
  const history = listSummariesBefore(meter, period);
  const total = history.reduce((sum, summary) => sum + summary.consumptionThousandths, 0);
  return consumption * history.length > UNUSUAL_FACTOR * total;
}

/** False once the meter no longer holds the value before the reading, which is after three later readings. */
export function canAdjustReading(meter: Meter, reading: Reading): boolean {
  if (!meter.isActive || reading.meterId !== meter.id) return false;
  if (meter.recentReadings.length < RECENT_READING_COUNT) return true;
  return reading.type === 'monthly' && listSummariesBefore(meter, reading.period).length > 0;
}

/** The meter after `summary` is added or replaced. */
export function applySummary(meter: Meter, summary: ReadingSummary): Meter {
  const recentReadings = [
    summary,
    ...meter.recentReadings.filter(({ period }) => period !== summary.period),
  ]
    .sort((left, right) => right.period.localeCompare(left.period))
    .slice(0, RECENT_READING_COUNT);
  return { ...meter, recentReadings, lastPeriod: recentReadings[0]?.period ?? '' };
}

/** The meter after `reading` is stored or changed. */
export function applyReading(meter: Meter, reading: Reading): Meter {
  const valueThousandths = getEffectiveValue(reading);
  if (reading.type === 'opening') return { ...meter, openingThousandths: valueThousandths };
  return applySummary(meter, {
    period: reading.period,
    valueThousandths,
    consumptionThousandths: reading.consumptionThousandths,
    isLocked: reading.adjustment !== null || reading.isRollover,
  });
}

/** Oldest first. In the month of a replacement, both meters count. */
export function sumConsumptionByPeriod(
  readings: Reading[],
): { period: Period; consumption: Thousandths }[] {
  const totals = new Map<Period, Thousandths>();
  for (const { type, period, consumptionThousandths } of readings) {
    if (type === 'monthly') totals.set(period, (totals.get(period) ?? 0) + consumptionThousandths);
  }
  return [...totals]
    .map(([period, consumption]) => ({ period, consumption }))
    .sort((left, right) => left.period.localeCompare(right.period));
}
