import {
  DEFAULT_REMINDER_SETTINGS,
  makeDefect,
  makeScaffold,
  makeScaffoldRecords,
  makeSiteOverview,
} from '@/dev/testing/recordFactories';

import { listDates } from './calendarDate';
import type { ScaffoldRecords } from './overview';
import { listDeadlines, planReminders, type ReminderSettings } from './reminderPlan';

const TODAY = '2027-01-08';
const ALL_OFF = {
  notify_weekly: false,
  notify_before_expiry: false,
  notify_due: false,
  notify_overdue: false,
};

function planScaffoldReminders(
  scaffolds: ScaffoldRecords[],
  settings: Partial<ReminderSettings> = {},
  now = `${TODAY}T12:00`,
) {
  const deadlines = listDeadlines([makeSiteOverview(TODAY, scaffolds)], TODAY);
  return planReminders(deadlines, { ...DEFAULT_REMINDER_SETTINGS, ...settings }, new Date(now));
}

/** Plans one release with only the toggles that `settings` turns on. */
function planDates(validUntil: string, settings: Partial<ReminderSettings>, now?: string): string[] {
  return planScaffoldReminders([makeScaffoldRecords(validUntil)], { ...ALL_OFF, ...settings }, now).map(
    ({ date }) => date,
  );
}

describe('toggles', () => {
  test('plans nothing with every toggle off', () => {
    expect(planDates('2027-01-21', {})).toEqual([]);
  });

  test.each(['2027-01-18', '2027-01-21', '2027-01-24'])('summarises %s on the Monday of its week', (date) => {
    expect(planDates(date, { notify_weekly: true })).toEqual(['2027-01-18']);
  });

  test.each([1, 2, 3, 4, 5, 6, 7])('reminds with a lead of %i days', (leadDays) => {
    expect(planDates('2027-01-21', { notify_before_expiry: true, notify_lead_days: leadDays })).toEqual([
      `2027-01-${21 - leadDays}`,
    ]);
  });

  test('reminds on the due day', () => {
    expect(planDates('2027-01-21', { notify_due: true })).toEqual(['2027-01-21']);
  });

  test('reminds daily while overdue, for 14 days', () => {
    expect(planDates('2027-01-11', { notify_overdue: true })).toEqual(listDates('2027-01-12', '2027-01-25'));
  });

  test('counts the 14 days from the deadline, not from the planning', () => {
    expect(planDates('2026-12-27', { notify_overdue: true })).toEqual(['2027-01-09', '2027-01-10']);
  });
});

describe('dates', () => {
  test.each([
    ['a month end', '2027-02-01', '2027-01-31'],
    ['the end of February', '2027-03-01', '2027-02-28'],
    ['a leap day', '2028-03-01', '2028-02-29'],
    ['a year end', '2028-01-01', '2027-12-31'],
  ])('counts the lead back to %s', (_name, validUntil, expectedDate) => {
    expect(planDates(validUntil, { notify_before_expiry: true, notify_lead_days: 1 })).toEqual([
      expectedDate,
    ]);
  });

  test('counts a leap day among the 14 overdue days', () => {
    expect(planDates('2028-02-20', { notify_overdue: true }).at(-1)).toBe('2028-03-05');
  });

  test.each([
    ['06:59:59', [TODAY]],
    ['07:00:00', []],
  ])("decides at %s whether today's reminder is still ahead", (time, expectedDates) => {
    expect(planDates(TODAY, { notify_due: true }, `${TODAY}T${time}`)).toEqual(expectedDates);
  });
});

describe('deadlines', () => {
  test('joins all that falls on one morning, earliest deadline first', () => {
    const scaffolds = ['2027-01-14', '2027-01-12', '2027-01-11'].map((date) => makeScaffoldRecords(date));

    const reminders = planScaffoldReminders(scaffolds).filter(({ date }) => date === '2027-01-12');

    expect(reminders.map(({ deadlines }) => deadlines.map(({ dueOn }) => dueOn))).toEqual([
      ['2027-01-11', '2027-01-12', '2027-01-14'],
    ]);
  });

  test('keeps the Monday summary apart from that morning', () => {
    const reminders = planScaffoldReminders([makeScaffoldRecords('2027-01-11')]).filter(
      ({ date }) => date === '2027-01-11',
    );
    expect(reminders.map(({ kind }) => kind)).toEqual(['morning', 'weekly']);
  });

  test("covers a yellow defect's due date", () => {
    const defects = [makeDefect({ color: 'yellow', due_on: '2027-01-13' })];
    const reminders = planScaffoldReminders([makeScaffoldRecords(null, { defects })], {
      ...ALL_OFF,
      notify_due: true,
    });
    expect(reminders.map(({ date }) => date)).toEqual(['2027-01-13']);
  });

  test.each([
    ['never released', makeScaffoldRecords(null)],
    ['blocked', makeScaffoldRecords('2027-01-14', { defects: [makeDefect({ status: 'closed' })] })],
    ['dismantled', makeScaffoldRecords('2027-01-14', { scaffold: makeScaffold({ dismantled_on: TODAY }) })],
  ])('plans nothing for a scaffold that is %s', (_name, records) => {
    expect(planScaffoldReminders([records])).toEqual([]);
  });
});
