import type { BillStatus } from '@/domain/bill';
import type { Kopecks } from '@/domain/money';
import type { Payment, RefundReason } from '@/domain/payment';

/** A bill or an order, read in a transaction, as the payment path sees it. */
export interface Payable {
  apartmentId: string;
  /** The only user who may pay. Null when any member of the apartment may. */
  ownerId: string | null;
  total: Kopecks;
  status: BillStatus;
  /** The attempt that locks or paid it. */
  paymentId: string | null;
  paymentFields: Pick<Payment, 'billId' | 'orderId' | 'partnerId' | 'subject'>;
  /** Why a charge is refunded when it arrives while `status` is `withdrawn`. */
  withdrawnRefundReason: RefundReason;
  writeStatus(status: 'processing' | 'paid' | 'failed', paymentId: string): void;
  /** Called when the payment named by `paymentId` becomes `refunding` or `refunded`. */
  writeRefundStatus(status: 'refunding' | 'refunded'): void;
}
