import { addScaffold } from '@/dev/testing/accountActions';
import { createTestPhone } from '@/dev/testing/testPhone';
import { loadSnapshot } from '@/services/overviewService';
import { createSite } from '@/services/siteService';

import type { SiteOverview } from './overview';
import { filterSites, searchScaffolds } from './siteSearch';

let sites: SiteOverview[];

beforeAll(async () => {
  const { account } = await createTestPhone();
  await addScaffold(account, { erector: 'Gerüstbau Köhler' });
  const site_id = await createSite(account, { name: 'Haus Müller', address: 'Hauptstrasse 4, Koeln' });
  await addScaffold(account, { site_id, label: 'North gable', location_text: 'courtyard' });
  ({ sites } = await loadSnapshot(account));
});

test.each([
  ['strasse neubau', 'Schulstraße Neubau'],
  ['SCHULSTRAẞE', 'Schulstraße Neubau'],
  ['mueller', 'Haus Müller'],
  ['muller', 'Haus Müller'],
  ['Mu\u0308ller', 'Haus Müller'],
  ['Köln', 'Haus Müller'],
  ['  Hauptstr. 4 ', 'Haus Müller'],
])('the query "%s" finds the site %s', (query, expectedName) => {
  expect(filterSites(sites, query).map(({ site }) => site.name)).toEqual([expectedName]);
});

test('reads the characters of a regular expression as text', () => {
  expect(filterSites(sites, '(*')).toEqual([]);
});

test.each([
  ['facade', ['North façade']],
  ['koehler', ['North façade']],
  ['courtyard', ['North gable']],
  ['müller north', ['North gable']],
  ['müller', []],
  [' ', []],
])('the query "%s" finds the scaffolds %j', (query, expectedLabels) => {
  expect(searchScaffolds(sites, query).map(({ overview }) => overview.scaffold.label)).toEqual(
    expectedLabels,
  );
});
