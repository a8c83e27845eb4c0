import { COMPLEXES } from '@/domain/complex';
import { splitIntoChunks } from '@/domain/lists';
import { getDeepLink, type Notification, NOTIFICATIONS } from '@/domain/notification';
import { MINUTE_MS } from '@/domain/time';
import { USERS } from '@/domain/user';
import { logFailure } from '@/functions/src/core/callable';
import type { ServerDependencies } from '@/functions/src/core/dependencies';
import {
  findRecord,
  getCollection,
  getRecord,
  getReference,
  listRecords,
} from '@/functions/src/core/records';
import { getTranslate } from '@/functions/src/core/translators';
import { renderNotification } from '@/locales/renderNotification';

const MAXIMUM_ATTEMPT_COUNT = 6;
/** Doubles after each attempt. */
const FIRST_RETRY_DELAY_MS = 2 * MINUTE_MS;
const RETRY_BATCH_SIZE = 2000;
const RETRY_CONCURRENCY = 50;

/** Moves `nextAttemptAt` ahead before anything is sent, so that a repeated trigger sends nothing. */
function claimAttempt(
  dependencies: ServerDependencies,
  notificationId: string,
): Promise<Notification | null> {
  return dependencies.firestore.runTransaction(async (transaction) => {
    const now = dependencies.clock.getTime();
    const notification = await findRecord(dependencies, NOTIFICATIONS, notificationId, transaction);
    if (
      notification?.deliveryStatus !== 'pending' ||
      (notification.attemptCount > 0 && notification.nextAttemptAt > now)
    )
      return null;
    const attemptCount = notification.attemptCount + 1;
    transaction.update(getReference(dependencies, NOTIFICATIONS, notificationId), {
      attemptCount,
      nextAttemptAt: now + FIRST_RETRY_DELAY_MS * 2 ** notification.attemptCount,
      deliveryStatus: attemptCount < MAXIMUM_ATTEMPT_COUNT ? 'pending' : 'failed',
    });
    return notification;
  });
}

/** Sends the push of an inbox message, unless its recipient has muted that kind. A failure leaves it for a retry. */
export async function deliverNotification(
  dependencies: ServerDependencies,
  notificationId: string,
): Promise<void> {
  const notification = await claimAttempt(dependencies, notificationId);
  if (!notification) return;
  try {
    const [user, complex] = await Promise.all([
      findRecord(dependencies, USERS, notification.userId),
      getRecord(dependencies, COMPLEXES, notification.complexId),
    ]);
    if (user && !user.mutedNotificationKinds.includes(notification.kind)) {
      const { title, body } = renderNotification(
        notification,
        getTranslate(user.language),
        complex.timezone,
      );
      await dependencies.pushGateway.sendMessage(user.id, title, body, getDeepLink(notificationId));
    }
    await getReference(dependencies, NOTIFICATIONS, notificationId).update({
      deliveryStatus: 'sent',
    });
  } catch (error) {
    logFailure(`Delivery of notification ${notificationId}`, error);
  }
}

export async function retryNotifications(dependencies: ServerDependencies): Promise<void> {
  const dueNotifications = await listRecords(
    getCollection(dependencies, NOTIFICATIONS)
      .where('deliveryStatus', '==', 'pending')
      .where('nextAttemptAt', '<=', dependencies.clock.getTime())
      .limit(RETRY_BATCH_SIZE),
  );
  for (const notifications of splitIntoChunks(dueNotifications, RETRY_CONCURRENCY))
    await Promise.all(notifications.map(({ id }) => deliverNotification(dependencies, id)));
}
