import { type Account, subscribeToChanges } from '@/services/account';
import { logError } from '@/utils/logError';

import { startLiveUpdates } from './liveUpdates';
import { getRetryDelayMs, runSync, runSyncNow } from './syncLoop';

/** A mobile connection can drop without closing the WebSocket, so the phone also pulls at this interval. */
const POLL_INTERVAL_MS = 60_000;

/** Syncs now, after each save, on live updates and when a retry is due. Returns the function that stops it. */
export function startAutomaticSync(account: Account): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(runScheduledSync, Math.min(delayMs, POLL_INTERVAL_MS));
  }

  function runScheduledSync(): void {
    // A run with uploads can last longer than the interval.
    scheduleSync(POLL_INTERVAL_MS);
    void runSync(account);
  }

  const unsubscribeFromStatus = account.status.subscribe((status, previous) => {
    if (!previous.isSyncing || status.isSyncing || status.endReason !== null) return;
    scheduleSync(POLL_INTERVAL_MS);
    getRetryDelayMs(account)
      .then((delayMs) => delayMs !== null && scheduleSync(delayMs))
      .catch(logError);
  });
  const unsubscribeFromChanges = subscribeToChanges(account, ({ isUserAction }) => {
    if (isUserAction) void runSync(account);
  });
  const stopLiveUpdates = startLiveUpdates(account);
  scheduleSync(POLL_INTERVAL_MS);
  void runSyncNow(account);

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribeFromStatus();
    unsubscribeFromChanges();
    stopLiveUpdates();
  };
}
