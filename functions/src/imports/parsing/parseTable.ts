import type { ImportKind } from '@/domain/import';

import { parseApartments } from './parseApartments';
import { parseBills } from './parseBills';
import { parseMeters } from './parseMeters';
import type { ParseResult, Table } from './rows';

const PARSERS = { apartments: parseApartments, meters: parseMeters, bills: parseBills };

/** `table.columns` must have no mapping problem. */
export function parseTable(kind: ImportKind, table: Table): ParseResult<object> {
  return PARSERS[kind](table);
}
