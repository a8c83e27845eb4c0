import { useQuery } from '@tanstack/react-query';
import { where } from 'firebase/firestore';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/language';
import {
  getNotificationId,
  type Notification,
  type NotificationKind,
  NOTIFICATIONS,
} from '@/domain/notification';
import {
  markInboxReadContract,
  registerPushTokenContract,
} from '@/domain/operations/notifications';
import type { RemoteList } from '@/domain/remoteData';
import { type User, USERS } from '@/domain/user';
import { type PermissionStatus, useDependencies } from '@/lib/dependencies';
import { useSession } from '@/lib/session';

import { createLiveQuery, type ListDefinition, useLiveList } from './core/lists';
import { callOperation, type Mutation, useOperation } from './core/operations';
import { type QueryDefinition, useRemoteData } from './core/queries';

/** The bell's badge counts no further. */
const UNREAD_LIMIT = 9;

export function createInboxList(userId: string): ListDefinition<Notification> {
  return {
    queryKey: ['inbox', 'messages'],
    collection: NOTIFICATIONS,
    filters: [where('userId', '==', userId)],
    order: [['createdAt', 'desc']],
  };
}

function createUnreadQuery({ id, inboxReadAt }: User): QueryDefinition<Notification[]> {
  const list = createInboxList(id);
  const unreadList = {
    ...list,
    queryKey: ['inbox', 'unread', inboxReadAt],
    filters: [...list.filters, where('createdAt', '>', inboxReadAt)],
  };
  return { ...createLiveQuery(unreadList, UNREAD_LIMIT), meta: { isPersisted: false } };
}

export function useInbox(): RemoteList<Notification> {
  return useLiveList(createInboxList(useSession().user.id));
}

export function useUnreadCount(): number {
  return useRemoteData(createUnreadQuery(useSession().user)).data?.length ?? 0;
}

export function useMarkInboxRead(): Mutation<object> {
  return useOperation(markInboxReadContract);
}

/** The write is not awaited: offline, it waits in the SDK. */
export function useSaveMutedKinds(): (mutedNotificationKinds: NotificationKind[]) => void {
  const { backend, reportError } = useDependencies();
  const userId = useSession().user.id;
  return (mutedNotificationKinds) =>
    void backend.mergeRecord(USERS, userId, { mutedNotificationKinds }).catch(reportError);
}

/**
 * Asks for permission once the user has an apartment or a role, when the reason is plain. It is read
 * again when the app returns to the foreground, as from the system settings.
 */
export function useNotificationPermission(): PermissionStatus | undefined {
  const { t } = useTranslation();
  const { pushNotifications } = useDependencies();
  const mayAsk = useSession().complex !== null;
  return useQuery({
    queryKey: ['notificationPermission', mayAsk],
    async queryFn() {
      const status = await pushNotifications.getPermission();
      return status === 'undetermined' && mayAsk
        ? pushNotifications.requestPermission(t('inbox.title'))
        : status;
    },
    networkMode: 'always',
    staleTime: 0,
    meta: { isPersisted: false },
  }).data;
}

/** Gives the server what it needs to send pushes: this phone's token, once a start, and the app's language. */
export function usePushRegistration(): void {
  const { backend, createId, device, pushNotifications, reportError } = useDependencies();
  const { user } = useSession();
  const language = useTranslation().i18n.language as Language;

  // As a query, it waits for a connection and is retried after a failure.
  useQuery({
    queryKey: ['pushToken'],
    enabled: useNotificationPermission() === 'granted',
    async queryFn() {
      const token = await pushNotifications.getToken();
      return (
        token &&
        callOperation(
          backend,
          registerPushTokenContract,
          { token, platform: device.platform },
          createId(),
        )
      );
    },
    staleTime: Infinity,
    meta: { isPersisted: false },
  });

  // Not an effect of `user.language`: two phones in different languages would overwrite each other without end.
  const saveLanguage = useEffectEvent((nextLanguage: Language) => {
    if (nextLanguage !== user.language)
      backend.mergeRecord(USERS, user.id, { language: nextLanguage }).catch(reportError);
  });
  useEffect(() => saveLanguage(language), [language]);
}

/** Calls `onTap` with the tapped push's inbox message, or with null when it cannot be read, as when offline. */
export function useNotificationTaps(onTap: (notification: Notification | null) => void): void {
  const { backend, pushNotifications } = useDependencies();
  const handleTap = useEffectEvent(onTap);
  useEffect(
    () =>
      pushNotifications.subscribeToTaps(
        (deepLink) =>
          void backend
            .getRecord(NOTIFICATIONS, getNotificationId(deepLink))
            .catch(() => null)
            .then((notification) => handleTap(notification)),
      ),
    [backend, pushNotifications],
  );
}
