import type { Firestore } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { ATTEMPT_TIMEOUT_MS } from '@/domain/payment';
import type { Clock } from '@/domain/time';
import { isAlreadyExistsError } from '@/functions/src/core/firestoreErrors';
import { findRecord, getReference } from '@/functions/src/core/records';
import type { PaymentGateway } from '@/functions/src/gateways/paymentGateway';

import { GATEWAY_ATTEMPTS, type GatewayAttempt } from './gatewayAttempt';

interface AttemptStore {
  findAttempt(paymentId: string): Promise<GatewayAttempt | null>;
  /** Does nothing when an attempt with this id exists. */
  addAttempt(attempt: GatewayAttempt): Promise<unknown>;
  replaceAttempt(attempt: GatewayAttempt): Promise<unknown>;
}

export interface FakePaymentGateway extends PaymentGateway {
  /** What the payer does on the payment page. It has no effect on an attempt that is no longer pending. */
  decidePayment(paymentId: string, status: 'succeeded' | 'failed'): Promise<void>;
}

/** Keeps its attempts in Firestore, because emulated functions run in separate processes. */
export function createFakePaymentGateway(
  firestore: Firestore,
  clock: Clock,
  functionsUrl: string,
): FakePaymentGateway {
  const store: AttemptStore = {
    findAttempt: (paymentId) => findRecord({ firestore }, GATEWAY_ATTEMPTS, paymentId),
    addAttempt: (attempt) =>
      getReference({ firestore }, GATEWAY_ATTEMPTS, attempt.id)
        .create(attempt)
        .catch((error: unknown) => {
          if (!isAlreadyExistsError(error)) throw error;
        }),
    replaceAttempt: (attempt) =>
      getReference({ firestore }, GATEWAY_ATTEMPTS, attempt.id).set(attempt),
  };
  return createGateway(store, clock, functionsUrl);
}

/** The same gateway for one process, with its attempts in `attempts`. */
export function createPaymentGatewayOnStore(
  attempts: Map<string, GatewayAttempt>,
  clock: Clock,
  functionsUrl: string,
): FakePaymentGateway {
  const store: AttemptStore = {
    findAttempt: async (paymentId) => attempts.get(paymentId) ?? null,
    addAttempt: async (attempt) => attempts.has(attempt.id) || attempts.set(attempt.id, attempt),
    replaceAttempt: async (attempt) => attempts.set(attempt.id, attempt),
  };
  return createGateway(store, clock, functionsUrl);
}

function createGateway(
  store: AttemptStore,
  clock: Clock,
  functionsUrl: string,
): FakePaymentGateway {
  async function findAttempt(paymentId: string): Promise<GatewayAttempt | null> {
    const attempt = await store.findAttempt(paymentId);
    if (!attempt) return null;
    const isExpired = clock.getTime() - attempt.createdAt >= ATTEMPT_TIMEOUT_MS;
    return attempt.status === 'pending' && isExpired ? { ...attempt, status: 'failed' } : attempt;
  }

  return {
    async createPayment(amount, paymentId) {
      await store.addAttempt({
        id: paymentId,
        amount,
        status: 'pending',
        createdAt: clock.getTime(),
      });
      return {
        providerRef: getProviderRef(paymentId),
        confirmationUrl: `${functionsUrl}/paymentPage?paymentId=${paymentId}`,
      };
    },
    async getPaymentStatus(paymentId) {
      const attempt = await findAttempt(paymentId);
      return attempt
        ? { status: attempt.status, amount: attempt.amount, providerRef: getProviderRef(paymentId) }
        : { status: 'not_found' };
    },
    async refundPayment(paymentId) {
      const attempt = await findAttempt(paymentId);
      if (attempt?.status !== 'succeeded' && attempt?.status !== 'refunded') {
        throw new AppError('unavailable', `Payment ${paymentId} has no charge to refund.`);
      }
      await store.replaceAttempt({ ...attempt, status: 'refunded' });
    },
    async decidePayment(paymentId, status) {
      const attempt = await findAttempt(paymentId);
      if (attempt?.status === 'pending') await store.replaceAttempt({ ...attempt, status });
    },
  };
}

function getProviderRef(paymentId: string): string {
  return `fake-${paymentId}`;
}
