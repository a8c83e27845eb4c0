import type { Transaction } from 'firebase-admin/firestore';

import { BILLS, type BillStatus } from '@/domain/bill';
import type { Kopecks } from '@/domain/money';
import { getBillSubject, type Payment, type RefundReason } from '@/domain/payment';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getRecord, getReference } from '@/functions/src/core/records';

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

export async function readBillPayable(
  transaction: Transaction,
  dependencies: ServerDependencies,
  billId: string,
): Promise<Payable> {
  const bill = await getRecord(dependencies, BILLS, billId, transaction);
  const reference = getReference(dependencies, BILLS, billId);
  return {
    apartmentId: bill.apartmentId,
    ownerId: null,
    total: bill.total,
    status: bill.status,
    paymentId: bill.paymentId,
    paymentFields: { billId, orderId: null, partnerId: null, subject: getBillSubject(bill) },
    withdrawnRefundReason: 'bill_withdrawn',
    writeStatus(status, paymentId) {
      transaction.update(reference, {
        status,
        paymentId: status === 'failed' ? null : paymentId,
        paidAt: status === 'paid' ? dependencies.clock.getTime() : null,
      });
    },
    writeRefundStatus() {
      if (bill.status === 'withdrawn') return;
      transaction.update(reference, { status: 'unpaid', paymentId: null, paidAt: null });
    },
  };
}
