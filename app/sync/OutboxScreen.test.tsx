import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { addScaffold, checkScaffold, releaseScaffold, reportDefect } from '@/dev/testing/accountActions';
import { pressControl } from '@/dev/testing/formActions';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/renderApp';
import { setOwnRole } from '@/dev/testing/siteScreens';
import { listOutboxEntries } from '@/services/outboxService';
import { runSyncNow } from '@/services/sync/syncLoop';

async function createDeviceWithScaffold() {
  const phone = await createTestDevice();
  const ids = await addScaffold(phone.account);
  await runSyncNow(phone.account);
  return { ...phone, ...ids };
}

async function openOutbox(phone: TestDevice): Promise<void> {
  await renderApp(phone);
  await fireEventAsync.press(screen.getByTestId('sync-badge'));
  await screen.findByRole('button', { name: 'Sync now' });
}

async function openRefusedInspection() {
  const phone = await createDeviceWithScaffold();
  await releaseScaffold(phone.account, phone.scaffoldId);
  await setOwnRole(phone, 'foreman');
  await runSyncNow(phone.account);
  await openOutbox(phone);
  return phone;
}

test('lists a check with its defect and photo as one waiting item', async () => {
  const phone = await createDeviceWithScaffold();
  phone.services.device.setOnline(false);
  const id = phone.services.createUuid();
  await reportDefect(phone.account, phone.scaffoldId, { inspection_id: id });
  await checkScaffold(phone.account, phone.scaffoldId, { id });

  await openOutbox(phone);

  expect(screen.getByRole('button', { name: /Daily check · North façade/ })).toHaveTextContent(
    /1 defect, 1 photo/,
  );
});

test('gives the reason for a refused inspection', async () => {
  await openRefusedInspection();

  expect(screen.getByText(/You are no longer a qualified person on Schulstraße Neubau/)).toBeOnTheScreen();
});

test('sends a refused inspection on Retry', async () => {
  const phone = await openRefusedInspection();
  await setOwnRole(phone, 'qualified_person');

  await pressControl('Retry');

  expect(await screen.findByRole('heading', { name: 'Everything is sent' })).toBeOnTheScreen();
});

test('shares a refused inspection with its answers', async () => {
  const { services } = await openRefusedInspection();

  await pressControl('View');
  await pressControl('Share');

  await waitFor(() =>
    expect(services.device.getRecords().sharedTexts[0]).toContain(
      '28. A tag is filled in for every access? Yes',
    ),
  );
});

test.each([
  ['Discard', 0],
  ['Cancel', 1],
])('answers the discard question with %s and keeps %i entries', async (answer, expectedCount) => {
  const { account } = await openRefusedInspection();
  await pressControl('View');
  await pressControl('Discard');
  await screen.findByText('Discard this record?');

  await pressControl(answer);

  await waitFor(async () => expect(await listOutboxEntries(account)).toHaveLength(expectedCount));
});

test('warns about a wrong clock', async () => {
  const phone = await createDeviceWithScaffold();
  const { clock } = phone.services;
  phone.services.clock = { ...clock, now: () => new Date(clock.now().getTime() + 600_000) };

  await openOutbox(phone);

  expect(await screen.findByText('This phone’s clock is wrong')).toBeOnTheScreen();
});
