import { defineCollection } from './collection';
import type { Kopecks } from './money';
import { countDaysBetween, type Day, type Instant, type Period } from './time';

export const BILL_CATEGORIES = ['utilities', 'capital_repair', 'other'] as const;
export type BillCategory = (typeof BILL_CATEGORIES)[number];

export type BillStatus = 'unpaid' | 'processing' | 'paid' | 'failed' | 'withdrawn';

export const WITHDRAWAL_REASONS = ['paid_at_bank', 'carried_forward', 'issued_in_error'] as const;
export type WithdrawalReason = (typeof WITHDRAWAL_REASONS)[number];

export interface BillLine {
  service: string;
  amount: Kopecks;
}

export interface Bill {
  id: string;
  complexId: string;
  apartmentId: string;
  period: Period;
  category: BillCategory;
  lines: BillLine[];
  total: Kopecks;
  dueDate: Day;
  status: BillStatus;
  /** The attempt that locks or paid the bill. */
  paymentId: string | null;
  paidAt: Instant | null;
  withdrawalReason: WithdrawalReason | null;
  importId: string | null;
  issuedAt: Instant;
}

export const BILLS = defineCollection<Bill>('bills');

export function getBillId({
  apartmentId,
  period,
  category,
}: Pick<Bill, 'apartmentId' | 'period' | 'category'>): string {
  return `${apartmentId}_${period}_${category}`;
}

export function isPayable({ status, total }: Pick<Bill, 'status' | 'total'>): boolean {
  return (status === 'unpaid' || status === 'failed') && total > 0;
}

/** The statuses in which a bill with a positive total counts towards the amount due. */
export const OUTSTANDING_BILL_STATUSES: BillStatus[] = ['unpaid', 'failed', 'processing'];

export function isOutstanding({ status, total }: Pick<Bill, 'status' | 'total'>): boolean {
  return OUTSTANDING_BILL_STATUSES.includes(status) && total > 0;
}

/** Zero on the due date itself, and for a bill on which nothing is owed. */
export function countOverdueDays(
  bill: Pick<Bill, 'status' | 'total' | 'dueDate'>,
  today: Day,
): number {
  return isOutstanding(bill) ? Math.max(0, countDaysBetween(bill.dueDate, today)) : 0;
}
