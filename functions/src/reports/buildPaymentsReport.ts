import { type Kopecks, sumAmounts } from '@/domain/money';
import { PARTNERS } from '@/domain/partner';
import { type Payment, PAYMENTS } from '@/domain/payment';
import { listRecords } from '@/functions/src/core/records';
import { describeSubject } from '@/locales/paymentSubject';

import {
  createApartmentColumns,
  createMoneyColumn,
  createTextColumn,
  createTimeColumn,
} from './columns';
import { buildSheet, type SheetContent } from './createWorkbook';
import { listMonthRecords, queryComplexRecords, type ReportContext } from './reportContext';

/** Bills, the company's own paid services, or a partner's id. */
function getPayeeKey({ subject, partnerId }: Payment): string {
  return partnerId ?? subject.type;
}

function sumPayments(payments: Payment[], payeeKey: string): Kopecks {
  return sumAmounts(
    payments.filter((payment) => getPayeeKey(payment) === payeeKey).map(({ amount }) => amount),
  );
}

/** A payment is in the month in which it was taken, and its refund in the month in which it was returned. */
export async function buildPaymentsReport(context: ReportContext): Promise<SheetContent[]> {
  const { t, complex } = context;
  const [payments, refunds, partners] = await Promise.all([
    listMonthRecords(context, PAYMENTS, 'paidAt'),
    listMonthRecords(context, PAYMENTS, 'refundedAt'),
    listRecords(queryComplexRecords(context, PARTNERS)),
  ]);
  const payeeNames = new Map<string, string>([
    ['bill', t('reports.payees.bills')],
    ['order', t('reports.payees.paidServices')],
    ...partners.map(({ id, name }) => [id, name] as const),
  ]);
  const getPayeeName = (payeeKey: string): string => payeeNames.get(payeeKey) ?? payeeKey;

  const buildPaymentSheet = (
    name: string,
    rows: Payment[],
    timeField: 'paidAt' | 'refundedAt',
  ): SheetContent =>
    buildSheet<Payment>(
      name,
      [
        createTimeColumn(
          t('reports.columns.date'),
          complex.timezone,
          (payment) => payment[timeField],
        ),
        createTextColumn(t('payments.receipt.reference'), 18, ({ reference }) => reference),
        ...createApartmentColumns(t, (payment: Payment) => payment),
        createTextColumn(t('payments.receipt.subject'), 36, ({ subject }) =>
          describeSubject(subject, t),
        ),
        createTextColumn(t('payments.receipt.payee'), 28, (payment) =>
          getPayeeName(getPayeeKey(payment)),
        ),
        createMoneyColumn(t('imports.roles.amount'), ({ amount }) => amount),
        createTextColumn(t('reports.columns.status'), 16, ({ status }) =>
          t(`payments.paymentStatuses.${status}`),
        ),
        createTextColumn(t('payments.receipt.providerRef'), 30, ({ providerRef }) => providerRef),
      ],
      rows,
      t('imports.roles.total'),
    );

  const totalsSheet = buildSheet<string>(
    t('reports.sheets.totals'),
    [
      createTextColumn(t('payments.receipt.payee'), 32, getPayeeName),
      createMoneyColumn(t('reports.columns.received'), (key) => sumPayments(payments, key)),
      createMoneyColumn(t('reports.columns.refunded'), (key) => sumPayments(refunds, key)),
      createMoneyColumn(
        t('reports.columns.net'),
        (key) => sumPayments(payments, key) - sumPayments(refunds, key),
      ),
    ],
    [...new Set(['bill', ...[...payments, ...refunds].map(getPayeeKey)])],
    t('imports.roles.total'),
  );
  return [
    buildPaymentSheet(t('reports.sheets.payments'), payments, 'paidAt'),
    buildPaymentSheet(t('reports.sheets.refunds'), refunds, 'refundedAt'),
    totalsSheet,
  ];
}
