import { copyAddress } from '@/functions/src/apartments/addressCopies';
import { logFailure } from '@/functions/src/core/callable';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findRecord, getCollection, getReference, listRecords } from '@/functions/src/core/records';
import { archivePasses } from '@/functions/src/passes/archivePasses';
import { sendRefund } from '@/functions/src/payments/refunds';
import { deleteSentInvitations } from '@/functions/src/team/deleteSentInvitations';

import { type Task, TASKS } from './enqueueTask';

/** Each of these is safe to run twice, and late. */
function applyTask(dependencies: ServerDependencies, task: Task): Promise<unknown> {
  switch (task.type) {
    case 'archivePasses':
      return archivePasses(dependencies, task, task.createdAt);
    case 'copyAddress':
      return copyAddress(dependencies, task.apartmentId);
    case 'deleteSentInvitations':
      return deleteSentInvitations(dependencies, task, task.createdAt);
    case 'sendRefund':
      return sendRefund(dependencies, task.paymentId);
  }
}

export async function runTask(dependencies: ServerDependencies, taskId: string): Promise<void> {
  const task = await findRecord(dependencies, TASKS, taskId);
  if (!task) return;
  await applyTask(dependencies, task);
  await getReference(dependencies, TASKS, taskId).delete();
}

/** Runs the tasks whose trigger failed. One that fails again does not stop the others. */
export async function runPendingTasks(dependencies: ServerDependencies): Promise<void> {
  for (const { id } of await listRecords(getCollection(dependencies, TASKS)))
    await runTask(dependencies, id).catch((error) => logFailure(`Task ${id}`, error));
}
