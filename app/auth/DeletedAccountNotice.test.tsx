import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/app/App';
import { testLogins } from '@/dev/sampleData/testLogins';
import { addScaffold } from '@/dev/testing/accountActions';
import { pressButtons, pressControl } from '@/dev/testing/formActions';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/renderApp';
import { createTestServer, registerUser } from '@/dev/testing/testServer';
import { saveDraft } from '@/services/draftService';
import { signOut, startSession } from '@/services/sessionService';
import { runSyncNow } from '@/services/sync/syncLoop';
import { checkForDeletedAccounts } from '@/stores/deletedAccountStore';

const { email } = testLogins.qualified_person;
const REMOVED_MESSAGE = /are removed from this phone/;

function deleteAccountAndStartApp({ server, services }: TestDevice): void {
  server.deleteAccount(email);
  render(<App services={services} />);
}

async function startWithUnsentRecords(): Promise<TestDevice> {
  const phone = await createTestDevice();
  await addScaffold(phone.account);
  deleteAccountAndStartApp(phone);
  await screen.findByText(/never sent/);
  return phone;
}

test('removes the database of a phone that was signed in, and says so', async () => {
  const phone = await createTestDevice();
  await addScaffold(phone.account);
  await runSyncNow(phone.account);

  deleteAccountAndStartApp(phone);

  await screen.findByText(REMOVED_MESSAGE);
  expect(await phone.services.databases.listNames()).toEqual([]);
});

test('does not ask a deleted account to sign in again', async () => {
  await startWithUnsentRecords();

  expect(screen.queryByText('Please sign in again')).toBeNull();
});

test('removes the database of a phone that was signed out before the deletion', async () => {
  const phone = await createTestDevice();
  await signOut(phone.account);

  deleteAccountAndStartApp(phone);

  await screen.findByText(REMOVED_MESSAGE);
  expect(await phone.services.databases.listNames()).toEqual([]);
});

test('learns of the deletion when the connection returns', async () => {
  const phone = await createTestDevice();
  await signOut(phone.account);
  phone.services.device.setOnline(false);
  deleteAccountAndStartApp(phone);
  await screen.findByLabelText('E-mail address');

  act(() => phone.services.device.setOnline(true));

  expect(await screen.findByText(REMOVED_MESSAGE)).toBeOnTheScreen();
});

test('removes only the deleted database while another account is signed in', async () => {
  const { server, services } = await createTestDevice();
  const other = await startSession(services, (await registerUser(server, 'foreman')).session);
  server.deleteAccount(email);

  await renderApp({ services });

  await waitFor(async () => expect(await services.databases.listNames()).toEqual([`account-${other.id}.db`]));
});

test('keeps unsent records when the user cancels', async () => {
  const { services } = await startWithUnsentRecords();

  await pressButtons('Remove from this phone', 'Cancel');

  expect(await services.databases.listNames()).toHaveLength(1);
});

test('removes unsent records when the user confirms', async () => {
  const { services } = await startWithUnsentRecords();

  await pressButtons('Remove from this phone', 'Discard');

  await screen.findByText(REMOVED_MESSAGE);
  expect(await services.databases.listNames()).toEqual([]);
});

test('stops offering the removal when a restored server no longer reports the deletion', async () => {
  const { services } = await startWithUnsentRecords();
  services.server = createTestServer();

  await act(() => checkForDeletedAccounts(services));

  expect(screen.queryByText('Remove from this phone')).toBeNull();
});

test('keeps offering the removal while offline', async () => {
  const { services } = await startWithUnsentRecords();
  act(() => services.device.setOnline(false));

  await act(() => checkForDeletedAccounts(services));

  expect(screen.getByText('Remove from this phone')).toBeOnTheScreen();
});

test('shares unsent records as text', async () => {
  const { services } = await startWithUnsentRecords();

  await pressControl('Share as text');

  expect(services.device.getRecords().sharedTexts).toEqual([expect.stringContaining('Schulstraße')]);
});

test('asks before it removes an unfinished form', async () => {
  const phone = await createTestDevice();
  await saveDraft(phone.account, 'defect', { description: 'Guardrail missing' });

  deleteAccountAndStartApp(phone);

  await screen.findByText(/unfinished form/);
  expect(await phone.services.databases.listNames()).toHaveLength(1);
});
