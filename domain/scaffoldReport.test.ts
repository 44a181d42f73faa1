import {
  makeDailyCheck,
  makeDefect,
  makeEvent,
  makeRelease,
  makeScaffold,
  makeScaffoldRecords,
  makeSiteOverview,
} from '@/dev/testing/recordFactories';

import { buildScaffoldReport, type ReportRecords, type ScaffoldReport } from './scaffoldReport';

/** Monday to Wednesday. */
const RANGE = { from: '2027-01-11', to: '2027-01-13' };
const TODAY = '2027-01-20';

function buildReport(fields: Partial<ReportRecords>, scaffold = makeScaffold()): ScaffoldReport {
  const records = { inspections: [], defects: [], events: [], ...fields };
  const {
    site,
    scaffolds: [overview],
  } = makeSiteOverview(TODAY, [makeScaffoldRecords(null, { ...records, scaffold })]);
  if (!overview) throw new Error('the site overview has no scaffold');
  return buildScaffoldReport({ ...records, site, overview, range: RANGE, today: TODAY });
}

describe('the release when the range began', () => {
  const release = makeRelease('2027-01-05', '2027-01-11');

  test('is in force on its last valid day', () => {
    expect(buildReport({ inspections: [release] }).openingRelease?.state).toBe('in_force');
  });

  test('has expired when its deadline was the day before', () => {
    const inspections = [makeRelease('2027-01-05', '2027-01-10')];

    expect(buildReport({ inspections }).openingRelease?.state).toBe('expired');
  });

  test('is blocked by a storm before the range', () => {
    const events = [makeEvent('storm', '2027-01-09')];

    expect(buildReport({ inspections: [release], events }).openingRelease?.state).toBe('blocked');
  });

  test('is not blocked by a storm inside the range', () => {
    const events = [makeEvent('storm', '2027-01-12')];

    expect(buildReport({ inspections: [release], events }).openingRelease?.state).toBe('in_force');
  });

  test('is marked when the configuration changed afterwards', () => {
    const configuration = { scaffold_class: 4, load_kn_m2: 3, width_class: null };

    expect(buildReport({ inspections: [{ ...release, configuration }] }).openingRelease?.state).toBe(
      'changed',
    );
  });

  test.each([
    ['2027-01-10', 'changed'],
    ['2027-01-11', 'in_force'],
  ])('with a change of the configuration on %s is %s', (changed_on, expected) => {
    const configuration_changes = [{ changed_on, previous: release.configuration }];
    const scaffold = makeScaffold({ width_class: 'W09', configuration_changes });

    expect(buildReport({ inspections: [release] }, scaffold).openingRelease?.state).toBe(expected);
  });

  test('is never one that the server rejected', () => {
    expect(buildReport({ inspections: [{ ...release, sync_state: 'failed' }] }).openingRelease).toBeNull();
  });
});

describe('the changes of the configuration', () => {
  const original = { scaffold_class: 3, load_kn_m2: 2, width_class: null };
  const widened = { ...original, width_class: 'W09' } as const;

  test('are those of the range, each with the values that it led to', () => {
    const configuration_changes = [
      { changed_on: '2027-01-12', previous: original },
      { changed_on: '2027-01-14', previous: widened },
    ];

    expect(buildReport({}, makeScaffold({ configuration_changes })).configurationChanges).toEqual([
      { changed_on: '2027-01-12', previous: original, next: widened },
    ]);
  });

  test('leave out one that was undone on the same day', () => {
    const configuration_changes = [{ changed_on: '2027-01-12', previous: original }];

    expect(buildReport({}, makeScaffold({ configuration_changes })).configurationChanges).toEqual([]);
  });
});

test('lists checked, unused and missed days in date order', () => {
  const { dailyEntries } = buildReport({
    inspections: [makeRelease('2027-01-05', TODAY), makeDailyCheck('2027-01-13')],
    events: [makeEvent('unused_today', '2027-01-12')],
  });

  expect(dailyEntries.map(({ kind }) => kind)).toEqual(['missed', 'unused', 'check']);
});

test('counts the day of a rejected check as missed, and still lists the check', () => {
  const check = makeDailyCheck('2027-01-11', { sync_state: 'failed' });

  const { dailyEntries } = buildReport({ inspections: [makeRelease('2027-01-05', '2027-01-11'), check] });

  expect(dailyEntries.map(({ kind }) => kind)).toEqual(['check', 'missed']);
});

test('leaves out a defect that was closed before the range', () => {
  const defect = makeDefect({ color: 'green', status: 'closed', closed_at: '2027-01-10T10:00:00Z' });

  expect(buildReport({ defects: [defect] }).defects).toEqual([]);
});

test('lists an open defect from after the range, since the first page refers to it', () => {
  const defect = makeDefect({ color: 'green', created_at: '2027-01-15T10:00:00Z' });

  expect(buildReport({ defects: [defect] }).defects).toEqual([defect]);
});
