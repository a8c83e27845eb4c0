import type { Transaction } from 'firebase-admin/firestore';

import { type Payment, PAYMENTS } from '@/domain/payment';
import { logFailure } from '@/functions/src/core/callable';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getRecord, getReference } from '@/functions/src/core/records';
import { enqueueBroadcast, enqueueNotification } from '@/functions/src/notifications/enqueue';

import type { Payable } from './payable';
import { readPayableOfPayment } from './readPayable';

/** Asks the gateway to refund a `refunding` payment. A gateway failure is counted on the payment, not thrown. */
export async function sendRefund(
  dependencies: ServerDependencies,
  paymentId: string,
): Promise<Payment> {
  let isRefunded = true;
  try {
    await dependencies.paymentGateway.refundPayment(paymentId);
  } catch (error) {
    logFailure(`The refund of payment ${paymentId}`, error);
    isRefunded = false;
  }

  return dependencies.firestore.runTransaction(async (transaction) => {
    const payment = await getRecord(dependencies, PAYMENTS, paymentId, transaction);
    if (payment.status !== 'refunding') return payment;
    if (!isRefunded) return recordRefundFailure(transaction, dependencies, payment);
    const payable = await readPayableOfPayment(transaction, dependencies, payment);
    return recordRefund(transaction, dependencies, payment, payable);
  });
}

export function recordRefund(
  transaction: Transaction,
  dependencies: ServerDependencies,
  payment: Payment,
  payable: Payable,
): Payment {
  const refundedPayment: Payment = {
    ...payment,
    status: 'refunded',
    refundedAt: dependencies.clock.getTime(),
    refundReason: payment.refundReason ?? 'provider_refund',
    nextCheckAt: null,
  };
  transaction.set(getReference(dependencies, PAYMENTS, payment.id), refundedPayment);
  if (payable.paymentId === payment.id) payable.writeRefundStatus('refunded');
  enqueueNotification(transaction, dependencies, payment.userId, {
    complexId: payment.complexId,
    kind: 'bills',
    template: 'payments.notifications.refunded',
    params: { amount: payment.amount },
    link: {
      mode: 'resident',
      apartmentId: payment.apartmentId,
      screen: 'Receipt',
      params: { paymentId: payment.id },
    },
  });
  return refundedPayment;
}

function recordRefundFailure(
  transaction: Transaction,
  dependencies: ServerDependencies,
  payment: Payment,
): Payment {
  const { id, complexId, amount, building, number } = payment;
  const refundFailureCount = payment.refundFailureCount + 1;
  transaction.update(getReference(dependencies, PAYMENTS, id), { refundFailureCount });
  if (refundFailureCount === 1) {
    enqueueBroadcast(
      transaction,
      dependencies,
      { type: 'staff' },
      {
        complexId,
        kind: 'bills',
        template: 'payments.notifications.refundFailed',
        params: { amount, address: { building, number } },
        link: { mode: 'staff', screen: 'StaffPayments', params: { filter: 'failedRefunds' } },
      },
    );
  }
  return { ...payment, refundFailureCount };
}
