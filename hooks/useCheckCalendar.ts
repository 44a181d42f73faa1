import { useCallback } from 'react';

import { buildCheckCalendar, type CheckDay } from '@/domain/checkCalendar';
import type { ScaffoldFields } from '@/domain/overview';
import type { Account } from '@/services/account';
import { loadCheckHistory } from '@/services/checkHistoryService';
import type { CalendarDate, Site } from '@/types/records';

import { type Query, useLocalQuery } from './useLocalQuery';
import { useToday } from './useSnapshot';

export function useCheckCalendar(
  site: Site,
  scaffold: ScaffoldFields,
  from: CalendarDate,
  to: CalendarDate,
): Query<CheckDay[]> {
  const today = useToday();
  const loadDays = useCallback(
    async (account: Account) => {
      const history = await loadCheckHistory(account, scaffold.id, from, to);
      return buildCheckCalendar({ ...history, site, scaffold, today }, from, to);
    },
    [site, scaffold, today, from, to],
  );
  return useLocalQuery(loadDays, site.id);
}
