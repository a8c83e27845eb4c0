import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@/domain/language';
import { getNotificationId, type Notification, NOTIFICATIONS } from '@/domain/notification';
import {
  registerPushTokenContract,
  removePushTokenContract,
} from '@/domain/operations/notifications';
import { USERS } from '@/domain/user';
import {
  type AppDependencies,
  type PermissionStatus,
  type PushNotifications,
  useDependencies,
} from '@/lib/dependencies';
import { useSession } from '@/lib/session';

import { callOperation } from './core/operations';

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
    // A static query is skipped by pull to refresh, but would not be retried after a failure.
    staleTime: ({ state }) => (state.status === 'success' ? 'static' : 0),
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

async function findPushToken(pushNotifications: PushNotifications): Promise<string | null> {
  return (await pushNotifications.getPermission()) === 'granted'
    ? pushNotifications.getToken()
    : null;
}

/** When the server cannot be told, `usePushTokenInvalidation` invalidates the token instead. */
export async function removePushToken({
  backend,
  createId,
  pushNotifications,
}: AppDependencies): Promise<void> {
  const token = await findPushToken(pushNotifications);
  if (token)
    await callOperation(backend, removePushTokenContract, { token }, createId()).catch(
      () => undefined,
    );
}

/** Keeps a signed-out phone from getting the last account's pushes. As a query, it waits for a connection. */
export function usePushTokenInvalidation(): void {
  const { pushNotifications } = useDependencies();
  useQuery({
    queryKey: ['pushTokenInvalidation'],
    async queryFn() {
      if (await findPushToken(pushNotifications)) await pushNotifications.invalidateToken();
      return null;
    },
    staleTime: Infinity,
  });
}
