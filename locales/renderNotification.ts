import type { TFunction } from 'i18next';

import type { NotificationMessage } from '@/domain/notification';

/** The text of a push and of its inbox message. Instants are shown in the complex's `timezone`. */
export function renderNotification(
  { template, params }: NotificationMessage,
  t: TFunction,
  timezone: string,
): { title: string; body: string } {
  const options = { ...params, timezone };
  return { title: t(`${template}.title`, options), body: t(`${template}.body`, options) };
}
