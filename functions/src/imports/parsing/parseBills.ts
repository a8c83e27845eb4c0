import { getAccountKey } from '@/domain/apartment';
import { type BillContent, MAXIMUM_LINE_COUNT, sumLines } from '@/domain/billIssuing';
import { groupItems } from '@/domain/lists';
import type { Day, Period } from '@/domain/time';

import { checkTotalsRows } from './checkTotalsRows';
import { type BillRow, readBillRow } from './readBillRow';
import {
  collectResult,
  createRowReaders,
  type ParseResult,
  type ReadRow,
  reportConflict,
  type RowReader,
  type Table,
} from './rows';

interface ParsedBill extends Omit<BillContent, 'period' | 'dueDate'> {
  accountNumber: string;
  /** Null when the file does not say; staff then choose in the preview. */
  period: Period | null;
  dueDate: Day | null;
}

export function parseBills(table: Table): ParseResult<ParsedBill> {
  const readers = createRowReaders(table);
  checkTotalsRows(readers, table.columns);
  const rows = readers
    .filter((reader) => !reader.isTotalsRow())
    .map((reader) => ({ reader, value: readBillRow(reader, table.columns) }));
  const hasRowPerService = table.columns.some(({ role }) => role === 'service');
  const groups = groupItems(
    rows.filter(({ value }) => value.accountNumber),
    ({ value }) => `${getAccountKey(value.accountNumber ?? '')}|${value.period}|${value.category}`,
  );
  const strayErrorRows = hasRowPerService ? findStrayErrorRows(rows) : new Map<string, number>();

  const bills = groups.flatMap((group) => {
    if (hasRowPerService) checkServiceRows(group);
    else reportConflict(group, 'accountNumber', 'repeatedBill');
    const bill = mergeBillRows(group);
    // A bill that lacks one of its rows would have a wrong total, so all of its rows are left out.
    const otherRowNumber =
      group.find(({ reader }) => reader.error)?.reader.row.rowNumber ??
      strayErrorRows.get(getAccountKey(bill?.value.accountNumber ?? ''));
    if (otherRowNumber)
      for (const { reader } of group) reader.reportError(null, 'billHasError', { otherRowNumber });
    return bill ?? [];
  });
  return collectResult(readers, bills);
}

/**
 * The numbers, by account key, of rows that cannot be assigned to one bill. A row without an
 * account is counted against the account above it, as after merged cells.
 */
function findStrayErrorRows(rows: ReadRow<BillRow>[]): Map<string, number> {
  const rowNumbers = new Map<string, number>();
  let accountNumber = '';
  for (const { reader, value } of rows) {
    accountNumber = value.accountNumber ?? accountNumber;
    const lacksPeriod = !value.period && reader.findColumnIndex('period') >= 0;
    if (!value.accountNumber || !value.category || lacksPeriod)
      rowNumbers.set(getAccountKey(accountNumber), reader.row.rowNumber);
  }
  return rowNumbers;
}

function checkServiceRows(group: ReadRow<BillRow>[]): void {
  const rowsWithLines = group.filter(({ value }) => value.lines.length > 0);
  for (const equalRows of groupItems(rowsWithLines, ({ value }) => JSON.stringify(value.lines)))
    reportConflict(equalRows, 'service', 'repeatedLine');
  const rowsByDueDate = groupItems(
    group.filter(({ value }) => value.dueDate),
    ({ value }) => value.dueDate ?? '',
  );
  reportConflict(
    rowsByDueDate.flatMap((rows) => rows.slice(0, 1)),
    'dueDate',
    'conflictingDueDates',
  );
}

function mergeBillRows(group: ReadRow<BillRow>[]): ReadRow<ParsedBill> | null {
  const [firstRow] = group;
  if (!firstRow?.value.accountNumber || !firstRow.value.category) return null;
  if (group.some(({ reader }) => reader.error)) return null;
  const { accountNumber, period, category } = firstRow.value;
  const lines = group.flatMap(({ value }) => value.lines);
  const statedTotals = group.flatMap(({ value }) => value.statedTotal ?? []);
  const total = lines.length > 0 ? sumLines(lines) : statedTotals[0];
  if (total === undefined) return firstRow.reader.reportError(null, 'noAmount');
  if (lines.length > MAXIMUM_LINE_COUNT)
    return firstRow.reader.reportError(null, 'tooManyLines', { limit: MAXIMUM_LINE_COUNT });
  for (const { reader, value } of group) checkStatedTotal(reader, value.statedTotal, total);
  const dueDate = group.find(({ value }) => value.dueDate)?.value.dueDate ?? null;
  return {
    reader: firstRow.reader,
    value: { accountNumber, period, category, dueDate, total, lines },
  };
}

function checkStatedTotal(reader: RowReader, statedTotal: number | null, sum: number): void {
  if (statedTotal !== null && statedTotal !== sum)
    reader.reportError('total', 'totalMismatch', { total: statedTotal, sum });
}
