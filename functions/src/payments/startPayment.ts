import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { isPayable } from '@/domain/bill';
import { AppError, hasReason } from '@/domain/errors';
import type { Membership } from '@/domain/membership';
import { startPaymentContract } from '@/domain/operations/payments';
import { type Payment, PAYMENTS } from '@/domain/payment';
import { MINUTE_MS } from '@/domain/time';
import { assertAccess, requireMember } from '@/functions/src/core/access';
import { logFailure } from '@/functions/src/core/callable';
import { commitTransaction } from '@/functions/src/core/commit';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { defineOperation } from '@/functions/src/core/operation';
import { getRecord, getReference } from '@/functions/src/core/records';
import { getActivePartner } from '@/functions/src/shop/getActivePartner';

import type { Payable } from './payable';
import { readPayable } from './readPayable';

/** Crockford's base 32, which has no letters that are mistaken for digits. */
const REFERENCE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const FIRST_CHECK_DELAY_MS = 2 * MINUTE_MS;

export const startPayment = defineOperation(startPaymentContract, {
  access: requireMember,
  async handle(dependencies, caller, { apartmentId, subjectType, subjectId }) {
    const { paymentId, amount } = await commitTransaction(
      dependencies,
      caller,
      async (transaction) => {
        const payable = await readPayable(transaction, dependencies, subjectType, subjectId);
        const isOwner = payable.ownerId === null || payable.ownerId === caller.user.id;
        assertAccess(
          payable.apartmentId === apartmentId && isOwner,
          `allowed to pay ${subjectType} ${subjectId}`,
        );
        const payment =
          payable.status === 'processing' && payable.paymentId
            ? await getOwnAttempt(transaction, dependencies, caller.user.id, payable.paymentId)
            : await createAttempt(transaction, dependencies, caller.membership, payable);
        return { paymentId: payment.id, amount: payment.amount };
      },
    );

    // After a failure here the attempt stays: its payer continues it, or reconciliation fails it.
    try {
      const { confirmationUrl } = await dependencies.paymentGateway.createPayment(
        amount,
        paymentId,
      );
      return { paymentId, confirmationUrl };
    } catch (error) {
      logFailure(`The start of payment ${paymentId}`, error);
      throw hasReason(error, 'unavailable')
        ? new AppError('paymentServiceUnavailable', error.message)
        : error;
    }
  },
});

async function getOwnAttempt(
  transaction: Transaction,
  dependencies: ServerDependencies,
  userId: string,
  paymentId: string,
): Promise<Payment> {
  const payment = await getRecord(dependencies, PAYMENTS, paymentId, transaction);
  if (payment.userId !== userId) {
    throw new AppError('paymentInProgress', `Payment ${paymentId} of another user is pending.`);
  }
  return payment;
}

async function createAttempt(
  transaction: Transaction,
  dependencies: ServerDependencies,
  { complexId, apartmentId, accountNumber, building, number, userId }: Membership,
  payable: Payable,
): Promise<Payment> {
  if (!isPayable(payable)) {
    throw new AppError(
      payable.status === 'paid' ? 'alreadyPaid' : 'notPayable',
      `Status ${payable.status} with total ${payable.total} is not payable.`,
    );
  }
  // An unpaid order does not expire, so its partner may have been switched off since it was placed.
  const { partnerId } = payable.paymentFields;
  if (partnerId) await getActivePartner(dependencies, complexId, partnerId);

  const now = dependencies.clock.getTime();
  const reference = getReference(dependencies, PAYMENTS);
  const payment: Payment = {
    ...payable.paymentFields,
    id: reference.id,
    complexId,
    apartmentId,
    accountNumber,
    building,
    number,
    userId,
    amount: payable.total,
    status: 'created',
    reference: `PAY-${createReferenceGroup()}-${createReferenceGroup()}`,
    providerRef: null,
    createdAt: now,
    paidAt: null,
    refundedAt: null,
    refundReason: null,
    refundFailureCount: 0,
    nextCheckAt: now + FIRST_CHECK_DELAY_MS,
  };
  transaction.create(reference, payment);
  payable.writeStatus('processing', payment.id);
  return payment;
}

function createReferenceGroup(): string {
  return Array.from({ length: 4 }, () =>
    REFERENCE_ALPHABET.charAt(randomInt(REFERENCE_ALPHABET.length)),
  ).join('');
}
