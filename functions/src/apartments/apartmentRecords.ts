import type { DocumentReference, Query, Transaction, UpdateData } from 'firebase-admin/firestore';

import {
  type Apartment,
  type ApartmentDetails,
  APARTMENTS,
  getApartmentKeys,
} from '@/domain/apartment';
import { splitIntoChunks } from '@/domain/lists';
import { type Membership, MEMBERSHIPS } from '@/domain/membership';
import { type Meter, METERS } from '@/domain/meter';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection, getReference, listRecords } from '@/functions/src/core/records';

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

/** The current records that hold a copy of an apartment's address. Past ones keep the address that they had. */
interface AddressCopies {
  memberships: Membership[];
  meters: Meter[];
}

export async function listAddressCopies(
  dependencies: ServerDependencies,
  apartmentIds: string[],
  transaction?: Transaction,
): Promise<AddressCopies> {
  const [memberships, meters] = await Promise.all([
    listApartmentRecords(getCollection(dependencies, MEMBERSHIPS), apartmentIds, transaction),
    listApartmentRecords(getCollection(dependencies, METERS), apartmentIds, transaction),
  ]);
  return { memberships, meters };
}

interface Updater {
  update<T extends object>(reference: DocumentReference<T, T>, fields: UpdateData<T>): unknown;
}

export function updateAddressCopies(
  updater: Updater,
  dependencies: ServerDependencies,
  { memberships, meters }: AddressCopies,
  { building, number, accountNumber }: ApartmentDetails,
): void {
  for (const { id } of memberships)
    updater.update(getReference(dependencies, MEMBERSHIPS, id), {
      building,
      number,
      accountNumber,
    });
  for (const { id } of meters)
    updater.update(getReference(dependencies, METERS, id), { address: { building, number } });
}
