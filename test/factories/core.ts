import { randomInt, randomUUID } from 'node:crypto';

import { TEST_START_TIME } from '@/dev/services/environment';
import { type Apartment, APARTMENTS, getApartmentKeys } from '@/domain/apartment';
import { type Complex, COMPLEXES, DEFAULT_REQUEST_DUE_DAYS } from '@/domain/complex';
import {
  getMembershipId,
  getResidentFields,
  isActiveMembership,
  type Membership,
  MEMBERSHIPS,
  type MembershipStatus,
} from '@/domain/membership';
import { type Role, type User, USERS } from '@/domain/user';
import type { TestDatabase } from '@/test/support/database';

// A `build…` function returns a record; a `create…` function also stores it.

export function createRandomId(): string {
  return randomUUID().replaceAll('-', '').slice(0, 20);
}

export function createRandomPhone(): string {
  return `+7916${randomInt(1_000_000, 10_000_000)}`;
}

export function buildComplex(fields: Partial<Complex> = {}): Complex {
  return {
    id: createRandomId(),
    name: 'Birch Grove',
    timezone: 'Europe/Moscow',
    requestDueDays: DEFAULT_REQUEST_DUE_DAYS,
    phone: '+74950001020',
    emergencyPhone: '+74950001112',
    email: 'office@kalitka.example',
    address: '2 Birch Lane',
    officeHours: 'Mon–Fri, 9:00–18:00',
    ...fields,
  };
}

export function buildApartment(complex: Complex, fields: Partial<Apartment> = {}): Apartment {
  const apartment = {
    id: createRandomId(),
    complexId: complex.id,
    building: '2',
    number: '48',
    accountNumber: '0020048',
    ...fields,
  };
  return {
    ...apartment,
    ...getApartmentKeys(apartment),
  };
}

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: createRandomId(),
    name: 'Anna Smirnova',
    email: null,
    phone: createRandomPhone(),
    language: 'en',
    role: 'resident',
    roleComplexIds: [],
    partnerId: null,
    residentComplexIds: [],
    approvedComplexIds: [],
    mutedNotificationKinds: [],
    inboxReadAt: 0,
    sessionsValidAfter: 0,
    createdAt: TEST_START_TIME,
    ...fields,
  };
}

export function buildMembership(
  user: User,
  apartment: Apartment,
  fields: Partial<Membership> = {},
): Membership {
  const { id: apartmentId, complexId, building, number, accountNumber } = apartment;
  return {
    id: getMembershipId(user.id, apartmentId),
    userId: user.id,
    apartmentId,
    complexId,
    building,
    number,
    accountNumber,
    ...getResidentFields(user),
    status: 'approved',
    rejectionReason: null,
    createdAt: TEST_START_TIME,
    ...fields,
  };
}

export async function createResident(
  database: TestDatabase,
  apartment: Apartment,
  { status = 'approved', ...fields }: Partial<User> & { status?: MembershipStatus } = {},
): Promise<User> {
  const user = buildUser(fields);
  const membership = await database.putRecord(
    MEMBERSHIPS,
    buildMembership(user, apartment, { status }),
  );
  return database.putRecord(USERS, {
    ...user,
    residentComplexIds: isActiveMembership(membership) ? [apartment.complexId] : [],
    approvedComplexIds: status === 'approved' ? [apartment.complexId] : [],
  });
}

export function createRoleHolder(
  database: TestDatabase,
  complex: Complex,
  role: Role,
  fields: Partial<User> = {},
): Promise<User> {
  return database.putRecord(
    USERS,
    buildUser({ name: 'Olga Petrova', role, roleComplexIds: [complex.id], ...fields }),
  );
}

export interface Household {
  complex: Complex;
  /** Building 2, apartment 48, account 0020048. */
  apartment: Apartment;
  resident: User;
  staff: User;
}

/** What most tests start from: a complex with one apartment, its approved resident and a staff member. */
export async function createHousehold(
  database: TestDatabase,
  complexFields: Partial<Complex> = {},
): Promise<Household> {
  const complex = buildComplex(complexFields);
  const apartment = buildApartment(complex);
  const [resident, staff] = await Promise.all([
    createResident(database, apartment),
    createRoleHolder(database, complex, 'staff'),
    database.putRecord(COMPLEXES, complex),
    database.putRecord(APARTMENTS, apartment),
  ]);
  return { complex, apartment, resident, staff };
}
