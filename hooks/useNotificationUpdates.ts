import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { AccountContextValue } from '@/contexts/AccountContext';
import { useServices } from '@/contexts/ServicesContext';
import { i18n } from '@/locales/i18n';
import { clearNotifications, updateNotifications } from '@/services/reminders/notificationService';
import { readNotificationPermission, useNotificationStore } from '@/stores/notificationStore';
import { logError } from '@/utils/logError';

import { useOnForeground } from './useOnForeground';

/** Lets a save finish and its screen render first, and batches the changes of one sync. */
const UPDATE_DELAY_MS = 300;

/** Keeps notifications in step with the snapshot, the language and the permission, until the session ends. */
export function useNotificationUpdates({ account, snapshotStore }: AccountContextValue): void {
  const { notifier } = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function runUpdate(): void {
      timer = undefined;
      const { snapshot, error } = snapshotStore.getState();
      if (!snapshot || error) return;
      const isInBackground = AppState.currentState === 'background';
      updateNotifications(account, notifier, snapshot, { isInBackground }).catch(logError);
    }

    function requestUpdate(): void {
      // Android suspends timers in the background.
      if (AppState.currentState === 'background') runUpdate();
      else timer ??= setTimeout(runUpdate, UPDATE_DELAY_MS);
    }

    const unsubscribeFromSnapshot = snapshotStore.subscribe(requestUpdate);
    const unsubscribeFromPermission = useNotificationStore.subscribe(requestUpdate);
    i18n.on('languageChanged', requestUpdate);
    readNotificationPermission(notifier).catch(logError);

    return () => {
      clearTimeout(timer);
      unsubscribeFromSnapshot();
      unsubscribeFromPermission();
      i18n.off('languageChanged', requestUpdate);
      if (account.status.getState().endReason !== null) clearNotifications(notifier).catch(logError);
    };
  }, [account, notifier, snapshotStore]);

  useOnForeground(() => void readNotificationPermission(notifier).catch(logError));
}
