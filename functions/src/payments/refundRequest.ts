import type { Payment, RefundReason } from '@/domain/payment';
import type { Instant } from '@/domain/time';

/** Commit these with the change that causes the refund. Reconciliation then repeats `sendRefund` until it succeeds. */
export function getRefundRequestFields(
  refundReason: RefundReason,
  now: Instant,
): Pick<Payment, 'status' | 'refundReason' | 'nextCheckAt'> {
  return { status: 'refunding', refundReason, nextCheckAt: now };
}
