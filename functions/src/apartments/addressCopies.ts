import type { DocumentReference, Transaction, UpdateData } from 'firebase-admin/firestore';

import { type ApartmentDetails, APARTMENTS } from '@/domain/apartment';
import { type Membership, MEMBERSHIPS } from '@/domain/membership';
import { type Meter, METERS } from '@/domain/meter';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection, getRecord, getReference } from '@/functions/src/core/records';

import { listApartmentRecords } from './apartmentRecords';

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

/** Gives every copy the address that the apartment has now. */
export function copyAddress(dependencies: ServerDependencies, apartmentId: string): Promise<void> {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const [apartment, copies] = await Promise.all([
      getRecord(dependencies, APARTMENTS, apartmentId, transaction),
      listAddressCopies(dependencies, [apartmentId], transaction),
    ]);
    updateAddressCopies(transaction, dependencies, copies, apartment);
  });
}
