import type { TFunction } from 'i18next';

import { toCalendarDate } from '@/domain/calendarDate';
import {
  getReminderTime,
  listDeadlines,
  planReminders,
  type Reminder,
  REMINDER_KINDS,
} from '@/domain/reminderPlan';
import type { Notifier } from '@/services/device/types';
import type { Snapshot } from '@/services/overviewService';

import { buildReminderContent } from './notificationContent';

/** What this process scheduled. A new process schedules everything again, which repairs alarms that Android dropped. */
const signaturesByNotifier = new WeakMap<Notifier, Map<string, string>>();

function getReminderId({ kind, date }: Pick<Reminder, 'kind' | 'date'>): string {
  return `${kind}:${date}`;
}

/** Android may deliver late, so a reminder that is still scheduled after this morning's time must stay. */
function listDelayedIds(now: Date): string[] {
  const date = toCalendarDate(now);
  return getReminderTime(date) <= now ? REMINDER_KINDS.map((kind) => getReminderId({ kind, date })) : [];
}

/** Makes the scheduled notifications equal the plan, and leaves unchanged ones alone. */
export async function scheduleReminders(
  notifier: Notifier,
  t: TFunction,
  { sites, today, profile }: Snapshot,
  now: Date,
): Promise<void> {
  const signatures = signaturesByNotifier.get(notifier) ?? new Map<string, string>();
  signaturesByNotifier.set(notifier, signatures);
  const reminders = planReminders(listDeadlines(sites, today), profile, now);
  const retainedIds = new Set([...reminders.map(getReminderId), ...listDelayedIds(now)]);
  const scheduledIds = new Set(await notifier.listScheduledIds());

  // Cancelling first keeps the count within the system's limit.
  for (const id of scheduledIds) {
    if (!retainedIds.has(id)) await notifier.cancel(id);
  }
  for (const reminder of reminders) {
    const id = getReminderId(reminder);
    const time = getReminderTime(reminder.date);
    const { title, body, url } = buildReminderContent(t, reminder);
    const signature = JSON.stringify([time, title, body, url]);
    if (scheduledIds.has(id) && signatures.get(id) === signature) continue;
    await notifier.schedule(id, time, title, body, url);
    signatures.set(id, signature);
  }
}

export async function cancelReminders(notifier: Notifier): Promise<void> {
  for (const id of await notifier.listScheduledIds()) await notifier.cancel(id);
}
