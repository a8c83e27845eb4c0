import { type Bill, countOverdueDays, isOutstanding } from './bill';
import type { Day } from './time';

export const PAYMENT_STANDINGS = ['paid', 'unpaid', 'overdue', 'unbilled'] as const;
export type PaymentStanding = (typeof PAYMENT_STANDINGS)[number];

/** One apartment's bills of one month, as the grid shows them. A bill that was paid at the bank is paid. */
export function getPaymentStanding(bills: Bill[], today: Day): PaymentStanding {
  if (bills.some((bill) => countOverdueDays(bill, today) > 0)) return 'overdue';
  if (bills.some(isOutstanding)) return 'unpaid';
  const isSettled = ({ withdrawalReason }: Bill): boolean =>
    withdrawalReason === null || withdrawalReason === 'paid_at_bank';
  return bills.some(isSettled) ? 'paid' : 'unbilled';
}
