import { screen } from '@testing-library/react-native';

import { addScaffold, checkScaffold, releaseScaffold } from '@/dev/testing/accountActions';
import { fillFields, pressControl } from '@/dev/testing/formActions';
import {
  createForemanDevice,
  createReleasedDevice,
  openSiteDetail,
  pressMenuAction,
} from '@/dev/testing/siteScreens';
import { editSite } from '@/services/siteService';

test('shows a scaffold with type, location, status and valid-until date', async () => {
  await openSiteDetail(await createReleasedDevice({ scaffold_type: 'facade', location_text: 'courtyard' }));

  const name = 'North façade · Façade scaffold · courtyard · Released · until 18.01.2027 · Daily check due';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('counts only released, unchecked scaffolds for the round', async () => {
  const phone = await createReleasedDevice();
  await addScaffold(phone.account, { site_id: phone.siteId, label: 'Not released' });
  const { scaffoldId } = await addScaffold(phone.account, { site_id: phone.siteId, label: 'Checked' });
  await releaseScaffold(phone.account, scaffoldId);
  await checkScaffold(phone.account, scaffoldId);

  await openSiteDetail(phone);

  expect(screen.getByRole('button', { name: 'Start daily checks (1)' })).toBeOnTheScreen();
});

test('"Not in use today" ends the due checks of the site', async () => {
  await openSiteDetail(await createReleasedDevice());

  await pressMenuAction(/^Not in use today/);
  await pressControl('Record it');

  expect(await screen.findByRole('button', { name: /^North façade.*Not in use today/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Start daily checks/ })).not.toBeOnTheScreen();
});

test('an archived site is read-only', async () => {
  await openSiteDetail(await createReleasedDevice());

  await pressMenuAction('Archive site');
  await pressControl('Archive');

  expect(await screen.findByText('This site is archived')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Add scaffold|Report event|Start daily/ }),
  ).not.toBeOnTheScreen();
});

test('restoring a site shows its releases again', async () => {
  const phone = await createReleasedDevice();
  await editSite(phone.account, phone.siteId, { archived: true });
  await openSiteDetail(phone);

  await pressMenuAction('Restore site');
  await pressControl('Restore');

  expect(await screen.findByRole('button', { name: /^North façade · Released/ })).toBeOnTheScreen();
});

test('a foreman can neither edit nor archive the site', async () => {
  await openSiteDetail(await createForemanDevice(await createReleasedDevice()));

  await pressControl('More actions');

  expect(await screen.findByRole('button', { name: 'Print all tags' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit site|Archive site/ })).not.toBeOnTheScreen();
});

test('a site with many scaffolds can be searched', async () => {
  const phone = await createReleasedDevice();
  for (let number = 1; number <= 20; number += 1) {
    await addScaffold(phone.account, { site_id: phone.siteId, label: `House ${number}` });
  }
  await openSiteDetail(phone);

  await fillFields({ 'Search scaffolds': 'house 19' });

  await screen.findByRole('button', { name: /^House 19/ });
  expect(screen.getAllByRole('button', { name: /^House/ })).toHaveLength(1);
});
