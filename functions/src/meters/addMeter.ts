import { APARTMENTS } from '@/domain/apartment';
import { COMPLEXES } from '@/domain/complex';
import { AppError } from '@/domain/errors';
import { MAXIMUM_METER_COUNT } from '@/domain/meter';
import { addMeterContract } from '@/domain/operations/meters';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import { defineOperation } from '@/functions/src/core/operation';
import { getComplexRecord, getRecord } from '@/functions/src/core/records';
import { assertNoImportLock } from '@/functions/src/imports/importLock';
import { ACTIVE_METERS_BY_APARTMENT } from '@/functions/src/lookups/definitions';
import { readLookup } from '@/functions/src/lookups/readLookup';

import { assertMeterIsNew } from './assertMeterIsNew';
import { recordMeterActivity } from './readings';
import { writeNewMeter } from './writeNewMeter';

export const addMeter = defineOperation(addMeterContract, {
  access: requireStaff,
  handle: (dependencies, caller, { complexId, apartmentId, kind, serial, valueThousandths }) =>
    commitTransaction(dependencies, caller, async (transaction) => {
      const [apartment, { timezone }, meters] = await Promise.all([
        getComplexRecord(dependencies, APARTMENTS, { id: apartmentId, complexId }, transaction),
        getRecord(dependencies, COMPLEXES, complexId, transaction),
        readLookup(dependencies, ACTIVE_METERS_BY_APARTMENT, [apartmentId], transaction),
        assertNoImportLock(transaction, dependencies, complexId),
      ]);
      if (meters.length >= MAXIMUM_METER_COUNT) {
        throw new AppError(
          'meterLimitReached',
          `Apartment ${apartmentId} has ${meters.length} meters.`,
          { limit: MAXIMUM_METER_COUNT },
        );
      }
      assertMeterIsNew({ apartmentId, kind, serial }, meters);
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
