import { findSummary } from '@/domain/consumption';
import { AppError } from '@/domain/errors';
import { recordReadingContract } from '@/domain/operations/meters';
import { getPeriod } from '@/domain/time';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';

import {
  buildMonthlyReading,
  getActiveMeter,
  getTimezone,
  recordMeterActivity,
  writeReading,
} from './readings';

/** Staff enter the current month's reading for a resident, on any day. */
export const recordReading = defineOperation(recordReadingContract, {
  access: requireStaff,
  handle: (dependencies, caller, input) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const [meter, timezone] = await Promise.all([
        getActiveMeter(transaction, dependencies, input),
        getTimezone(dependencies, input.complexId),
      ]);
      const period = getPeriod(dependencies.clock.getTime(), timezone);
      if (findSummary(meter, period)) {
        throw new AppError(
          'readingExists',
          `Meter ${meter.id} has a reading for period ${period}.`,
        );
      }
      writeReading(
        transaction,
        dependencies,
        meter,
        buildMonthlyReading(dependencies, caller.user, meter, period, input),
      );
      recordMeterActivity(
        transaction,
        dependencies,
        caller.user,
        'meters.activity.recorded',
        meter,
        { to: input.valueThousandths },
      );
      return null;
    }),
});
