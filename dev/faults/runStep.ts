import { randomUUID } from 'node:crypto';

import { hasReason } from '@/domain/errors';
import { withdrawBillContract } from '@/domain/operations/bills';
import type { Contract } from '@/domain/operations/contract';
import { runImportContract } from '@/domain/operations/imports';
import { startPaymentContract } from '@/domain/operations/payments';
import { changeRequestStatusContract } from '@/domain/operations/requests';
import { refundOrderContract } from '@/domain/operations/shop';
import type { User } from '@/domain/user';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { createRouter } from '@/functions/src/core/router';
import { confirmPayment } from '@/functions/src/payments/confirmPayment';
import { reconcilePayments } from '@/functions/src/payments/reconcilePayments';
import { runPendingTasks } from '@/functions/src/tasks/runTask';
import { operations } from '@/functions/src/topics';

import { CrashError, injectFault } from './injectFault';
import type { Simulation } from './simulation';
import type { Action, Step } from './steps';

const routeOperation = createRouter(operations);

/** What the server may answer to a step that makes no sense in the current state. Any other error fails the sequence. */
const EXPECTED_REFUSALS = [
  'alreadyPaid',
  'notPayable',
  'paymentInProgress',
  'paymentServiceUnavailable',
  'billLocked',
  'billAlreadyWithdrawn',
  'requestAlreadyChanged',
  'orderNotRefundable',
  'permissionDenied',
] as const;
const GATEWAY_CHANGES = {
  approve: { from: 'pending', to: 'succeeded' },
  decline: { from: 'pending', to: 'failed' },
  succeedLate: { from: 'failed', to: 'succeeded' },
  refundAtProvider: { from: 'succeeded', to: 'refunded' },
} as const;
const ORDER_STATUSES = { cancel: 'cancelled', reject: 'rejected', accept: 'accepted' } as const;

export async function runStep(simulation: Simulation, step: Step): Promise<void> {
  const dependencies = injectFault(simulation.dependencies, step.fault);
  try {
    await ('age' in step
      ? runAttemptAction(simulation, dependencies, step)
      : runServerAction(simulation, dependencies, step));
  } catch (error) {
    if (!(error instanceof CrashError) && !hasReason(error, ...EXPECTED_REFUSALS)) throw error;
  }
}

async function runAttemptAction(
  simulation: Simulation,
  dependencies: ServerDependencies,
  action: Extract<Action, { age: number }>,
): Promise<unknown> {
  const { attempts, owedWebhookIds } = simulation;
  const attempt = [...attempts.values()].at(-1 - (action.age % attempts.size));
  if (!attempt) return;
  const paymentId = attempt.id;
  if (action.type === 'suspendWebhook') return suspendWebhook(simulation, paymentId);
  if (action.type !== 'webhook') {
    const { status } = await simulation.gateway.getPaymentStatus(paymentId);
    if (status !== GATEWAY_CHANGES[action.type].from) return;
    attempts.set(paymentId, { ...attempt, status: GATEWAY_CHANGES[action.type].to });
    if (status !== 'pending') owedWebhookIds.add(paymentId);
    if (action.type === 'refundAtProvider') simulation.isRefundExpected = true;
    if (!action.sendsWebhook) return;
  }
  if ((await confirmPayment(dependencies, { paymentId })) === 200) owedWebhookIds.delete(paymentId);
}

/** Resolves once the webhook holds the gateway's answer, or has finished without asking. */
function suspendWebhook(
  { dependencies, gateway, suspendedWebhooks }: Simulation,
  paymentId: string,
): Promise<unknown> {
  return new Promise((onSuspended) => {
    const paymentGateway = { ...gateway };
    paymentGateway.getPaymentStatus = async (id) => {
      const report = await gateway.getPaymentStatus(id);
      await new Promise<void>((resume) => {
        suspendedWebhooks.push(() => {
          resume();
          return webhook;
        });
        onSuspended(null);
      });
      return report;
    };
    const webhook = confirmPayment({ ...dependencies, paymentGateway }, { paymentId }).then(
      onSuspended,
    );
  });
}

async function runServerAction(
  simulation: Simulation,
  dependencies: ServerDependencies,
  action: Exclude<Action, { age: number }>,
): Promise<unknown> {
  const { apartment, resident, housemate, staff, operator, subjectId } = simulation;
  const { complexId } = apartment;

  function callOperation<Input>(
    user: User,
    { name }: Contract<Input, unknown>,
    input: Input,
  ): Promise<unknown> {
    const call = { name, input, idempotencyKey: randomUUID() };
    return routeOperation(dependencies, { uid: user.id, authTime: 0 }, call);
  }

  /** A refusal changes nothing, while a crash may come after the commit. */
  async function allowRefund(call: Promise<unknown>): Promise<void> {
    await call.catch((error: unknown) => {
      if (!(error instanceof CrashError)) throw error;
    });
    simulation.isRefundExpected = true;
    // In place of the trigger, which meets this step's fault too.
    await runPendingTasks(dependencies);
  }

  switch (action.type) {
    case 'start':
      return callOperation(action.isHousemate ? housemate : resident, startPaymentContract, {
        apartmentId: apartment.id,
        subjectType: action.subject,
        subjectId,
      });
    case 'resumeWebhook':
      return simulation.suspendedWebhooks.shift()?.();
    case 'advanceClock':
      simulation.clock.time += action.delayMs;
      return;
    case 'reconcile':
      return reconcilePayments(dependencies);
    case 'reimport': {
      const csv = `Лицевой счет;Период;Итого\n${apartment.accountNumber};12.2026;${action.roubles},00`;
      return allowRefund(
        callOperation(staff, runImportContract, {
          complexId,
          kind: 'bills',
          file: { name: 'bills.csv', base64: Buffer.from(csv).toString('base64') },
          roles: null,
          period: '2026-12',
          dueDate: null,
          skipsErrors: true,
        }),
      );
    }
    case 'withdraw':
      return allowRefund(
        callOperation(staff, withdrawBillContract, {
          complexId,
          billId: subjectId,
          reason: 'issued_in_error',
        }),
      );
    case 'refund':
      return allowRefund(
        callOperation(operator, refundOrderContract, {
          orderId: subjectId,
          reason: 'Out of stock',
        }),
      );
    default: {
      const isAuthor = action.type === 'cancel';
      const call = callOperation(isAuthor ? resident : operator, changeRequestStatusContract, {
        requestId: subjectId,
        party: isAuthor ? 'author' : 'assignee',
        fromStatus: 'new',
        toStatus: ORDER_STATUSES[action.type],
        reason: action.type === 'reject' ? 'Out of stock' : null,
      });
      return action.type === 'accept' ? call : allowRefund(call);
    }
  }
}
