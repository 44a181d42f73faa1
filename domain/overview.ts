import type {
  CalendarDate,
  Defect,
  Inspection,
  NewInspection,
  Scaffold,
  ScaffoldEvent,
  Site,
  Stored,
  SyncState,
} from '@/types/records';

import {
  deriveScaffoldStatus,
  deriveSiteTrafficLight,
  findDecidingInspection,
  findUnclearedBlocks,
  isOpenRedDefect,
  isRelease,
  type ScaffoldStatus,
  type TrafficLight,
} from './scaffoldStatus';
import { isWorkingDay } from './workingDays';

export type InspectionHeader = Omit<Inspection, 'answers'>;

/** The latest qualified inspection that the author knew. Only an unsent inspection has it. */
export type Predecessor = Pick<NewInspection, 'previous_inspection_id'>;

/** Omits the server's derived fields, which know nothing of this phone's unsent records. */
export type ScaffoldFields = Omit<Scaffold, 'state' | 'valid_until'>;

export interface ScaffoldRecords {
  scaffold: Stored<ScaffoldFields>;
  /** At least the latest synced qualified inspection and all unsent ones. */
  inspections: Stored<InspectionHeader & Predecessor>[];
  /** At least the open and the red defects. */
  defects: Stored<Defect>[];
  /** At least the blocking events. */
  events: Stored<ScaffoldEvent>[];
  isCheckedToday: boolean;
  isUnusedToday: boolean;
}

export interface SiteRecords {
  site: Stored<Site>;
  isDownloaded: boolean;
  scaffolds: ScaffoldRecords[];
}

/** `loading`: the site's download is incomplete. `archived`: the site is not monitored. Neither may be used. */
export type DisplayStatus = ScaffoldStatus | 'loading' | 'archived';

export interface ScaffoldOverview {
  scaffold: Stored<ScaffoldFields>;
  /** Only `released` may be shown as usable. */
  status: DisplayStatus;
  trafficLight: TrafficLight;
  validUntil: CalendarDate | null;
  decidingInspection: Stored<InspectionHeader> | null;
  /** Red first, then yellow, then green. */
  openDefects: Stored<Defect>[];
  /** Red defects that are open, or closed and not yet acknowledged by an inspection. */
  blockingDefects: Stored<Defect>[];
  blockingEvents: Stored<ScaffoldEvent>[];
  /** Whether the records behind `status` have reached the server. */
  statusSyncState: SyncState;
  todayCheck: 'checked' | 'unused' | 'due' | 'not_due';
}

export interface SiteOverview {
  site: Stored<Site>;
  isDownloaded: boolean;
  trafficLight: TrafficLight;
  scaffolds: ScaffoldOverview[];
}

const COLOR_RANK = { red: 0, yellow: 1, green: 2 };

/**
 * A failed release does not count. An unsent `performed_at` is not corrected for the device's clock yet, so an unsent
 * "not released" outranks every synced inspection, and an unsent release only a "not released" that its author knew.
 */
function findInspectionInForce(inspections: ScaffoldRecords['inspections']): Stored<InspectionHeader> | null {
  const failedRefusal = findDecidingInspection(
    inspections.filter((row) => row.sync_state === 'failed' && !isRelease(row.result)),
  );
  if (failedRefusal) return failedRefusal;
  const latestPending = findDecidingInspection(inspections.filter((row) => row.sync_state === 'pending'));
  if (latestPending && !isRelease(latestPending.result)) return latestPending;
  const latestSynced = findDecidingInspection(inspections.filter((row) => row.sync_state === 'synced'));
  const isSuperseded = inspections.some((row) => row.previous_inspection_id === latestSynced?.id);
  if (latestSynced && !isRelease(latestSynced.result) && !isSuperseded) return latestSynced;
  return findDecidingInspection(inspections.filter((row) => row.sync_state !== 'failed'));
}

function getWorstSyncState(records: { sync_state: SyncState }[]): SyncState {
  if (records.some((record) => record.sync_state === 'failed')) return 'failed';
  return records.some((record) => record.sync_state === 'pending') ? 'pending' : 'synced';
}

function getDisplayStatus(status: ScaffoldStatus, { site, isDownloaded }: SiteRecords): DisplayStatus {
  if (!isDownloaded) return 'loading';
  return site.archived && status !== 'dismantled' ? 'archived' : status;
}

function getTodayCheck(records: ScaffoldRecords, isCheckRequired: boolean): ScaffoldOverview['todayCheck'] {
  if (records.isCheckedToday) return 'checked';
  if (records.isUnusedToday) return 'unused';
  return isCheckRequired ? 'due' : 'not_due';
}

function buildScaffoldOverview(
  records: ScaffoldRecords,
  siteRecords: SiteRecords,
  today: CalendarDate,
  isWorkingToday: boolean,
): ScaffoldOverview {
  const { scaffold, defects, events } = records;
  const decidingInspection = findInspectionInForce(records.inspections);
  const inspections = decidingInspection ? [decidingInspection] : [];
  const derived = deriveScaffoldStatus({
    today,
    dismantled: scaffold.dismantled_on !== null,
    configuration: scaffold,
    inspections,
    defects,
    events,
  });
  const blocks = findUnclearedBlocks(decidingInspection, defects, events);
  const status = getDisplayStatus(derived.status, siteRecords);

  const decidingRecords = derived.status === 'blocked' ? [...blocks.defects, ...blocks.events] : inspections;
  const isDecidedByEdit = derived.status === 'dismantled' || derived.status === 'erected_not_released';

  return {
    scaffold,
    status,
    trafficLight: status === derived.status ? derived.traffic_light : 'grey',
    validUntil: status === 'loading' ? null : derived.valid_until,
    decidingInspection,
    openDefects: defects
      .filter((defect) => defect.status === 'open')
      .sort((left, right) => COLOR_RANK[left.color] - COLOR_RANK[right.color]),
    blockingDefects: blocks.defects,
    blockingEvents: blocks.events,
    statusSyncState: getWorstSyncState(isDecidedByEdit ? [...decidingRecords, scaffold] : decidingRecords),
    todayCheck: getTodayCheck(records, status === 'released' && isWorkingToday),
  };
}

export function buildSiteOverview(records: SiteRecords, today: CalendarDate): SiteOverview {
  const isWorkingToday = isWorkingDay(today, records.site);
  const scaffolds = records.scaffolds.map((scaffold) =>
    buildScaffoldOverview(scaffold, records, today, isWorkingToday),
  );
  return {
    site: records.site,
    isDownloaded: records.isDownloaded,
    trafficLight: deriveSiteTrafficLight(scaffolds.map((scaffold) => scaffold.trafficLight)),
    scaffolds,
  };
}

/** A dismantled scaffold, and one on an archived site, takes no new records. */
export function isReadOnlyStatus(status: DisplayStatus): status is 'archived' | 'dismantled' {
  return status === 'archived' || status === 'dismantled';
}

export function hasOpenRedDefect(overview: ScaffoldOverview): boolean {
  return overview.openDefects.some(isOpenRedDefect);
}
