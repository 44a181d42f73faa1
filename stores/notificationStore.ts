import { create } from 'zustand';

import type { NotificationPermission, Notifier } from '@/services/device/types';

/** `permission` is null until the system has answered. */
export const useNotificationStore = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}));

export async function readNotificationPermission(notifier: Notifier): Promise<void> {
  useNotificationStore.setState({ permission: await notifier.permission() });
}

export async function requestNotificationPermission(notifier: Notifier): Promise<void> {
  useNotificationStore.setState({ permission: await notifier.requestPermission() });
}
