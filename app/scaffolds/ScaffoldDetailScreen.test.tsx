import { screen, waitFor } from '@testing-library/react-native';

import { addScaffold, checkScaffold, reportDefect } from '@/dev/testing/accountActions';
import { pressControl } from '@/dev/testing/formActions';
import { createTestDevice, renderApp } from '@/dev/testing/renderApp';
import {
  createForemanDevice,
  createReleasedDevice,
  openScaffoldDetail,
  pressMenuAction,
} from '@/dev/testing/siteScreens';
import { buildScaffoldLink } from '@/domain/appLinks';
import { runSyncNow } from '@/services/sync/syncLoop';

test('a qualified person can start both kinds of inspection', async () => {
  await openScaffoldDetail(await createReleasedDevice());

  expect(screen.getByRole('button', { name: 'Qualified inspection' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Daily check' })).toBeOnTheScreen();
});

test('a foreman can neither inspect nor dismantle', async () => {
  await openScaffoldDetail(await createForemanDevice(await createReleasedDevice()));
  expect(screen.queryByRole('button', { name: 'Qualified inspection' })).not.toBeOnTheScreen();

  await pressControl('More actions');

  await screen.findByRole('button', { name: 'Edit scaffold' });
  expect(screen.queryByRole('button', { name: 'Mark as dismantled' })).not.toBeOnTheScreen();
});

test('a blocked scaffold lists the steps to a new release', async () => {
  const phone = await createReleasedDevice();
  await reportDefect(phone.account, phone.scaffoldId);

  await openScaffoldDetail(phone);

  expect(screen.getByText('Fix and close the red defect')).toBeOnTheScreen();
  expect(screen.getByText('New qualified inspection')).toBeOnTheScreen();
});

test('a blocked scaffold names the qualified person to a foreman', async () => {
  const owner = await createReleasedDevice();
  await reportDefect(owner.account, owner.scaffoldId);
  await runSyncNow(owner.account);

  await openScaffoldDetail(await createForemanDevice(owner));

  expect(screen.getByText('Qualified on this site: Jana Krüger')).toBeOnTheScreen();
});

test('an owner without a qualified person is led to inviting one', async () => {
  const phone = await createTestDevice('foreman');
  await openScaffoldDetail({ ...phone, ...(await addScaffold(phone.account)) });

  await pressControl('Invite a qualified person');

  expect(await screen.findByRole('radio', { name: 'Qualified person' })).toBeChecked();
});

test('a blocked scaffold offers to call the erector', async () => {
  const phone = await createReleasedDevice({ erector_phone: '0221 123456' });
  await reportDefect(phone.account, phone.scaffoldId);
  await openScaffoldDetail(phone);

  await pressControl('Call the erector');

  await waitFor(() => expect(phone.services.device.getRecords().calledPhoneNumbers).toEqual(['0221 123456']));
});

test('a dismantled scaffold keeps its history and takes no more records', async () => {
  await openScaffoldDetail(await createReleasedDevice());

  await pressMenuAction('Mark as dismantled');
  await pressControl('Yes, dismantled');

  await screen.findByRole('heading', { name: 'Dismantled' });
  expect(await screen.findByText('Inspection: Released')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Daily check|Report defect|More actions)$/ }),
  ).not.toBeOnTheScreen();
});

test('marks an unsent check in the history', async () => {
  const phone = await createReleasedDevice();
  phone.services.device.setOnline(false);
  await checkScaffold(phone.account, phone.scaffoldId);

  await openScaffoldDetail(phone);

  expect(await screen.findByRole('button', { name: /Daily check: OK/ })).toHaveTextContent(/Not sent yet/);
});

test('a link that arrives before the first pull waits for it', async () => {
  const phone = await createTestDevice();
  jest.spyOn(phone.server, 'httpAdapter').mockReturnValue(new Promise(() => undefined));

  await renderApp(phone, buildScaffoldLink(phone.services.createUuid()));

  await screen.findByRole('button', { name: 'Back' });
  expect(screen.getByRole('progressbar', { name: 'Loading your sites…' })).toBeOnTheScreen();
});
