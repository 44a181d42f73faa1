import { act, screen } from '@testing-library/react-native';

import type { DeviceSettings } from '@/dev/standIns/deviceState';
import { fillFields, pressControl } from '@/dev/testing/formActions';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/renderApp';
import { createReleasedDevice, openSiteDetail, pressMenuAction } from '@/dev/testing/siteScreens';
import { MAX_SITE_COUNT } from '@/domain/limits';
import { loadSnapshot } from '@/services/overviewService';
import { editSite } from '@/services/siteService';
import { runSyncNow } from '@/services/sync/syncLoop';

async function openEditor(settings?: Partial<DeviceSettings>): Promise<TestDevice> {
  const phone = await createTestDevice('foreman', settings);
  await renderApp(phone);
  await pressControl('Create site');
  await fillFields({ Name: '  Rathaus   Sanierung ' });
  return phone;
}

async function saveSite({ account }: TestDevice) {
  await pressControl('Save site');
  await screen.findByText('Site saved');
  return (await loadSnapshot(account)).sites[0]?.site;
}

test('saves a site with its position, working days and federal state', async () => {
  const phone = await openEditor();
  await pressControl('Use current location');
  await screen.findByText('48.77580, 9.18290');
  await pressControl('Saturday', 'checkbox');
  await pressControl(/^Federal state/);
  await pressControl('Bavaria', 'radio');

  expect(await saveSite(phone)).toMatchObject({
    name: 'Rathaus Sanierung',
    lat: 48.7758,
    lng: 9.1829,
    working_weekdays: [1, 2, 3, 4, 5, 6],
    federal_state: 'BY',
  });
});

test.each<[Partial<DeviceSettings>, RegExp]>([
  [{ locationPermission: 'denied' }, /No access to your location/],
  [{ position: null }, /No position was found/],
])('explains and leaves the coordinates empty with %j', async (settings, expectedMessage) => {
  const phone = await openEditor(settings);

  await pressControl('Use current location');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await saveSite(phone)).toMatchObject({ lat: null, lng: null });
});

test('refuses a name of only spaces', async () => {
  await openEditor();

  await fillFields({ Name: '   ' });
  await pressControl('Save site');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('refuses a week without a working day', async () => {
  await openEditor();

  for (const day of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'])
    await pressControl(day, 'checkbox');
  await pressControl('Save site');

  expect(await screen.findByText('Choose at least one working day.')).toBeOnTheScreen();
});

test('keeps the input when the disk is full', async () => {
  const phone = await openEditor();
  phone.services.disk.isFull = true;

  await pressControl('Save site');
  await screen.findByText(/storage is full/);
  await pressControl('OK');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue(/Rathaus/);
});

test('keeps a field that was changed elsewhere while the form was open', async () => {
  const phone = await createReleasedDevice();
  await openSiteDetail(phone);
  await pressMenuAction('Edit site');
  await fillFields({ Name: 'Grundschule' });

  await act(() => editSite(phone.account, phone.siteId, { address: 'Schulstraße 12' }));

  expect(await saveSite(phone)).toMatchObject({ name: 'Grundschule', address: 'Schulstraße 12' });
});

test('names the site limit before anything is typed', async () => {
  const phone = await createTestDevice();
  for (let index = 0; index < MAX_SITE_COUNT; index += 1) {
    await phone.user.api.call('createSite', {
      body: { client_id: phone.services.createUuid(), name: `Site ${index}` },
    });
  }
  await runSyncNow(phone.account);
  await renderApp(phone);

  await pressControl('Create site');

  expect(await screen.findByText(/at most 500 sites/)).toBeOnTheScreen();
});
