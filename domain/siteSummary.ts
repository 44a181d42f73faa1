import type { CalendarDate } from '@/types/records';

import { countDaysBetween } from './calendarDate';
import type { DisplayStatus, ScaffoldOverview, SiteOverview } from './overview';
import { TRAFFIC_LIGHTS, type TrafficLight } from './scaffoldStatus';
import { compareNames } from './textInput';

/** The one fact that explains a site's light. `count` is days for `overdue` and defects for `yellowDefects`. */
export type SiteSummary =
  | { kind: 'loading' | 'archived' | 'empty' | 'dismantled' }
  | { kind: 'blocked' | 'notReleased'; count: number; affectedCount: number }
  | { kind: 'overdue' | 'yellowDefects' | 'released'; count: number };

export interface LightSegment {
  light: TrafficLight;
  scaffoldCount: number;
}

/** Above this count, one segment per scaffold would be too narrow to see. */
const MAX_SINGLE_SEGMENT_COUNT = 12;

export function isStanding({ scaffold }: ScaffoldOverview): boolean {
  return scaffold.dismantled_on === null;
}

function compareLights(left: TrafficLight, right: TrafficLight): number {
  return TRAFFIC_LIGHTS.indexOf(left) - TRAFFIC_LIGHTS.indexOf(right);
}

export function compareLabels(left: ScaffoldOverview, right: ScaffoldOverview): number {
  return compareNames(left.scaffold.label, right.scaffold.label);
}

/** Worst light first, then by name. */
export function sortSites(sites: SiteOverview[]): SiteOverview[] {
  return [...sites].sort(
    (left, right) =>
      compareLights(left.trafficLight, right.trafficLight) || compareNames(left.site.name, right.site.name),
  );
}

/** Worst light first, a block before a missing release, then by label. */
export function sortScaffolds(scaffolds: ScaffoldOverview[]): ScaffoldOverview[] {
  return [...scaffolds].sort(
    (left, right) =>
      compareLights(left.trafficLight, right.trafficLight) ||
      Number(right.status === 'blocked') - Number(left.status === 'blocked') ||
      compareLabels(left, right),
  );
}

/** In the order in which the site lists them. */
export function listScaffoldIdsDueForCheck({ scaffolds }: SiteOverview): string[] {
  const dueScaffolds = scaffolds.filter((overview) => overview.todayCheck === 'due');
  return sortScaffolds(dueScaffolds).map(({ scaffold }) => scaffold.id);
}

export function listLightSegments({ scaffolds }: SiteOverview): LightSegment[] {
  const lights = scaffolds.filter(isStanding).map((overview) => overview.trafficLight);
  if (lights.length <= MAX_SINGLE_SEGMENT_COUNT) {
    return lights.sort(compareLights).map((light) => ({ light, scaffoldCount: 1 }));
  }
  return TRAFFIC_LIGHTS.map((light) => ({
    light,
    scaffoldCount: lights.filter((candidate) => candidate === light).length,
  })).filter((segment) => segment.scaffoldCount > 0);
}

export function summarizeSite(
  { site, isDownloaded, scaffolds }: SiteOverview,
  today: CalendarDate,
): SiteSummary {
  if (!isDownloaded) return { kind: 'loading' };
  if (site.archived) return { kind: 'archived' };
  if (scaffolds.length === 0) return { kind: 'empty' };

  const standing = scaffolds.filter(isStanding);
  const count = standing.length;
  if (count === 0) return { kind: 'dismantled' };
  const filterByStatus = (status: DisplayStatus) => standing.filter((overview) => overview.status === status);

  const blockedCount = filterByStatus('blocked').length;
  if (blockedCount > 0) return { kind: 'blocked', count, affectedCount: blockedCount };

  const notReleasedCount = filterByStatus('erected_not_released').length;
  if (notReleasedCount > 0) return { kind: 'notReleased', count, affectedCount: notReleasedCount };

  const [earliestDeadline] = filterByStatus('overdue')
    .flatMap((overview) => overview.validUntil ?? [])
    .sort();
  if (earliestDeadline) return { kind: 'overdue', count: countDaysBetween(earliestDeadline, today) };

  const yellowCount = standing
    .flatMap((overview) => overview.openDefects)
    .filter((defect) => defect.color === 'yellow').length;
  return yellowCount > 0 ? { kind: 'yellowDefects', count: yellowCount } : { kind: 'released', count };
}
