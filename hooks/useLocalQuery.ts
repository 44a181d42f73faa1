import { useCallback, useEffect, useState } from 'react';

import { useAccountContext } from '@/contexts/AccountContext';
import type { Account } from '@/services/account';
import type { SnapshotState } from '@/stores/snapshotStore';
import { reuseIfEqual } from '@/utils/structuralEquality';

type QueryState<Data> =
  { phase: 'loading' } | { phase: 'failed'; error: unknown } | { phase: 'loaded'; data: Data };

export type Query<Data> = QueryState<Data> & { retry(): void };

/** The result's identity changes with each change to the site's records. */
function selectRevision({ snapshot }: SnapshotState, siteId: string | undefined): unknown {
  return siteId === undefined ? snapshot?.sites : snapshot?.sites.find(({ site }) => site.id === siteId);
}

/**
 * Reads SQLite, and again whenever `load` or a record of `siteId` (of any site when it is omitted) changes.
 * The previous data stays during a reload. Wrap `load` in `useCallback`, and let it resolve to JSON values.
 */
export function useLocalQuery<Data>(load: (account: Account) => Promise<Data>, siteId?: string): Query<Data> {
  const { account, snapshotStore } = useAccountContext();
  const [state, setState] = useState<QueryState<Data>>({ phase: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let currentLoad: Promise<Data> | null = null;
    function startLoad(): void {
      const thisLoad = load(account);
      currentLoad = thisLoad;
      thisLoad.then(
        (data) =>
          currentLoad === thisLoad &&
          setState((previous) => reuseIfEqual(previous, { phase: 'loaded', data })),
        (error: unknown) => currentLoad === thisLoad && setState({ phase: 'failed', error }),
      );
    }

    startLoad();
    // Subscribing here, and not while rendering, spares a render when a change leaves the data as it is.
    const unsubscribe = snapshotStore.subscribe((current, previous) => {
      if (selectRevision(current, siteId) !== selectRevision(previous, siteId)) startLoad();
    });
    return () => {
      unsubscribe();
      currentLoad = null;
    };
  }, [account, snapshotStore, load, siteId, attemptCount]);

  const retry = useCallback(() => setAttemptCount((count) => count + 1), []);
  return { ...state, retry };
}
