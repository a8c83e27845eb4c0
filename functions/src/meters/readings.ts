import type { Transaction } from 'firebase-admin/firestore';

import type { ActivityTemplate } from '@/domain/activity';
import { COMPLEXES } from '@/domain/complex';
import {
  applyReading,
  getBaseline,
  getConsumption,
  isUnusualConsumption,
  listSummariesBefore,
} from '@/domain/consumption';
import { AppError } from '@/domain/errors';
import { buildReading, type Meter, METERS } from '@/domain/meter';
import type { StaffValue } from '@/domain/operations/meters';
import { type Reading, READINGS, type Thousandths } from '@/domain/reading';
import type { Period } from '@/domain/time';
import type { User } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { recordActivity } from '@/functions/src/core/recordActivity';
import { getComplexRecord, getRecord, getReference } from '@/functions/src/core/records';

/** Read outside a transaction, so that simultaneous readings do not lock the complex. */
export async function getTimezone(
  dependencies: ServerDependencies,
  complexId: string,
): Promise<string> {
  return (await getRecord(dependencies, COMPLEXES, complexId)).timezone;
}

export function assertActiveMeter({ id, isActive, serial }: Meter): void {
  if (!isActive) throw new AppError('meterReplaced', `Meter ${id} is not active.`, { serial });
}

export async function getActiveMeter(
  transaction: Transaction,
  dependencies: ServerDependencies,
  { complexId, meterId }: { complexId: string; meterId: string },
): Promise<Meter> {
  const meter = await getComplexRecord(
    dependencies,
    METERS,
    { id: meterId, complexId },
    transaction,
  );
  assertActiveMeter(meter);
  return meter;
}

/** Throws `readingLowerThanPrevious` for a value below the period's baseline that is no rollover. */
function measureConsumption(
  meter: Meter,
  period: Period,
  { valueThousandths, isRollover }: StaffValue,
): { consumptionThousandths: Thousandths; isRollover: boolean } {
  const baseline = getBaseline(meter, period);
  const consumptionThousandths = getConsumption(baseline, valueThousandths, isRollover);
  if (consumptionThousandths === null) {
    throw new AppError(
      'readingLowerThanPrevious',
      `valueThousandths ${valueThousandths} of meter ${meter.id} is below ${baseline}.`,
    );
  }
  return { consumptionThousandths, isRollover: valueThousandths < baseline };
}

export function buildMonthlyReading(
  dependencies: ServerDependencies,
  user: User,
  meter: Meter,
  period: Period,
  value: StaffValue,
): Reading {
  const { consumptionThousandths, isRollover } = measureConsumption(meter, period, value);
  const reading = buildReading(meter, {
    period,
    valueThousandths: value.valueThousandths,
    consumptionThousandths,
    submittedBy: user.id,
    submittedAt: dependencies.clock.getTime(),
  });
  const flagged = isUnusualConsumption(meter, period, consumptionThousandths);
  return {
    ...reading,
    isRollover,
    flagged,
    needsReview: flagged,
    earlierConsumptions: flagged ? listSummariesBefore(meter, period) : [],
  };
}

/** The submitted value stays; the adjustment beside it is what counts from now on. */
export function buildAdjustedReading(
  dependencies: ServerDependencies,
  staff: User,
  meter: Meter,
  reading: Reading,
  value: StaffValue & { reason: string },
): Reading {
  const { valueThousandths, reason } = value;
  return {
    ...reading,
    ...(reading.type === 'monthly' && measureConsumption(meter, reading.period, value)),
    needsReview: false,
    adjustment: { valueThousandths, reason, staffId: staff.id, at: dependencies.clock.getTime() },
  };
}

/** Stores a reading together with its meter, which repeats the recent readings. */
export function writeReading(
  transaction: Transaction,
  dependencies: ServerDependencies,
  meter: Meter,
  reading: Reading,
): void {
  transaction.set(getReference(dependencies, READINGS, reading.id), reading);
  transaction.set(getReference(dependencies, METERS, meter.id), applyReading(meter, reading));
}

export function recordMeterActivity(
  transaction: Transaction,
  dependencies: ServerDependencies,
  actor: User,
  template: ActivityTemplate,
  { complexId, address, serial }: Pick<Meter, 'complexId' | 'address' | 'serial'>,
  params: Record<string, string | number> = {},
): void {
  recordActivity(transaction, dependencies, actor, {
    complexId,
    subject: 'reading',
    template,
    params: { address, serial, ...params },
  });
}
