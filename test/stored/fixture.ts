import { readFileSync } from 'node:fs';

import type { TestDatabase } from '@/test/support/database';

function readFixture(name: string) {
  return JSON.parse(readFileSync(`test/fixtures/stored/v1/${name}.json`, 'utf8'), (key, value) =>
    key === 'deleteAt' && value !== null ? new Date(value) : value,
  );
}

/** Documents by collection, as version 1 stores them. */
export const storedCollections: Record<string, { id: string }[]> = readFixture('firestore');

/** What version 1 keeps on a resident's phone, decrypted, and one value as it is encrypted. */
export const storedPhone = readFixture('phone');

export async function loadStoredCollections(database: TestDatabase): Promise<void> {
  await Promise.all(
    Object.entries(storedCollections).flatMap(([name, records]) =>
      records.map((record) => database.putRecord({ name }, record)),
    ),
  );
}

export function findStoredUser(id: string) {
  return storedCollections.users.find((user) => user.id === id);
}
