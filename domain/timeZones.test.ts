/** @jest-environment ./dev/jest/timeZoneEnvironment.ts */
import {
  DEFAULT_REMINDER_SETTINGS,
  makeScaffoldRecords,
  makeSiteOverview,
} from '@/dev/testing/recordFactories';

import { resolveToday } from './calendarDate';
import { countDueItems } from './dueItems';
import { getReminderTime, listDeadlines, planReminders } from './reminderPlan';
import { isWorkingDay } from './workingDays';

const BERLIN = 'Europe/Berlin';
const LOS_ANGELES = 'America/Los_Angeles';

function buildSiteAt(now: Date, validUntil: string) {
  const today = resolveToday(now, null);
  return {
    today,
    site: makeSiteOverview(today, [makeScaffoldRecords(validUntil, { isCheckedToday: true })]),
  };
}

function planInstants(now: Date, validUntil: string): string[] {
  const { today, site } = buildSiteAt(now, validUntil);
  return planReminders(listDeadlines([site], today), DEFAULT_REMINDER_SETTINGS, now).map(({ date }) =>
    getReminderTime(date).toISOString(),
  );
}

test.each([
  [BERLIN, '2027-03-27', '2027-03-27T06:00:00.000Z', '2027-03-28T05:00:00.000Z'],
  [BERLIN, '2027-10-30', '2027-10-30T05:00:00.000Z', '2027-10-31T06:00:00.000Z'],
  [LOS_ANGELES, '2027-03-13', '2027-03-13T15:00:00.000Z', '2027-03-14T14:00:00.000Z'],
  [LOS_ANGELES, '2027-11-06', '2027-11-06T14:00:00.000Z', '2027-11-07T15:00:00.000Z'],
])('stays at 07:00 in %s when the clocks change after %s', (timeZone, validUntil, ...expectedInstants) => {
  setTimeZone(timeZone);
  expect(planInstants(new Date(`${validUntil}T01:00`), validUntil).slice(0, 2)).toEqual(expectedInstants);
});

describe.each([
  { timeZone: BERLIN, offset: '+01:00', reminderInstant: '2027-02-01T06:00:00.000Z' },
  { timeZone: LOS_ANGELES, offset: '-08:00', reminderInstant: '2027-02-01T15:00:00.000Z' },
])('in $timeZone', ({ timeZone, offset, reminderInstant }) => {
  const beforeMidnight = new Date(`2027-01-31T23:30${offset}`);
  const afterMidnight = new Date(`2027-02-01T00:30${offset}`);

  beforeEach(() => setTimeZone(timeZone));

  test('keeps a release at 23:30 on its last day', () => {
    expect(buildSiteAt(beforeMidnight, '2027-01-31').site.scaffolds[0]?.status).toBe('released');
  });

  test('ends the release by 00:30', () => {
    expect(buildSiteAt(afterMidnight, '2027-01-31').site.scaffolds[0]?.status).toBe('overdue');
  });

  test.each([
    ['23:30', beforeMidnight, 0],
    ['00:30', afterMidnight, 1],
  ])("counts the next month's first deadline at %s", (_time, now, expectedCount) => {
    const { site, today } = buildSiteAt(now, '2027-02-01');
    expect(countDueItems(site, today)).toBe(expectedCount);
  });

  test.each([
    ['23:30', beforeMidnight],
    ['00:30', afterMidnight],
  ])('plans the coming 07:00 at %s', (_time, now) => {
    expect(planInstants(now, '2027-02-01')[0]).toBe(reminderInstant);
  });
});

test('keeps a German holiday on its date in Los Angeles', () => {
  setTimeZone(LOS_ANGELES);
  const rules = { working_weekdays: [1, 2, 3, 4, 5], federal_state: 'NW' as const };
  expect(['2027-05-26', '2027-05-27', '2027-05-28'].map((date) => isWorkingDay(date, rules))).toEqual([
    true,
    false,
    true,
  ]);
});
