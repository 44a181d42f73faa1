import { pressButton } from '../pages/controls';
import { captureScreen, expect, test } from '../support/fixtures';

test('accessibility: sign-in and registration', async ({ api, openPhone, t }) => {
  const phone = await openPhone();
  const { page } = phone;
  const signInButton = page.getByRole('button', { name: t('auth.signIn.submit'), exact: true });
  await expect(signInButton).toBeVisible();
  await captureScreen(page, 'auth-sign-in');

  await page.getByRole('textbox', { name: t('auth.fields.email') }).fill(api.createEmail());
  await page.getByRole('textbox', { name: t('auth.fields.password') }).fill('wrong-password');
  await signInButton.click();
  await expect(page.getByText(t('errors.invalid_credentials'))).toBeVisible();
  await captureScreen(page, 'auth-sign-in-refused');

  await page.getByRole('button', { name: t('auth.register.submit') }).click();
  await expect(page.getByText(t('auth.register.title'))).toBeVisible();
  await captureScreen(page, 'auth-register');

  await page.getByRole('button', { name: t('auth.register.submit') }).click();
  await expect(page.getByText(t('auth.validation.roleRequired'))).toBeVisible();
  await captureScreen(page, 'auth-register-invalid');

  await page.getByRole('textbox', { name: t('auth.fields.email') }).fill(api.createEmail());
  await page.getByRole('textbox', { name: t('auth.fields.password') }).fill('ten-characters');
  await page.getByRole('textbox', { name: t('auth.fields.name') }).fill('Sabine Roth');
  await page.getByRole('textbox', { name: t('auth.fields.company') }).fill('Malerbetrieb Roth');
  await page.getByRole('radio', { name: t('terms.role.foreman') }).click();
  await phone.goOffline();
  await page.getByRole('button', { name: t('auth.register.submit') }).click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await captureScreen(page, 'auth-register-offline');
});

test('accessibility: expired session with a pending link', async ({ api, openPhone, t }) => {
  const account = await api.createAccount();
  await account.client.call('logout', {});
  const phone = await openPhone({ account });
  await expect(phone.page.getByText(t('auth.expired.title'))).toBeVisible();

  await phone.openLink('standfest://invitation?code=7K2M9XQ4B3TZ');

  await expect(phone.page.getByText(t('auth.pendingLink.invitation'))).toBeVisible();
  await captureScreen(phone.page, 'auth-expired');
});

test('accessibility: sign-in link for a new address', async ({ api, openPhone, t }) => {
  const email = api.createEmail();
  const phone = await openPhone({ settings: { initialUrl: 'standfest://sign-in?code=7K2M9XQ4B3TZ' } });
  const { page } = phone;
  await expect(page.getByText(t('errors.invalid_code'))).toBeVisible();
  await captureScreen(page, 'auth-link-used');

  await page.getByRole('button', { name: t('auth.code.requestNew') }).click();
  await page.getByRole('textbox', { name: t('auth.fields.email') }).fill(email);
  await page.getByRole('button', { name: t('auth.signIn.forgotPassword') }).click();
  await expect(page.getByText(t('auth.code.title'))).toBeVisible();
  await captureScreen(page, 'auth-code');

  await phone.openLink(`standfest://sign-in?code=${await api.readMailedCode(email)}`);
  await page.getByRole('textbox', { name: t('auth.fields.name') }).fill('Sabine Roth');
  await page.getByRole('textbox', { name: t('auth.fields.company') }).fill('Malerbetrieb Roth');
  await page.getByRole('radio', { name: t('terms.role.foreman') }).click();
  await captureScreen(page, 'auth-profile-setup');

  await page.getByRole('button', { name: t('auth.register.submit') }).click();
  await expect(page.getByText(t('auth.password.title'))).toBeVisible();
  await captureScreen(page, 'auth-password');
});

test('accessibility: cancelled deletion request', async ({ api, openPhone, t }) => {
  const { client, profile } = await api.createAccount();
  await client.call('requestDeletion', {});
  await client.call('requestSignInCode', { body: { email: profile.email } });
  const initialUrl = `standfest://sign-in?code=${await api.readMailedCode(profile.email)}`;

  const { page } = await openPhone({ settings: { initialUrl } });

  await expect(page.getByText(t('auth.deletionCancelled.title'))).toBeVisible();
  await captureScreen(page, 'auth-deletion-cancelled');
});

test('accessibility: deleted account', async ({ api, openPhone, t }) => {
  const account = await api.createAccount();
  const phone = await openPhone({ account });
  const { page } = phone;
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await phone.goOffline();
  await page.getByRole('switch', { name: t('settings.reminders.weekly') }).click();
  await api.markAccountDeleted(account);
  await phone.goOnline();
  await expect(page.getByText(t('auth.deletedAccount.title'))).toBeVisible();
  await captureScreen(page, 'auth-deleted-unsent');

  await pressButton(page, t('auth.deletedAccount.discard'));
  await expect(page.getByText(t('auth.deletedAccount.discardTitle'))).toBeVisible();
  await captureScreen(page, 'auth-deleted-confirmation');

  await pressButton(page, t('common.discard'));
  await expect(
    page.getByText(t('auth.deletedAccount.removed', { email: account.profile.email })),
  ).toBeVisible();
  await captureScreen(page, 'auth-deleted-removed');
});
