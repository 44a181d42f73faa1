import type { CalendarDate } from '@/types/records';

import { addDays } from './calendarDate';
import { type DueItem, type DueKind, listDueItems } from './dueItems';
import type { SiteOverview } from './overview';
import { compareLabels } from './siteSummary';
import { compareNames } from './textInput';

export const DUE_PERIODS = ['overdue', 'today', 'upcoming'] as const;
export type DuePeriod = (typeof DUE_PERIODS)[number];

const UPCOMING_DAY_COUNT = 7;

const KIND_RANK: Record<DueKind, number> = {
  red_defect: 0,
  qualified_inspection: 1,
  yellow_defect: 2,
  daily_check: 3,
};

/** Orders by date, then urgency, then site and scaffold. */
export function compareDueItems(left: DueItem, right: DueItem): number {
  if (left.dueOn !== right.dueOn) return left.dueOn < right.dueOn ? -1 : 1;
  return (
    KIND_RANK[left.kind] - KIND_RANK[right.kind] ||
    compareNames(left.site.name, right.site.name) ||
    compareLabels(left.overview, right.overview)
  );
}

export function groupDueItems(sites: SiteOverview[], today: CalendarDate): Record<DuePeriod, DueItem[]> {
  const lastDate = addDays(today, UPCOMING_DAY_COUNT);
  const items = sites
    .flatMap((site) => listDueItems(site, today))
    .filter((item) => item.dueOn <= lastDate)
    .sort(compareDueItems);
  return {
    overdue: items.filter((item) => item.dueOn < today),
    today: items.filter((item) => item.dueOn === today),
    upcoming: items.filter((item) => item.dueOn > today),
  };
}

/** Returns the scaffold of `start`, then the other scaffolds of its site whose daily check is in `items`. */
export function listRoundScaffoldIds(items: DueItem[], start: DueItem): string[] {
  const remainingItems = items.filter(
    (item) => item.kind === 'daily_check' && item.site.id === start.site.id && item.key !== start.key,
  );
  return [start, ...remainingItems].map((item) => item.overview.scaffold.id);
}
