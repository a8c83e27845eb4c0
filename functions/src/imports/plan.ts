import type { WriteBatch } from 'firebase-admin/firestore';

import { type Apartment, getAccountKey } from '@/domain/apartment';
import type { Bill } from '@/domain/bill';
import type { Complex } from '@/domain/complex';
import type { ErrorParams } from '@/domain/errors';
import {
  getColumnName,
  IMPORT_OUTCOMES,
  type ImportColumn,
  type ImportOutcome,
  type OutcomeCounts,
  type RowError,
  type RowErrorReason,
} from '@/domain/import';
import type { ImportInput } from '@/domain/operations/imports';
import type { User } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';

import type { Table } from './parsing/rows';

export interface ImportContext {
  dependencies: ServerDependencies;
  user: User;
  complex: Complex;
  input: ImportInput;
  importId: string;
  table: Table;
}

interface SourceRow {
  rowNumber: number;
  accountNumber: string;
}

export interface PlannedRecord extends SourceRow {
  apartmentId: string;
  outcome: ImportOutcome;
  /** Set when a stored record is changed, or kept in spite of the file. */
  difference?: { storedText: string; fileText: string };
  /** The bill as the file has it. Its `importId` is that of the run that wrote or will write it. */
  bill?: Bill;
  /** Set for `created` and `changed`. The batch fails if the record has changed since it was read. */
  write?: { documentCount: number; addToBatch(batch: WriteBatch): void };
}

/** What a file does to the records as they are now. */
export interface ImportPlan {
  records: PlannedRecord[];
  errors: RowError[];
}

export function countOutcomes(records: PlannedRecord[]): OutcomeCounts {
  const counts = Object.fromEntries(
    IMPORT_OUTCOMES.map((outcome) => [outcome, 0]),
  ) as OutcomeCounts;
  for (const { outcome } of records) counts[outcome] += 1;
  return counts;
}

export function createAccountError(
  columns: ImportColumn[],
  { rowNumber, accountNumber }: SourceRow,
  reason: RowErrorReason,
  params: ErrorParams = {},
): RowError {
  const column = columns.find(({ role }) => role === 'accountNumber');
  return {
    rowNumber,
    column: column ? getColumnName(column) : null,
    reason,
    params: { value: accountNumber, ...params },
  };
}

export function stripLeadingZeros(accountKey: string): string {
  return accountKey.replace(/^0+/, '');
}

/** Pairs each row with the apartment of its account. A row with an unknown account becomes an error. */
export function matchAccounts<T extends SourceRow>(
  rows: T[],
  apartments: Apartment[],
  columns: ImportColumn[],
): { matches: { row: T; apartment: Apartment }[]; errors: RowError[] } {
  const byAccount = new Map(apartments.map((apartment) => [apartment.accountKey, apartment]));
  const byStrippedAccount = new Map(
    apartments.map((apartment) => [stripLeadingZeros(apartment.accountKey), apartment]),
  );
  const errors: RowError[] = [];
  const matches = rows.flatMap((row) => {
    const accountKey = getAccountKey(row.accountNumber);
    const apartment = byAccount.get(accountKey);
    if (apartment) return [{ row, apartment }];
    const knownAccount = byStrippedAccount.get(stripLeadingZeros(accountKey))?.accountNumber;
    errors.push(
      knownAccount
        ? createAccountError(columns, row, 'accountZerosDiffer', { knownAccount })
        : createAccountError(columns, row, 'unknownAccount'),
    );
    return [];
  });
  return { matches, errors };
}
