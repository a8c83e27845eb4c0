import { cleanAccountNumber, MAXIMUM_ACCOUNT_LENGTH } from '@/domain/apartment';
import type { ErrorParams } from '@/domain/errors';
import {
  getColumnName,
  type ImportColumn,
  type ImportField,
  type RowError,
  type RowErrorReason,
} from '@/domain/import';
import { groupItems } from '@/domain/lists';

import {
  type Cell,
  getCellText,
  isNumberCell,
  normalizeLabel,
  SIGNIFICANT_DIGIT_COUNT,
} from './cells';

export interface Row {
  rowNumber: number;
  cells: Cell[];
}

/** The rows below the header, without empty rows, comments and headings. */
export interface Table {
  columns: ImportColumn[];
  rows: Row[];
}

export interface ParseResult<T> {
  records: (T & { rowNumber: number })[];
  errors: RowError[];
}

const QUOTED_VALUE_LENGTH = 40;
const TOTAL_LABEL = /^(итого?|всего|общий итог|(grand |sub)?totals?)( |$)/;
/** What a spreadsheet makes of a long number when it saves a text file. */
const EXPONENT_PATTERN = /^\d([.,]\d+)?e\+\d+$/i;

/** Reads one row's cells by field. It keeps the row's first error, and a failed read returns null. */
export class RowReader {
  error: RowError | null = null;

  constructor(
    private readonly columns: ImportColumn[],
    readonly row: Row,
  ) {
    const extraText = row.cells.slice(columns.length).map(getCellText).find(Boolean);
    if (extraText)
      this.reportError(null, 'extraCells', { value: extraText.slice(0, QUOTED_VALUE_LENGTH) });
  }

  /** -1 when no column has `field`. */
  findColumnIndex(field: ImportField): number {
    return this.columns.findIndex(({ role }) => role === field);
  }

  getCell(columnIndex: number): Cell {
    return this.row.cells[columnIndex] ?? '';
  }

  getText(field: ImportField): string {
    return getCellText(this.getCell(this.findColumnIndex(field)));
  }

  /** `target` is a field, a column index or, for the whole row, null. */
  reportError(
    target: ImportField | number | null,
    reason: RowErrorReason,
    params: ErrorParams = {},
  ): null {
    const index = typeof target === 'string' ? this.findColumnIndex(target) : (target ?? -1);
    const column = this.columns[index];
    this.error ??= {
      rowNumber: this.row.rowNumber,
      column: column ? getColumnName(column) : null,
      reason,
      params: { value: getCellText(this.getCell(index)).slice(0, QUOTED_VALUE_LENGTH), ...params },
    };
    return null;
  }

  readValue<T>(
    field: ImportField,
    parseText: (text: string) => T | null,
    reason: RowErrorReason,
  ): T | null {
    const text = this.getText(field);
    return text
      ? (parseText(text) ?? this.reportError(field, reason))
      : this.reportError(field, 'emptyCell');
  }

  /** Text that identifies something, which a spreadsheet must not have turned into a date or rounded. */
  readIdentifier(
    field: ImportField,
    maximumLength: number,
    text = this.getText(field),
  ): string | null {
    const cell = this.getCell(this.findColumnIndex(field));
    const isRounded = isNumberCell(cell) && cell.value >= 10 ** SIGNIFICANT_DIGIT_COUNT;
    if (cell instanceof Date || isRounded || EXPONENT_PATTERN.test(text))
      return this.reportError(field, 'convertedBySpreadsheet');
    if (!/[\p{L}\p{N}]/u.test(text)) return this.reportError(field, 'emptyCell');
    return text.length > maximumLength
      ? this.reportError(field, 'tooLong', { limit: maximumLength })
      : text;
  }

  readAccountNumber(): string | null {
    const text = cleanAccountNumber(this.getText('accountNumber'));
    return this.readIdentifier('accountNumber', MAXIMUM_ACCOUNT_LENGTH, text);
  }

  /** A row that is labelled "Total" where an account would be, or that has the label and no account. */
  isTotalsRow(): boolean {
    const accountText = this.getText('accountNumber');
    if (isTotalLabel(accountText)) return true;
    return !accountText && this.row.cells.some((cell) => isTotalLabel(getCellText(cell)));
  }
}

export function isTotalLabel(text: string): boolean {
  return TOTAL_LABEL.test(normalizeLabel(text));
}

/** Leaves out a row that has nothing to import, such as one with only a row number. */
export function createRowReaders({ columns, rows }: Table): RowReader[] {
  const hasValue = (cell: Cell, index: number): boolean =>
    columns[index]?.role !== 'ignored' && getCellText(cell) !== '';
  return rows.filter(({ cells }) => cells.some(hasValue)).map((row) => new RowReader(columns, row));
}

export interface ReadRow<T> {
  reader: RowReader;
  value: T;
}

/** Reports every row of `group`, each with the number of another one. */
export function reportConflict(
  group: ReadRow<unknown>[],
  field: ImportField,
  reason: RowErrorReason,
): void {
  group.forEach(({ reader }, index) => {
    const otherRow = group[index === 0 ? 1 : 0];
    if (otherRow)
      reader.reportError(field, reason, { otherRowNumber: otherRow.reader.row.rowNumber });
  });
}

/** Of rows with one key, keeps the first when all have one value, and reports all when they differ. */
export function mergeRepeatedRows<T>(
  rows: ReadRow<T>[],
  getKey: (value: T) => string,
  getComparedValue: (value: T) => string | number,
  conflict: { field: ImportField; reason: RowErrorReason },
): ReadRow<T>[] {
  return groupItems(rows, ({ value }) => getKey(value)).flatMap((group) => {
    if (new Set(group.map(({ value }) => getComparedValue(value))).size === 1)
      return group.slice(0, 1);
    reportConflict(group, conflict.field, conflict.reason);
    return group;
  });
}

export function collectResult<T>(readers: RowReader[], rows: ReadRow<T>[]): ParseResult<T> {
  return {
    records: rows
      .filter(({ reader }) => !reader.error)
      .map(({ reader, value }) => ({ rowNumber: reader.row.rowNumber, ...value })),
    errors: readers.flatMap(({ error }) => error ?? []),
  };
}
