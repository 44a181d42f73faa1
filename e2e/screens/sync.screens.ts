import { buildScaffoldLink } from '@/domain/appLinks';

import { CheckPages } from '../pages/checkPages';
import { captureScreen, expect, test } from '../support/fixtures';
import { createReleasedScaffold } from '../support/releasedScaffold';

test('accessibility: everything sent, wrong clock and foreign scaffold', async ({ api, openPhone, t }) => {
  const phone = await openPhone({ account: await api.createAccount() });
  const { page } = phone;
  await page.getByTestId('sync-badge').click();
  await expect(page.getByRole('heading', { name: t('sync.empty.title') })).toBeVisible();
  await captureScreen(page, 'outbox-empty');

  await phone.setClock(new Date(Date.now() + 600_000), new Date());
  await page.getByRole('button', { name: t('sync.sendNow') }).click();
  await expect(page.getByText(t('sync.clockNotice.title')).last()).toBeVisible();
  await captureScreen(page, 'outbox-wrong-clock');

  await phone.openLink(buildScaffoldLink(crypto.randomUUID()));
  await expect(page.getByText(t('sync.unavailable.title'))).toBeVisible();
  await captureScreen(page, 'site-unavailable');
});

test('accessibility: waiting and refused items', async ({ api, openPhone, t }) => {
  const { account, site, scaffold } = await createReleasedScaffold(api);
  const pages = new CheckPages(await openPhone({ account }), t);
  const { page, phone } = pages;
  await pages.openScaffold(scaffold);
  await phone.goOffline();
  await pages.getButton(t('terms.inspectionKind.qualified')).click();
  await pages.answerRestAndContinue();
  await pages.signRelease(account.profile.name);
  await account.client.call('changeMemberRole', {
    path: { site_id: site.id, user_id: account.profile.id },
    body: { role: 'foreman' },
  });
  await phone.goOnline();
  await pages.getButton(t('sync.badge.failed', { count: 1 })).waitFor();

  await phone.goOffline();
  await pages.startDailyCheck();
  await pages.getAnswer(1, 'no').click();
  await pages.describeDefect('Tag missing at the north access', 'red');
  await pages.takePhoto();
  await pages.getButton(t('defects.editor.saveAndBlock')).click();
  await pages.answerYes(2, 10);
  await pages.getButton(t('inspections.daily.save')).click();
  await pages.getButton(t('sync.badge.failed', { count: 2 })).click();
  await expect(pages.getButton(t('common.retry'))).toBeVisible();
  await captureScreen(page, 'outbox');

  await pages.getButton(t('common.view')).click();
  await expect(pages.getButton(t('common.share'))).toBeVisible();
  await captureScreen(page, 'outbox-refused-item');

  await pages.getButton(t('common.discard')).click();
  await expect(page.getByText(t('sync.discardDialog.title'))).toBeVisible();
  await captureScreen(page, 'outbox-discard');

  await pages.getButton(t('common.cancel')).click();
  await pages.getButton(t('common.close')).click();
  await page.getByRole('button', { name: t('sync.photoCount', { count: 1 }) }).click();
  await expect(page.getByText(t('sync.sharePhoto', { number: 1 }))).toBeVisible();
  await captureScreen(page, 'outbox-waiting-item');
});
