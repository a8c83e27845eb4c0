import { type Apartment, type ApartmentDetails, APARTMENTS } from '@/domain/apartment';
import { type Collection, defineCollection, type StoredRecord } from '@/domain/collection';
import { type Complex, COMPLEXES, getComplexNameKey } from '@/domain/complex';
import { isActiveMembership, type Membership, MEMBERSHIPS } from '@/domain/membership';
import { getMeterKey, type Meter, METERS } from '@/domain/meter';
import { type User, USERS } from '@/domain/user';
import { createStableId } from '@/functions/src/core/createStableId';

export type LookupKey = string[];

/** The stored answer to one equality query, so that an operation reads a document in its place. */
export interface Lookup<T extends StoredRecord, Entry extends object> {
  name: string;
  collection: Collection<T>;
  /** The keys under which `record` is listed. */
  listKeys(record: T): LookupKey[];
  /** What the lookup's readers need of `record`. */
  getEntry(record: T): Entry;
}

/** One key of one lookup. `entries` is by record id. */
export const LOOKUP_DOCUMENTS = defineCollection<{ id: string; entries: Record<string, object> }>(
  'lookups',
);

export function getLookupDocumentId({ name }: { name: string }, key: LookupKey): string {
  return `${name}_${createStableId(...key)}`;
}

export const COMPLEXES_BY_NAME: Lookup<Complex, object> = {
  name: 'complexesByName',
  collection: COMPLEXES,
  listKeys: ({ name }) => [[getComplexNameKey(name)]],
  getEntry: () => ({}),
};

export const APARTMENTS_BY_ADDRESS: Lookup<Apartment, ApartmentDetails> = {
  name: 'apartmentsByAddress',
  collection: APARTMENTS,
  listKeys: ({ complexId, addressKey }) => [[complexId, addressKey]],
  getEntry: ({ building, number, accountNumber }) => ({ building, number, accountNumber }),
};

export const APARTMENTS_BY_ACCOUNT: Lookup<Apartment, object> = {
  name: 'apartmentsByAccount',
  collection: APARTMENTS,
  listKeys: ({ complexId, accountKey }) => [[complexId, accountKey]],
  getEntry: () => ({}),
};

export const ACTIVE_MEMBERSHIPS_BY_USER: Lookup<
  Membership,
  Pick<Membership, 'complexId' | 'status'>
> = {
  name: 'activeMembershipsByUser',
  collection: MEMBERSHIPS,
  listKeys: (membership) => (isActiveMembership(membership) ? [[membership.userId]] : []),
  getEntry: ({ complexId, status }) => ({ complexId, status }),
};

export const ACTIVE_METERS_BY_APARTMENT: Lookup<Meter, { meterKey: string }> = {
  name: 'activeMetersByApartment',
  collection: METERS,
  listKeys: ({ isActive, apartmentId }) => (isActive ? [[apartmentId]] : []),
  getEntry: (meter) => ({ meterKey: getMeterKey(meter) }),
};

export const TEAM_BY_COMPLEX: Lookup<User, Pick<User, 'role'>> = {
  name: 'teamByComplex',
  collection: USERS,
  listKeys: ({ roleComplexIds }) => roleComplexIds.map((complexId) => [complexId]),
  getEntry: ({ role }) => ({ role }),
};

export const LOOKUPS: Lookup<StoredRecord, object>[] = [
  COMPLEXES_BY_NAME,
  APARTMENTS_BY_ADDRESS,
  APARTMENTS_BY_ACCOUNT,
  ACTIVE_MEMBERSHIPS_BY_USER,
  ACTIVE_METERS_BY_APARTMENT,
  TEAM_BY_COMPLEX,
];

export function listCollectionLookups({ name }: { name: string }): Lookup<StoredRecord, object>[] {
  return LOOKUPS.filter(({ collection }) => collection.name === name);
}
