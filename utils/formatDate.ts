import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

import { countDaysBetween, getInstantDate, getIsoWeekday, toLocalDate } from '@/domain/calendarDate';
import type { CalendarDate } from '@/types/records';

const WEEKDAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
const MONTH_KEYS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;

/** Returns "11.01.2027" in both languages. */
export function formatDate(date: CalendarDate): string {
  return lightFormat(toLocalDate(date), 'dd.MM.yyyy');
}

/** Returns "Monday", "Mon" or "Mo" for `isoWeekday` 1. */
export function formatWeekday(t: TFunction, isoWeekday: number, width: 'long' | 'short' | 'narrow'): string {
  const key = WEEKDAY_KEYS[isoWeekday - 1];
  if (key === undefined) throw new RangeError(`isoWeekday must be 1 to 7, got ${isoWeekday}`);
  return t(`terms.weekday.${width}.${key}`);
}

/** Returns "Monday, 11.01.2027". */
export function formatLongDate(t: TFunction, date: CalendarDate): string {
  return `${formatWeekday(t, getIsoWeekday(date), 'long')}, ${formatDate(date)}`;
}

/** Returns "Fri 08.01.". */
export function formatShortDate(t: TFunction, date: CalendarDate): string {
  return `${formatWeekday(t, getIsoWeekday(date), 'short')} ${lightFormat(toLocalDate(date), 'dd.MM.')}`;
}

/** Returns "January 2027". */
export function formatMonth(t: TFunction, date: CalendarDate): string {
  const localDate = toLocalDate(date);
  const key = MONTH_KEYS[localDate.getMonth()];
  if (key === undefined) throw new RangeError(`date must be YYYY-MM-DD, got ${date}`);
  return `${t(`terms.month.${key}`)} ${localDate.getFullYear()}`;
}

/** Returns "Today", "Yesterday", "Tomorrow", "Fri 08.01.", or the full date when its year is not `today`'s. */
export function formatRelativeDate(t: TFunction, date: CalendarDate, today: CalendarDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return t('common.today');
  if (dayOffset === -1) return t('common.yesterday');
  if (dayOffset === 1) return t('common.tomorrow');
  return date.slice(0, 4) === today.slice(0, 4) ? formatShortDate(t, date) : formatDate(date);
}

/** Returns "07:11" in the device's time zone. `instant` is an ISO 8601 timestamp. */
export function formatTime(instant: string): string {
  return lightFormat(new Date(instant), 'HH:mm');
}

/** Returns "11.01.2027" in the device's time zone. */
export function formatInstantDate(instant: string): string {
  return formatDate(getInstantDate(instant));
}

/** Returns "11.01.2027, 07:11" in the device's time zone. */
export function formatDateTime(instant: string): string {
  return `${formatInstantDate(instant)}, ${formatTime(instant)}`;
}

/** Returns "Today, 07:11" or "Fri 08.01., 06:58" in the device's time zone. */
export function formatRelativeDateTime(t: TFunction, instant: string, today: CalendarDate): string {
  return `${formatRelativeDate(t, getInstantDate(instant), today)}, ${formatTime(instant)}`;
}
