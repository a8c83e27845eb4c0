import type { Address } from './apartment';
import type { Bill, BillCategory } from './bill';
import { defineCollection } from './collection';
import type { Kopecks } from './money';
import { DAY_MS, type Instant, MINUTE_MS, type Period } from './time';

/** `refunding` means that a refund is owed and the gateway has not confirmed it yet. */
export type PaymentStatus = 'created' | 'succeeded' | 'failed' | 'refunding' | 'refunded';

export type RefundReason =
  | 'amount_mismatch'
  | 'already_paid'
  | 'bill_withdrawn'
  | 'order_cancelled'
  | 'order_unfulfilled'
  | 'provider_refund';

/** What was paid for, as a receipt names it. */
export type PaymentSubject =
  | { type: 'bill'; period: Period; category: BillCategory }
  | { type: 'order'; orderNumber: string; sellerName: string };

/** One attempt to pay a bill or an order. It holds no name, so it outlives the payer's account. */
export interface Payment extends Address {
  id: string;
  complexId: string;
  apartmentId: string;
  accountNumber: string;
  userId: string;
  billId: string | null;
  orderId: string | null;
  /** Null for a bill and for the management company's own paid services. */
  partnerId: string | null;
  subject: PaymentSubject;
  /** Once the gateway has taken money, the amount that it took. */
  amount: Kopecks;
  status: PaymentStatus;
  /** The number on the receipt, such as `PAY-7K2M-90QD`. */
  reference: string;
  /** The gateway's own id. Null until the gateway has reported it. */
  providerRef: string | null;
  createdAt: Instant;
  /** When the charge was recorded. It stays set after a refund. */
  paidAt: Instant | null;
  refundedAt: Instant | null;
  refundReason: RefundReason | null;
  refundFailureCount: number;
  /** When reconciliation next asks the gateway. Null when nothing is left to ask. */
  nextCheckAt: Instant | null;
}

export const PAYMENTS = defineCollection<Payment>('payments');

/** Where the gateway's page sends the payer when it is finished. */
export const PAYMENT_RETURN_URL = 'kalitka://payment-return';

/** The gateway contract fails an unpaid attempt after this time. */
export const ATTEMPT_TIMEOUT_MS = 30 * MINUTE_MS;
/** An attempt that is still pending at this age is shown to staff. */
export const STALE_ATTEMPT_AGE_MS = DAY_MS;

/** The statuses in which money is still moving. */
export const OPEN_PAYMENT_STATUSES: PaymentStatus[] = ['created', 'refunding'];

export function getBillSubject({ period, category }: Bill): PaymentSubject {
  return { type: 'bill', period, category };
}
