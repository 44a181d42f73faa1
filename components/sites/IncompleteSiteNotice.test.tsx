import { screen } from '@testing-library/react-native';

import { pressControl } from '@/dev/testing/formActions';
import { renderApp } from '@/dev/testing/renderApp';
import {
  createForemanDevice,
  createReleasedDevice,
  openScaffoldDetail,
  type ScaffoldDevice,
} from '@/dev/testing/siteScreens';
import { DUE_LINK } from '@/domain/appLinks';
import { writePullState } from '@/services/database/pullState';
import { pullChanges } from '@/services/sync/pullChanges';

let phone: ScaffoldDevice;

// The foreman's phone has pulled from a server whose backup is older than their membership.
beforeEach(async () => {
  const owner = await createReleasedDevice();
  phone = await createForemanDevice(owner);
  await owner.user.api.call('removeMember', { path: { site_id: owner.siteId, user_id: phone.account.id } });
  const epoch = 'before-the-restore';
  const cursor = JSON.stringify({ epoch, versions: {} });
  const serverTime = phone.server.clock.now().toISOString();
  await phone.account.database.write((transaction) =>
    writePullState(transaction, { epoch, cursor, serverTime }),
  );
  await pullChanges(phone.account);
});

async function openMissingSite(): Promise<void> {
  await renderApp(phone);
  await pressControl(/^Schulstraße Neubau/);
  await screen.findByRole('button', { name: 'Remove from this phone' });
}

test('the card of a scaffold on a missing site shows no status', async () => {
  await openMissingSite();

  expect(screen.getByRole('button', { name: /^North façade.*No status$/ })).toBeOnTheScreen();
});

test('a missing site takes no new records', async () => {
  await openMissingSite();

  expect(screen.queryByRole('button', { name: /Add scaffold|Report event/ })).not.toBeOnTheScreen();
});

test('the banner of a scaffold on a missing site says why it has no status', async () => {
  await openScaffoldDetail(phone);

  expect(screen.getByTestId('status-banner')).toHaveTextContent(/No status.*no longer on the server/);
});

test('a scaffold on a missing site offers no check', async () => {
  await openScaffoldDetail(phone);

  expect(screen.queryByRole('button', { name: 'Daily check' })).not.toBeOnTheScreen();
});

test('the Due tab says that the deadlines of a missing site are unknown', async () => {
  await renderApp(phone, DUE_LINK);

  expect(await screen.findByText('Deadlines unknown')).toBeOnTheScreen();
});
