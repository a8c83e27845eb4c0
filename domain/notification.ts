import type { en } from '@/locales/en';

import type { Address } from './apartment';
import { defineCollection } from './collection';
import type { Instant } from './time';
import type { Role } from './user';

export const NOTIFICATION_KINDS = [
  'alerts',
  'bills',
  'requests',
  'meters',
  'votes',
  'passes',
  'account',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

type Translations = typeof en;

/** The path of a `{ title, body }` pair in a feature's `notifications` translations. */
export type NotificationTemplate = {
  [Feature in keyof Translations]: Translations[Feature] extends { notifications: infer Templates }
    ? `${Feature}.notifications.${keyof Templates & string}`
    : never;
}[keyof Translations];

/** The screen that a notification opens, after switching to `mode` and, for a resident, to `apartmentId`. */
export interface NotificationLink {
  mode: Role;
  apartmentId?: string;
  screen: string;
  params?: Record<string, string>;
}

/** Stored untranslated, so that the push and the inbox use the reader's current language. */
export interface NotificationMessage {
  complexId: string;
  kind: NotificationKind;
  template: NotificationTemplate;
  params: Record<string, string | number | Address>;
  link: NotificationLink;
}

export interface Notification extends NotificationMessage {
  id: string;
  userId: string;
  deliveryStatus: 'pending' | 'sent' | 'failed';
  attemptCount: number;
  /** A pending notification is not sent before this instant. */
  nextAttemptAt: Instant;
  createdAt: Instant;
  deleteAt: Date;
}

export type Audience =
  /** Pending and approved members of the complex. */
  | { type: 'residents' }
  | { type: 'approvedResidents' }
  | { type: 'staff' }
  | { type: 'partner'; partnerId: string }
  /** Approved members of these apartments. Each link is given the member's `apartmentId`. */
  | { type: 'apartments'; apartmentIds: string[] };

/** One message for many users, which the server expands into notifications page by page. */
export interface Broadcast {
  id: string;
  audience: Audience;
  message: NotificationMessage;
  /** The position after the last finished page. */
  cursor: string | null;
  isFinished: boolean;
  createdAt: Instant;
  deleteAt: Date;
}

export const NOTIFICATIONS = defineCollection<Notification>('notifications');
export const BROADCASTS = defineCollection<Broadcast>('broadcasts');

const DEEP_LINK_PREFIX = 'kalitka://notifications/';

/** A push carries only this link. The app reads the rest, which the rules allow to the recipient alone. */
export function getDeepLink(notificationId: string): string {
  return DEEP_LINK_PREFIX + notificationId;
}

export function getNotificationId(deepLink: string): string {
  return deepLink.slice(DEEP_LINK_PREFIX.length);
}
