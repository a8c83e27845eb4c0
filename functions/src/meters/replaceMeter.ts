import { COMPLEXES } from '@/domain/complex';
import { getReadingId, METERS } from '@/domain/meter';
import { replaceMeterContract, type ReplaceMeterInput } from '@/domain/operations/meters';
import { READINGS } from '@/domain/reading';
import { getPeriod } from '@/domain/time';
import { hasRoleIn } from '@/domain/user';
import { assertAccess, createRecordRequirement } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { findRecord } from '@/functions/src/core/records';
import { ACTIVE_METERS_BY_APARTMENT } from '@/functions/src/lookups/definitions';
import { readLookup } from '@/functions/src/lookups/readLookup';
import { updateLookups } from '@/functions/src/lookups/updateLookups';

import { assertMeterIsNew } from './assertMeterIsNew';
import {
  buildAdjustedReading,
  buildMonthlyReading,
  getActiveMeter,
  recordMeterActivity,
  writeReading,
} from './readings';
import { writeNewMeter } from './writeNewMeter';

/** Also gives the keys of the transaction's reads, so that they take one round trip. */
const requireStaffOfMeter = createRecordRequirement(
  (dependencies, _userId, { complexId, meterId }: ReplaceMeterInput) =>
    Promise.all([
      findRecord(dependencies, COMPLEXES, complexId),
      findRecord(dependencies, METERS, meterId),
    ]),
  (user, [complex, meter], { complexId, meterId }) => {
    assertAccess(
      complex !== null && meter?.complexId === complexId && hasRoleIn(user, 'staff', complexId),
      `staff of the complex of meter ${meterId}`,
    );
    return { timezone: complex.timezone, apartmentId: meter.apartmentId };
  },
);

/** The old meter's final value is its reading for the current month, or an adjustment of that reading. */
export const replaceMeter = defineOperation(replaceMeterContract, {
  access: requireStaffOfMeter,
  handle: (
    dependencies,
    caller,
    { complexId, meterId, finalThousandths, serial, valueThousandths, reason },
  ) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const { user, timezone, apartmentId } = caller;
      const now = dependencies.clock.getTime();
      const period = getPeriod(now, timezone);
      const [oldMeter, reading, meters] = await Promise.all([
        getActiveMeter(transaction, dependencies, { complexId, meterId }),
        findRecord(dependencies, READINGS, getReadingId(meterId, period), transaction),
        readLookup(dependencies, ACTIVE_METERS_BY_APARTMENT, [apartmentId], transaction),
      ]);
      assertMeterIsNew(
        { ...oldMeter, serial },
        meters.filter(({ id }) => id !== meterId),
      );

      const finalValue = {
        valueThousandths: finalThousandths,
        isRollover: reading?.isRollover ?? false,
        reason,
      };
      const finalReading = reading
        ? buildAdjustedReading(dependencies, user, oldMeter, reading, finalValue)
        : buildMonthlyReading(dependencies, user, oldMeter, period, finalValue);
      const replacedMeter = { ...oldMeter, isActive: false };
      writeReading(transaction, dependencies, replacedMeter, finalReading);
      updateLookups(transaction, dependencies, METERS, { before: oldMeter, after: replacedMeter });

      const newMeter = writeNewMeter(transaction, dependencies, {
        apartment: { ...oldMeter.address, id: apartmentId, complexId },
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
