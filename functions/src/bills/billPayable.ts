import type { Transaction } from 'firebase-admin/firestore';

import { BILLS } from '@/domain/bill';
import { getBillSubject } from '@/domain/payment';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getRecord, getReference } from '@/functions/src/core/records';
import type { Payable } from '@/functions/src/payments/payable';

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
