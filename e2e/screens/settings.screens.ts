import { pressButton } from '../pages/controls';
import { captureScreen, expect, test } from '../support/fixtures';

test('accessibility: settings', async ({ api, openPhone, t }) => {
  const account = await api.createAccount();
  const phone = await openPhone({ account });
  const { page } = phone;
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await expect(page.getByText(t('settings.reminders.weekly'))).toBeVisible();
  await captureScreen(page, 'settings');

  const pages = [
    [
      'settings-profile',
      t('settings.profile.open', { name: account.profile.name }),
      t('settings.profile.note'),
      'close',
    ],
    ['settings-password', t('settings.password.change'), t('settings.password.note'), 'close'],
    ['settings-language', t('settings.language.title'), t('settings.language.device'), 'close'],
    ['settings-stored-data', t('settings.storedData.title'), t('settings.storedData.what'), 'back'],
    ['template-no-sites', t('settings.template.title'), t('settings.template.noSites'), 'back'],
  ] as const;
  for (const [name, rowLabel, expectedText, exitKey] of pages) {
    await pressButton(page, rowLabel);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, name);
    await pressButton(page, t(`common.${exitKey}`));
  }

  await phone.goOffline();
  await page.getByRole('switch', { name: t('settings.reminders.weekly') }).click();
  await expect(
    page.getByRole('button', { name: t('sync.badge.pending', { count: 1 }) }).last(),
  ).toBeVisible();
  await pressButton(page, t('settings.signOut.action'));
  await expect(page.getByText(t('settings.signOut.confirmUnsent'))).toBeVisible();
  await captureScreen(page, 'settings-sign-out-unsent');
});

test('accessibility: address verification', async ({ api, openPhone, t }) => {
  const account = await api.createAccount();
  const phone = await openPhone({ account });
  const { page } = phone;
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await pressButton(page, t('settings.verifyEmail.open'));
  await expect(page.getByRole('textbox', { name: t('settings.verifyEmail.label') })).toBeVisible();
  await captureScreen(page, 'settings-verify-email');

  await phone.openLink(`standfest://sign-in?code=${await api.readMailedCode(account.profile.email)}`);

  await expect(page.getByText(t('settings.mail.blockDetail'))).toBeVisible();
  await captureScreen(page, 'settings-verified');
});

test('accessibility: data deletion', async ({ api, openPhone, t }) => {
  const { page } = await openPhone({ account: await api.createAccount() });
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await pressButton(page, t('settings.deletion.action'));
  await expect(page.getByText(t('settings.deletion.kept.title'), { exact: true })).toBeVisible();
  await captureScreen(page, 'settings-deletion');

  await pressButton(page, t('settings.deletion.confirm'));
  await page.getByRole('button', { name: t('settings.deletion.withdraw') }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-deletion-open');
});

test('accessibility: daily check questions', async ({ api, openPhone, t }) => {
  const account = await api.createAccount({ role: 'foreman' });
  await account.createSite();
  const manager = await api.createAccount({ role: 'site_manager' });
  await manager.addMember(
    await manager.createSite({ name: 'Rathaus Dachsanierung, zweiter Bauabschnitt' }),
    account,
  );
  const { page } = await openPhone({ account });
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await pressButton(page, t('settings.template.title'));
  await expect(page.getByText(t('settings.template.viewOnly'))).toBeVisible();
  await captureScreen(page, 'template-sites');

  await pressButton(page, 'Rathaus');
  await expect(page.getByText(t('settings.template.denied'))).toBeVisible();
  await captureScreen(page, 'template-read-only');

  await pressButton(page, t('common.close'));
  await pressButton(page, 'Schulstraße');
  await pressButton(page, t('settings.template.moveDown', { number: 1 }));
  await captureScreen(page, 'template-editor');

  await pressButton(page, t('settings.template.editQuestion', { number: 3, text: '' }));
  await expect(page.getByText(t('settings.template.questionHint'))).toBeVisible();
  await captureScreen(page, 'template-question');
});
