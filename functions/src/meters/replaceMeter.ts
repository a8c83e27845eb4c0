import { getReadingId } from '@/domain/meter';
import { replaceMeterContract } from '@/domain/operations/meters';
import { READINGS } from '@/domain/reading';
import { getPeriod } from '@/domain/time';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { findRecord } from '@/functions/src/core/records';

import {
  buildAdjustedReading,
  buildMonthlyReading,
  getActiveMeter,
  getTimezone,
  recordMeterActivity,
  writeReading,
} from './readings';
import { writeNewMeter } from './writeNewMeter';

/** The old meter's final value is its reading for the current month, or an adjustment of that reading. */
export const replaceMeter = defineOperation(replaceMeterContract, {
  access: requireStaff,
  handle: (
    dependencies,
    caller,
    { complexId, meterId, finalThousandths, serial, valueThousandths, reason },
  ) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const { user } = caller;
      const [oldMeter, timezone] = await Promise.all([
        getActiveMeter(transaction, dependencies, { complexId, meterId }),
        getTimezone(dependencies, complexId),
      ]);
      const now = dependencies.clock.getTime();
      const period = getPeriod(now, timezone);
      const reading = await findRecord(
        dependencies,
        READINGS,
        getReadingId(meterId, period),
        transaction,
      );
      const finalValue = {
        valueThousandths: finalThousandths,
        isRollover: reading?.isRollover ?? false,
        reason,
      };
      const finalReading = reading
        ? buildAdjustedReading(dependencies, user, oldMeter, reading, finalValue)
        : buildMonthlyReading(dependencies, user, oldMeter, period, finalValue);
      writeReading(transaction, dependencies, { ...oldMeter, isActive: false }, finalReading);

      const newMeter = writeNewMeter(transaction, dependencies, {
        apartment: { ...oldMeter.address, id: oldMeter.apartmentId, complexId },
        seriesId: oldMeter.seriesId,
        kind: oldMeter.kind,
        serial,
        valueThousandths,
        staffId: user.id,
        // The history is ordered by time, and the opening reading follows the final one.
        now: now + 1,
        timezone,
      });
      recordMeterActivity(transaction, dependencies, user, 'meters.activity.replaced', oldMeter, {
        newSerial: serial,
        reason,
      });
      return { meterId: newMeter.id };
    }),
});
