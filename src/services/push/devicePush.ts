import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ChannelNames, NotificationPermission, Push, PushToken } from './push';

const TOKEN_TIMEOUT_MS = 10_000;
const REMINDER_CHANNEL_ID: keyof ChannelNames = 'reminders';

function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports the status `denied` before the first prompt too. Its `granted` covers the
  // runtime permission only, and can be true while the app's notifications are disabled.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** The iOS call has no timeout of its own, and stays pending while APNs is unreachable. */
function requestTokenValue(): Promise<string> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(
      () => reject(new Error(`Push token request timed out after ${TOKEN_TIMEOUT_MS} ms.`)),
      TOKEN_TIMEOUT_MS,
    );
    void Notifications.getDevicePushTokenAsync()
      .then(({ data }) => resolve(data as string), reject)
      .finally(() => clearTimeout(timeout));
  });
}

async function buildPushToken(value: string): Promise<PushToken> {
  if (Platform.OS === 'android') return { value, platform: 'android', apnsEnvironment: null };
  // A store build has no provisioning profile, so its environment is null.
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return {
    value,
    platform: 'ios',
    apnsEnvironment: environment === 'development' ? 'sandbox' : 'production',
  };
}

export function createDevicePush(): Push {
  let lastResponseKey: string | null = null;

  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async configureChannels(names) {
      if (Platform.OS !== 'android') return;
      for (const [channelId, name] of Object.entries(names)) {
        await Notifications.setNotificationChannelAsync(channelId, {
          name,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
    },

    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    openSystemSettings: openSettings,
    getToken: async () => buildPushToken(await requestTokenValue()),

    onTokenChange(listener) {
      let lastTokenValue: unknown = null;
      // Every token request emits this event too, so a listener that calls `getToken` would loop.
      const subscription = Notifications.addPushTokenListener(({ data }) => {
        if (data === lastTokenValue) return;
        lastTokenValue = data;
        listener();
      });
      return () => subscription.remove();
    },

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
        listener(request.content.data ?? {}),
      );
      return () => subscription.remove();
    },

    onOpen(listener) {
      const handleResponse = ({ notification }: Notifications.NotificationResponse): void => {
        Notifications.clearLastNotificationResponse();
        // The tap that launched the app can arrive both as the last response and as an event.
        const responseKey = `${notification.request.identifier}:${notification.date}`;
        if (responseKey === lastResponseKey) return;
        lastResponseKey = responseKey;
        listener(notification.request.content.data ?? {});
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },

    async getScheduledReminderIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    async scheduleReminder({ id, deadlineId, title, body, triggerAt }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { deadlineId } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(triggerAt),
          channelId: REMINDER_CHANNEL_ID,
        },
      });
    },

    cancelReminder: Notifications.cancelScheduledNotificationAsync,

    async clearAllNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
      // On Android this call needs the network, and its rejection would fail an offline deletion.
      if (Platform.OS === 'ios') await Notifications.unregisterForNotificationsAsync();
    },
  };
}
