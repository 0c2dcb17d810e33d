import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ANDROID_CHANNEL_IDS, deviceSchema, type Device } from '@domain/alerts';
import type { PushClient } from './PushClient';

/** Android 13 prompts only once a channel exists, and treats an unknown channel as loud. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { HIGH, LOW } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.loud, {
    name: 'Messages',
    importance: HIGH,
  });
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_IDS.silent, {
    name: 'Silenced tags',
    importance: LOW,
  });
}

function parseDevice(pushToken: Notifications.DevicePushToken): Device {
  const token: unknown = pushToken.data;
  return deviceSchema.parse({ platform: pushToken.type, token });
}

export const expoPushClient: PushClient = {
  hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

  async requestPermission() {
    await createAndroidChannels();
    await Notifications.requestPermissionsAsync();
  },

  openSystemSettings: openSettings,

  async getDevice() {
    await createAndroidChannels();
    return parseDevice(await Notifications.getDevicePushTokenAsync());
  },

  subscribeToTokenChange(listener) {
    const subscription = Notifications.addPushTokenListener((token) =>
      listener(parseDevice(token)),
    );
    return () => subscription.remove();
  },

  handleAlerts({ decideLevel, onTap }) {
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        const level = decideLevel(request.content.data);
        return {
          shouldShowList: level !== 'none',
          shouldShowBanner: level === 'loud',
          shouldPlaySound: level === 'loud',
          shouldSetBadge: false,
        };
      },
    });

    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    }
    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);

    return () => {
      subscription.remove();
      Notifications.setNotificationHandler(null);
    };
  },

  dismissAlerts: Notifications.dismissAllNotificationsAsync,
};
