import {
  type Bill,
  BILLS,
  countOverdueDays,
  isOutstanding,
  OUTSTANDING_BILL_STATUSES,
} from '@/domain/bill';
import { groupItems } from '@/domain/lists';
import { type Kopecks, sumAmounts } from '@/domain/money';
import { getDay } from '@/domain/time';
import { listRecords } from '@/functions/src/core/records';

import { createApartmentColumns, createMoneyColumn, createTextColumn } from './columns';
import { buildSheet, type SheetContent } from './createWorkbook';
import { queryComplexRecords, type ReportContext, sortByApartment } from './reportContext';

function sumTotals(bills: Bill[]): Kopecks {
  return sumAmounts(bills.map(({ total }) => total));
}

/** What each apartment owes today for the month and for the months before it. */
export async function buildDebtorsReport(context: ReportContext): Promise<SheetContent[]> {
  const { dependencies, t, complex, period, apartments } = context;
  const bills = await listRecords(
    queryComplexRecords(context, BILLS)
      .where('status', 'in', OUTSTANDING_BILL_STATUSES)
      .where('period', '<=', period)
      .orderBy('period'),
  );
  const today = getDay(dependencies.clock.getTime(), complex.timezone);
  const debts = groupItems(
    sortByApartment(context, bills.filter(isOutstanding)),
    (bill) => bill.apartmentId,
  );
  return [
    buildSheet<Bill[]>(
      t('reports.sheets.debtors'),
      [
        ...createApartmentColumns(t, ([bill]: Bill[]) => bill && apartments.get(bill.apartmentId)),
        createTextColumn(t('reports.columns.oldestPeriod'), 12, ([bill]) => bill?.period ?? null),
        {
          header: t('reports.columns.billCount'),
          width: 10,
          format: 'integer',
          getValue: (debt) => debt.length,
        },
        {
          header: t('reports.columns.overdueDays'),
          width: 10,
          format: 'integer',
          getValue: (debt) => Math.max(...debt.map((bill) => countOverdueDays(bill, today))),
        },
        createMoneyColumn(t('reports.columns.monthDebt'), (debt) =>
          sumTotals(debt.filter((bill) => bill.period === period)),
        ),
        createMoneyColumn(t('reports.columns.overdueDebt'), (debt) =>
          sumTotals(debt.filter((bill) => countOverdueDays(bill, today) > 0)),
        ),
        createMoneyColumn(t('reports.columns.totalDebt'), sumTotals),
      ],
      debts,
      t('imports.roles.total'),
    ),
  ];
}
