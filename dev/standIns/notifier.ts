import type { Clock, Notifier } from '@/services/device/types';

import type { DeviceRecords, DeviceSettings } from './deviceState';

/** iOS drops what is scheduled beyond this. */
const MAX_SCHEDULED_COUNT = 64;

export interface NotifierStandIn extends Notifier {
  /** Moves what is due by the clock to `deliveredNotifications`, or drops it without permission. */
  deliverDue(): void;
}

export function createNotifierStandIn(
  settings: DeviceSettings,
  records: DeviceRecords,
  clock: Clock,
): NotifierStandIn {
  function deliverDue(): void {
    const now = clock.now().toISOString();
    const dueNotifications = records.scheduledNotifications.filter(({ date }) => date <= now);
    records.scheduledNotifications = records.scheduledNotifications.filter(({ date }) => date > now);
    if (settings.notificationPermission === 'granted')
      records.deliveredNotifications.push(...dueNotifications);
  }

  function removeScheduled(id: string): void {
    deliverDue();
    records.scheduledNotifications = records.scheduledNotifications.filter((entry) => entry.id !== id);
  }

  return {
    deliverDue,
    async schedule(id, date, title, body, url) {
      removeScheduled(id);
      const notification = { id, date: (date ?? clock.now()).toISOString(), title, body, url };
      records.scheduledNotifications.push(notification);
      records.scheduledNotifications.sort((first, second) => first.date.localeCompare(second.date));
      deliverDue();
      records.scheduledNotifications.splice(MAX_SCHEDULED_COUNT);
    },
    cancel: async (id) => removeScheduled(id),
    permission: async () => settings.notificationPermission,
    async requestPermission() {
      if (settings.notificationPermission === 'undetermined') {
        records.notificationPromptCount += 1;
        settings.notificationPermission = settings.notificationPromptAnswer;
      }
      return settings.notificationPermission;
    },
    async listScheduledIds() {
      deliverDue();
      return records.scheduledNotifications.map(({ id }) => id);
    },
  };
}
