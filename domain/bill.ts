import { defineCollection } from './collection';
import type { Kopecks } from './money';
import type { Day, Instant, Period } from './time';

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
