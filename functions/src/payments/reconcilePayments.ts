import { splitIntoChunks } from '@/domain/lists';
import { type Payment, PAYMENTS, STALE_ATTEMPT_AGE_MS } from '@/domain/payment';
import { HOUR_MS, type Instant, MINUTE_MS } from '@/domain/time';
import { logFailure } from '@/functions/src/core/callable';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getCollection, getRecord, getReference, listRecords } from '@/functions/src/core/records';

import { settlePayment } from './settlePayment';

/** With a gateway that times out on every call, one run still ends within the job's timeout. */
const PAYMENTS_PER_RUN = 500;
const CONCURRENT_CHECK_COUNT = 20;
/** Shorter than the schedule's five minutes, so that every run checks a recent payment. */
const RECENT_PAYMENT_CHECK_INTERVAL_MS = 4 * MINUTE_MS;

/** Settles the payments whose webhook never came, and retries the refunds that failed. */
export async function reconcilePayments(dependencies: ServerDependencies): Promise<void> {
  const duePayments = await listRecords(
    getCollection(dependencies, PAYMENTS)
      .where('nextCheckAt', '<=', dependencies.clock.getTime())
      .orderBy('nextCheckAt')
      .limit(PAYMENTS_PER_RUN),
  );
  for (const payments of splitIntoChunks(duePayments, CONCURRENT_CHECK_COUNT)) {
    await Promise.all(payments.map((payment) => reconcilePayment(dependencies, payment)));
  }
}

async function reconcilePayment(
  dependencies: ServerDependencies,
  duePayment: Payment,
): Promise<void> {
  const checkedPayment = await settlePayment(dependencies, duePayment).catch((error: unknown) => {
    logFailure(`The check of payment ${duePayment.id}`, error);
    return null;
  });
  if (checkedPayment && checkedPayment.nextCheckAt !== duePayment.nextCheckAt) return;

  await dependencies.firestore.runTransaction(async (transaction) => {
    const payment = await getRecord(dependencies, PAYMENTS, duePayment.id, transaction);
    if (payment.status !== duePayment.status) return;
    const isFinal = payment.status === 'failed' && checkedPayment !== null;
    transaction.update(getReference(dependencies, PAYMENTS, payment.id), {
      nextCheckAt: isFinal ? null : getNextCheckTime(payment, dependencies.clock.getTime()),
    });
  });
}

function getNextCheckTime({ createdAt }: Payment, now: Instant): Instant {
  const isRecent = now - createdAt < STALE_ATTEMPT_AGE_MS;
  return now + (isRecent ? RECENT_PAYMENT_CHECK_INTERVAL_MS : HOUR_MS);
}
