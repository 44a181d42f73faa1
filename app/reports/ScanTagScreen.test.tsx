import { fireEventAsync, screen } from '@testing-library/react-native';

import type { DeviceSettings } from '@/dev/standIns/deviceState';
import { addScaffold } from '@/dev/testing/accountActions';
import { pressControl } from '@/dev/testing/formActions';
import { createTestDevice, renderApp } from '@/dev/testing/renderApp';
import { buildScaffoldLink } from '@/domain/appLinks';

async function openScanner(settings?: Partial<DeviceSettings>) {
  const phone = await createTestDevice('foreman', settings);
  const { scaffoldId } = await addScaffold(phone.account);
  await renderApp(phone);
  await pressControl('Scan tag');
  return { device: phone.services.device, scaffoldId };
}

async function scanCode(text: string): Promise<void> {
  await fireEventAsync(await screen.findByLabelText('QR code content'), 'submitEditing', {
    nativeEvent: { text },
  });
}

test.each(['https://example.org', 'standfest://sign-in?code=ABC'])('says that %s is no tag', async (text) => {
  await openScanner();

  await scanCode(text);

  expect(await screen.findByText('This is not a Standfest tag')).toBeOnTheScreen();
});

test('tells a non-member to ask for an invitation', async () => {
  await openScanner();

  await scanCode(buildScaffoldLink(crypto.randomUUID()));

  expect(await screen.findByText(/Ask the site manager for an invitation/)).toBeOnTheScreen();
});

test('scans once a denied camera has been allowed', async () => {
  const { device, scaffoldId } = await openScanner({ cameraPermission: 'denied' });
  expect(await screen.findByText('No access to the camera')).toBeOnTheScreen();

  device.settings.cameraPermission = 'granted';
  await pressControl('Retry');
  await scanCode(buildScaffoldLink(scaffoldId));

  expect(await screen.findByRole('heading', { name: 'North façade' })).toBeOnTheScreen();
});
