import { randomUUID } from 'node:crypto';

import { addDays, addMonths, toCalendarDate } from '@/domain/calendarDate';
import type { CalendarDate, ScaffoldEdit, SiteEdit } from '@/types/records';

import { expect, pullScaffold, pullSite, test, type User } from './fixtures';

const CONFIGURATION = { scaffold_class: 3, load_kn_m2: 2, width_class: null };
const RULES = { working_weekdays: [1, 2, 3, 4, 5], federal_state: null, archived: false };

function getDate(dayOffset: number): CalendarDate {
  return addDays(toCalendarDate(new Date()), dayOffset);
}

function editScaffold({ api }: User, scaffoldId: string, fields: Partial<ScaffoldEdit>) {
  const body = { client_id: randomUUID(), ...fields };
  return api.call('editScaffold', { path: { scaffold_id: scaffoldId }, body });
}

function editSite({ api }: User, siteId: string, fields: Partial<SiteEdit>) {
  return api.call('editSite', { path: { site_id: siteId }, body: { client_id: randomUUID(), ...fields } });
}

test('a configuration that is changed and changed back has two changes', async ({ owner, scaffold }) => {
  await editScaffold(owner, scaffold.id, { width_class: 'W09', edited_on: getDate(-3) });
  await editScaffold(owner, scaffold.id, { width_class: null, edited_on: getDate(-1) });

  expect((await pullScaffold(owner, scaffold.id))?.configuration_changes).toEqual([
    { changed_on: getDate(-3), previous: CONFIGURATION },
    { changed_on: getDate(-1), previous: { ...CONFIGURATION, width_class: 'W09' } },
  ]);
});

for (const [description, dayOffset] of [
  ['the same day', -1],
  ['an earlier day', -3],
] as const) {
  test(`an edit of ${description} merges into the last change`, async ({ owner, scaffold }) => {
    await editScaffold(owner, scaffold.id, { width_class: 'W09', edited_on: getDate(-1) });

    const edited = await editScaffold(owner, scaffold.id, {
      width_class: 'W12',
      edited_on: getDate(dayOffset),
    });

    expect(edited.configuration_changes).toEqual([{ changed_on: getDate(-1), previous: CONFIGURATION }]);
  });
}

for (const [description, editedOn, getExpectedDate] of [
  ['without a date counts from its arrival', undefined, () => getDate(0)],
  ['dated in the future counts from its arrival', '2099-01-01', () => getDate(0)],
  ['dated years ago counts as 3 months old', '1970-01-01', () => addMonths(getDate(0), -3)],
] as const) {
  test(`an edit ${description}`, async ({ owner, scaffold }) => {
    const edited = await editScaffold(owner, scaffold.id, { width_class: 'W09', edited_on: editedOn });

    expect(edited.configuration_changes).toMatchObject([{ changed_on: getExpectedDate() }]);
  });
}

test('an edit of the label is no change of the configuration', async ({ owner, scaffold }) => {
  expect((await editScaffold(owner, scaffold.id, { label: 'South' })).configuration_changes).toEqual([]);
});

test('a site keeps its previous working days and federal state', async ({ owner, site }) => {
  await editSite(owner, site.id, { working_weekdays: [6], federal_state: 'BY', edited_on: getDate(-1) });

  expect((await pullSite(owner, site.id))?.rule_changes).toEqual([
    { changed_on: getDate(-1), previous: RULES },
  ]);
});

test('a restored site keeps the period in which it was archived', async ({ owner, site }) => {
  await editSite(owner, site.id, { archived: true, edited_on: getDate(-3) });
  await editSite(owner, site.id, { archived: false, edited_on: getDate(-1) });

  expect((await pullSite(owner, site.id))?.rule_changes).toEqual([
    { changed_on: getDate(-3), previous: RULES },
    { changed_on: getDate(-1), previous: { ...RULES, archived: true } },
  ]);
});

test('an edit of the name is no change of the rules', async ({ owner, site }) => {
  expect((await editSite(owner, site.id, { name: 'Kita' })).rule_changes).toEqual([]);
});
