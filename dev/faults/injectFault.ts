import type { Firestore } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import type { ServerDependencies } from '@/functions/src/core/dependencies';

import type { Fault } from './steps';

export class CrashError extends Error {}

/** `dependencies` for one call, whose transactions and gateway calls suffer `fault`. */
export function injectFault(dependencies: ServerDependencies, fault: Fault): ServerDependencies {
  if (fault.type === 'none') return dependencies;
  const { firestore, paymentGateway } = dependencies;
  let effectCount = 0;

  async function runEffect<T>(applyEffect: () => Promise<T>): Promise<T> {
    effectCount += 1;
    if (fault.type === 'crash' && effectCount > fault.effectCount) throw new CrashError();
    return applyEffect();
  }

  async function callGateway<T>(sendRequest: () => Promise<T>): Promise<T> {
    if (fault.type !== 'timeout') return runEffect(sendRequest);
    if (fault.isApplied) await sendRequest();
    throw new AppError('unavailable', 'The gateway timed out.');
  }

  const runTransaction: Firestore['runTransaction'] = (update, options) =>
    runEffect(() => firestore.runTransaction(update, options));

  return {
    ...dependencies,
    firestore: new Proxy(firestore, {
      get: (target, key) => (key === 'runTransaction' ? runTransaction : Reflect.get(target, key)),
    }),
    paymentGateway: {
      createPayment: (amount, id) => callGateway(() => paymentGateway.createPayment(amount, id)),
      getPaymentStatus: (id) => callGateway(() => paymentGateway.getPaymentStatus(id)),
      refundPayment: (id) => callGateway(() => paymentGateway.refundPayment(id)),
    },
  };
}
