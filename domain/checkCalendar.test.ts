import {
  makeDailyCheck,
  makeDefect,
  makeEvent,
  makeRelease,
  makeScaffold,
  makeSite,
} from '@/dev/testing/recordFactories';

import { listDates } from './calendarDate';
import { buildCheckCalendar, type CheckCalendarInput, getMonthRange, splitIntoWeeks } from './checkCalendar';
import type { InspectionHeader } from './overview';
import { applySiteEdit } from './recordBuilders';

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY] = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14'];
const RELEASE = makeRelease('2027-01-08', '2027-01-31');

/** Returns the states of Monday to Thursday, seen from the following week. */
function listStates(input: Partial<CheckCalendarInput<InspectionHeader>>): string[] {
  const defaults = { site: makeSite(), scaffold: makeScaffold(), today: '2027-01-18' };
  const history = { inspections: [RELEASE], defects: [], events: [] };
  return buildCheckCalendar({ ...defaults, ...history, ...input }, MONDAY, THURSDAY).map((day) => day.state);
}

test('tells checked, defect, unused and missed days apart', () => {
  const inspections = [RELEASE, makeDailyCheck(MONDAY), makeDailyCheck(TUESDAY, { result: 'defects' })];
  const events = [makeEvent('unused_today', WEDNESDAY)];
  expect(listStates({ inspections, events })).toEqual(['checked', 'defect', 'unused', 'missed']);
});

test("shows one company's defect although another found none", () => {
  const inspections = [RELEASE, makeDailyCheck(MONDAY, { result: 'defects' }), makeDailyCheck(MONDAY)];
  expect(listStates({ inspections })[0]).toBe('defect');
});

test('shows today as due, and requires nothing of later days', () => {
  expect(listStates({ today: TUESDAY })).toEqual(['missed', 'due', 'not_required', 'not_required']);
});

test('requires no check from the day on which the site was archived', () => {
  const site = makeSite({ archived: true, archived_at: `${TUESDAY}T15:00:00Z` });
  expect(listStates({ site, today: THURSDAY })).toEqual([
    'missed',
    'not_required',
    'not_required',
    'not_required',
  ]);
});

test('requires checks only on working days', () => {
  const site = makeSite({ working_weekdays: [1, 4] });
  expect(listStates({ site })).toEqual(['missed', 'not_required', 'not_required', 'missed']);
});

test('requires checks from the release to its last valid day', () => {
  const inspections = [makeRelease(TUESDAY, WEDNESDAY)];
  expect(listStates({ inspections })).toEqual(['not_required', 'missed', 'missed', 'not_required']);
});

test('requires no check from a red defect until the release that acknowledges it', () => {
  const defect = makeDefect({ created_at: `${TUESDAY}T08:00:00Z`, status: 'closed' });
  const inspections = [RELEASE, makeRelease(THURSDAY, '2027-01-31', { acknowledged_block_ids: [defect.id] })];
  expect(listStates({ inspections, defects: [defect] })).toEqual([
    'missed',
    'not_required',
    'not_required',
    'missed',
  ]);
});

test.each([
  ['a storm', { events: [makeEvent('storm', WEDNESDAY)] }],
  ['dismantling', { scaffold: makeScaffold({ dismantled_on: WEDNESDAY }) }],
  [
    'a refused release',
    { inspections: [RELEASE, makeDailyCheck(WEDNESDAY, { kind: 'qualified', result: 'not_released' })] },
  ],
])('requires no check from the day of %s', (_name, input) => {
  expect(listStates(input)).toEqual(['missed', 'missed', 'not_required', 'not_required']);
});

test('counts no day as missed under a release that an undated edit ended', () => {
  expect(listStates({ scaffold: makeScaffold({ scaffold_class: 4 }) })).not.toContain('missed');
});

test('keeps the missed days of a release from before the edited one', () => {
  const inspections = [RELEASE, makeRelease(WEDNESDAY, '2027-01-31')];
  const scaffold = makeScaffold({ scaffold_class: 4 });
  expect(listStates({ inspections, scaffold })).toEqual(['missed', 'missed', 'not_required', 'not_required']);
});

