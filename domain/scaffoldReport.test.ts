import {
  makeDailyCheck,
  makeDefect,
  makeEvent,
  makeRelease,
  makeScaffoldRecords,
  makeSiteOverview,
} from '@/dev/testing/recordFactories';

import { buildScaffoldReport, type ReportRecords, type ScaffoldReport } from './scaffoldReport';

/** Monday to Wednesday. */
const RANGE = { from: '2027-01-11', to: '2027-01-13' };
const TODAY = '2027-01-20';

function buildReport(fields: Partial<ReportRecords>): ScaffoldReport {
  const records = { inspections: [], defects: [], events: [], ...fields };
  const {
    site,
    scaffolds: [overview],
  } = makeSiteOverview(TODAY, [makeScaffoldRecords(null, records)]);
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

  test('is never one that the server rejected', () => {
    expect(buildReport({ inspections: [{ ...release, sync_state: 'failed' }] }).openingRelease).toBeNull();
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
