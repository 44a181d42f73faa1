import { getHolidays } from 'feiertagejs';

import type { CalendarDate, FederalState, Site } from '@/types/records';

import { getIsoWeekday } from './calendarDate';

export type WorkingDayRules = Pick<Site, 'working_weekdays' | 'federal_state'>;

const holidayCache = new Map<string, Set<CalendarDate>>();

function isPublicHoliday(date: CalendarDate, federalState: FederalState | null): boolean {
  const year = date.slice(0, 4);
  const region = federalState ?? 'BUND';
  const cacheKey = `${region}-${year}`;
  let holidays = holidayCache.get(cacheKey);
  if (!holidays) {
    // The library's isHoliday depends on the device's time zone; dateString does not.
    holidays = new Set(getHolidays(year, region).map((holiday) => holiday.dateString));
    holidayCache.set(cacheKey, holidays);
  }
  return holidays.has(date);
}

export function isWorkingDay(date: CalendarDate, rules: WorkingDayRules): boolean {
  return rules.working_weekdays.includes(getIsoWeekday(date)) && !isPublicHoliday(date, rules.federal_state);
}
