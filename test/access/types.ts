import type { Apartment } from '@/domain/apartment';
import type { Collection, StoredRecord } from '@/domain/collection';
import type { Complex } from '@/domain/complex';
import type { Contract } from '@/domain/operations/contract';
import type { User } from '@/domain/user';
import type { TestServer } from '@/test/support/server';

/** Actors with a profile. `approved` lives in the fixture's apartment and is the author of its records. */
export const USER_ACTORS = [
  'pending',
  'approved',
  'housemate',
  'rejected',
  'movedOut',
  'neighbour',
  'guard',
  'partner',
  'otherPartner',
  'staff',
  'otherStaff',
  'removedStaff',
] as const;
export const ACTORS = ['signedOut', 'authOnly', 'outdatedSession', ...USER_ACTORS] as const;

type UserActor = (typeof USER_ACTORS)[number];
type Actor = (typeof ACTORS)[number];

export const MEMBERS: Actor[] = ['approved', 'housemate'];
export const APPROVED_RESIDENTS: Actor[] = [...MEMBERS, 'neighbour'];

export interface AccessFixture {
  server: TestServer;
  complex: Complex;
  apartment: Apartment;
  /** The `partnerId` of `users.partner`. No partner document exists until a case creates one. */
  partnerId: string;
  users: Record<UserActor, User>;
}

/** Who may read one document of a collection. Nobody may create, update or delete it. */
export interface CollectionCase {
  /** Tells apart several cases of one collection. */
  description?: string;
  collection: Collection<StoredRecord>;
  readers: readonly Actor[];
  /** Stores the document and whatever its rule looks up. */
  createRecord(fixture: AccessFixture): Promise<StoredRecord>;
  /** The fields that a list query must fix for the rule to allow it. Null when nobody may list the collection. */
  listFields: string[] | null;
  /** Who may run that query, where it differs from `readers`. */
  listReaders?: readonly Actor[];
}

/** Who may call an operation. The same case drives the idempotency and malformed-input tests. */
interface OperationCase {
  description?: string;
  contract: Contract<never, unknown> | Contract<object, unknown>;
  callers: readonly Actor[];
  /** Stores what the operation needs and returns an input that succeeds for an allowed `caller`. */
  createInput(fixture: AccessFixture, caller: User): Promise<object> | object;
}

export interface AccessCases {
  collections: CollectionCase[];
  operations: OperationCase[];
}
