import { useCallback, useEffect, useState } from 'react';

import { useAccount } from '@/contexts/AccountContext';
import type { Account } from '@/services/account';
import { reuseIfEqual } from '@/utils/structuralEquality';

import { useSnapshot } from './useSnapshot';

type QueryState<Data> =
  { phase: 'loading' } | { phase: 'failed'; error: unknown } | { phase: 'loaded'; data: Data };

export type Query<Data> = QueryState<Data> & { retry(): void };

/**
 * Reads SQLite, and again whenever `load` or a record of `siteId` (of any site when it is omitted) changes.
 * The previous data stays during a reload. Wrap `load` in `useCallback`, and let it resolve to JSON values.
 */
export function useLocalQuery<Data>(load: (account: Account) => Promise<Data>, siteId?: string): Query<Data> {
  const account = useAccount();
  const revision = useSnapshot(({ sites }) =>
    siteId === undefined ? sites : sites.find(({ site }) => site.id === siteId),
  );
  const [state, setState] = useState<QueryState<Data>>({ phase: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load(account).then(
      (data) => isCurrent && setState((previous) => reuseIfEqual(previous, { phase: 'loaded', data })),
      (error: unknown) => isCurrent && setState({ phase: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [account, load, revision, attemptCount]);

  const retry = useCallback(() => setAttemptCount((count) => count + 1), []);
  return { ...state, retry };
}
