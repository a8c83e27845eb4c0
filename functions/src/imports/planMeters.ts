import { groupItems } from '@/domain/lists';
import {
  buildMeterRecords,
  getMeterKey,
  MAXIMUM_METER_COUNT,
  type Meter,
  METERS,
} from '@/domain/meter';
import { formatReading, READINGS } from '@/domain/reading';
import { listApartments } from '@/functions/src/apartments/apartmentRecords';
import { createStableId } from '@/functions/src/core/createStableId';
import { getCollection, getReference } from '@/functions/src/core/records';
import { updateLookups } from '@/functions/src/lookups/updateLookups';

import { parseMeters } from './parsing/parseMeters';
import {
  createAccountError,
  type ImportContext,
  type ImportPlan,
  matchAccounts,
  type PlannedRecord,
} from './plan';

/** A meter, its lookup and its opening reading. */
const DOCUMENTS_PER_METER = 3;

/** The new meters that would take their apartment past MAXIMUM_METER_COUNT. */
function listRecordsOverLimit(records: PlannedRecord[], activeMeters: Meter[]): PlannedRecord[] {
  const newRecords = records.filter(({ outcome }) => outcome === 'created');
  return groupItems([...activeMeters, ...newRecords], ({ apartmentId }) => apartmentId)
    .flatMap((meters) => meters.slice(MAXIMUM_METER_COUNT))
    .filter((meter) => 'outcome' in meter);
}

/** An opening reading can be corrected until the meter has a monthly reading or is replaced. */
export async function planMeters({
  dependencies,
  user,
  complex,
  table,
}: ImportContext): Promise<ImportPlan> {
  const parsed = parseMeters(table);
  const [apartments, { docs }] = await Promise.all([
    listApartments(dependencies, complex.id),
    getCollection(dependencies, METERS).where('complexId', '==', complex.id).get(),
  ]);
  const activeDocuments = docs.filter((document) => document.data().isActive);
  // A replacement may keep the serial number. A row then stands for the replaced meter, which comes last here.
  const snapshots = new Map(
    [...activeDocuments, ...docs.filter((document) => !document.data().isActive)].map(
      (document) => {
        const meter = document.data();
        return [`${meter.apartmentId}|${getMeterKey(meter)}`, document];
      },
    ),
  );
  const { matches, errors } = matchAccounts(parsed.records, apartments, table.columns);
  const now = dependencies.clock.getTime();

  const records = matches.flatMap(({ row, apartment }): PlannedRecord[] => {
    const { rowNumber, accountNumber, kind, serial, valueThousandths } = row;
    const source = { rowNumber, accountNumber, apartmentId: apartment.id };
    const meterKey = `${apartment.id}|${getMeterKey(row)}`;
    const snapshot = snapshots.get(meterKey);
    const storedMeter = snapshot?.data();
    if (storedMeter?.openingThousandths === valueThousandths)
      return [{ ...source, outcome: 'unchanged' }];
    if (storedMeter && (storedMeter.recentReadings.length > 0 || !storedMeter.isActive)) {
      errors.push(createAccountError(table.columns, row, 'meterHasReadings'));
      return [];
    }

    const id = storedMeter?.id ?? createStableId(meterKey);
    const write: PlannedRecord['write'] = {
      documentCount: DOCUMENTS_PER_METER,
      addToBatch(batch) {
        const { meter, reading } = buildMeterRecords({
          id,
          apartment,
          kind,
          serial,
          valueThousandths,
          seriesId: storedMeter?.seriesId,
          staffId: user.id,
          now: storedMeter?.createdAt ?? now,
          timezone: complex.timezone,
        });
        const reference = getReference(dependencies, METERS, id);
        if (snapshot)
          batch.update(reference, { ...meter }, { lastUpdateTime: snapshot.updateTime });
        else batch.create(reference, meter);
        updateLookups(batch, dependencies, METERS, { before: storedMeter ?? null, after: meter });
        batch.set(getReference(dependencies, READINGS, reading.id), reading);
      },
    };
    if (!storedMeter) return [{ ...source, outcome: 'created', write }];
    const difference = {
      storedText: formatReading(storedMeter.openingThousandths, user.language),
      fileText: formatReading(valueThousandths, user.language),
    };
    return [{ ...source, outcome: 'changed', difference, write }];
  });
  const activeMeters = activeDocuments.map((document) => document.data());
  const limitErrors = listRecordsOverLimit(records, activeMeters).map((record) =>
    createAccountError(table.columns, record, 'tooManyMeters', { limit: MAXIMUM_METER_COUNT }),
  );
  return { records, errors: [...parsed.errors, ...errors, ...limitErrors] };
}
