import type { BillCategory, BillLine } from '@/domain/bill';
import { MAXIMUM_SERVICE_LENGTH } from '@/domain/billIssuing';
import type { ImportColumn, RowErrorReason } from '@/domain/import';
import type { Kopecks } from '@/domain/money';
import type { Day, Period } from '@/domain/time';

import { getCellText } from './cells';
import { listPossibleDays, listPossiblePeriods } from './dates';
import { getServiceName } from './headerNames';
import { isTotalLabel, type RowReader } from './rows';
import { findBillCategory, parseAmountCell } from './values';

/** One row's share of a bill. A value that is absent or in error is null. */
export interface BillRow {
  accountNumber: string | null;
  period: Period | null;
  category: BillCategory | null;
  dueDate: Day | null;
  lines: BillLine[];
  /** What the row says that the bill adds up to. */
  statedTotal: Kopecks | null;
}

/** A blank cell, also in a currency format that prints it as `- ₽`. */
export function isBlankAmount(text: string): boolean {
  return /^[-–—]?( ?(₽|р\.|руб\.))?$/.test(text);
}

function readAmount(reader: RowReader, columnIndex: number): Kopecks | null {
  const cell = reader.getCell(columnIndex);
  const text = getCellText(cell);
  if (isBlankAmount(text)) return null;
  const reason = /^[-−]?\d+[.,]\d{3,}$/.test(text) ? 'ambiguousAmount' : 'invalidAmount';
  return parseAmountCell(cell) ?? reader.reportError(columnIndex, reason);
}

function readDate(
  reader: RowReader,
  field: 'period' | 'dueDate',
  listPossibleValues: (text: string) => string[],
  reason: RowErrorReason,
): string | null {
  return reader.readValue(
    field,
    (text) => {
      const [value = null, otherValue] = listPossibleValues(text);
      return otherValue ? reader.reportError(field, 'ambiguousDate') : value;
    },
    reason,
  );
}

function readServiceRow(reader: RowReader): Pick<BillRow, 'lines' | 'statedTotal'> {
  const totalIndex = reader.findColumnIndex('total');
  const amountIndex = reader.findColumnIndex('amount');
  const amount = readAmount(reader, amountIndex >= 0 ? amountIndex : totalIndex);
  const total = readAmount(reader, totalIndex);
  if (isTotalLabel(reader.getText('service'))) return { lines: [], statedTotal: amount ?? total };
  const service = amount === null ? null : reader.readIdentifier('service', MAXIMUM_SERVICE_LENGTH);
  return {
    lines: service && amount !== null ? [{ service, amount }] : [],
    // A total that repeats the row's own amount says nothing about the bill.
    statedTotal: total === amount ? null : total,
  };
}

function readChargeColumns(reader: RowReader, columns: ImportColumn[]): BillLine[] {
  return columns.flatMap(({ role, header }, index) => {
    const amount = role === 'charge' ? readAmount(reader, index) : null;
    if (amount === null) return [];
    const service = getServiceName(header);
    if (service.length > MAXIMUM_SERVICE_LENGTH)
      reader.reportError(index, 'tooLong', { limit: MAXIMUM_SERVICE_LENGTH });
    return [{ service, amount }];
  });
}

export function readBillRow(reader: RowReader, columns: ImportColumn[]): BillRow {
  const hasColumn = (field: 'period' | 'service' | 'total'): boolean =>
    reader.findColumnIndex(field) >= 0;
  const accountNumber = reader.readAccountNumber();
  const period = hasColumn('period')
    ? readDate(reader, 'period', listPossiblePeriods, 'invalidPeriod')
    : null;
  const category = reader.getText('category')
    ? reader.readValue('category', findBillCategory, 'unknownCategory')
    : 'utilities';
  const dueDate = reader.getText('dueDate')
    ? readDate(reader, 'dueDate', listPossibleDays, 'invalidDate')
    : null;
  const chargeLines = readChargeColumns(reader, columns);
  const { lines, statedTotal } = hasColumn('service')
    ? readServiceRow(reader)
    : {
        lines: [],
        statedTotal: readAmount(
          reader,
          reader.findColumnIndex(hasColumn('total') ? 'total' : 'amount'),
        ),
      };
  return {
    accountNumber,
    period,
    category,
    dueDate,
    lines: [...chargeLines, ...lines],
    statedTotal,
  };
}
