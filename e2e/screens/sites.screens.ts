import { buildScaffoldLink, DUE_LINK } from '@/domain/appLinks';
import { addDays, toCalendarDate } from '@/domain/calendarDate';
import type { SyncPage } from '@/types/records';

import { pressButton } from '../pages/controls';
import { getBanner, getCard, openCards } from '../pages/sitePages';
import { captureScreen, expect, test } from '../support/fixtures';
import { createReleasedScaffold } from '../support/releasedScaffold';

const SITE_NAME = 'Schulstraße Neubau';

test('accessibility: sites, scaffolds and their menus', async ({ api, openPhone, t }) => {
  const { page } = await openPhone({ account: await api.signInSampleUser('qualified_person') });
  await expect(getCard(page, SITE_NAME)).toBeVisible();
  await captureScreen(page, 'sites');

  await page.getByRole('searchbox').fill('fassade xyz');
  await expect(page.getByText(t('sites.search.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'sites-no-results');
  await page.getByRole('searchbox').fill('st');
  await expect(getCard(page, 'Stair tower')).toBeVisible();
  await captureScreen(page, 'sites-search');
  await page.getByRole('searchbox').fill('');

  await openCards(page, SITE_NAME);
  await expect(getCard(page, 'East façade')).toBeVisible();
  await captureScreen(page, 'site-detail');
  await pressButton(page, t('common.moreActions'));
  await captureScreen(page, 'site-menu');
});

test('accessibility: released and blocked scaffolds', async ({ api, openPhone, t }) => {
  const { page } = await openPhone({ account: await api.signInSampleUser('qualified_person') });
  await openCards(page, SITE_NAME, 'North façade');
  await expect(getBanner(page)).toContainText(t('terms.doNotUse'));
  await expect(page.locator('img').first()).toBeVisible();
  await captureScreen(page, 'scaffold-blocked');

  await pressButton(page, t('common.back'));
  await openCards(page, 'East façade');
  await expect(page.locator('img').first()).toBeVisible();
  await captureScreen(page, 'scaffold-released');
  await pressButton(page, t('scaffolds.data.title'));
  await captureScreen(page, 'scaffold-data');
  await pressButton(page, t('common.close'));

  await pressButton(page, t('common.moreActions'));
  await captureScreen(page, 'scaffold-menu');
  await pressButton(page, t('scaffolds.edit'));
  await page.getByRole('radio', { name: '2' }).click();
  await captureScreen(page, 'scaffold-editor-released');
  await pressButton(page, t('scaffolds.editor.save'));
  await expect(page.getByText(t('scaffolds.editor.endReleaseQuestion'))).toBeVisible();
  await captureScreen(page, 'scaffold-end-release-dialog');
});

test('accessibility: first site and first scaffold', async ({ api, openPhone, t }) => {
  const account = await api.createAccount({ role: 'foreman' });
  const phone = await openPhone({ account, isOffline: true, settings: { locationPermission: 'denied' } });
  const { page } = phone;
  await expect(page.getByText(t('sites.download.failedTitle'))).toBeVisible();
  await captureScreen(page, 'sites-not-loaded');
  await phone.goOnline();
  await expect(page.getByText(t('sites.empty.title'))).toBeVisible();
  await captureScreen(page, 'sites-empty');

  await pressButton(page, t('sites.create'));
  await pressButton(page, t('sites.editor.useLocation'));
  await pressButton(page, t('sites.editor.save'));
  await expect(page.getByText(t('validation.required'))).toBeVisible();
  await captureScreen(page, 'site-editor-errors');
  await phone.changeSettings({ locationPermission: 'granted' });
  await pressButton(page, t('sites.editor.useLocation'));
  await page.getByRole('textbox', { name: t('sites.editor.name') }).fill(SITE_NAME);
  await captureScreen(page, 'site-editor');
  await pressButton(page, t('sites.editor.save'));
  await expect(page.getByText(t('sites.detail.emptyMessage'))).toBeVisible();
  await captureScreen(page, 'site-detail-empty');

  await pressButton(page, t('scaffolds.add'));
  await pressButton(page, t('scaffolds.editor.save'));
  await expect(page.getByText(t('scaffolds.editor.classRequired'))).toBeVisible();
  await captureScreen(page, 'scaffold-editor-errors');
  await page.getByRole('textbox', { name: t('scaffolds.editor.label') }).fill('North façade');
  await page.getByRole('radio', { name: '3' }).click();
  await pressButton(page, t('scaffolds.editor.save'));
  await expect(page.getByText(t('scaffolds.history.empty'))).toBeVisible();
  await captureScreen(page, 'scaffold-not-released');
});

test('accessibility: event report on a large site with long texts', async ({ api, openPhone, t }) => {
  const account = await api.createAccount();
  const name = 'Generalsanierung Berufsschulzentrum Mönchengladbach-Rheydt, Bauabschnitt 2';
  const site = await account.createSite({
    name,
    address: 'Oberbürgermeister-Meyer-Straße 118, 41236 Mönchengladbach',
  });
  for (let number = 1; number <= 14; number += 1) {
    const label = `Verwaltungsgebäude Nordwestfassade, Abschnitt ${number}`;
    await account.releaseScaffold(
      await account.createScaffold(site, { label, erector_phone: '0221 123456' }),
    );
  }
  const phone = await openPhone({ account });
  const { page } = phone;
  await expect(getCard(page, name)).toBeVisible();
  await captureScreen(page, 'sites-long-text');
  await openCards(page, name);
  await phone.goOffline();

  await pressButton(page, t('events.title'));
  await page.getByRole('radio', { name: t('terms.eventKind.storm') }).click();
  await page
    .getByRole('textbox', { name: t('events.note') })
    .fill('Böen bis Windstärke 10, Plane abgerissen');
  await captureScreen(page, 'report-event');
  await pressButton(page, t('events.block', { count: 14 }));
  await expect(page.getByText(t('events.confirm.title', { count: 14 }))).toBeVisible();
  await captureScreen(page, 'report-event-dialog');
  await pressButton(page, t('events.confirm.action'));
  await expect(page.getByRole('searchbox', { name: t('sites.detail.search') })).toBeVisible();
  await captureScreen(page, 'site-detail-long-text');
  await openCards(page, 'Verwaltungsgebäude Nordwestfassade, Abschnitt 2');
  await expect(getBanner(page)).toContainText(t('scaffolds.syncNote.unsentBlock'));
  await captureScreen(page, 'scaffold-event');
});

test('accessibility: overdue, dismantled and archived scaffolds', async ({
  api,
  openPhone,
  scenario,
  setTime,
  t,
}) => {
  const account = await api.createAccount();
  const site = await account.createSite();
  const overdue = await account.createScaffold(site);
  const dismantled = await account.createScaffold(site, { label: 'Stair tower' });
  const today = toCalendarDate(scenario.clock.now());
  await account.releaseScaffold(overdue);
  await account.client.call('dismantleScaffold', {
    path: { scaffold_id: dismantled.id },
    body: { client_id: crypto.randomUUID(), dismantled_on: today },
  });
  const phone = await openPhone({ account });
  const { page } = phone;
  await openCards(page, SITE_NAME, 'Stair tower');
  await expect(getBanner(page)).toContainText(t('terms.status.dismantled'));
  await captureScreen(page, 'scaffold-dismantled');
  await pressButton(page, t('common.back'));

  await phone.goOffline();
  await setTime(`${addDays(today, 10)}T09:00`);
  await phone.openLink(buildScaffoldLink(overdue.id));
  await expect(getBanner(page)).toContainText(t('terms.doNotUse'));
  await captureScreen(page, 'scaffold-overdue');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('common.moreActions'));
  await pressButton(page, t('sites.archive.action'));
  await captureScreen(page, 'site-archive-dialog');
  await pressButton(page, t('sites.archive.confirm'));
  await expect(page.getByText(t('sites.detail.archivedTitle'))).toBeVisible();
  await captureScreen(page, 'site-archived');
  await openCards(page, 'North façade');
  await expect(getBanner(page)).toContainText(t('scaffolds.reason.archived'));
  await captureScreen(page, 'scaffold-archived');
});

test('accessibility: a first sync that is half done', async ({ api, openPhone, t }) => {
  const account = await api.createAccount();
  await account.releaseScaffold(await account.createScaffold(await account.createSite()));
  const phone = await openPhone({ account, isOffline: true });
  const { page } = phone;
  await page.route(/\/sync$/, async (route) => {
    const response = await route.fetch();
    const firstPage = (await response.json()) as SyncPage;
    for (const site of firstPage.site_progress) site.current_version *= 2;
    await route.fulfill({ response, json: { ...firstPage, has_more: true } });
  });
  // The request for the second page stays unanswered.
  await page.route(/\/sync\?since=/, () => undefined);
  await phone.goOnline();

  await expect(page.getByText(t('sites.download.progress', { percent: 50 }))).toBeVisible();
  await captureScreen(page, 'sites-downloading');
  await openCards(page, SITE_NAME);
  await expect(page.getByText(t('sites.detail.loading'))).toBeVisible();
  await captureScreen(page, 'site-downloading');
  await openCards(page, 'North façade');
  await expect(getBanner(page)).toContainText(t('scaffolds.banner.loadingTitle'));
  await expect(page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
  await captureScreen(page, 'scaffold-downloading');
});

test('accessibility: a site that a restored server lacks', async ({ api, openPhone, t }) => {
  const { account } = await createReleasedScaffold(api);
  const phone = await openPhone({ account });
  const { page } = phone;
  await openCards(page, SITE_NAME);
  await expect(getCard(page, 'North façade')).toBeVisible();
  await page.route(/\/sync\?since=/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...((await response.json()) as SyncPage), epoch: 'restored' } });
  });
  await phone.returnToForeground();

  await expect(page.getByText(t('sites.missing.message'))).toBeVisible();
  await captureScreen(page, 'site-missing');
  await openCards(page, 'North façade');
  await expect(getBanner(page)).toContainText(t('sites.missing.banner'));
  await captureScreen(page, 'scaffold-missing');
  await phone.openLink(DUE_LINK);
  await expect(page.getByText(t('due.missingSite.title'))).toBeVisible();
  await captureScreen(page, 'due-missing-site');
  await page.getByRole('tab', { name: t('common.tabs.sites') }).click();
  await expect(getCard(page, SITE_NAME)).toContainText(t('sites.missing.title'));
  await captureScreen(page, 'sites-missing');
  await openCards(page, SITE_NAME);
  await pressButton(page, t('sites.missing.remove'));
  await expect(page.getByText(t('sites.missing.removeMessage'))).toBeVisible();
  await captureScreen(page, 'site-missing-dialog');
});
