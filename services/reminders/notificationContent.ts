import type { TFunction } from 'i18next';

import { buildScaffoldLink, DUE_LINK } from '@/domain/appLinks';
import type { BlockAlert } from '@/domain/blockAlerts';
import { countDaysBetween } from '@/domain/calendarDate';
import type { DueItem } from '@/domain/dueItems';
import type { Reminder } from '@/domain/reminderPlan';
import type { CalendarDate } from '@/types/records';
import { formatDate } from '@/utils/formatDate';
import { joinDetails } from '@/utils/formatText';

export interface NotificationContent {
  title: string;
  body: string;
  url: string;
}

/** An expanded notification shows about this many entries. */
const MAX_NAMED_COUNT = 5;

function formatEntries<Entry>(
  t: TFunction,
  entries: Entry[],
  formatEntry: (entry: Entry) => string,
): string[] {
  const texts = entries.slice(0, MAX_NAMED_COUNT).map(formatEntry);
  const omittedCount = entries.length - texts.length;
  return omittedCount > 0 ? [...texts, t('reminders.more', { omittedCount })] : texts;
}

function buildLink(scaffoldIds: string[]): string {
  const [firstId] = scaffoldIds;
  return firstId && scaffoldIds.every((id) => id === firstId) ? buildScaffoldLink(firstId) : DUE_LINK;
}

function getSubject(deadline: DueItem): 'defect' | 'inspection' {
  return deadline.kind === 'yellow_defect' ? 'defect' : 'inspection';
}

function formatDeadline(t: TFunction, deadline: DueItem, date: CalendarDate): string {
  return t(`reminders.${getSubject(deadline)}.${deadline.dueOn < date ? 'overdueLine' : 'line'}`, {
    scaffold: deadline.overview.scaffold.label,
    site: deadline.site.name,
    date: formatDate(deadline.dueOn),
  });
}

function formatReminderTitle(t: TFunction, { kind, date, deadlines }: Reminder): string {
  const [deadline] = deadlines;
  if (kind === 'weekly') return t('reminders.weeklyTitle', { count: deadlines.length });
  if (!deadline || deadlines.length > 1)
    return t('reminders.combinedTitle', { deadlineCount: deadlines.length });
  const subject = getSubject(deadline);
  const dayCount = countDaysBetween(date, deadline.dueOn);
  if (dayCount < 0) return t(`reminders.${subject}.overdueTitle`);
  if (dayCount === 0) return t(`reminders.${subject}.todayTitle`);
  return t(`reminders.${subject}.leadTitle`, { count: dayCount });
}

export function buildReminderContent(t: TFunction, reminder: Reminder): NotificationContent {
  const { date, deadlines } = reminder;
  return {
    title: formatReminderTitle(t, reminder),
    body: formatEntries(t, deadlines, (deadline) => formatDeadline(t, deadline, date)).join('\n'),
    url: buildLink(deadlines.map((deadline) => deadline.overview.scaffold.id)),
  };
}

export function buildBlockContent(t: TFunction, { cause, site, scaffolds }: BlockAlert): NotificationContent {
  const reason = 'kind' in cause ? t(`terms.eventKind.${cause.kind}`) : t('due.task.red_defect');
  const labels = formatEntries(t, scaffolds, (scaffold) => scaffold.label).join(', ');
  return {
    title: t('reminders.blockTitle', { count: scaffolds.length }),
    body: `${labels} (${site.name})\n${joinDetails(reason, cause.reporter_name)}`,
    url: buildLink(scaffolds.map((scaffold) => scaffold.id)),
  };
}
