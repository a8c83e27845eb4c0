import type { Topic } from '@/functions/src/core/operation';

import { retryNotifications } from './deliverNotification';
import { resumeBroadcasts } from './expandBroadcast';
import { markInboxRead } from './markInboxRead';
import { registerPushToken } from './registerPushToken';
import { removePushToken } from './removePushToken';

export const notificationsTopic: Topic = {
  operations: [registerPushToken, removePushToken, markInboxRead],
  frequentJobs: [retryNotifications, resumeBroadcasts],
};
