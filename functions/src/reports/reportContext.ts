import type { Query } from 'firebase-admin/firestore';
import type { TFunction } from 'i18next';

import type { Apartment } from '@/domain/apartment';
import type { Collection, StoredRecord } from '@/domain/collection';
import type { Complex } from '@/domain/complex';
import { getDayStart, type Instant, type Period, shiftPeriod } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection, listRecords } from '@/functions/src/core/records';

export interface ReportContext {
  dependencies: ServerDependencies;
  t: TFunction;
  complex: Complex;
  period: Period;
  /** By id, in the order of building and number. */
  apartments: Map<string, Apartment>;
}

export function queryComplexRecords<T extends StoredRecord>(
  { dependencies, complex }: ReportContext,
  collection: Collection<T>,
): Query<T> {
  return getCollection(dependencies, collection).where('complexId', '==', complex.id);
}

/** The first instant after the month, in the complex's timezone. */
export function getMonthEnd({ complex, period }: ReportContext): Instant {
  return getDayStart(`${shiftPeriod(period, 1)}-01`, complex.timezone);
}

/** The records whose instant in `field` lies in the month, oldest first. */
export function listMonthRecords<T extends StoredRecord>(
  context: ReportContext,
  collection: Collection<T>,
  field: keyof T & string,
): Promise<T[]> {
  return listRecords(
    queryComplexRecords(context, collection)
      .where(field, '>=', getDayStart(`${context.period}-01`, context.complex.timezone))
      .where(field, '<', getMonthEnd(context))
      .orderBy(field),
  );
}

export function sortByApartment<T extends { apartmentId: string }>(
  { apartments }: ReportContext,
  records: T[],
): T[] {
  const positions = new Map([...apartments.keys()].map((id, index) => [id, index]));
  const getPosition = ({ apartmentId }: T): number => positions.get(apartmentId) ?? positions.size;
  return [...records].sort((left, right) => getPosition(left) - getPosition(right));
}
