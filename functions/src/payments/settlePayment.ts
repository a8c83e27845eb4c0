import type { Transaction } from 'firebase-admin/firestore';

import type { Kopecks } from '@/domain/money';
import { ATTEMPT_TIMEOUT_MS, type Payment, PAYMENTS, type RefundReason } from '@/domain/payment';
import { DAY_MS, type Instant } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getRecord, getReference } from '@/functions/src/core/records';
import type { GatewayPaymentStatus } from '@/functions/src/gateways/paymentGateway';

import type { Payable } from './payable';
import { readPayableOfPayment } from './readPayable';
import { getRefundRequestFields } from './refundRequest';
import { recordRefund, sendRefund } from './refunds';

/** A failed attempt is checked once more after this time, in case it succeeded late and its webhook was lost. */
const LATE_SUCCESS_CHECK_DELAY_MS = DAY_MS;

type Outcome = 'failed' | 'succeeded' | 'refunded';

/**
 * The only function that marks anything paid. It asks the gateway, so its callers (the webhook, the
 * app and reconciliation) are not trusted for the outcome, and may call it in any order and number.
 */
export async function settlePayment(
  dependencies: ServerDependencies,
  payment: Payment,
): Promise<Payment> {
  const currentPayment =
    payment.status === 'refunding' || payment.status === 'refunded'
      ? payment
      : await applyGatewayStatus(dependencies, payment);
  return currentPayment.status === 'refunding'
    ? sendRefund(dependencies, currentPayment.id)
    : currentPayment;
}

async function applyGatewayStatus(
  dependencies: ServerDependencies,
  knownPayment: Payment,
): Promise<Payment> {
  // Taken before the call: `not_found` proves nothing about the time after the gateway answered.
  const askedAt = dependencies.clock.getTime();
  const report = await dependencies.paymentGateway.getPaymentStatus(knownPayment.id);
  if (!findNewOutcome(knownPayment, report, askedAt)) return knownPayment;

  return dependencies.firestore.runTransaction(async (transaction) => {
    const [payment, payable] = await Promise.all([
      getRecord(dependencies, PAYMENTS, knownPayment.id, transaction),
      readPayableOfPayment(transaction, dependencies, knownPayment),
    ]);
    const outcome = findNewOutcome(payment, report, askedAt);
    if (!outcome) return payment;

    if (outcome === 'failed' || report.status === 'not_found') {
      return recordFailure(transaction, dependencies, payment, payable);
    }
    const chargedPayment: Payment = {
      ...payment,
      amount: report.amount,
      providerRef: report.providerRef,
      paidAt: payment.paidAt ?? dependencies.clock.getTime(),
    };
    return outcome === 'refunded'
      ? recordRefund(transaction, dependencies, chargedPayment, payable)
      : recordCharge(transaction, dependencies, chargedPayment, payable);
  });
}

/** Null when `report` adds nothing to what `payment` records. */
function findNewOutcome(
  { status, createdAt }: Payment,
  report: GatewayPaymentStatus,
  askedAt: Instant,
): Outcome | null {
  switch (report.status) {
    case 'pending':
      return null;
    case 'not_found':
      return status === 'created' && askedAt - createdAt >= ATTEMPT_TIMEOUT_MS ? 'failed' : null;
    case 'failed':
      return status === 'created' ? 'failed' : null;
    case 'succeeded':
      return status === 'created' || status === 'failed' ? 'succeeded' : null;
    case 'refunded':
      return status === 'refunded' ? null : 'refunded';
  }
}

function recordFailure(
  transaction: Transaction,
  dependencies: ServerDependencies,
  payment: Payment,
  payable: Payable,
): Payment {
  const failedPayment: Payment = {
    ...payment,
    status: 'failed',
    nextCheckAt: dependencies.clock.getTime() + LATE_SUCCESS_CHECK_DELAY_MS,
  };
  transaction.set(getReference(dependencies, PAYMENTS, payment.id), failedPayment);
  if (payable.status === 'processing' && payable.paymentId === payment.id) {
    payable.writeStatus('failed', payment.id);
  }
  return failedPayment;
}

function recordCharge(
  transaction: Transaction,
  dependencies: ServerDependencies,
  payment: Payment,
  payable: Payable,
): Payment {
  const refundReason = findRefundReason(payable, payment.amount);
  const settledPayment: Payment = refundReason
    ? { ...payment, ...getRefundRequestFields(refundReason, dependencies.clock.getTime()) }
    : { ...payment, status: 'succeeded', nextCheckAt: null };
  transaction.set(getReference(dependencies, PAYMENTS, payment.id), settledPayment);
  if (!refundReason) payable.writeStatus('paid', payment.id);
  else if (payable.paymentId === payment.id) payable.writeRefundStatus('refunding');
  return settledPayment;
}

function findRefundReason(payable: Payable, chargedAmount: Kopecks): RefundReason | null {
  if (payable.status === 'withdrawn') return payable.withdrawnRefundReason;
  if (payable.status === 'paid') return 'already_paid';
  return chargedAmount === payable.total ? null : 'amount_mismatch';
}
