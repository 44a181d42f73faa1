import type { Answer, CalendarDate } from '@/types/records';

import { addDays, addMonths } from './calendarDate';

const DEFAULT_RELEASE_DAYS = 7;
const MAX_RELEASE_MONTHS = 6;

export function getDefaultDeadline(performedOn: CalendarDate): CalendarDate {
  return addDays(performedOn, DEFAULT_RELEASE_DAYS);
}

export function getLatestDeadline(performedOn: CalendarDate): CalendarDate {
  return addMonths(performedOn, MAX_RELEASE_MONTHS);
}

export function isDeadlineInRange(deadline: CalendarDate, performedOn: CalendarDate): boolean {
  return deadline >= performedOn && deadline <= getLatestDeadline(performedOn);
}

export function hasNegativeAnswer(answers: Pick<Answer, 'value'>[]): boolean {
  return answers.some((answer) => answer.value === 'no');
}

export function isOnlyNotApplicable(answers: Pick<Answer, 'value'>[]): boolean {
  return answers.every((answer) => answer.value === 'na');
}

export function deriveDailyResult(answers: Pick<Answer, 'value'>[]): 'ok' | 'defects' {
  return hasNegativeAnswer(answers) ? 'defects' : 'ok';
}
