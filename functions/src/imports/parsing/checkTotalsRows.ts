import { type ImportColumn, MONEY_ROLES } from '@/domain/import';

import { getCellText } from './cells';
import { isBlankAmount } from './readBillRow';
import { isTotalLabel, type RowReader } from './rows';
import { parseAmountCell } from './values';

/**
 * Reports a totals row whose amount is neither the sum of the rows above it nor, for a subtotal,
 * the sum since the previous totals row. A column with an unreadable amount is not checked.
 */
export function checkTotalsRows(readers: RowReader[], columns: ImportColumn[]): void {
  const totalsReaders = new Set(readers.filter((reader) => reader.isTotalsRow()));
  if (totalsReaders.size === 0) return;
  const summedReaders = readers.filter(
    (reader) => totalsReaders.has(reader) || !isTotalLabel(reader.getText('service')),
  );
  const hasAmountColumn = columns.some(({ role }) => role === 'amount');

  columns.forEach(({ role }, index) => {
    // Beside an amount column, a bill's total may be repeated on each of its rows.
    if (!MONEY_ROLES.includes(role) || (role === 'total' && hasAmountColumn)) return;
    let runningSum = 0;
    let sectionSum = 0;
    for (const reader of summedReaders) {
      const cell = reader.getCell(index);
      if (isBlankAmount(getCellText(cell))) continue;
      const amount = parseAmountCell(cell);
      if (!totalsReaders.has(reader)) {
        if (amount === null) return;
        runningSum += amount;
        sectionSum += amount;
        continue;
      }
      if (amount === null) reader.reportError(index, 'invalidAmount');
      else if (amount !== runningSum && amount !== sectionSum)
        reader.reportError(index, 'totalsRowMismatch', {
          total: amount,
          sum: sectionSum || runningSum,
        });
      sectionSum = 0;
    }
  });
}