describe('a dated change of the configuration', () => {
  const original = RELEASE.configuration;
  const widened = { ...original, width_class: 'W09' } as const;

  test('keeps the missed days before it', () => {
    const configuration_changes = [{ changed_on: WEDNESDAY, previous: original }];
    const scaffold = makeScaffold({ ...widened, configuration_changes });
    expect(listStates({ scaffold })).toEqual(['missed', 'missed', 'not_required', 'not_required']);
  });

  test('keeps the missed days before it when a new release follows on the same day', () => {
    const configuration_changes = [{ changed_on: WEDNESDAY, previous: original }];
    const scaffold = makeScaffold({ ...widened, configuration_changes });
    const inspections = [RELEASE, makeRelease(WEDNESDAY, '2027-01-31', { configuration: widened })];
    expect(listStates({ scaffold, inspections })).toEqual(['missed', 'missed', 'missed', 'missed']);
  });

  test('requires no check until it is changed back', () => {
    const configuration_changes = [
      { changed_on: TUESDAY, previous: original },
      { changed_on: THURSDAY, previous: widened },
    ];
    const scaffold = makeScaffold({ configuration_changes });
    expect(listStates({ scaffold })).toEqual(['missed', 'not_required', 'not_required', 'missed']);
  });

  test('outranks a later inspection from a phone that did not know of it', () => {
    const configuration_changes = [{ changed_on: TUESDAY, previous: original }];
    const scaffold = makeScaffold({ ...widened, configuration_changes });
    const inspections = [RELEASE, makeRelease(THURSDAY, '2027-01-31')];
    expect(listStates({ scaffold, inspections })).toEqual([
      'missed',
      'not_required',
      'not_required',
      'not_required',
    ]);
  });

  test('leaves the days before an earlier undated edit as they were', () => {
    const configuration_changes = [{ changed_on: '2027-01-15', previous: widened }];
    const scaffold = makeScaffold({ width_class: 'W12', configuration_changes });
    const inspections = [RELEASE, makeRelease(WEDNESDAY, '2027-01-31')];
    expect(listStates({ scaffold, inspections })).toEqual([
      'missed',
      'missed',
      'not_required',
      'not_required',
    ]);
  });
});

describe("a dated change of the site's rules", () => {
  const active = { working_weekdays: [1, 2, 3, 4, 5], federal_state: null, archived: false };
  const archived = { ...active, archived: true };

  test('requires no check in any of several archived periods', () => {
    const rule_changes = [
      { changed_on: MONDAY, previous: active },
      { changed_on: TUESDAY, previous: archived },
      { changed_on: WEDNESDAY, previous: active },
      { changed_on: THURSDAY, previous: archived },
    ];
    const site = makeSite({ rule_changes });
    expect(listStates({ site })).toEqual(['not_required', 'missed', 'not_required', 'missed']);
  });

  test('keeps a missed day of a weekday that was removed later', () => {
    const site = makeSite({
      working_weekdays: [4],
      rule_changes: [{ changed_on: TUESDAY, previous: active }],
    });
    expect(listStates({ site })).toEqual(['missed', 'not_required', 'not_required', 'missed']);
  });

  test('requires no past check on a weekday that was added later', () => {
    const previous = { ...active, working_weekdays: [4] };
    const site = makeSite({ rule_changes: [{ changed_on: WEDNESDAY, previous }] });
    expect(listStates({ site })).toEqual(['not_required', 'not_required', 'missed', 'missed']);
  });

  test('keeps a missed day that is a holiday only in the federal state chosen later', () => {
    const epiphany = '2027-01-06';
    const site = makeSite({ federal_state: 'BY', rule_changes: [{ changed_on: MONDAY, previous: active }] });
    const history = { inspections: [makeRelease('2027-01-04', '2027-01-31')], defects: [], events: [] };
    const input = { ...history, site, scaffold: makeScaffold(), today: TUESDAY };
    expect(buildCheckCalendar(input, epiphany, epiphany)).toMatchObject([{ state: 'missed' }]);
  });
});

test('judges a site and a scaffold that were stored without changes by their current values', () => {
  const site = makeSite({ rule_changes: undefined });
  const scaffold = makeScaffold({ configuration_changes: undefined });
  expect(listStates({ site, scaffold })).toEqual(['missed', 'missed', 'missed', 'missed']);
});

test('keeps the archived period of a site that was stored without changes and then restored', () => {
  const stored = makeSite({ archived: true, archived_at: `${TUESDAY}T15:00:00Z`, rule_changes: undefined });
  const edit = { client_id: 'edit', archived: false, edited_on: THURSDAY };
  const site = applySiteEdit(stored, edit, `${THURSDAY}T10:00:00Z`);
  expect(listStates({ site })).toEqual(['missed', 'not_required', 'not_required', 'missed']);
});

test('ignores a check that the server refused', () => {
  expect(listStates({ inspections: [RELEASE, makeDailyCheck(MONDAY, { sync_state: 'failed' })] })[0]).toBe(
    'missed',
  );
});

test('ignores a release that the server refused', () => {
  expect(listStates({ inspections: [{ ...RELEASE, sync_state: 'failed' }] })).not.toContain('missed');
});

test('ends February of a leap year on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test('pads the first and the last week of a month', () => {
  const weeks = splitIntoWeeks(listDates('2027-04-01', '2027-04-30').map((date) => ({ date })));
  const dayNumbers = weeks.map((week) => week.map((day) => day?.date.slice(8) ?? '--').join(' '));
  expect([dayNumbers[0], dayNumbers.at(-1)]).toEqual(['-- -- -- 01 02 03 04', '26 27 28 29 30 -- --']);
});
