import assert from 'node:assert/strict';

import fc from 'fast-check';
import type { App } from 'firebase-admin/app';

import { BILLS } from '@/domain/bill';
import type { Kopecks } from '@/domain/money';
import { ORDERS } from '@/domain/order';
import { OPEN_PAYMENT_STATUSES, type Payment, PAYMENTS } from '@/domain/payment';
import { REQUESTS } from '@/domain/request';
import { DAY_MS } from '@/domain/time';
import { getRecord } from '@/functions/src/core/records';
import { confirmPayment } from '@/functions/src/payments/confirmPayment';
import { reconcilePayments } from '@/functions/src/payments/reconcilePayments';
import { runPendingTasks } from '@/functions/src/tasks/runTask';

import { runStep } from './runStep';
import { createSimulation, type Simulation } from './simulation';
import { sequences } from './steps';

/** How often each thing occurred: sequences, steps, faults, and payments by their final state. */
export type Counts = Record<string, number>;

export function addCount(counts: Counts, name: string, count = 1): void {
  counts[name] = (counts[name] ?? 0) + count;
}

/** Runs random sequences in `app`'s project, which it empties. A failure throws with the seed and the shortest sequence. */
export async function checkSequences(
  app: App,
  seed: number,
  sequenceCount: number,
): Promise<Counts> {
  const counts: Counts = {};
  await fc.assert(
    fc.asyncProperty(sequences, async ({ subject, steps }) => {
      const simulation = await createSimulation(app, subject);
      for (const step of steps) await runStep(simulation, step);
      await recoverFromFaults(simulation);
      const payments = await simulation.database.listRecords(PAYMENTS);
      await assertInvariants(simulation, payments);

      addCount(counts, 'sequences');
      addCount(counts, 'steps', steps.length);
      for (const { fault } of steps)
        if (fault.type !== 'none') addCount(counts, `fault: ${fault.type}`);
      for (const { status, refundReason } of payments)
        addCount(counts, `payment: ${refundReason ?? status}`);
    }),
    { seed, numRuns: sequenceCount, unbiased: true },
  );
  return counts;
}

/** The faults end: delayed and owed webhooks arrive, and the jobs run a day later. */
async function recoverFromFaults({
  dependencies,
  clock,
  suspendedWebhooks,
  owedWebhookIds,
}: Simulation): Promise<void> {
  for (const resumeWebhook of suspendedWebhooks) await resumeWebhook();
  for (const paymentId of owedWebhookIds) await confirmPayment(dependencies, { paymentId });
  clock.time += DAY_MS;
  await reconcilePayments(dependencies);
  await runPendingTasks(dependencies);
}

interface SubjectState {
  status: string;
  total: Kopecks;
  paymentId: string | null;
}

async function readSubject({
  dependencies,
  subject,
  subjectId,
}: Simulation): Promise<SubjectState> {
  if (subject === 'bill') return getRecord(dependencies, BILLS, subjectId);
  const [order, request] = await Promise.all([
    getRecord(dependencies, ORDERS, subjectId),
    getRecord(dependencies, REQUESTS, subjectId),
  ]);
  const { status, paymentStatus, isPaid } = order;
  assert.deepEqual(
    [request.status, request.orderSummary?.paymentStatus, request.isPaid],
    [status, paymentStatus, isPaid],
    'The request differs from its order.',
  );
  // No step finishes an order, so `done` means that it was closed as unfulfilled.
  assert(
    paymentStatus !== 'paid' || status === 'new' || status === 'accepted',
    `A ${status} order is still paid.`,
  );
  return { ...order, status: paymentStatus };
}

async function assertInvariants(simulation: Simulation, payments: Payment[]): Promise<void> {
  const { status, total, paymentId } = await readSubject(simulation);
  const attempts = [...simulation.attempts.values()];
  const listAmounts = (
    records: { id: string; status: string; amount: Kopecks }[],
    listedStatus: string,
  ): string[] =>
    records
      .filter((record) => record.status === listedStatus)
      .map(({ id, amount }) => `${id}: ${amount}`)
      .sort();

  const keptCharges = listAmounts(attempts, 'succeeded');
  const refunds = listAmounts(attempts, 'refunded');
  assert.deepEqual(
    listAmounts(payments, 'succeeded'),
    keptCharges,
    'The succeeded payments differ from the charges that the gateway kept.',
  );
  assert.deepEqual(
    listAmounts(payments, 'refunded'),
    refunds,
    "The refunded payments differ from the gateway's refunds.",
  );
  assert.deepEqual(
    keptCharges,
    status === 'paid' ? [`${paymentId}: ${total}`] : [],
    `Status ${status} does not match the charges that the gateway kept.`,
  );
  assert(
    status !== 'processing' && status !== 'refunding',
    `Status ${status} remains after reconciliation.`,
  );
  assert(
    !payments.some((payment) => OPEN_PAYMENT_STATUSES.includes(payment.status)),
    'A payment is still open.',
  );
  assert(
    refunds.length === 0 || status === 'paid' || simulation.isRefundExpected,
    'Every charge was refunded although the amount was still owed.',
  );
}
