import { createHash } from 'node:crypto';

const ID_LENGTH = 20;

/** A document id that is the same for the same `parts`, so that two calls cannot both create the record. */
export function createStableId(...parts: string[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, ID_LENGTH);
}
