import type { Page } from '@playwright/test';

import { sharePdf } from './pages/documentPages';
import { getCard, openCards } from './pages/sitePages';
import { expect, test } from './support/fixtures';

async function openPreview(page: Page, siteName: string): Promise<void> {
  await openCards(page, siteName);
  await page.getByRole('button', { name: 'Export PDF' }).click();
  await page.getByRole('button', { name: 'Preview PDF' }).click();
}

test('acceptance 10: the share sheet gets a PDF with both inspections and the defect thumbnails', async ({
  api,
  browser,
  openPhone,
  setTime,
}) => {
  await setTime('2027-03-01T09:00+01:00');
  const inspector = await api.createAccount();
  const foreman = await api.createAccount({ role: 'foreman' });
  const site = await inspector.createSite();
  await inspector.addMember(site, foreman);
  const scaffold = await inspector.createScaffold(site);
  await inspector.releaseScaffold(scaffold);
  await setTime('2027-03-02T06:45+01:00');
  await foreman.createDailyCheck(scaffold);
  await foreman.createDefect(scaffold);
  const phone = await openPhone({ account: inspector });

  await openPreview(phone.page, site.name);
  const pdf = await sharePdf(browser, phone, 'Share PDF');

  expect(pdf.fileName).toBe('Inspection-record_Schulstrasse-Neubau_2027-02-01_2027-03-02.pdf');
  expect(pdf.text).toContain('01.03.2027, 09:00 UTC+1');
  expect(pdf.text).toContain('Typed signature Jana Krüger');
  expect(pdf.text).toMatch(/Tue 02\.03\. 06:45 UTC\+1 Murat Aydin, Weber Bau GmbH (✓ ?){10}OK/);
  expect(pdf.text).toContain('Guardrail missing on lift 3');
  expect(pdf.imageCount).toBe(1);
});

test('exports offline, and marks a photo that was never downloaded', async ({ api, browser, openPhone }) => {
  const account = await api.createAccount();
  const site = await account.createSite();
  await account.createDefect(await account.createScaffold(site));
  const phone = await openPhone({ account });
  await expect(getCard(phone.page, site.name)).toBeVisible();
  await phone.goOffline();

  await openPreview(phone.page, site.name);
  const pdf = await sharePdf(browser, phone, 'Share PDF');

  expect(pdf.text).toContain('photo unavailable');
  expect(pdf.imageCount).toBe(0);
});
