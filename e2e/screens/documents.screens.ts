import type { Page } from '@playwright/test';

import { pressButton } from '../pages/controls';
import { scanCode } from '../pages/documentPages';
import { openCards } from '../pages/sitePages';
import { captureScreen, expect, test } from '../support/fixtures';

async function expectPreview(page: Page, text: string): Promise<void> {
  await expect(page.frameLocator('iframe').getByText(text).first()).toBeVisible();
}

test('accessibility: PDF export and tags', async ({ api, openPhone, t }) => {
  const { page } = await openPhone({ account: await api.signInSampleUser('site_manager') });
  await openCards(page, 'Schulstraße Neubau');
  await pressButton(page, t('sites.detail.exportPdf'));
  await expect(page.getByText(t('terms.inspectionRecord'))).toBeVisible();
  await captureScreen(page, 'report-export');

  let releaseDownloads = () => {};
  const downloadGate = new Promise<void>((resolve) => (releaseDownloads = resolve));
  await page.route('**/photos/**', (route) => downloadGate.then(() => route.continue()));
  await pressButton(page, t('report.export.preview'));
  await expect(page.getByRole('progressbar', { name: t('report.export.loadingPhotos') })).toBeVisible();
  await captureScreen(page, 'report-progress');

  releaseDownloads();
  await expectPreview(page, t('report.documentKind'));
  await captureScreen(page, 'report-preview');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('sites.detail.printTags'));
  await expectPreview(page, t('tags.noEntry.title'));
  await captureScreen(page, 'tags-preview');
});

test('accessibility: PDF export with bad dates, a full disk and no connection', async ({
  api,
  openPhone,
  setTime,
  t,
}) => {
  await setTime('2027-03-01T09:00+01:00');
  const account = await api.createAccount();
  const site = await account.createSite({
    name: 'Erweiterungsbau der Gesamtschule Rodenkirchen, zweiter Bauabschnitt',
  });
  const defect = await account.createDefect(await account.createScaffold(site));
  await account.closeDefect(defect);
  const phone = await openPhone({ account });
  const { page } = phone;
  await openCards(page, site.name);
  await pressButton(page, t('sites.detail.exportPdf'));

  await page.getByRole('button', { name: new RegExp(`^${t('report.export.to')}\\b`) }).click();
  await page.getByTestId('date-picker').fill('2027-01-01');
  await expect(page.getByText(t('report.export.endBeforeStart'))).toBeVisible();
  await captureScreen(page, 'report-export-invalid');

  await page.getByRole('radio', { name: t('report.export.presets.thisWeek') }).click();
  await phone.setDiskFull(true);
  await pressButton(page, t('report.export.preview'));
  await expect(page.getByText(t('errors.storage_full'))).toBeVisible();
  await captureScreen(page, 'report-failed');

  await phone.setDiskFull(false);
  await phone.goOffline();
  await setTime('2027-03-02T09:00+01:00');
  await pressButton(page, t('common.retry'));
  await expectPreview(page, t('report.alert.notSyncedToday'));
  await captureScreen(page, 'report-preview-offline');

  await pressButton(page, t('common.back'));
  await expect(page.getByText(t('report.export.notSyncedToday'))).toBeVisible();
  await captureScreen(page, 'report-export-offline');
});

test('accessibility: tag scanner', async ({ api, openPhone, t }) => {
  const account = await api.createAccount();
  await account.createSite();
  const phone = await openPhone({ account, settings: { cameraPermission: 'denied' } });
  const { page } = phone;
  await pressButton(page, t('sites.scanTag'));
  await expect(page.getByText(t('tags.scan.deniedTitle'))).toBeVisible();
  await captureScreen(page, 'scanner-denied');

  await phone.changeSettings({ cameraPermission: 'granted' });
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('tags.scan.hint'))).toBeVisible();
  await captureScreen(page, 'scanner');

  await scanCode(page, 'https://example.org');
  await expect(page.getByText(t('tags.scan.foreignTitle'))).toBeVisible();
  await captureScreen(page, 'scanner-foreign-code');
});
