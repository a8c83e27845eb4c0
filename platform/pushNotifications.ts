import * as Notifications from 'expo-notifications';

import type { PermissionStatus, PushNotifications } from '@/lib/dependencies';

function convertPermission({
  granted,
  status,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return 'granted';
  return status === Notifications.PermissionStatus.DENIED ? 'denied' : 'undetermined';
}

export function createPushNotifications(): PushNotifications {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission(channelName) {
      // Android shows no permission prompt until the app has a channel.
      await Notifications.setNotificationChannelAsync('default', {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    async getToken() {
      try {
        return String((await Notifications.getDevicePushTokenAsync()).data);
      } catch {
        // Expo Go and a build without push credentials have no token. The inbox still works.
        return null;
      }
    },
    async invalidateToken() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const deepLink = response?.notification.request.content.data?.deepLink;
        if (typeof deepLink !== 'string') return;
        Notifications.clearLastNotificationResponse();
        listener(deepLink);
      }
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
