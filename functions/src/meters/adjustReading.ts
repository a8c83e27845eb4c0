import type { Transaction } from 'firebase-admin/firestore';

import { applySummary, canAdjustReading, getConsumption } from '@/domain/consumption';
import { AppError } from '@/domain/errors';
import { getReadingId, type Meter } from '@/domain/meter';
import { adjustReadingContract, type AdjustReadingInput } from '@/domain/operations/meters';
import { getEffectiveValue, type Reading, READINGS, type Thousandths } from '@/domain/reading';
import { hasRoleIn } from '@/domain/user';
import { assertAccess, createRecordRequirement } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { defineOperation } from '@/functions/src/core/operation';
import { findRecord, getRecord, getReference } from '@/functions/src/core/records';
import { enqueueBroadcast } from '@/functions/src/notifications/enqueue';

import {
  buildAdjustedReading,
  getActiveMeter,
  recordMeterActivity,
  writeReading,
} from './readings';

/** Also gives the meter's id, so that the transaction's reads take one round trip. */
const requireStaffOfReading = createRecordRequirement(
  (dependencies, _userId, { readingId }: AdjustReadingInput) =>
    findRecord(dependencies, READINGS, readingId),
  (user, reading, { complexId, readingId }) => {
    assertAccess(
      reading?.complexId === complexId && hasRoleIn(user, 'staff', complexId),
      `staff of the complex of reading ${readingId}`,
    );
    return { meterId: reading.meterId };
  },
);

export const adjustReading = defineOperation(adjustReadingContract, {
  access: requireStaffOfReading,
  handle: (dependencies, caller, input) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const { complexId, readingId, reason } = input;
      const [reading, meter] = await Promise.all([
        getRecord(dependencies, READINGS, readingId, transaction),
        getActiveMeter(transaction, dependencies, { complexId, meterId: caller.meterId }),
      ]);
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
