import type { CalendarDate, Profile } from '@/types/records';

import { addDays, getIsoWeekday, listDates, toLocalDate } from './calendarDate';
import { type DueItem, listDueItems } from './dueItems';
import { compareDueItems } from './dueSections';
import type { SiteOverview } from './overview';

const REMINDER_HOUR = 7;
const MAX_OVERDUE_DAY_COUNT = 14;

/** iOS drops scheduled notifications beyond 64. */
const MAX_REMINDER_COUNT = 60;

export type ReminderSettings = Pick<
  Profile,
  'notify_weekly' | 'notify_before_expiry' | 'notify_lead_days' | 'notify_due' | 'notify_overdue'
>;

/** `morning` joins the lead-day, due-day and overdue reminders of one date. */
export const REMINDER_KINDS = ['morning', 'weekly'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface Reminder {
  kind: ReminderKind;
  date: CalendarDate;
  /** Earliest first, never empty. */
  deadlines: DueItem[];
}

/** Returns the dated items: each `valid_until` of a scaffold that is not blocked, and each yellow defect's `due_on`. */
export function listDeadlines(sites: SiteOverview[], today: CalendarDate): DueItem[] {
  return sites
    .flatMap((site) => listDueItems(site, today))
    .filter(
      ({ kind, overview: { status } }) =>
        kind === 'yellow_defect' ||
        (kind === 'qualified_inspection' && (status === 'released' || status === 'overdue')),
    );
}

/** Built from local date parts, so that it stays at 07:00 across a change of daylight saving time. */
export function getReminderTime(date: CalendarDate): Date {
  const time = toLocalDate(date);
  time.setHours(REMINDER_HOUR);
  return time;
}

function listReminderDates(
  kind: ReminderKind,
  dueOn: CalendarDate,
  settings: ReminderSettings,
): CalendarDate[] {
  if (kind === 'weekly') return settings.notify_weekly ? [addDays(dueOn, 1 - getIsoWeekday(dueOn))] : [];
  const dates: CalendarDate[] = [];
  if (settings.notify_before_expiry) dates.push(addDays(dueOn, -settings.notify_lead_days));
  if (settings.notify_due) dates.push(dueOn);
  if (settings.notify_overdue)
    dates.push(...listDates(addDays(dueOn, 1), addDays(dueOn, MAX_OVERDUE_DAY_COUNT)));
  return dates;
}

function listReminders(kind: ReminderKind, deadlines: DueItem[], settings: ReminderSettings): Reminder[] {
  const remindersByDate = new Map<CalendarDate, Reminder>();
  // Many deadlines share a date, so the calendar arithmetic runs once per date.
  for (const dueOn of new Set(deadlines.map((deadline) => deadline.dueOn))) {
    const sameDayDeadlines = deadlines.filter((deadline) => deadline.dueOn === dueOn);
    for (const date of listReminderDates(kind, dueOn, settings)) {
      const reminder = remindersByDate.get(date) ?? { kind, date, deadlines: [] };
      reminder.deadlines.push(...sameDayDeadlines);
      remindersByDate.set(date, reminder);
    }
  }
  return [...remindersByDate.values()];
}

/** Returns the earliest `MAX_REMINDER_COUNT` reminders after `now`, in order of time. */
export function planReminders(deadlines: DueItem[], settings: ReminderSettings, now: Date): Reminder[] {
  const sortedDeadlines = [...deadlines].sort(compareDueItems);
  return REMINDER_KINDS.flatMap((kind) => listReminders(kind, sortedDeadlines, settings))
    .map((reminder) => ({ reminder, timeMs: getReminderTime(reminder.date).getTime() }))
    .filter(({ timeMs }) => timeMs > now.getTime())
    .sort((left, right) => left.timeMs - right.timeMs)
    .slice(0, MAX_REMINDER_COUNT)
    .map(({ reminder }) => reminder);
}
