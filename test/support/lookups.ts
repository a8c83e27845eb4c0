import { LOOKUP_DOCUMENTS } from '@/functions/src/lookups/definitions';
import { migrateDatabase } from '@/functions/src/lookups/migrateDatabase';

import type { TestServer } from './server';

/** The entries of every lookup document that has any, by its id. */
export async function readLookupEntries({ database }: TestServer): Promise<object> {
  const documents = await database.listRecords(LOOKUP_DOCUMENTS);
  return Object.fromEntries(
    documents
      .filter(({ entries }) => Object.keys(entries).length > 0)
      .map(({ id, entries }) => [id, entries]),
  );
}

/** What `readLookupEntries` gives once the lookups are built anew from the records. */
export async function rebuildLookupEntries(server: TestServer): Promise<object> {
  await migrateDatabase(server.dependencies);
  return readLookupEntries(server);
}
