import type { Transaction } from 'firebase-admin/firestore';

import { copyAddress } from '@/functions/src/apartments/addressCopies';
import { logFailure } from '@/functions/src/core/callable';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { findRecord, getCollection, getReference, listRecords } from '@/functions/src/core/records';
import { archivePasses } from '@/functions/src/passes/archivePasses';

import { type Task, TASKS } from './enqueueTask';

function applyTask(
  transaction: Transaction,
  dependencies: ServerDependencies,
  task: Task,
): Promise<void> {
  switch (task.type) {
    case 'archivePasses':
      return archivePasses(transaction, dependencies, task, task.createdAt);
    case 'copyAddress':
      return copyAddress(transaction, dependencies, task.apartmentId);
  }
}

export function runTask(dependencies: ServerDependencies, taskId: string): Promise<void> {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const task = await findRecord(dependencies, TASKS, taskId, transaction);
    if (!task) return;
    await applyTask(transaction, dependencies, task);
    transaction.delete(getReference(dependencies, TASKS, taskId));
  });
}

/** Runs the tasks whose trigger failed. One that fails again does not stop the others. */
export async function runPendingTasks(dependencies: ServerDependencies): Promise<void> {
  for (const { id } of await listRecords(getCollection(dependencies, TASKS)))
    await runTask(dependencies, id).catch((error) => logFailure(`Task ${id}`, error));
}
