import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

import { logError } from '@/utils/logError';

export function playSelectionHaptic(): void {
  selectionAsync().catch(logError);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(logError);
}

export function playErrorHaptic(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(logError);
}
