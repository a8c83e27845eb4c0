import {
  type Audience,
  BROADCASTS,
  type NotificationMessage,
  NOTIFICATIONS,
} from '@/domain/notification';
import { DAY_MS } from '@/domain/time';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import { getReference, type Writer } from '@/functions/src/core/records';

const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;

/** Writes an inbox message in the same commit as the change that it reports. A trigger sends the push. */
export function enqueueNotification(
  writer: Writer,
  dependencies: ServerDependencies,
  userId: string,
  message: NotificationMessage,
  id?: string,
): void {
  const reference = getReference(dependencies, NOTIFICATIONS, id);
  const now = dependencies.clock.getTime();
  writer.create(reference, {
    ...message,
    id: reference.id,
    userId,
    deliveryStatus: 'pending',
    attemptCount: 0,
    nextAttemptAt: now,
    createdAt: now,
    deleteAt: new Date(now + NOTIFICATION_RETENTION_MS),
  });
}

/**
 * `enqueueNotification` for many users, in one write. With an `id`, a second commit fails with
 * ALREADY_EXISTS, which is how a scheduled reminder is sent once.
 */
export function enqueueBroadcast(
  writer: Writer,
  dependencies: ServerDependencies,
  audience: Audience,
  message: NotificationMessage,
  id?: string,
): void {
  const reference = getReference(dependencies, BROADCASTS, id);
  const now = dependencies.clock.getTime();
  writer.create(reference, {
    id: reference.id,
    audience,
    message,
    cursor: null,
    isFinished: false,
    createdAt: now,
    deleteAt: new Date(now + NOTIFICATION_RETENTION_MS),
  });
}
