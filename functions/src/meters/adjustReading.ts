import type { Transaction } from 'firebase-admin/firestore';

import { applySummary, canAdjustReading } from '@/domain/consumption';
import { AppError } from '@/domain/errors';
import { getReadingId, type Meter } from '@/domain/meter';
import { adjustReadingContract, type StaffValue } from '@/domain/operations/meters';
import { getEffectiveValue, type Reading, READINGS } from '@/domain/reading';
import type { User } from '@/domain/user';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getReference } from '@/functions/src/core/records';
import { enqueueBroadcast } from '@/functions/src/notifications/enqueue';

import { getActiveMeter, measureConsumption, recordMeterActivity, writeReading } from './readings';

export const adjustReading = defineOperation(adjustReadingContract, {
  access: requireStaff,
  handle: (dependencies, caller, input) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const { complexId, readingId, reason } = input;
      const reading = await getComplexRecord(
        dependencies,
        READINGS,
        { id: readingId, complexId },
        transaction,
      );
      const meter = await getActiveMeter(transaction, dependencies, reading);
      if (!canAdjustReading(meter, reading)) {
        throw new AppError(
          'readingTooOld',
          `Reading ${readingId} is not among the meter's recent readings.`,
        );
      }
      const adjustedReading = buildAdjustedReading(
        dependencies,
        caller.user,
        meter,
        reading,
        input,
      );
      const nextMeter = updateNextConsumption(
        transaction,
        dependencies,
        meter,
        reading,
        input.valueThousandths,
      );
      writeReading(transaction, dependencies, nextMeter, adjustedReading);
      recordMeterActivity(
        transaction,
        dependencies,
        caller.user,
        'meters.activity.adjusted',
        meter,
        {
          from: getEffectiveValue(reading),
          to: input.valueThousandths,
          reason,
        },
      );
      enqueueBroadcast(
        transaction,
        dependencies,
        { type: 'apartments', apartmentIds: [meter.apartmentId] },
        {
          complexId,
          kind: 'meters',
          template: 'meters.notifications.adjusted',
          params: { serial: meter.serial, reason },
          link: { mode: 'resident', screen: 'MeterHistory', params: { meterId: meter.id } },
        },
      );
      return null;
    }),
});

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

/** The reading after an adjusted one is measured from the adjusted value. Returns the meter with that change. */
function updateNextConsumption(
  transaction: Transaction,
  dependencies: ServerDependencies,
  meter: Meter,
  reading: Reading,
  valueThousandths: number,
): Meter {
  const nextSummary = meter.recentReadings
    .filter(({ period }) => reading.type === 'opening' || period > reading.period)
    .at(-1);
  if (!nextSummary) return meter;
  const consumptionThousandths =
    nextSummary.consumptionThousandths + getEffectiveValue(reading) - valueThousandths;
  if (consumptionThousandths < 0) {
    throw new AppError(
      'readingHigherThanNext',
      `valueThousandths ${valueThousandths} exceeds the reading of period ${nextSummary.period}.`,
    );
  }
  transaction.update(
    getReference(dependencies, READINGS, getReadingId(meter.id, nextSummary.period)),
    { consumptionThousandths },
  );
  return applySummary(meter, { ...nextSummary, consumptionThousandths });
}
