import type { CalendarDate, Defect } from '@/types/records';

import { hasOpenRedDefect, type ScaffoldOverview, type SiteOverview } from './overview';

export type DueKind = 'red_defect' | 'qualified_inspection' | 'yellow_defect' | 'daily_check';

export interface DueItem {
  /** Unique and stable across days. */
  key: string;
  kind: DueKind;
  dueOn: CalendarDate;
  site: SiteOverview['site'];
  overview: ScaffoldOverview;
  defect: Defect | null;
}

function getInspectionDueDate(overview: ScaffoldOverview, today: CalendarDate): CalendarDate | null {
  if (overview.status === 'erected_not_released') return today;
  // While a red defect is open, the defect is what is due: no inspection could release the scaffold.
  if (overview.status === 'blocked') return hasOpenRedDefect(overview) ? null : today;
  return overview.validUntil;
}

function listScaffoldDueItems(
  site: SiteOverview['site'],
  overview: ScaffoldOverview,
  today: CalendarDate,
): DueItem[] {
  const items: DueItem[] = [];
  function addItem(kind: DueKind, dueOn: CalendarDate, defect: Defect | null = null): void {
    items.push({ key: `${kind}:${defect?.id ?? overview.scaffold.id}`, kind, dueOn, site, overview, defect });
  }

  const inspectionDueOn = getInspectionDueDate(overview, today);
  if (inspectionDueOn !== null) addItem('qualified_inspection', inspectionDueOn);
  for (const defect of overview.openDefects) {
    if (defect.color === 'red') addItem('red_defect', today, defect);
    if (defect.color === 'yellow' && defect.due_on !== null) addItem('yellow_defect', defect.due_on, defect);
  }
  if (overview.todayCheck === 'due') addItem('daily_check', today);
  return items;
}

/** Returns every due item of the site, however far ahead, in no particular order. */
export function listDueItems(
  { site, isDownloaded, scaffolds }: SiteOverview,
  today: CalendarDate,
): DueItem[] {
  if (site.archived || !isDownloaded) return [];
  return scaffolds
    .filter((overview) => overview.status !== 'dismantled')
    .flatMap((overview) => listScaffoldDueItems(site, overview, today));
}

/** Counts the items that are overdue or due today. */
export function countDueItems(site: SiteOverview, today: CalendarDate): number {
  return listDueItems(site, today).filter((item) => item.dueOn <= today).length;
}
