import type { Transaction } from 'firebase-admin/firestore';

import { applySummary, canAdjustReading, getConsumption } from '@/domain/consumption';
import { AppError } from '@/domain/errors';
import { getReadingId, type Meter } from '@/domain/meter';
import { adjustReadingContract } from '@/domain/operations/meters';
import { getEffectiveValue, type Reading, READINGS, type Thousandths } from '@/domain/reading';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getReference } from '@/functions/src/core/records';
import { enqueueBroadcast } from '@/functions/src/notifications/enqueue';

import {
  buildAdjustedReading,
  getActiveMeter,
  recordMeterActivity,
  writeReading,
} from './readings';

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

/** The reading after an adjusted one is measured from the adjusted value. Returns the meter with that change. */
function updateNextConsumption(
  transaction: Transaction,
  dependencies: ServerDependencies,
  meter: Meter,
  reading: Reading,
  valueThousandths: Thousandths,
): Meter {
  const nextSummary = meter.recentReadings
    .filter(({ period }) => reading.type === 'opening' || period > reading.period)
    .at(-1);
  if (!nextSummary) return meter;
  const nextValue = nextSummary.valueThousandths;
  const wasRollover = nextValue < getEffectiveValue(reading);
  const consumptionThousandths = getConsumption(valueThousandths, nextValue, wasRollover);
  if (consumptionThousandths === null) {
    throw new AppError(
      'readingHigherThanNext',
      `valueThousandths ${valueThousandths} exceeds the reading of period ${nextSummary.period}.`,
    );
  }
  transaction.update(
    getReference(dependencies, READINGS, getReadingId(meter.id, nextSummary.period)),
    { consumptionThousandths, isRollover: nextValue < valueThousandths },
  );
  return applySummary(meter, { ...nextSummary, consumptionThousandths });
}
