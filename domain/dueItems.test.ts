import {
  makeDefect,
  makeEvent,
  makeScaffold,
  makeScaffoldRecords,
  makeSiteOverview,
} from '@/dev/testing/recordFactories';

import { countDueItems, listDueItems } from './dueItems';
import type { ScaffoldRecords } from './overview';

const MONDAY = '2027-01-11';

function describeItems(records: ScaffoldRecords, today = MONDAY): string[] {
  return listDueItems(makeSiteOverview(today, [records]), today).map(({ kind, dueOn }) => `${kind} ${dueOn}`);
}

test("lists a released scaffold's next inspection and today's check", () => {
  expect(describeItems(makeScaffoldRecords('2027-01-14'))).toEqual([
    'qualified_inspection 2027-01-14',
    'daily_check 2027-01-11',
  ]);
});

test.each(['isCheckedToday', 'isUnusedToday'])('omits the daily check when %s', (field) => {
  expect(describeItems(makeScaffoldRecords('2027-01-14', { [field]: true }))).toEqual([
    'qualified_inspection 2027-01-14',
  ]);
});

test('omits the daily check on a Sunday', () => {
  expect(describeItems(makeScaffoldRecords('2027-01-14'), '2027-01-10')).toEqual([
    'qualified_inspection 2027-01-14',
  ]);
});

test('lists only the late inspection of an overdue scaffold', () => {
  expect(describeItems(makeScaffoldRecords('2027-01-08'))).toEqual(['qualified_inspection 2027-01-08']);
});

test('makes the first inspection due today', () => {
  expect(describeItems(makeScaffoldRecords(null))).toEqual(['qualified_inspection 2027-01-11']);
});

test('lists an open red defect instead of the inspection', () => {
  expect(describeItems(makeScaffoldRecords('2027-01-14', { defects: [makeDefect()] }))).toEqual([
    'red_defect 2027-01-11',
  ]);
});

test.each([
  ['a closed red defect', { defects: [makeDefect({ status: 'closed' })] }],
  ['a storm', { events: [makeEvent('storm', '2027-01-09')] }],
])('makes the inspection due today after %s', (_name, records) => {
  expect(describeItems(makeScaffoldRecords('2027-01-14', records))).toEqual([
    'qualified_inspection 2027-01-11',
  ]);
});

test('lists a yellow defect on its due date', () => {
  const defects = [makeDefect({ color: 'yellow', due_on: '2027-01-13' })];
  expect(describeItems(makeScaffoldRecords('2027-01-14', { defects }))).toContain('yellow_defect 2027-01-13');
});

test('lists nothing for a dismantled scaffold', () => {
  const scaffold = makeScaffold({ dismantled_on: '2027-01-08' });
  expect(describeItems(makeScaffoldRecords('2027-01-14', { scaffold, defects: [makeDefect()] }))).toEqual([]);
});

test('lists nothing for an archived site', () => {
  const site = makeSiteOverview(MONDAY, [makeScaffoldRecords(null)], { archived: true });
  expect(listDueItems(site, MONDAY)).toEqual([]);
});

test('counts what is overdue or due today, and nothing later', () => {
  const site = makeSiteOverview(MONDAY, [
    makeScaffoldRecords('2027-01-08'),
    makeScaffoldRecords('2027-01-12'),
  ]);
  expect(countDueItems(site, MONDAY)).toBe(2);
});
