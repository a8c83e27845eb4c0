import { APARTMENTS } from '@/domain/apartment';
import { AppError } from '@/domain/errors';
import { getMeterKey, MAXIMUM_METER_COUNT, METERS } from '@/domain/meter';
import { addMeterContract } from '@/domain/operations/meters';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getCollection, getComplexRecord, listRecords } from '@/functions/src/core/records';
import { assertNoImportLock } from '@/functions/src/imports/importLock';

import { getTimezone, recordMeterActivity } from './readings';
import { writeNewMeter } from './writeNewMeter';

export const addMeter = defineOperation(addMeterContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, apartmentId, kind, serial, valueThousandths }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const [apartment, timezone, meters] = await Promise.all([
        getComplexRecord(dependencies, APARTMENTS, { id: apartmentId, complexId }),
        getTimezone(dependencies, complexId),
        listRecords(
          getCollection(dependencies, METERS)
            .where('apartmentId', '==', apartmentId)
            .where('isActive', '==', true),
          transaction,
        ),
        assertNoImportLock(transaction, dependencies, complexId),
      ]);
      if (meters.length >= MAXIMUM_METER_COUNT) {
        throw new AppError(
          'meterLimitReached',
          `Apartment ${apartmentId} has ${meters.length} meters.`,
          { limit: MAXIMUM_METER_COUNT },
        );
      }
      if (meters.some((meter) => getMeterKey(meter) === getMeterKey({ kind, serial }))) {
        throw new AppError(
          'meterExists',
          `Apartment ${apartmentId} has a ${kind} meter with this serial.`,
        );
      }
      const now = dependencies.clock.getTime();
      const meter = writeNewMeter(transaction, dependencies, {
        apartment,
        kind,
        serial,
        valueThousandths,
        staffId: caller.user.id,
        now,
        timezone,
      });
      recordMeterActivity(transaction, dependencies, caller.user, 'meters.activity.added', meter, {
        to: valueThousandths,
      });
      return { meterId: meter.id };
    }),
});
