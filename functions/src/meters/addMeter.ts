import type { Transaction } from 'firebase-admin/firestore';

import { APARTMENTS } from '@/domain/apartment';
import { AppError } from '@/domain/errors';
import {
  buildMeterRecords,
  MAXIMUM_METER_COUNT,
  type Meter,
  type MeterDetails,
  METERS,
} from '@/domain/meter';
import { addMeterContract } from '@/domain/operations/meters';
import { READINGS } from '@/domain/reading';
import { requireStaff } from '@/functions/src/core/access';
import { commitTransaction } from '@/functions/src/core/commit';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { defineOperation } from '@/functions/src/core/operation';
import {
  getCollection,
  getComplexRecord,
  getReference,
  listRecords,
} from '@/functions/src/core/records';
import { assertNoImportLock } from '@/functions/src/imports/importLock';

import { getTimezone, recordMeterActivity } from './readings';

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
      if (meters.some((meter) => meter.kind === kind && meter.serial === serial)) {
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

export function writeNewMeter(
  transaction: Transaction,
  dependencies: ServerDependencies,
  details: Omit<MeterDetails, 'id'>,
): Meter {
  const reference = getReference(dependencies, METERS);
  const { meter, reading } = buildMeterRecords({ ...details, id: reference.id });
  transaction.create(reference, meter);
  transaction.create(getReference(dependencies, READINGS, reading.id), reading);
  return meter;
}
