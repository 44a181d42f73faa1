import { fillProfile, openSettings, requestSignInLink, signIn, signOut } from './pages/accountPages';
import { expect, test } from './support/fixtures';

test('registers, signs out and signs in again', async ({ api, openPhone }) => {
  const email = api.createEmail();
  const { page } = await openPhone();
  await page.getByRole('button', { name: 'Create account' }).click();
  await fillProfile(page, 'Seán O’Brien', 'Müller & Söhne', 'Foreman');
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('Gerüst-2027!');
  await page.getByRole('button', { name: 'Create account' }).click();
  await signOut(page);

  await signIn(page, ` ${email.toUpperCase()}`, 'Gerüst-2027!');

  await expect(page.getByRole('heading', { name: 'Müller & Söhne' })).toBeVisible();
});

test('signs in by a mailed code and sets a new password', async ({ api, openPhone }) => {
  const { email } = (await api.createAccount()).profile;
  const { page } = await openPhone();
  await requestSignInLink(page, email);

  await page
    .getByRole('textbox', { name: 'Sign-in code' })
    .fill((await api.readMailedCode(email)).toLowerCase());
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('textbox', { name: 'New password' }).fill('replacement-password');
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByText('No sites yet')).toBeVisible();
  const { profile } = await api.client.call('login', { body: { email, password: 'replacement-password' } });
  expect(profile.email_verified).toBe(true);
});

test('refuses a sign-in link after 15 minutes', async ({ api, openPhone, setTime }) => {
  await setTime('2027-03-01T09:00+01:00');
  const email = api.createEmail();
  const phone = await openPhone();
  await requestSignInLink(phone.page, email);
  const code = await api.readMailedCode(email);

  await setTime('2027-03-01T09:17+01:00');
  await phone.openLink(`standfest://sign-in?code=${code}`);

  await expect(phone.page.getByText('This code is wrong, used or expired')).toBeVisible();
});

test('keeps the chosen language after a restart', async ({ api, openPhone }) => {
  const phone = await openPhone({ account: await api.createAccount() });
  const { page } = phone;
  await openSettings(page);
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.getByRole('heading', { name: 'Einstellungen' }).waitFor();

  await phone.restart();

  await expect(page.getByRole('tab', { name: 'Baustellen' })).toBeVisible();
});

test('acceptance 11: a confirmed deletion request is stored as open, with a toast', async ({
  api,
  openPhone,
}) => {
  const account = await api.createAccount();
  const { page } = await openPhone({ account });
  await openSettings(page);

  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await page.getByRole('button', { name: 'Confirm deletion request' }).click();

  await expect(page.getByText('Data deletion requested')).toBeVisible();
  const { deletion_request } = await account.client.call('getProfile', {});
  expect(deletion_request).toMatchObject({ user_id: account.profile.id, status: 'open' });
});
