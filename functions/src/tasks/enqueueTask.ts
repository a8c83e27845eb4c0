import { defineCollection } from '@/domain/collection';
import type { Instant } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getReference, type Writer } from '@/functions/src/core/records';

type TaskContent =
  | { type: 'archivePasses'; apartmentId: string; userId: string }
  | { type: 'copyAddress'; apartmentId: string }
  | { type: 'deleteSentInvitations'; complexId: string; userId: string }
  | { type: 'sendRefund'; paymentId: string };

/** The part of a change that rewrites any number of records or waits for a gateway. It is deleted once it is done. */
export type Task = TaskContent & { id: string; createdAt: Instant };

export const TASKS = defineCollection<Task>('tasks');

/** Stores the task in the same commit as the change. A trigger then runs it, so the caller does not wait. */
export function enqueueTask(
  writer: Writer,
  dependencies: ServerDependencies,
  content: TaskContent,
): void {
  const reference = getReference(dependencies, TASKS);
  writer.create(reference, {
    ...content,
    id: reference.id,
    createdAt: dependencies.clock.getTime(),
  });
}
