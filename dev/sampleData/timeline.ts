import { addDays, toCalendarDate, toLocalDate } from '@/domain/calendarDate';
import { DEFAULT_WORKING_WEEKDAYS } from '@/domain/recordBuilders';
import { isWorkingDay, type WorkingDayRules } from '@/domain/workingDays';
import type { CalendarDate } from '@/types/records';

import type { DayIndex } from './planTypes';

export const WORKING_DAY_RULES: WorkingDayRules = {
  working_weekdays: DEFAULT_WORKING_WEEKDAYS,
  federal_state: 'NW',
};

/** Today's steps are all planned before this hour. */
const LAST_HOUR_OF_TODAY = 8;

/** Collects steps by their simulated time, and runs them in that order. */
export class Timeline {
  readonly today: CalendarDate;
  private readonly steps: { time: Date; run(time: Date): Promise<unknown> }[] = [];

  constructor(private readonly now: Date) {
    this.today = toCalendarDate(now);
  }

  getDate(day: DayIndex): CalendarDate {
    if (day === 0) return this.today;
    let date = addDays(this.getDate(day - 1), -1);
    while (!isWorkingDay(date, WORKING_DAY_RULES)) date = addDays(date, -1);
    return date;
  }

  schedule(day: DayIndex, hour: number, minute: number, run: (time: Date) => Promise<unknown>): void {
    const time = toLocalDate(this.getDate(day));
    time.setHours(hour, minute);
    this.steps.push({ time: day === 0 ? this.fitBeforeNow(time) : time, run });
  }

  async run(): Promise<void> {
    this.steps.sort((left, right) => left.time.getTime() - right.time.getTime());
    for (const step of this.steps) await step.run(step.time);
  }

  /** Early in the morning, today's steps are compressed into the hours that have passed. */
  private fitBeforeNow(time: Date): Date {
    const midnightMs = toLocalDate(this.today).getTime();
    const endMs = toLocalDate(this.today).setHours(LAST_HOUR_OF_TODAY);
    const scale = Math.min(1, (this.now.getTime() - midnightMs) / (endMs - midnightMs));
    return new Date(midnightMs + (time.getTime() - midnightMs) * scale);
  }
}
