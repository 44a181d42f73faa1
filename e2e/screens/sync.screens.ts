import { buildScaffoldLink } from '@/domain/appLinks';

import { captureScreen, expect, test } from '../support/fixtures';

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
