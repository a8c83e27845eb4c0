import { onDocumentCreated } from 'firebase-functions/v2/firestore';

import { BULK_TIMEOUT_SECONDS } from '@/domain/operations/contract';
import type { ServerDependencies } from '@/functions/src/core/dependencies';

import { deliverNotification } from './deliverNotification';
import { expandBroadcast } from './expandBroadcast';

/** The triggers do not retry by themselves: the frequent jobs pick up whatever they leave. */
export function createNotificationFunctions(
  getDependencies: () => ServerDependencies,
): Record<string, unknown> {
  return {
    deliverNotification: onDocumentCreated('notifications/{id}', ({ params }) =>
      deliverNotification(getDependencies(), params.id),
    ),
    expandBroadcast: onDocumentCreated(
      { document: 'broadcasts/{id}', timeoutSeconds: BULK_TIMEOUT_SECONDS },
      ({ params }) => expandBroadcast(getDependencies(), params.id),
    ),
  };
}
