import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '@/dev/testing/formActions';
import { DUE_LINK } from '@/domain/appLinks';
import { addScaffold, checkScaffold, releaseScaffold } from '@/dev/testing/accountActions';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/renderApp';
import { saveLanguageChoice } from '@/services/languageService';
import { signOut } from '@/services/sessionService';
import type { NotificationPermission } from '@/services/device/types';

async function renderWithRelease(notificationPermission: NotificationPermission = 'granted') {
  const phone = await createTestDevice('qualified_person', { notificationPermission });
  const { scaffoldId } = await addScaffold(phone.account);
  await releaseScaffold(phone.account, scaffoldId);
  await renderApp(phone, DUE_LINK);
  await screen.findByRole('heading', { name: 'Due' });
  return { phone, scaffoldId };
}

function listScheduledTitles({ services }: TestDevice): string[] {
  return services.device.getRecords().scheduledNotifications.map(({ title }) => title);
}

function waitForReminder(phone: TestDevice, title = 'Inspection due today'): Promise<void> {
  return waitFor(() => expect(listScheduledTitles(phone)).toContain(title));
}

describe('list', () => {
  test('says that all is done when nothing is due', async () => {
    await renderApp(await createTestDevice(), DUE_LINK);
    expect(await screen.findByText('All done')).toBeOnTheScreen();
  });

  test('does not claim that all is done before the first download', async () => {
    const phone = await createTestDevice();
    phone.services.device.setOnline(false);
    await renderApp(phone, DUE_LINK);
    expect(await screen.findByText('Deadlines not loaded yet')).toBeOnTheScreen();
  });

  test('shows the date of a coming inspection', async () => {
    await renderWithRelease();
    expect(screen.getByRole('button', { name: 'Inspection · Schulstraße Neubau' })).toHaveTextContent(
      /Mon 18\.01\./,
    );
  });

  test('removes the daily check once it is saved', async () => {
    const { phone, scaffoldId } = await renderWithRelease();
    const checkButton = screen.getByRole('button', { name: 'Daily check: North façade' });
    await act(() => checkScaffold(phone.account, scaffoldId));
    expect(checkButton).not.toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('links to the system settings when notifications are denied', async () => {
    const { phone } = await renderWithRelease('denied');
    await pressControl('Open settings');
    expect(phone.services.device.getRecords().settingsOpenCount).toBe(1);
  });

  test('does not offer reminders before there is a deadline', async () => {
    const phone = await createTestDevice('qualified_person', { notificationPermission: 'undetermined' });
    await addScaffold(phone.account);
    await renderApp(phone, DUE_LINK);
    await screen.findByText('Inspection before use · Schulstraße Neubau');
    expect(screen.queryByText('Never miss a deadline')).not.toBeOnTheScreen();
  });

  test("explains reminders before the system's prompt", async () => {
    const { phone } = await renderWithRelease('undetermined');
    await screen.findByRole('button', { name: 'Turn on reminders' });
    expect(phone.services.device.getRecords().notificationPromptCount).toBe(0);
  });

  test('schedules reminders once the user allows them', async () => {
    const { phone } = await renderWithRelease('undetermined');
    await pressControl('Turn on reminders');
    await waitForReminder(phone);
  });
});

describe('reminders', () => {
  test('plans again after a save', async () => {
    const { phone } = await renderWithRelease();
    await act(async () => {
      await releaseScaffold(phone.account, (await addScaffold(phone.account)).scaffoldId);
    });
    await waitForReminder(phone, '2 deadlines this week');
  });

  test('plans again after a change of language', async () => {
    const { phone } = await renderWithRelease();
    await waitForReminder(phone);
    await act(() => saveLanguageChoice(phone.account, 'de'));
    await waitForReminder(phone, 'Prüfung heute fällig');
  });

  test('cancels all on sign-out', async () => {
    const { phone } = await renderWithRelease();
    await waitForReminder(phone);
    await act(() => signOut(phone.account));
    await waitFor(() => expect(listScheduledTitles(phone)).toEqual([]));
  });
});
