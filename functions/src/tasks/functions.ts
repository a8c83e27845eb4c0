import { onDocumentCreated } from 'firebase-functions/v2/firestore';

import type { ServerDependencies } from '@/functions/src/core/dependencies';

import { runTask } from './runTask';

export function createTaskFunctions(
  getDependencies: () => ServerDependencies,
): Record<string, unknown> {
  return {
    runTask: onDocumentCreated('tasks/{id}', ({ params }) => runTask(getDependencies(), params.id)),
  };
}
