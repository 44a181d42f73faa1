import { act, screen, waitFor } from '@testing-library/react-native';

import { testLogins } from '@/dev/sampleData/testLogins';
import { addScaffold } from '@/dev/testing/accountActions';
import { fillFields, openTab, pressControl } from '@/dev/testing/formActions';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/renderApp';
import { i18n } from '@/locales/i18n';
import { saveLanguageChoice } from '@/services/languageService';
import type { Profile } from '@/types/records';

const { email, password } = testLogins.qualified_person;

async function openSettings(existingPhone?: TestDevice): Promise<TestDevice> {
  const phone = existingPhone ?? (await createTestDevice());
  await renderApp(phone);
  await openTab('Settings');
  return phone;
}

async function waitForServerProfile({ user }: TestDevice, expected: Partial<Profile>): Promise<void> {
  await waitFor(async () => expect(await user.api.call('getProfile', {})).toMatchObject(expected));
}

describe('location', () => {
  test('confirms that checks get a position', async () => {
    await openSettings();

    await pressControl(/Allow location/);

    expect(await screen.findByText('Your checks are saved with their position.')).toBeOnTheScreen();
  });

  test('offers the system settings when access is denied', async () => {
    await openSettings(await createTestDevice('foreman', { locationPermission: 'denied' }));

    await pressControl(/Allow location/);

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test.each([
    ['Weekly summary', 'notify_weekly'],
    ['Before a release expires', 'notify_before_expiry'],
    ['On the due day', 'notify_due'],
    ['While overdue', 'notify_overdue'],
    ['When a scaffold is blocked', 'notify_block_mail'],
  ])('"%s" turns off %s', async (label, field) => {
    const phone = await openSettings();

    await pressControl(label, 'switch');

    await waitForServerProfile(phone, { [field]: false });
  });

  test('a denied permission is explained beside the toggles', async () => {
    await openSettings(await createTestDevice('foreman', { notificationPermission: 'denied' }));

    expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
  });

  test('the lead stops at one day', async () => {
    const phone = await openSettings();

    await pressControl('Decrease: Days before');

    await waitForServerProfile(phone, { notify_lead_days: 1 });
    expect(screen.getByRole('button', { name: 'Decrease: Days before' })).toBeDisabled();
  });
});

describe('language', () => {
  test('a choice applies to the screens and to mail', async () => {
    const phone = await openSettings();

    await pressControl(/Language/);
    await pressControl('Deutsch', 'radio');

    expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
    await waitForServerProfile(phone, { language: 'de' });
  });

  test('a stored choice applies at start', async () => {
    const phone = await createTestDevice();
    await saveLanguageChoice(phone.account, 'de');
    await i18n.changeLanguage('en');

    await renderApp(phone);

    expect(screen.getByLabelText('Einstellungen')).toBeOnTheScreen();
  });
});

test('saves the profile offline', async () => {
  const phone = await createTestDevice();
  phone.services.device.setOnline(false);
  await openSettings(phone);
  await pressControl(/Edit profile/);

  await fillFields({ 'Full name': ' Jana  D’Angelo ' });
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Edit profile: Jana D’Angelo' })).toBeOnTheScreen();
});

describe('password', () => {
  async function changePassword(currentPassword: string): Promise<void> {
    await pressControl(/Change password/);
    await fillFields({ 'Current password': currentPassword, 'New password': 'replacement-password' });
    await pressControl('Save password');
  }

  test('is changed with the current one', async () => {
    const { user } = await openSettings();

    await changePassword(password);

    await screen.findByText('Password saved');
    const login = user.api.call('login', { body: { email, password: 'replacement-password' } });
    await expect(login).resolves.toMatchObject({ profile: { email } });
  });

  test('is refused with a wrong current one', async () => {
    await openSettings();

    await changePassword('wrong-password');

    expect(await screen.findByText('This is not correct.')).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('returns to Sign-in', async () => {
    await openSettings();

    await pressControl(/Sign out/);
    await pressControl('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('warns about unsent items', async () => {
    const phone = await createTestDevice();
    phone.services.device.setOnline(false);
    await addScaffold(phone.account);
    await openSettings(phone);

    await pressControl(/Sign out/);

    expect(await screen.findByRole('heading', { name: '2 items not sent yet' })).toBeOnTheScreen();
  });
});

describe('data deletion', () => {
  async function requestDeletion(): Promise<void> {
    await pressControl(/Request data deletion/);
    await pressControl('Confirm deletion request');
  }

  test('shows the date of the deletion', async () => {
    await openSettings();

    await requestDeletion();

    expect(await screen.findByText('Your data will be deleted on 25.01.2027')).toBeOnTheScreen();
  });

  test('can be withdrawn', async () => {
    const { user } = await openSettings();
    await requestDeletion();

    await pressControl('Withdraw request');

    await screen.findByRole('button', { name: /Request data deletion/ });
    expect(await user.api.call('getProfile', {})).not.toHaveProperty('deletion_request');
  });

  test('is not reported as requested while offline', async () => {
    const { services } = await openSettings();
    act(() => services.device.setOnline(false));

    await requestDeletion();

    expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
    expect(screen.queryByText('Data deletion requested')).toBeNull();
  });
});
