import type {
  CalendarDate,
  Configuration,
  Defect,
  Inspection,
  ScaffoldEvent,
  Site,
  Stored,
} from '@/types/records';

import { addDays, getInstantDate } from './calendarDate';
import { buildCheckCalendar } from './checkCalendar';
import { getConfigurationAtEndOfDay, listConfigurationTransitions, type Transition } from './datedChanges';
import type { InspectionHeader, ScaffoldOverview } from './overview';
import { type DateRange, isInRange } from './reportRange';
import {
  findDecidingInspection,
  findUnclearedBlocks,
  isBlockingEvent,
  isRelease,
  isSameConfiguration,
  isVoidRelease,
} from './scaffoldStatus';

/** One scaffold's records, oldest first. */
export interface ReportRecords {
  /** Every qualified inspection, and the daily checks of the range. */
  inspections: Stored<Inspection>[];
  defects: Stored<Defect>[];
  events: Stored<ScaffoldEvent>[];
}

export interface OpeningRelease {
  /** The last qualified inspection before the range. */
  inspection: Stored<InspectionHeader>;
  /** `changed`: an edit of the configuration ended the release, before the range or on an unknown day. */
  state: 'in_force' | 'changed' | 'blocked' | 'expired' | 'not_released';
}

export type DailyEntry = { date: CalendarDate } & (
  | { kind: 'check'; check: Stored<Inspection> }
  | { kind: 'unused'; event: Stored<ScaffoldEvent> }
  | { kind: 'missed' }
);

export interface ScaffoldReport {
  overview: ScaffoldOverview;
  openingRelease: OpeningRelease | null;
  configurationChanges: Transition<Configuration>[];
  qualifiedInspections: Stored<Inspection>[];
  dailyEntries: DailyEntry[];
  /** The blocking events of the range, and those that block today. */
  events: Stored<ScaffoldEvent>[];
  /** The defects that were open on a day of the range, and those that are open today. */
  defects: Stored<Defect>[];
}

interface ScaffoldReportInput extends ReportRecords {
  site: Site;
  overview: ScaffoldOverview;
  range: DateRange;
  today: CalendarDate;
}

function findOpeningRelease(input: ScaffoldReportInput): OpeningRelease | null {
  const { from } = input.range;
  const { scaffold } = input.overview;
  if (scaffold.dismantled_on !== null && scaffold.dismantled_on < from) return null;

  const inspections = input.inspections.filter((row) => row.kind === 'qualified' && !isVoidRelease(row));
  const inspection = findDecidingInspection(inspections.filter((row) => row.performed_on < from));
  if (!inspection) return null;
  if (!isRelease(inspection.result) || !inspection.next_deadline)
    return { inspection, state: 'not_released' };
  if (inspection.next_deadline < from) return { inspection, state: 'expired' };

  const blocks = findUnclearedBlocks(
    inspection,
    input.defects.filter((defect) => getInstantDate(defect.created_at) < from),
    input.events.filter((event) => event.occurred_on < from),
  );
  if (blocks.defects.length + blocks.events.length > 0) return { inspection, state: 'blocked' };

  const configuration = getConfigurationAtEndOfDay(scaffold, inspections, addDays(from, -1));
  const isUnchanged = isSameConfiguration(inspection.configuration, configuration);
  return { inspection, state: isUnchanged ? 'in_force' : 'changed' };
}

function listMissedDates(input: ScaffoldReportInput): CalendarDate[] {
  const { from, to } = input.range;
  // No day is missed before the first qualified inspection, which bounds the work for a very early `from`.
  const firstDate = input.inspections.find((row) => row.kind === 'qualified')?.performed_on;
  if (firstDate === undefined || firstDate > to) return [];
  return buildCheckCalendar(
    { ...input, scaffold: input.overview.scaffold },
    firstDate > from ? firstDate : from,
    to,
  )
    .filter((day) => day.state === 'missed')
    .map((day) => day.date);
}

function listDailyEntries(input: ScaffoldReportInput): DailyEntry[] {
  const entries: DailyEntry[] = [
    ...input.inspections
      .filter((check) => check.kind === 'daily')
      .map((check) => ({ kind: 'check', date: check.performed_on, check }) as const),
    ...input.events
      .filter((event) => !isBlockingEvent(event.kind))
      .map((event) => ({ kind: 'unused', date: event.occurred_on, event }) as const),
    ...listMissedDates(input).map((date) => ({ kind: 'missed', date }) as const),
  ];
  return entries
    .filter((entry) => isInRange(entry.date, input.range))
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date));
}

export function buildScaffoldReport(input: ScaffoldReportInput): ScaffoldReport {
  const { overview, range } = input;
  const blockIds = new Set(
    [...overview.blockingEvents, ...overview.blockingDefects].map((block) => block.id),
  );
  return {
    overview,
    openingRelease: findOpeningRelease(input),
    configurationChanges: listConfigurationTransitions(overview.scaffold).filter((change) =>
      isInRange(change.changed_on, range),
    ),
    qualifiedInspections: input.inspections.filter(
      (row) => row.kind === 'qualified' && isInRange(row.performed_on, range),
    ),
    dailyEntries: listDailyEntries(input),
    events: input.events.filter(
      (event) =>
        isBlockingEvent(event.kind) && (isInRange(event.occurred_on, range) || blockIds.has(event.id)),
    ),
    defects: input.defects.filter(
      (defect) =>
        defect.closed_at === null ||
        blockIds.has(defect.id) ||
        (getInstantDate(defect.created_at) <= range.to && getInstantDate(defect.closed_at) >= range.from),
    ),
  };
}

export function countDailyEntries(report: ScaffoldReport, kind: DailyEntry['kind']): number {
  return report.dailyEntries.filter((entry) => entry.kind === kind).length;
}

export function hasInspections(report: ScaffoldReport): boolean {
  return report.qualifiedInspections.length + countDailyEntries(report, 'check') > 0;
}
