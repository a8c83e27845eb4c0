import { formatInTimeZone } from 'date-fns-tz';
import type { TFunction } from 'i18next';

import type { ApartmentDetails } from '@/domain/apartment';
import type { Kopecks } from '@/domain/money';
import type { Instant } from '@/domain/time';

import type { SheetColumn } from './createWorkbook';

export function createTextColumn<Row>(
  header: string,
  width: number,
  getValue: (row: Row) => string | null,
): SheetColumn<Row> {
  return { header, width, format: 'text', getValue };
}

export function createMoneyColumn<Row>(
  header: string,
  getValue: (row: Row) => Kopecks | null,
): SheetColumn<Row> {
  return { header, width: 15, format: 'money', getValue };
}

/** A spreadsheet has no timezones, so the cell holds the complex's wall-clock time. */
export function createTimeColumn<Row>(
  header: string,
  timezone: string,
  getInstant: (row: Row) => Instant | null,
): SheetColumn<Row> {
  return {
    header,
    width: 17,
    format: 'dateTime',
    getValue(row) {
      const instant = getInstant(row);
      return instant === null
        ? null
        : new Date(formatInTimeZone(instant, timezone, "yyyy-MM-dd'T'HH:mm:ss'Z'"));
    },
  };
}

/** Building, apartment and account, under the headers that the importer reads. */
export function createApartmentColumns<Row>(
  t: TFunction,
  getApartment: (row: Row) => ApartmentDetails | undefined,
): SheetColumn<Row>[] {
  return (['building', 'number', 'accountNumber'] as const).map((field) =>
    createTextColumn(t(`imports.roles.${field}`), 12, (row) => getApartment(row)?.[field] ?? null),
  );
}
