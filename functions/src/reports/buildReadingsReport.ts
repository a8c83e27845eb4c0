import { type Meter, METER_UNITS, METERS } from '@/domain/meter';
import { getEffectiveValue, type Reading, READINGS, type Thousandths } from '@/domain/reading';
import { listRecords } from '@/functions/src/core/records';

import { createApartmentColumns, createTextColumn, createTimeColumn } from './columns';
import { buildSheet, type SheetColumn, type SheetContent } from './createWorkbook';
import {
  getMonthEnd,
  queryComplexRecords,
  type ReportContext,
  sortByApartment,
} from './reportContext';

function createValueColumn(
  header: string,
  getValue: (reading: Reading) => Thousandths,
): SheetColumn<Reading> {
  return { header, width: 14, format: 'reading', getValue: (reading) => getValue(reading) / 1000 };
}

export async function buildReadingsReport(context: ReportContext): Promise<SheetContent[]> {
  const { t, complex, period, apartments } = context;
  const [readings, activeMeters] = await Promise.all([
    listRecords(
      queryComplexRecords(context, READINGS)
        .where('period', '==', period)
        .where('type', '==', 'monthly'),
    ),
    listRecords(queryComplexRecords(context, METERS).where('isActive', '==', true)),
  ]);
  const readSeriesIds = new Set(readings.map(({ seriesId }) => seriesId));
  // A replacement that was fitted after the month stands for the meter that was there then.
  const missingMeters = activeMeters.filter(
    ({ id, seriesId, createdAt }) =>
      !readSeriesIds.has(seriesId) && (createdAt < getMonthEnd(context) || id !== seriesId),
  );

  const meterColumns: SheetColumn<Meter | Reading>[] = [
    ...createApartmentColumns(t, ({ apartmentId }: Meter | Reading) => apartments.get(apartmentId)),
    createTextColumn(t('imports.roles.kind'), 24, ({ kind }) => t(`meters.kinds.${kind}`)),
    createTextColumn(t('imports.roles.serial'), 16, ({ serial }) => serial),
  ];
  const readingColumns: SheetColumn<Reading>[] = [
    ...meterColumns,
    createValueColumn(t('imports.roles.reading'), getEffectiveValue),
    createValueColumn(
      t('reports.columns.consumption'),
      (reading) => reading.consumptionThousandths,
    ),
    createTextColumn(t('reports.columns.unit'), 8, ({ kind }) =>
      t(`meters.units.${METER_UNITS[kind]}`),
    ),
    createTimeColumn(
      t('reports.columns.submittedAt'),
      complex.timezone,
      (reading) => reading.submittedAt,
    ),
    createTextColumn(t('reports.columns.note'), 36, ({ adjustment, needsReview }) => {
      if (adjustment) return t('reports.adjusted', { reason: adjustment.reason });
      return needsReview ? t('reports.needsReview') : null;
    }),
  ];
  return [
    buildSheet(t('reports.sheets.readings'), readingColumns, sortByApartment(context, readings)),
    buildSheet(
      t('reports.sheets.missingReadings'),
      meterColumns,
      sortByApartment(context, missingMeters),
    ),
  ];
}
