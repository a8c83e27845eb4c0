import type { Firestore } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import { ATTEMPT_TIMEOUT_MS } from '@/domain/payment';
import type { Clock } from '@/domain/time';
import { findRecord, getReference } from '@/functions/src/core/records';
import type { PaymentGateway } from '@/functions/src/gateways/paymentGateway';

import { GATEWAY_ATTEMPTS, type GatewayAttempt } from './gatewayAttempt';

export interface AttemptStore {
  get(paymentId: string): Promise<GatewayAttempt | null> | GatewayAttempt | undefined;
  set(paymentId: string, attempt: GatewayAttempt): unknown;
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
    get: (paymentId) => findRecord({ firestore }, GATEWAY_ATTEMPTS, paymentId),
    set: (paymentId, attempt) =>
      getReference({ firestore }, GATEWAY_ATTEMPTS, paymentId).set(attempt),
  };
  return createPaymentGatewayOnStore(store, clock, functionsUrl);
}

export function createPaymentGatewayOnStore(
  store: AttemptStore,
  clock: Clock,
  functionsUrl: string,
): FakePaymentGateway {
  async function findAttempt(paymentId: string): Promise<GatewayAttempt | null> {
    const attempt = await store.get(paymentId);
    if (!attempt) return null;
    const isExpired = clock.getTime() - attempt.createdAt >= ATTEMPT_TIMEOUT_MS;
    return attempt.status === 'pending' && isExpired ? { ...attempt, status: 'failed' } : attempt;
  }

  return {
    async createPayment(amount, paymentId) {
      if (!(await store.get(paymentId))) {
        const createdAt = clock.getTime();
        await store.set(paymentId, { id: paymentId, amount, status: 'pending', createdAt });
      }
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
      await store.set(paymentId, { ...attempt, status: 'refunded' });
    },
    async decidePayment(paymentId, status) {
      const attempt = await findAttempt(paymentId);
      if (attempt?.status === 'pending') await store.set(paymentId, { ...attempt, status });
    },
  };
}

function getProviderRef(paymentId: string): string {
  return `fake-${paymentId}`;
}
