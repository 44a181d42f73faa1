import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { Account } from '@/services/account';
import { cleanUpStorage } from '@/services/storageCleanup';
import { startAutomaticSync } from '@/services/sync/automaticSync';
import { runSyncNow } from '@/services/sync/syncLoop';
import { useConnectivityStore } from '@/stores/connectivityStore';
import { logError } from '@/utils/logError';

import { useOnForeground } from './useOnForeground';

/** Keeps the cleanup from delaying the first screen. */
const CLEANUP_DELAY_MS = 10_000;

export function useAutomaticSync(account: Account): void {
  const { backgroundScheduler } = useServices();

  useEffect(() => startAutomaticSync(account), [account]);

  useOnForeground(() => void runSyncNow(account));

  useEffect(
    () =>
      useConnectivityStore.subscribe(
        ({ isOnline }, previous) => isOnline && !previous.isOnline && void runSyncNow(account),
      ),
    [account],
  );

  useEffect(() => {
    backgroundScheduler.register().catch(logError);
    return () => {
      if (account.status.getState().endReason !== null) backgroundScheduler.unregister().catch(logError);
    };
  }, [account, backgroundScheduler]);

  useEffect(() => {
    const timer = setTimeout(() => void cleanUpStorage(account).catch(logError), CLEANUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [account]);
}
