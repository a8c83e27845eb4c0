import { PAYMENTS } from '@/domain/payment';
import { idSchema } from '@/domain/schemas';
import { logFailure } from '@/functions/src/core/callable';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findRecord } from '@/functions/src/core/records';

import { settlePayment } from './settlePayment';

/**
 * Handles the gateway's webhook and returns the HTTP status. Only `body.paymentId` is read, so the
 * request needs no signature. Status 500 asks the gateway to send it again.
 */
export async function confirmPayment(
  dependencies: ServerDependencies,
  body: { paymentId?: unknown } | undefined,
): Promise<200 | 400 | 500> {
  const { value: paymentId, error } = idSchema.required().validate(body?.paymentId);
  if (error) return 400;
  try {
    const payment = await findRecord(dependencies, PAYMENTS, paymentId);
    if (payment) await settlePayment(dependencies, payment);
    return 200;
  } catch (failure) {
    logFailure(`The confirmation of payment ${paymentId}`, failure);
    return 500;
  }
}
