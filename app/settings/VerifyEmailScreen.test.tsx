import { act, screen, waitFor } from '@testing-library/react-native';

import { testLogins } from '@/dev/sampleData/testLogins';
import { fillFields, openTab, pressControl } from '@/dev/testing/formActions';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/renderApp';
import { verifyEmail } from '@/services/authService';
import { runSyncNow } from '@/services/sync/syncLoop';

const { email } = testLogins.qualified_person;
const WARNING = 'You get no e-mail about blocks';

async function openSettings(phone: TestDevice): Promise<void> {
  await renderApp(phone);
  await openTab('Settings');
}

async function requestCode(): Promise<TestDevice> {
  const phone = await createTestDevice();
  await openSettings(phone);
  await pressControl('Confirm address');
  await screen.findByRole('heading', { name: 'Confirm your address' });
  return phone;
}

async function typeCode(code: string): Promise<void> {
  await fillFields({ 'Code from the mail': code });
  await pressControl('Confirm');
}

test('Settings warns about an unverified address', async () => {
  await openSettings(await createTestDevice());

  expect(await screen.findByText(WARNING)).toBeOnTheScreen();
});

test('the typed code removes the warning', async () => {
  const { server } = await requestCode();

  await typeCode(await server.readMailedCode(email));

  await screen.findByText('Address confirmed');
  await waitFor(() => expect(screen.queryByText(WARNING, { includeHiddenElements: true })).toBeNull());
});

test("the mail's link verifies the address and keeps the password", async () => {
  const { server, services, user } = await requestCode();
  const code = await server.readMailedCode(email);

  act(() => services.device.openLink(`standfest://sign-in?code=${code}`));

  await screen.findByText('Address confirmed');
  expect(await user.api.call('getProfile')).toMatchObject({ email_verified: true, has_password: true });
});

test('a wrong code is shown at the field', async () => {
  await requestCode();

  await typeCode('7K2M9XQ4B3TZ');

  expect(await screen.findByText(/wrong, used or expired/)).toBeOnTheScreen();
});

test('a verified account is told to sign out for a sign-in link', async () => {
  const phone = await createTestDevice();
  await phone.user.api.call('requestSignInCode', { body: { email } });
  await verifyEmail(phone.account, { code: await phone.server.readMailedCode(email) });
  await runSyncNow(phone.account);

  await renderApp(phone, 'standfest://sign-in?code=7K2M9XQ4B3TZ');

  expect(await screen.findByText(/You are signed in already/)).toBeOnTheScreen();
});

test('an open deletion request says that a sign-in by link would cancel it', async () => {
  const phone = await createTestDevice();
  await phone.user.api.call('requestDeletion');

  await openSettings(phone);

  expect(await screen.findByText(/a sign-in by link cancels this request/)).toBeOnTheScreen();
});
