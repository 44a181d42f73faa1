import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from '@/types/records';

/** Returns the date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the date of the ISO 8601 timestamp `instant` in the device's time zone. */
export function getInstantDate(instant: string): CalendarDate {
  return toCalendarDate(new Date(instant));
}

/** Returns the start of `date` in the device's time zone. */
export function toLocalDate(date: CalendarDate): Date {
  return parseISO(date);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDaysToDate(toLocalDate(date), dayCount));
}

/** Clamps to the end of a shorter month: 31 August plus 6 months is the end of February. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonthsToDate(toLocalDate(date), monthCount));
}

/** The result is negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(to), toLocalDate(from));
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(date: CalendarDate): number {
  return getISODay(toLocalDate(date));
}

/** Includes both ends. */
export function listDates(from: CalendarDate, to: CalendarDate): CalendarDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** A device clock that is set back must not revive an expired release, so `lastServerTime` is a lower bound. */
export function resolveToday(deviceTime: Date, lastServerTime: string | null): CalendarDate {
  const serverTimeMs = lastServerTime === null ? 0 : Date.parse(lastServerTime);
  return toCalendarDate(new Date(Math.max(deviceTime.getTime(), serverTimeMs)));
}
