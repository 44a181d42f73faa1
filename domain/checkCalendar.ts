import type { CalendarDate, Defect, ScaffoldEvent, Site, Stored } from '@/types/records';

import { addDays, addMonths, getInstantDate, getIsoWeekday, listDates } from './calendarDate';
import { getConfigurationAtEndOfDay, getRulesAtEndOfDay } from './datedChanges';
import type { InspectionHeader, ScaffoldFields } from './overview';
import { deriveScaffoldStatus, isVoidRelease } from './scaffoldStatus';
import { isWorkingDay } from './workingDays';

export const DAYS_PER_WEEK = 7;

/** `defect`: a check found one. `due` applies only to today, and `missed` only to earlier days. */
export type CheckDayState = 'checked' | 'defect' | 'unused' | 'missed' | 'due' | 'not_required';

export interface CheckHistory<Row extends InspectionHeader = InspectionHeader> {
  /** Oldest first: every qualified inspection, and at least the daily checks of the requested dates. */
  inspections: Stored<Row>[];
  /** At least every red defect. */
  defects: Pick<Defect, 'id' | 'color' | 'status' | 'created_at'>[];
  /** Every blocking event, and at least the `unused_today` events of the requested dates. */
  events: Stored<ScaffoldEvent>[];
}

export interface CheckCalendarInput<Row extends InspectionHeader> extends CheckHistory<Row> {
  site: Site;
  scaffold: ScaffoldFields;
  today: CalendarDate;
}

export interface CheckDay<Row extends InspectionHeader = InspectionHeader> {
  date: CalendarDate;
  state: CheckDayState;
  isWorkingDay: boolean;
  isSiteArchived: boolean;
  /** Oldest first, without those that the server refused. */
  checks: Stored<Row>[];
  unusedEvent: Stored<ScaffoldEvent> | null;
}

function wasReleasedAtEndOfDay(input: CheckCalendarInput<InspectionHeader>, date: CalendarDate): boolean {
  const { scaffold } = input;
  const inspections = input.inspections.filter((row) => row.kind === 'qualified' && !isVoidRelease(row));
  const { status } = deriveScaffoldStatus({
    today: date,
    dismantled: scaffold.dismantled_on !== null && scaffold.dismantled_on <= date,
    configuration: getConfigurationAtEndOfDay(scaffold, inspections, date),
    inspections: inspections.filter((row) => row.performed_on <= date),
    defects: input.defects.filter((defect) => getInstantDate(defect.created_at) <= date),
    events: input.events.filter((event) => event.occurred_on <= date),
  });
  return status === 'released';
}

function deriveDayState(
  input: CheckCalendarInput<InspectionHeader>,
  day: Omit<CheckDay, 'state'>,
): CheckDayState {
  if (day.checks.some((check) => check.result === 'defects')) return 'defect';
  if (day.checks.length > 0) return 'checked';
  if (day.unusedEvent) return 'unused';
  if (day.date > input.today || !day.isWorkingDay || day.isSiteArchived) return 'not_required';
  if (!wasReleasedAtEndOfDay(input, day.date)) return 'not_required';
  return day.date < input.today ? 'missed' : 'due';
}

/** Returns one entry per date, both ends included. A day is missed when it ended with its check still due. */
export function buildCheckCalendar<Row extends InspectionHeader>(
  input: CheckCalendarInput<Row>,
  from: CalendarDate,
  to: CalendarDate,
): CheckDay<Row>[] {
  const checks = input.inspections.filter((row) => row.kind === 'daily' && row.sync_state !== 'failed');
  const unusedEvents = input.events.filter(
    (event) => event.kind === 'unused_today' && event.sync_state !== 'failed',
  );
  return listDates(from, to).map((date) => {
    const rules = getRulesAtEndOfDay(input.site, date);
    const day = {
      date,
      isWorkingDay: isWorkingDay(date, rules),
      isSiteArchived: rules.archived,
      checks: checks.filter((check) => check.performed_on === date),
      unusedEvent: unusedEvents.find((event) => event.occurred_on === date) ?? null,
    };
    return { ...day, state: deriveDayState(input, day) };
  });
}

export function getMonthRange(date: CalendarDate): { from: CalendarDate; to: CalendarDate } {
  const from = `${date.slice(0, 7)}-01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

/** Returns rows from Monday to Sunday, with null in the cells before and after the consecutive `days`. */
export function splitIntoWeeks<Day extends { date: CalendarDate }>(days: Day[]): (Day | null)[][] {
  const offset = days[0] ? getIsoWeekday(days[0].date) - 1 : 0;
  return Array.from({ length: Math.ceil((offset + days.length) / DAYS_PER_WEEK) }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, dayIndex) => days[weekIndex * DAYS_PER_WEEK + dayIndex - offset] ?? null,
    ),
  );
}
