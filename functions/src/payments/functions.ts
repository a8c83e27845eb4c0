import { onRequest } from 'firebase-functions/v2/https';

import type { ServerDependencies } from '@/functions/src/core/dependencies';

import { confirmPayment } from './confirmPayment';

export function createPaymentFunctions(
  getDependencies: () => ServerDependencies,
): Record<string, unknown> {
  return {
    confirmPayment: onRequest({ invoker: 'public' }, async (request, response) => {
      response.sendStatus(await confirmPayment(getDependencies(), request.body));
    }),
  };
}
