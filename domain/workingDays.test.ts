import type { FederalState } from '@/types/records';

import { isWorkingDay } from './workingDays';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

test.each<[string, string, FederalState | null, boolean]>([
  ['a Monday', '2027-01-11', null, true],
  ['a Saturday', '2027-01-09', null, false],
  ['Good Friday', '2027-03-26', null, false],
  ['Epiphany without a state', '2027-01-06', null, true],
  ['Epiphany in Bavaria', '2027-01-06', 'BY', false],
  ['Epiphany in Berlin', '2027-01-06', 'BE', true],
  ["New Year's Day in Berlin", '2027-01-01', 'BE', false],
  ['Repentance Day in Saxony', '2027-11-17', 'SN', false],
  ['a leap day', '2028-02-29', null, true],
])('decides whether %s is a working day', (_name, date, federalState, expected) => {
  expect(isWorkingDay(date, { working_weekdays: MONDAY_TO_FRIDAY, federal_state: federalState })).toBe(
    expected,
  );
});

test('counts a Saturday on a site that works on Saturdays', () => {
  expect(isWorkingDay('2027-01-09', { working_weekdays: [6], federal_state: null })).toBe(true);
});
