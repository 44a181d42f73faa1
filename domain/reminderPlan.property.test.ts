import { DAY_MS } from '@/dev/testing/durations';
import { makeScaffoldRecords, makeSiteOverview } from '@/dev/testing/recordFactories';

import { addDays, getIsoWeekday, listDates, toCalendarDate } from './calendarDate';
import { getReminderTime, listDeadlines, planReminders, type ReminderSettings } from './reminderPlan';

const SCAFFOLD_COUNT = 500;
const SEEDS = Array.from({ length: 25 }, (_, index) => index + 1);

/** The Park-Miller generator: the same seed gives the same integers below `limit`. */
function createRandomInteger(seed: number): (limit: number) => number {
  let state = seed * 7919;
  return (limit) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };
}

function generateCase(seed: number) {
  const nextInteger = createRandomInteger(seed);
  const now = new Date(Date.parse('2027-01-01T00:00Z') + nextInteger(730 * 24 * 60) * 60_000);
  const today = toCalendarDate(now);
  const settings: ReminderSettings = {
    notify_weekly: nextInteger(4) > 0,
    notify_before_expiry: nextInteger(4) > 0,
    notify_lead_days: 1 + nextInteger(7),
    notify_due: nextInteger(4) > 0,
    notify_overdue: nextInteger(4) > 0,
  };
  const rangeDays = 20 + nextInteger(180);
  const dueDates = Array.from({ length: SCAFFOLD_COUNT }, () => addDays(today, nextInteger(rangeDays) - 15));
  const site = makeSiteOverview(
    today,
    dueDates.map((date) => makeScaffoldRecords(date)),
  );
  return {
    seed,
    now,
    settings,
    dueDates,
    reminders: planReminders(listDeadlines([site], today), settings, now),
  };
}

/** Walks day by day and asks of each deadline whether it is named, the reverse of the planner's method. */
function listExpectedReminders({ now, settings, dueDates }: ReturnType<typeof generateCase>): string[] {
  const today = toCalendarDate(now);
  return listDates(now.getHours() < 7 ? today : addDays(today, 1), addDays(today, 220)).flatMap((date) => {
    const offsets = dueDates.map((dueOn) => (Date.parse(dueOn) - Date.parse(date)) / DAY_MS);
    const morningCount = offsets.filter(
      (offset) =>
        (settings.notify_before_expiry && offset === settings.notify_lead_days) ||
        (settings.notify_due && offset === 0) ||
        (settings.notify_overdue && offset < 0 && offset >= -14),
    ).length;
    const hasSummary = settings.notify_weekly && getIsoWeekday(date) === 1;
    const weeklyCount = offsets.filter((offset) => hasSummary && offset >= 0 && offset < 7).length;
    return [
      ...(morningCount > 0 ? [`morning ${date} ${morningCount}`] : []),
      ...(weeklyCount > 0 ? [`weekly ${date} ${weeklyCount}`] : []),
    ];
  });
}

const cases = SEEDS.map(generateCase);

test('reaches and never exceeds 60 reminders for 500 scaffolds', () => {
  expect(Math.max(...cases.map(({ reminders }) => reminders.length))).toBe(60);
});

test.each(cases)('plans nothing in the past (seed $seed)', ({ reminders, now }) => {
  expect(reminders.filter(({ date }) => getReminderTime(date) <= now)).toEqual([]);
});

test.each(cases)('plans the earliest reminders (seed $seed)', (testCase) => {
  expect(
    testCase.reminders.map(({ kind, date, deadlines }) => `${kind} ${date} ${deadlines.length}`),
  ).toEqual(listExpectedReminders(testCase).slice(0, 60));
});
