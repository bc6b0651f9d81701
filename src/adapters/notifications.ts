import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Reminder } from '@/domain/reminders/reminder';
import type { NotificationPermission, NotificationService } from '@/services/notifications';

const CHANNEL_ID = 'reminders';
const IDENTIFIER_PREFIX = 'reminder.';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// Android 13 reports the status `denied` before the first request, so `canAskAgain` decides.
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

/** Returns undefined for a `request` that this service did not schedule. */
function readReminder({
  identifier,
  content,
}: Notifications.NotificationRequest): Reminder | undefined {
  return identifier.startsWith(IDENTIFIER_PREFIX)
    ? (content.data?.reminder as Reminder)
    : undefined;
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

const subscribeToTaps: NotificationService['subscribeToTaps'] = (listener) => {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // The native module keeps the last response, which the next subscriber would handle again.
    Notifications.clearLastNotificationResponse();
    const reminder = readReminder(notification.request);
    if (reminder) listener(reminder.target);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
};

export function createNotificationService(): NotificationService | undefined {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  // Android 13 shows the permission prompt only after a channel exists.
  const channelCreation = createAndroidChannel();

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await channelCreation;
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    openSystemSettings: () => Linking.openSettings(),

    async listScheduledReminders() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.flatMap((request) => readReminder(request) ?? []);
    },

    async scheduleReminder(reminder) {
      await channelCreation;
      await Notifications.scheduleNotificationAsync({
        identifier: IDENTIFIER_PREFIX + reminder.id,
        // iOS converts a date trigger to an interval, so `triggerAt` can be read back only from `data`.
        content: { title: reminder.title, body: reminder.body, data: { reminder } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: reminder.triggerAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(IDENTIFIER_PREFIX + id),
    subscribeToTaps,
  };
}
