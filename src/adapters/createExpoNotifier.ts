import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { i18n } from '../i18n';
import type { NotificationPermission, Notifier } from '../services/device/notifier';

const CHANNEL_ID = 'alerts';

function toPermission(status: NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'denied' : 'blocked';
}

/** Creates the channel, or renames it into the current language. */
async function updateAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('alerts.channelName'),
    importance: AndroidImportance.HIGH,
  });
}

export function createExpoNotifier(): Notifier {
  // Without a handler, a notification is not shown while the app is in the foreground.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await updateAndroidChannel();
      return toPermission(
        await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },
    openSettings: () => Linking.openSettings(),
    async show({ id, title, body, data }) {
      await updateAndroidChannel();
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data, sound: true },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      });
    },
    dismissAll: dismissAllNotificationsAsync,
    subscribeToTaps(listener) {
      function handleResponse(response: NotificationResponse | null): void {
        if (!response) return;
        clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      const subscription = addNotificationResponseReceivedListener(handleResponse);
      handleResponse(getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
