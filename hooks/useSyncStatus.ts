import { useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/contexts/AccountContext';
import type { AccountStatus } from '@/services/account';
import { getErrorCode } from '@/services/errorCode';
import { runSyncNow } from '@/services/sync/syncLoop';
import { useConnectivityStore } from '@/stores/connectivityStore';

export function useSyncStatus<Value>(select: (status: AccountStatus) => Value): Value {
  return useStore(useAccount().status, select);
}

export function useHasSyncError(): boolean {
  return useSyncStatus((status) => status.syncError !== null);
}

/** True without a network, and when the last sync did not reach the server. */
export function useIsOffline(): boolean {
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const isUnreachable = useSyncStatus(({ syncError }) => getErrorCode(syncError) === 'network');
  return !isOnline || isUnreachable;
}

/** Returns the props for pull to refresh. */
export function useRefresh(): { isRefreshing: boolean; onRefresh(): void } {
  const account = useAccount();
  const [isRefreshing, setIsRefreshing] = useState(false);
  function onRefresh(): void {
    setIsRefreshing(true);
    void runSyncNow(account).then(() => setIsRefreshing(false));
  }
  return { isRefreshing, onRefresh };
}
