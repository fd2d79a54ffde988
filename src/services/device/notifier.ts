import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../../locales/i18n';
import type { LocalNotification, Notifier } from '../Notifier';
import type { PermissionState } from '../PermissionState';

/** Android reports "denied" before the first prompt, so `canAskAgain` decides. */
function toPermissionState({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus) {
  const refusedState: PermissionState = canAskAgain ? 'undetermined' : 'denied';
  return granted ? 'granted' : refusedState;
}

async function createChannel(channel: LocalNotification['channel']) {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(channel, {
      name: i18n.t(`reminders.channels.${channel}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

export function createNotifier(): Notifier {
  Notifications.setNotificationHandler({
    // In the foreground a live workout gives its own cues, so only reminders are presented.
    handleNotification: async ({ request }) => {
      const isReminder = request.content.data?.channel === 'reminders';
      return {
        shouldShowBanner: isReminder,
        shouldShowList: isReminder,
        shouldPlaySound: isReminder,
        shouldSetBadge: false,
      };
    },
  });

  return {
    getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await createChannel('reminders');
      const options = { ios: { allowAlert: true, allowSound: true } };
      return toPermissionState(await Notifications.requestPermissionsAsync(options));
    },
    async schedule({ id, channel, title, body, triggerAt }) {
      await createChannel(channel);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { channel } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: triggerAt,
          channelId: channel,
        },
      });
    },
    cancel: id => Notifications.cancelScheduledNotificationAsync(id),
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    onTap(listener) {
      function handleResponse({ notification }: Notifications.NotificationResponse) {
        // Otherwise the next subscriber would receive the same tap.
        Notifications.clearLastNotificationResponse();
        listener(notification.request.identifier);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
