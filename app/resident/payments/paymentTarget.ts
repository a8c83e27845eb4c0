import type { Bill } from '@/domain/bill';
import type { Kopecks } from '@/domain/money';
import { getOrderSubject, type Order } from '@/domain/order';
import { getBillSubject, type PaymentSubject } from '@/domain/payment';

/** A bill or an order, as the payment sheet offers it. */
export interface PaymentTarget {
  id: string;
  subject: PaymentSubject;
  total: Kopecks;
  /** The attempt that locks it, if any. */
  pendingPaymentId: string | null;
}

export function getBillTarget(bill: Bill): PaymentTarget {
  return {
    id: bill.id,
    subject: getBillSubject(bill),
    total: bill.total,
    pendingPaymentId: bill.status === 'processing' ? bill.paymentId : null,
  };
}

export function getOrderTarget(order: Order): PaymentTarget {
  return {
    id: order.id,
    subject: getOrderSubject(order),
    total: order.total,
    pendingPaymentId: order.paymentStatus === 'processing' ? order.paymentId : null,
  };
}
