import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { APARTMENTS } from '@/domain/apartment';
import { COMPLEXES } from '@/domain/complex';
import { USERS } from '@/domain/user';
import {
  buildApartment,
  buildComplex,
  buildUser,
  createRandomId,
  createResident,
  createRoleHolder,
} from '@/test/factories/core';
import type { TestServer } from '@/test/support/server';

import type { AccessCases, AccessFixture } from './types';

const caseFiles: AccessCases[] = readdirSync(join(__dirname, 'cases')).map(
  (fileName) => jest.requireActual(`./cases/${fileName}`).cases,
);

export const collectionCases = caseFiles.flatMap(({ collections }) => collections);
export const operationCases = caseFiles.flatMap(({ operations }) => operations);

export function getCaseName({
  collection,
  contract,
  description,
}: {
  collection?: { name: string };
  contract?: { name: string };
  description?: string;
}): string {
  return [(collection ?? contract).name, description].filter(Boolean).join(', ');
}

/** A new complex with every actor. It shares no record with an earlier fixture. */
export async function createAccessFixture(server: TestServer): Promise<AccessFixture> {
  const { database } = server;
  const complex = buildComplex();
  const otherComplex = buildComplex();
  const apartment = buildApartment(complex);
  const neighbourApartment = buildApartment(complex, { number: '49', accountNumber: '0020049' });
  const partnerId = createRandomId();
  const userPromises = {
    pending: createResident(database, apartment, { status: 'pending' }),
    approved: createResident(database, apartment),
    housemate: createResident(database, apartment),
    rejected: createResident(database, apartment, { status: 'rejected' }),
    movedOut: createResident(database, apartment, { status: 'revoked' }),
    neighbour: createResident(database, neighbourApartment),
    guard: createRoleHolder(database, complex, 'guard'),
    partner: createRoleHolder(database, complex, 'partner', { partnerId }),
    otherPartner: createRoleHolder(database, complex, 'partner', { partnerId: createRandomId() }),
    staff: createRoleHolder(database, complex, 'staff'),
    otherStaff: createRoleHolder(database, otherComplex, 'staff'),
    removedStaff: database.putRecord(USERS, buildUser()),
  };
  await Promise.all([
    database.putRecord(COMPLEXES, complex),
    database.putRecord(COMPLEXES, otherComplex),
    database.putRecord(APARTMENTS, apartment),
    database.putRecord(APARTMENTS, neighbourApartment),
  ]);
  const users = Object.fromEntries(
    await Promise.all(
      Object.entries(userPromises).map(async ([actor, user]) => [actor, await user]),
    ),
  );
  return { server, complex, apartment, partnerId, users };
}

/** The token's claims of each actor. An outdated session is the approved resident's, from before `sessionsValidAfter`. */
export function getIdentity({ users }: AccessFixture, actor: string) {
  if (actor === 'signedOut') return null;
  if (actor === 'outdatedSession') return { uid: users.approved.id, authTime: -1 };
  return {
    uid: users[actor]?.id ?? 'account-without-profile',
    authTime: Math.floor(Date.now() / 1000),
  };
}
