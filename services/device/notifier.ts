import * as Notifications from 'expo-notifications';

import type { NotificationPermission, Notifier } from './types';

const CHANNEL_ID = 'reminders';

/** iOS rounds a trigger date down to whole seconds and rejects it unless it is then still ahead. */
const MIN_LEAD_TIME_MS = 2000;

/** Android 13 shows no permission prompt until a channel exists. Does nothing on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Standfest',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function createTrigger(date: Date | null): Notifications.NotificationTriggerInput {
  if (date === null || date.getTime() - Date.now() < MIN_LEAD_TIME_MS) return { channelId: CHANNEL_ID };
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID };
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 reports `denied` before the first prompt, and `granted: true` when switched off in the settings.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export function createNotifier(): Notifier {
  // Without a handler, a notification that arrives while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async schedule(id, date, title, body, url) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { url } },
        trigger: createTrigger(date),
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    permission: getPermission,
    async requestPermission() {
      await createChannel();
      const { status } = await Notifications.requestPermissionsAsync();
      return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
    },
    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
  };
}
