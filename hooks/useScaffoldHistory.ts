import { useCallback, useState } from 'react';

import type { ScaffoldFields } from '@/domain/overview';
import type { Account } from '@/services/account';
import { loadHistory } from '@/services/historyService';

import { useLocalQuery } from './useLocalQuery';

const FIRST_PAGE_SIZE = 15;

export function useScaffoldHistory({ id, site_id }: ScaffoldFields) {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const load = useCallback((account: Account) => loadHistory(account, id, limit), [id, limit]);
  const query = useLocalQuery(load, site_id);
  const { entries, hasMore } = query.phase === 'loaded' ? query.data : { entries: [], hasMore: false };

  // Each page reads from the newest entry again, and doubling keeps the total cost linear.
  function loadMore(): void {
    if (hasMore) setLimit(entries.length * 2);
  }

  return { phase: query.phase, entries, loadMore, retry: query.retry };
}
