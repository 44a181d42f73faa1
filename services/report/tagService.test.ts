import { createDocumentLocale } from '@/dev/documents/documentLocale';
import {
  makeDefect,
  makeRelease,
  makeScaffold,
  makeScaffoldRecords,
  makeSiteOverview,
} from '@/dev/testing/recordFactories';
import type { ScaffoldRecords } from '@/domain/overview';
import type { Site } from '@/types/records';

import { buildTags, type TagDocument } from './tagService';

const TODAY = '2027-01-11';

async function printTags(records: ScaffoldRecords, siteFields?: Partial<Site>): Promise<TagDocument> {
  const request = { printedAt: `${TODAY}T06:12:00Z`, ...(await createDocumentLocale('de')) };
  return buildTags(makeSiteOverview(TODAY, [records], siteFields), request);
}

test('prints a lowered load in both units', async () => {
  const configuration = { scaffold_class: 3, load_kn_m2: 1.5, width_class: null };
  const inspections = [makeRelease(TODAY, TODAY, { configuration })];

  const { html } = await printTags(
    makeScaffoldRecords(null, { scaffold: makeScaffold(configuration), inspections }),
  );

  expect(html).toMatch(/150 kg\/m².*1,5 kN\/m²/s);
});

test('prints the conditions of a conditional release', async () => {
  const inspections = [makeRelease(TODAY, TODAY, { result: 'conditional', remarks: 'Lage 4 frei halten' })];

  expect((await printTags(makeScaffoldRecords(null, { inspections }))).html).toContain('Lage 4 frei halten');
});

test.each([
  ['never inspected', makeScaffoldRecords(null), {}],
  ['overdue', makeScaffoldRecords('2027-01-10'), {}],
  ['blocked', makeScaffoldRecords(TODAY, { defects: [makeDefect()] }), {}],
  ['on an archived site', makeScaffoldRecords(TODAY), { archived: true }],
])('prints "Zutritt verboten" for a scaffold that is %s', async (_state, records, siteFields) => {
  const { html } = await printTags(records, siteFields);

  expect(html).toContain('Zutritt verboten');
  expect(html).not.toContain('Freigegeben bis');
});

test('prints nothing for a dismantled scaffold', async () => {
  const records = makeScaffoldRecords(TODAY, { scaffold: makeScaffold({ dismantled_on: TODAY }) });

  expect(await printTags(records)).toMatchObject({ tagCount: 0, noEntryCount: 0 });
});
