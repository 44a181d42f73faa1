import {
  makeDefect,
  makeScaffold,
  makeScaffoldRecords,
  makeSiteOverview,
} from '@/dev/testing/recordFactories';

import type { DueItem } from './dueItems';
import { groupDueItems, listRoundScaffoldIds } from './dueSections';

const MONDAY = '2027-01-11';

function makeDueScaffold(label: string) {
  return makeScaffoldRecords('2027-03-01', { scaffold: makeScaffold({ id: label, label }) });
}

function listDueDates(items: DueItem[]): string[] {
  return items.map((item) => item.dueOn);
}

test('groups by date and ends after the seventh day', () => {
  const scaffolds = ['2027-01-19', '2027-01-18', '2027-01-12', MONDAY, '2027-01-10', '2027-01-02'].map(
    (date) => makeScaffoldRecords(date, { isCheckedToday: true }),
  );

  const { overdue, today, upcoming } = groupDueItems([makeSiteOverview(MONDAY, scaffolds)], MONDAY);

  expect([overdue, today, upcoming].map(listDueDates)).toEqual([
    ['2027-01-02', '2027-01-10'],
    [MONDAY],
    ['2027-01-12', '2027-01-18'],
  ]);
});

test('puts red defects first, and then labels in natural order', () => {
  const blocked = { ...makeDueScaffold('West'), defects: [makeDefect()] };
  const site = makeSiteOverview(MONDAY, [makeDueScaffold('House 10'), makeDueScaffold('House 2'), blocked]);

  const labels = groupDueItems([site], MONDAY).today.map((item) => item.overview.scaffold.label);

  expect(labels).toEqual(['West', 'House 2', 'House 10']);
});

test('starts a round at the chosen scaffold and stays on its site', () => {
  const sites = [
    makeSiteOverview(MONDAY, [makeDueScaffold('A'), makeDueScaffold('B')]),
    makeSiteOverview(MONDAY, [makeDueScaffold('C')], { id: 'other site' }),
  ];
  const items = groupDueItems(sites, MONDAY).today;

  expect(items.map((item) => listRoundScaffoldIds(items, item))).toEqual([['A', 'B'], ['B', 'A'], ['C']]);
});
