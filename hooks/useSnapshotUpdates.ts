import { useEffect } from 'react';

import type { AccountContextValue } from '@/contexts/AccountContext';
import { addDays, resolveToday, toCalendarDate, toLocalDate } from '@/domain/calendarDate';
import { subscribeToChanges } from '@/services/account';

import { useOnForeground } from './useOnForeground';

/** The clock or the time zone can be changed at any time, so the date is compared at least this often. */
const MAX_DATE_CHECK_INTERVAL_MS = 30_000;

/** Keeps the snapshot current: after each change, at midnight, and on return to the foreground. */
export function useSnapshotUpdates({ account, snapshotStore }: AccountContextValue): void {
  const { refresh } = snapshotStore.getState();

  useEffect(() => {
    void refresh('all');
    return subscribeToChanges(account, ({ siteIds }) => refresh(siteIds));
  }, [account, refresh]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function checkDate(): void {
      const now = account.services.clock.now();
      const { snapshot } = snapshotStore.getState();
      if (snapshot && snapshot.today !== resolveToday(now, snapshot.lastSyncedAt)) void refresh('all');
      const nextMidnight = toLocalDate(addDays(toCalendarDate(now), 1));
      timer = setTimeout(
        checkDate,
        Math.min(MAX_DATE_CHECK_INTERVAL_MS, nextMidnight.getTime() - now.getTime()),
      );
    }
    checkDate();
    return () => clearTimeout(timer);
  }, [account, snapshotStore, refresh]);

  // A refresh reads every site again when the date has changed.
  useOnForeground(() => void refresh([]));
}
