import type { Transaction } from 'firebase-admin/firestore';

import { buildMeterRecords, type Meter, type MeterDetails, METERS } from '@/domain/meter';
import { READINGS } from '@/domain/reading';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getReference } from '@/functions/src/core/records';
import { updateLookups } from '@/functions/src/lookups/updateLookups';

export function writeNewMeter(
  transaction: Transaction,
  dependencies: ServerDependencies,
  details: Omit<MeterDetails, 'id'>,
): Meter {
  const reference = getReference(dependencies, METERS);
  const { meter, reading } = buildMeterRecords({ ...details, id: reference.id });
  transaction.create(reference, meter);
  updateLookups(transaction, dependencies, METERS, { before: null, after: meter });
  transaction.create(getReference(dependencies, READINGS, reading.id), reading);
  return meter;
}
