import type { Firestore } from 'firebase-admin/firestore';

import type { Clock } from '@/domain/time';
import type { PaymentGateway } from '@/functions/src/gateways/paymentGateway';

export function createFakePaymentGateway(
  firestore: Firestore,
  clock: Clock,
  functionsUrl: string,
): PaymentGateway {
  void [firestore, clock, functionsUrl];
  return {} as PaymentGateway;
}
