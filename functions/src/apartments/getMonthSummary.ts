import { AggregateField, type Query } from 'firebase-admin/firestore';

import { type Bill, OUTSTANDING_BILL_STATUSES } from '@/domain/bill';
import type { Kopecks } from '@/domain/money';
import { getMonthSummaryContract } from '@/domain/operations/apartments';
import { requireStaff } from '@/functions/src/core/access';
import { defineOperation } from '@/functions/src/core/operation';

import { selectMonthBills } from './monthBills';

/** A credit is not set against other apartments' debts, so only positive totals count. */
async function sumTotals(bills: Query<Bill>): Promise<Kopecks> {
  const snapshot = await bills
    .where('total', '>', 0)
    .aggregate({ sum: AggregateField.sum('total') })
    .get();
  return snapshot.data().sum;
}

export const getMonthSummary = defineOperation(getMonthSummaryContract, {
  access: requireStaff,
  async handle(dependencies, _caller, input) {
    const { period, bills } = await selectMonthBills(dependencies, input);
    const [paidInApp, paidAtBank, outstanding] = await Promise.all([
      sumTotals(bills.where('status', '==', 'paid')),
      sumTotals(bills.where('withdrawalReason', '==', 'paid_at_bank')),
      sumTotals(bills.where('status', 'in', OUTSTANDING_BILL_STATUSES)),
    ]);
    return { period, collected: paidInApp + paidAtBank, outstanding };
  },
});
