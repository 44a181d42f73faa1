import { screen } from '@testing-library/react-native';

import { addScaffold, getScaffoldStatus } from '@/dev/testing/accountActions';
import { fillFields, pressControl } from '@/dev/testing/formActions';
import {
  createReleasedDevice,
  openScaffoldDetail,
  openSiteDetail,
  pressMenuAction,
} from '@/dev/testing/siteScreens';
import { dismantleScaffold } from '@/services/scaffoldService';

/** "North façade" and "Stair tower" stand, and a third scaffold is dismantled. */
async function createSiteDevice() {
  const phone = await createReleasedDevice();
  await addScaffold(phone.account, { site_id: phone.siteId, label: 'Stair tower' });
  const { scaffoldId } = await addScaffold(phone.account, { site_id: phone.siteId, label: 'Gym ceiling' });
  await dismantleScaffold(phone.account, scaffoldId);
  return phone;
}

async function openSiteReport() {
  const phone = await createSiteDevice();
  await openSiteDetail(phone);
  await pressControl('Report event');
  return phone;
}

test('blocks the standing scaffolds of a site', async () => {
  await openSiteReport();

  await pressControl('Storm', 'radio');
  await pressControl('Block 2 scaffolds');
  await pressControl('Block now');

  expect(await screen.findAllByRole('button', { name: /Blocked.*Storm/ })).toHaveLength(2);
});

test('preselects only the scaffold that it was opened from', async () => {
  await openScaffoldDetail(await createSiteDevice());

  await pressMenuAction('Report event');

  expect(await screen.findByRole('checkbox', { name: 'North façade' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Stair tower' })).not.toBeChecked();
});

test('leaves a deselected scaffold released', async () => {
  const { account, scaffoldId } = await openSiteReport();

  await pressControl('Accident', 'radio');
  await pressControl('North façade', 'checkbox');
  await pressControl('Block 1 scaffold');
  await pressControl('Block now');

  await screen.findByRole('button', { name: /^Stair tower · Blocked/ });
  expect(await getScaffoldStatus(account, scaffoldId)).toBe('released');
});

test('asks what happened', async () => {
  await openSiteReport();

  await pressControl('Block 2 scaffolds');

  expect(await screen.findByText('Choose what happened.')).toBeOnTheScreen();
});

test('needs a note for another reason', async () => {
  await openSiteReport();

  await pressControl('Another reason', 'radio');
  await fillFields({ Note: '  ' });
  await pressControl('Block 2 scaffolds');

  expect(await screen.findByText('Say why the scaffold must not be used.')).toBeOnTheScreen();
});

test('needs at least one scaffold', async () => {
  await openSiteReport();

  await pressControl('All scaffolds', 'checkbox');
  await pressControl('Block 0 scaffolds');

  expect(await screen.findByText('Select at least one scaffold.')).toBeOnTheScreen();
});
