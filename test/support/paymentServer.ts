import type { FakePaymentGateway } from '@/dev/fakes/paymentGateway';
import { AppError } from '@/domain/errors';
import type { PaymentGateway } from '@/functions/src/gateways/paymentGateway';
import { confirmPayment } from '@/functions/src/payments/confirmPayment';

import type { TestServer } from './server';

/** The payer approves or declines on the gateway's page. No webhook is sent. */
export function decidePayment(
  server: TestServer,
  paymentId: string,
  status: 'succeeded' | 'failed',
): Promise<void> {
  const gateway = server.dependencies.paymentGateway as FakePaymentGateway;
  return gateway.decidePayment(paymentId, status);
}

/** `decidePayment`, then the gateway's webhook. */
export async function completePayment(
  server: TestServer,
  paymentId: string,
  status: 'succeeded' | 'failed' = 'succeeded',
): Promise<void> {
  await decidePayment(server, paymentId, status);
  await confirmPayment(server.dependencies, { paymentId });
}

/** Makes one gateway method fail as the HTTPS client does on a timeout. Returns the function that restores it. */
export function failGatewayMethod(server: TestServer, method: keyof PaymentGateway): () => void {
  const spy = jest
    .spyOn(server.dependencies.paymentGateway, method)
    .mockRejectedValue(new AppError('unavailable', `${method} timed out.`));
  return () => spy.mockRestore();
}
