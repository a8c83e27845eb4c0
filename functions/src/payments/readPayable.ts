import type { Transaction } from 'firebase-admin/firestore';

import type { Payment, PaymentSubject } from '@/domain/payment';
import { readBillPayable } from '@/functions/src/bills/billPayable';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { readOrderPayable } from '@/functions/src/shop/orderPayable';

import type { Payable } from './payable';

const READERS = { bill: readBillPayable, order: readOrderPayable };

export function readPayable(
  transaction: Transaction,
  dependencies: ServerDependencies,
  subjectType: PaymentSubject['type'],
  subjectId: string,
): Promise<Payable> {
  return READERS[subjectType](transaction, dependencies, subjectId);
}

export function readPayableOfPayment(
  transaction: Transaction,
  dependencies: ServerDependencies,
  { subject, billId, orderId }: Payment,
): Promise<Payable> {
  return readPayable(transaction, dependencies, subject.type, (billId ?? orderId) as string);
}
