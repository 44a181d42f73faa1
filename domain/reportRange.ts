import type { CalendarDate } from '@/types/records';

import { addDays, addMonths, getIsoWeekday } from './calendarDate';
import { getMonthRange } from './checkCalendar';

/** Includes both ends. */
export interface DateRange {
  from: CalendarDate;
  to: CalendarDate;
}

export const RANGE_PRESETS = ['last30Days', 'thisWeek', 'lastMonth', 'all'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

const DEFAULT_DAY_COUNT = 30;

export function getDefaultRange(today: CalendarDate): DateRange {
  return { from: addDays(today, 1 - DEFAULT_DAY_COUNT), to: today };
}

export function getPresetRange(preset: RangePreset, today: CalendarDate, firstDate: CalendarDate): DateRange {
  switch (preset) {
    case 'last30Days':
      return getDefaultRange(today);
    case 'thisWeek':
      return { from: addDays(today, 1 - getIsoWeekday(today)), to: today };
    case 'lastMonth':
      return getMonthRange(addMonths(today, -1));
    case 'all':
      return { from: firstDate < today ? firstDate : today, to: today };
  }
}

export function isValidRange({ from, to }: DateRange): boolean {
  return from <= to;
}

export function isInRange(date: CalendarDate, { from, to }: DateRange): boolean {
  return from <= date && date <= to;
}
