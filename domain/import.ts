import type { en } from '@/locales/en';

import { defineCollection } from './collection';
import type { ErrorParams } from './errors';
import type { Kopecks } from './money';
import type { Instant, Period } from './time';

export const IMPORT_KINDS = ['apartments', 'meters', 'bills'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const MEGABYTE = 2 ** 20;
export const MAXIMUM_FILE_BYTES = 10 * MEGABYTE;
export const MAXIMUM_UNPACKED_BYTES = 64 * MEGABYTE;
export const MAXIMUM_ROW_COUNT = 100_000;
export const MAXIMUM_COLUMN_COUNT = 200;

/** What a column can hold. A `charge` column holds the amounts of the service that its header names. */
export const IMPORT_FIELDS = {
  apartments: ['building', 'number', 'accountNumber'],
  meters: [
    'accountNumber',
    'kind',
    'serial',
    'reading',
    'nightReading',
    'extraReading',
    'tariffCount',
  ],
  bills: ['accountNumber', 'period', 'category', 'dueDate', 'charge', 'service', 'amount', 'total'],
} as const;
export type ImportField = (typeof IMPORT_FIELDS)[ImportKind][number];

/** `unknown` is a column of numbers that may be a charge. It blocks the import until staff decide. */
export type ColumnRole = ImportField | 'ignored' | 'unknown';

export interface ImportColumn {
  /** As a spreadsheet shows it: A, B, … */
  letter: string;
  /** Empty in a file without a header row. */
  header: string;
  /** The column's first value. */
  sample: string;
  role: ColumnRole;
}

export type MappingProblem =
  | { reason: 'noHeader' }
  | { reason: 'missingField' | 'repeatedField'; field: ImportField }
  | { reason: 'unknownColumn' | 'unnamedCharge'; column: string };

const REQUIRED_FIELDS: Record<ImportKind, ImportField[]> = {
  apartments: ['building', 'number', 'accountNumber'],
  meters: ['accountNumber', 'kind', 'serial', 'reading'],
  bills: ['accountNumber'],
};
const REPEATABLE_FIELDS: ImportField[] = ['charge', 'extraReading'];
export const MONEY_ROLES: ColumnRole[] = ['charge', 'amount', 'total'];

export function getColumnName({ header, letter }: ImportColumn): string {
  return header || letter;
}

/** Why a file cannot be read with these columns, or null. */
export function findMappingProblem(
  kind: ImportKind,
  columns: ImportColumn[],
): MappingProblem | null {
  if (columns.every(({ header, role }) => !header && role === 'ignored'))
    return { reason: 'noHeader' };
  const countColumns = (field: ImportField): number =>
    columns.filter(({ role }) => role === field).length;

  const missingField = REQUIRED_FIELDS[kind].find((field) => countColumns(field) === 0);
  if (missingField) return { reason: 'missingField', field: missingField };
  const repeatedField = IMPORT_FIELDS[kind].find(
    (field) => countColumns(field) > 1 && !REPEATABLE_FIELDS.includes(field),
  );
  if (repeatedField) return { reason: 'repeatedField', field: repeatedField };
  const unknownColumn = columns.find(({ role }) => role === 'unknown');
  if (unknownColumn) return { reason: 'unknownColumn', column: getColumnName(unknownColumn) };
  const unnamedCharge = columns.find(({ header, role }) => role === 'charge' && !header);
  if (unnamedCharge) return { reason: 'unnamedCharge', column: unnamedCharge.letter };

  if (kind !== 'bills') return null;
  if (!columns.some(({ role }) => MONEY_ROLES.includes(role)))
    return { reason: 'missingField', field: 'total' };
  if (countColumns('service') > 0 && countColumns('amount') + countColumns('total') === 0)
    return { reason: 'missingField', field: 'amount' };
  return null;
}

export type RowErrorReason = keyof typeof en.imports.rowErrors;

export interface RowError {
  /** As a spreadsheet shows it. */
  rowNumber: number;
  /** The header, or the letter of a column without one. Null when the whole row is at fault. */
  column: string | null;
  reason: RowErrorReason;
  params: ErrorParams;
}

/** `locked` is a paid or processing bill. Only `created` and `changed` records are written. */
export const IMPORT_OUTCOMES = ['created', 'changed', 'unchanged', 'locked', 'withdrawn'] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];
export type OutcomeCounts = Record<ImportOutcome, number>;

/** One file's run. The same file with the same options has the same id, so a second run resumes it. */
export interface ImportRun {
  id: string;
  complexId: string;
  kind: ImportKind;
  fileName: string;
  status: 'running' | 'finished' | 'withdrawn';
  /** The records that this file wrote or will write, and how many of them are stored. */
  recordCount: number;
  storedCount: number;
  /** The sum of those records, and their newest period. Zero and null unless they are bills. */
  total: Kopecks;
  period: Period | null;
  startedAt: Instant;
}

export const IMPORTS = defineCollection<ImportRun>('imports');
