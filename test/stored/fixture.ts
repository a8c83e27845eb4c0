import { readFileSync } from 'node:fs';

import type { TestDatabase } from '@/test/support/database';

function readFixture(path: string) {
  return JSON.parse(readFileSync(`test/fixtures/stored/${path}.json`, 'utf8'), (key, value) =>
    key === 'deleteAt' && value !== null ? new Date(value) : value,
  );
}

/** Documents by collection, as version 1 stores them. */
export const version1Collections: Record<string, { id: string }[]> = readFixture('v1/firestore');

/** Version 2 changes no document of version 1, so its fixture holds only the collections that it adds. */
export const storedCollections: Record<string, { id: string }[]> = {
  ...version1Collections,
  ...readFixture('v2/firestore'),
};

/** What version 1 keeps on a resident's phone, decrypted, and one value as it is encrypted. */
export const storedPhone = readFixture('v1/phone');

export async function loadStoredCollections(
  database: TestDatabase,
  collections = storedCollections,
): Promise<void> {
  await Promise.all(
    Object.entries(collections).flatMap(([name, records]) =>
      records.map((record) => database.putRecord({ name }, record)),
    ),
  );
}

export function findStoredUser(id: string) {
  return storedCollections.users.find((user) => user.id === id);
}
