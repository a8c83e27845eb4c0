import type { Transaction } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/logger';

import type { StoredRecord } from '@/domain/collection';
import { AppError } from '@/domain/errors';
import { type Database, findRecord } from '@/functions/src/core/records';

import { getLookupDocumentId, type Lookup, LOOKUP_DOCUMENTS, type LookupKey } from './definitions';
import { CURRENT_FORMAT, STORED_FORMATS } from './storedFormat';

/** The entries under `key`, each with its record's id. Throws `unavailable` until the database is migrated. */
export async function readLookup<T extends StoredRecord, Entry extends object>(
  database: Database,
  lookup: Lookup<T, Entry>,
  key: LookupKey,
  transaction?: Transaction,
): Promise<(Entry & StoredRecord)[]> {
  const [format, document] = await Promise.all([
    findRecord(database, STORED_FORMATS, CURRENT_FORMAT.id, transaction),
    findRecord(database, LOOKUP_DOCUMENTS, getLookupDocumentId(lookup, key), transaction),
  ]);
  if (format?.version !== CURRENT_FORMAT.version) {
    const message = `The database is not in format version ${CURRENT_FORMAT.version}. Run npm run migrate.`;
    logger.error(message);
    throw new AppError('unavailable', message);
  }
  return Object.entries(document?.entries ?? {}).map(([id, entry]) => ({
    ...(entry as Entry),
    id,
  }));
}
