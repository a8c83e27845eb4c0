import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { loadModules } from '@/dev/services/loadModules';
import { type Apartment, APARTMENTS } from '@/domain/apartment';
import { type Complex, COMPLEXES } from '@/domain/complex';
import { MEMBERSHIPS } from '@/domain/membership';
import { DAY_MS } from '@/domain/time';
import { type User, USERS } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { createRouter } from '@/functions/src/core/router';
import { CURRENT_FORMAT, STORED_FORMATS } from '@/functions/src/lookups/storedFormat';
import { operations } from '@/functions/src/topics';
import {
  buildApartment,
  buildComplex,
  buildMembership,
  buildUser,
  createResident,
  createRoleHolder,
} from '@/test/factories/core';
import { createAdminDatabase } from '@/test/support/adminDatabase';
import type { TestDatabase } from '@/test/support/database';

import type { SeedContext, SeedUserName } from './context';
import { APPLICANT_NAMES, RESIDENT_NAMES, TEST_USERS } from './people';

const APARTMENT_COUNTS = { '1': 30, '2': 48, '3': 24 };
/** The accounts of the files in test/fixtures/import. They start without bills and meters, so that those files import as new. */
const SAMPLE_UNITS = [
  { building: '1', number: '1', accountNumber: '0010001' },
  { building: '1', number: '12А', accountNumber: '0010012' },
  { building: '2', number: '48', accountNumber: '0020048' },
  { building: '5 корп. 2', number: '7', accountNumber: '0050007' },
  { building: '5 корп. 2', number: 'кл. 7', accountNumber: '20-К-7' },
];

function buildApartments(complex: Complex): Apartment[] {
  return Object.entries(APARTMENT_COUNTS)
    .flatMap(([building, count]) =>
      Array.from({ length: count }, (_, index) => {
        const accountNumber = `00${building}${String(index + 1).padStart(4, '0')}`;
        return buildApartment(complex, {
          id: `apartment-${accountNumber}`,
          building,
          number: String(index + 1),
          accountNumber,
        });
      }),
    )
    .filter(
      ({ accountNumber }) => !SAMPLE_UNITS.some((unit) => unit.accountNumber === accountNumber),
    );
}

async function seedPeople(
  database: TestDatabase,
  complex: Complex,
  apartments: Apartment[],
  now: number,
): Promise<Pick<SeedContext, 'users' | 'apartment' | 'neighbourApartment' | 'otherResidents'>> {
  function findApartment(building: string, number: number): Apartment {
    const apartment = apartments.find(
      (candidate) => candidate.building === building && candidate.number === String(number),
    );
    if (!apartment) throw new Error(`The seed has no apartment ${number} in building ${building}.`);
    return apartment;
  }
  const getFields = (id: SeedUserName): Partial<User> => ({
    id,
    language: 'ru',
    ...TEST_USERS[id],
  });
  const apartment = findApartment('2', 17);
  const neighbourApartment = findApartment('3', 24);
  const users = {
    resident: await createResident(database, apartment, getFields('resident')),
    neighbour: await createResident(database, neighbourApartment, getFields('neighbour')),
    applicant: await createResident(database, findApartment('1', 9), {
      ...getFields('applicant'),
      status: 'pending',
    }),
    newcomer: await database.putRecord(USERS, buildUser(getFields('newcomer'))),
    staff: await createRoleHolder(database, complex, 'staff', getFields('staff')),
    guard: await createRoleHolder(database, complex, 'guard', getFields('guard')),
    partner: await createRoleHolder(database, complex, 'partner', getFields('partner')),
  };
  await database.putRecord(
    MEMBERSHIPS,
    buildMembership(users.resident, findApartment('1', 5), { createdAt: now - 400 * DAY_MS }),
  );
  await Promise.all(
    APPLICANT_NAMES.map((name, index) =>
      createResident(database, findApartment('2', 40 + index), {
        name,
        language: 'ru',
        status: 'pending',
      }),
    ),
  );
  const otherResidents = await Promise.all(
    RESIDENT_NAMES.map(async (name, index) => {
      const residence = findApartment(String(1 + (index % 3)), 2 + index);
      return {
        apartment: residence,
        user: await createResident(database, residence, { name, language: 'ru' }),
      };
    }),
  );
  return { users, apartment, neighbourApartment, otherResidents };
}

/** Fills an empty database with one complex, its people, and the data of each file in `features/`. */
export async function seedDatabase(dependencies: ServerDependencies): Promise<void> {
  const database = createAdminDatabase(dependencies.firestore);
  await database.putRecord(STORED_FORMATS, CURRENT_FORMAT);
  const now = dependencies.clock.getTime();
  const complex = await database.putRecord(
    COMPLEXES,
    buildComplex({
      id: 'birch-grove',
      name: 'Берёзовая роща',
      address: 'Берёзовая аллея, 2, первый этаж',
      officeHours: 'Пн–Пт, 9:00–18:00',
    }),
  );
  const apartments = buildApartments(complex);
  const sampleApartments = SAMPLE_UNITS.map((unit) => buildApartment(complex, unit));
  await Promise.all(
    [...apartments, ...sampleApartments].map((apartment) =>
      database.putRecord(APARTMENTS, apartment),
    ),
  );

  const routeOperation = createRouter(operations);
  const context: SeedContext = {
    dependencies,
    database,
    now,
    complex,
    apartments,
    ...(await seedPeople(database, complex, apartments, now)),
    callOperation: <Output>(user: User, { name }: { name: string }, input: unknown, time = now) =>
      routeOperation(
        { ...dependencies, clock: { getTime: () => time } },
        { uid: user.id, authTime: Date.now() / 1000 },
        { name, input, idempotencyKey: randomUUID() },
      ) as Promise<Output>,
  };
  for (const { seedFeature } of loadModules<{ seedFeature(context: SeedContext): Promise<void> }>(
    join(__dirname, 'features'),
  )) {
    await seedFeature(context);
  }
}
