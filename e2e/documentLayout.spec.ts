import { type Browser, expect, test } from '@playwright/test';

import { PAGE_MARGIN_POINTS, PAGE_SIZE } from '@/constants/paper';
import { createDocumentLocale } from '@/dev/documents/documentLocale';
import { type PdfContents, printPdf, WEBKIT_PRINT_SCALE } from '@/dev/documents/pdf';
import { drawThumbnails, type HistorySize, recordSiteHistory } from '@/dev/documents/recordSiteHistory';
import { addScaffold, checkScaffold, releaseScaffold, reportDefect } from '@/dev/testing/accountActions';
import { createTestPhone } from '@/dev/testing/testPhone';
import { type DateRange, getDefaultRange } from '@/domain/reportRange';
import type { Account } from '@/services/account';
import { loadSnapshot } from '@/services/overviewService';
import { editProfile } from '@/services/profileService';
import { buildReport } from '@/services/report/reportService';
import { buildTags } from '@/services/report/tagService';
import { createSite } from '@/services/siteService';
import type { Language } from '@/types/records';

// These tests call the app's services in Node and print with Chromium. The PDFs stay in test-results/.

const MEGABYTE = 1_000_000;
/** Chromium rounds the page to whole pixels. */
const MAX_TEXT_RIGHT = PAGE_SIZE.width - PAGE_MARGIN_POINTS + 1;
const LONG_WORD = 'Wm'.repeat(100);
const MARKUP = '<img src=x> </td> "&amp;" 🚧';
const LONG_REMARK = `${MARKUP} ${LONG_WORD} ${'Anker prüfen. '.repeat(300)}`.slice(0, 3996) + ' END';

async function printReport(
  browser: Browser,
  account: Account,
  request: { siteId: string; range: DateRange },
  language: Language,
): Promise<PdfContents> {
  const { html } = await buildReport(account, { ...request, ...(await createDocumentLocale(language)) });
  const pdf = await printPdf(browser, html, test.info().outputPath(`record-${language}.pdf`));
  console.log(
    `${test.info().title} (${language}): ${pdf.pageCount} pages, ${pdf.sizeBytes} bytes, HTML length ${html.length}`,
  );
  return pdf;
}

async function printHistory(browser: Browser, size: HistorySize, photoCount: number): Promise<PdfContents[]> {
  const phone = await createTestPhone();
  const request = await recordSiteHistory(phone, size, await drawThumbnails(browser, photoCount));
  return [
    await printReport(browser, phone.account, request, 'en'),
    await printReport(browser, phone.account, request, 'de'),
  ];
}

async function printTags(browser: Browser, account: Account, language: Language): Promise<PdfContents> {
  const [site] = (await loadSnapshot(account)).sites;
  if (!site) throw new Error(`account ${account.id} has no site`);
  const printedAt = account.services.clock.now().toISOString();
  const { html } = buildTags(site, { printedAt, ...(await createDocumentLocale(language)) });
  return printPdf(browser, html, test.info().outputPath(`tags-${language}.pdf`), WEBKIT_PRINT_SCALE);
}

/** One scaffold released with `conditions` and one never inspected, with each name at its longest. */
async function createLongNamedSite(conditions: string) {
  const { account } = await createTestPhone();
  await editProfile(account, { name: LONG_WORD, company: LONG_WORD });
  const siteId = await createSite(account, { name: LONG_WORD, address: MARKUP });
  const fields = {
    site_id: siteId,
    label: LONG_WORD,
    location_text: LONG_WORD,
    erector: LONG_WORD,
    erector_address: LONG_WORD,
    erector_phone: '+49 221 4710 230',
  };
  await addScaffold(account, fields);
  const { scaffoldId } = await addScaffold(account, fields);
  await releaseScaffold(account, scaffoldId, { result: 'conditional', remarks: conditions });
  return { account, siteId, scaffoldId };
}

test('a record without inspections takes two pages', async ({ browser }) => {
  const { account } = await createTestPhone();
  const { siteId } = await addScaffold(account);
  const range = getDefaultRange((await loadSnapshot(account)).today);

  expect((await printReport(browser, account, { siteId, range }, 'en')).pageCount).toBe(2);
  expect((await printReport(browser, account, { siteId, range }, 'de')).pageCount).toBe(2);
});

test('5 scaffolds, 30 days and 21 photos stay within 25 pages and 2 MB', async ({ browser }) => {
  for (const pdf of await printHistory(browser, { scaffoldCount: 5, dayCount: 30 }, 21)) {
    expect(pdf.imageCount).toBe(21);
    expect(pdf.pageCount).toBeLessThanOrEqual(25);
    expect(pdf.sizeBytes).toBeLessThanOrEqual(2 * MEGABYTE);
  }
});

test('20 scaffolds, 90 days and 300 photos stay under 15 MB', async ({ browser }) => {
  test.slow();
  for (const pdf of await printHistory(browser, { scaffoldCount: 20, dayCount: 90 }, 300)) {
    expect(pdf.imageCount).toBe(300);
    expect(pdf.sizeBytes).toBeLessThan(15 * MEGABYTE);
  }
});

test('markup and the longest texts print as text inside the margins', async ({ browser }) => {
  const { account, siteId, scaffoldId } = await createLongNamedSite(LONG_REMARK);
  await checkScaffold(account, scaffoldId, { remarks: LONG_REMARK });
  await reportDefect(account, scaffoldId, { color: 'green', description: LONG_REMARK });
  const range = getDefaultRange((await loadSnapshot(account)).today);

  const pdf = await printReport(browser, account, { siteId, range }, 'de');

  expect(pdf.text).toContain('<img src=x> </td> "&amp;"');
  // The release, its inspection, the check and the defect.
  expect(pdf.text.match(/ END\b/g)).toHaveLength(4);
  expect(pdf.maxTextRight).toBeLessThanOrEqual(MAX_TEXT_RIGHT);
});

for (const language of ['en', 'de'] as const) {
  test(`a tag and a no-entry sheet with the longest names take one page each (${language})`, async ({
    browser,
  }) => {
    const { account } = await createLongNamedSite('Kein Material auf Lage 4. '.repeat(8));

    expect((await printTags(browser, account, language)).pageCount).toBe(2);
  });
}

test('a tag with the most text that is set in large type takes one page', async ({ browser }) => {
  const { account } = await createTestPhone();
  const name = 'Gerüstbau Hammermann und Wommelsdorff GmbH Niederlassung Wuppertal';
  await editProfile(account, { company: name.slice(0, 45) });
  const { scaffoldId } = await addScaffold(account, {
    label: name.slice(0, 28),
    location_text: name.slice(0, 38),
    scaffold_type: 'roof_catch',
    erector: name.slice(0, 60),
    erector_address: name.slice(0, 60),
    erector_phone: '+49 221 4710 230',
    usage_restrictions: 'Nur eine Lage belasten. '.repeat(4),
  });
  await releaseScaffold(account, scaffoldId, {
    result: 'conditional',
    remarks: 'Kein Material auf Lage 4. '.repeat(4),
  });

  expect((await printTags(browser, account, 'de')).pageCount).toBe(1);
});

test('conditions that do not fit on the tag are printed in full on an annex', async ({ browser }) => {
  const { account } = await createLongNamedSite(LONG_REMARK);

  const pdf = await printTags(browser, account, 'en');

  expect(pdf.text).toMatch(/Read the attached sheet .* Annex to the tag.* END/);
});
