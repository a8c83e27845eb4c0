import type { Query, Transaction } from 'firebase-admin/firestore';

import {
  type Apartment,
  type ApartmentDetails,
  APARTMENTS,
  getApartmentKeys,
} from '@/domain/apartment';
import { splitIntoChunks } from '@/domain/lists';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection, listRecords } from '@/functions/src/core/records';

/** The most values that a Firestore `in` filter takes. */
const IN_FILTER_LIMIT = 30;

export function buildApartmentRecord(
  id: string,
  complexId: string,
  details: ApartmentDetails,
): Apartment {
  const { building, number, accountNumber } = details;
  return { id, complexId, building, number, accountNumber, ...getApartmentKeys(details) };
}

export function queryApartments(
  dependencies: ServerDependencies,
  complexId: string,
): Query<Apartment> {
  return getCollection(dependencies, APARTMENTS).where('complexId', '==', complexId);
}

/** Every apartment of the complex, by building and number. */
export function listApartments(
  dependencies: ServerDependencies,
  complexId: string,
): Promise<Apartment[]> {
  return listRecords(queryApartments(dependencies, complexId).orderBy('sortKey'));
}

/** The records of `query` that belong to any of `apartmentIds`. */
export async function listApartmentRecords<T>(
  query: Query<T>,
  apartmentIds: string[],
  transaction?: Transaction,
): Promise<T[]> {
  const pages = await Promise.all(
    splitIntoChunks(apartmentIds, IN_FILTER_LIMIT).map((ids) =>
      listRecords(query.where('apartmentId', 'in', ids), transaction),
    ),
  );
  return pages.flat();
}
