import { screen } from '@testing-library/react-native';

import { getScaffoldStatus } from '@/dev/testing/accountActions';
import { fillFields, pressControl } from '@/dev/testing/formActions';
import {
  createReleasedDevice,
  openScaffoldDetail,
  openSiteDetail,
  pressMenuAction,
  type ScaffoldDevice,
} from '@/dev/testing/siteScreens';
import { MAX_SCAFFOLD_COUNT } from '@/domain/limits';
import { runSyncNow } from '@/services/sync/syncLoop';

async function openNewEditor(phone?: ScaffoldDevice): Promise<void> {
  await openSiteDetail(phone ?? (await createReleasedDevice()));
  await pressControl('Add scaffold');
}

async function openReleasedEditor(): Promise<ScaffoldDevice> {
  const phone = await createReleasedDevice();
  await openScaffoldDetail(phone);
  await pressMenuAction('Edit scaffold');
  return phone;
}

test('choosing a class fills its load', async () => {
  await openNewEditor();

  await pressControl('5', 'radio');

  expect(await screen.findByLabelText('Permitted load')).toHaveDisplayValue('4.5');
});

test('asks for the label and the class together', async () => {
  await openNewEditor();

  await pressControl('Save scaffold');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the load class.')).toBeOnTheScreen();
});

test('saves a lowered load typed with a decimal comma', async () => {
  await openNewEditor();

  await pressControl('3', 'radio');
  await fillFields({ Label: 'Stair tower', 'Permitted load': '1,5' });
  await pressControl('Save scaffold');

  expect(await screen.findByText('Load class 3 · 150 kg/m²')).toBeOnTheScreen();
});

test('suggests the erector of another scaffold on the site', async () => {
  await openNewEditor(
    await createReleasedDevice({ erector: 'Gerüstbau Köhler', erector_phone: '0221 123456' }),
  );

  await pressControl('Gerüstbau Köhler');

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('0221 123456');
});

test('keeps the release when only the label changes', async () => {
  await openReleasedEditor();

  await fillFields({ Label: 'North gable' });
  await pressControl('Save scaffold');

  await screen.findByRole('heading', { name: 'North gable' });
  expect(screen.getByRole('heading', { name: 'Released until 18.01.2027' })).toBeOnTheScreen();
});

test('ends the release after a confirmed change of class', async () => {
  await openReleasedEditor();

  await pressControl('4', 'radio');
  await screen.findByText('This ends the release');
  await pressControl('Save scaffold');
  await pressControl('Save and end release');

  expect(await screen.findByTestId('status-banner')).toHaveTextContent(/Do not use.*Load or width changed/);
});

test('saves nothing when the warning is cancelled', async () => {
  const { account, scaffoldId } = await openReleasedEditor();

  await pressControl('4', 'radio');
  await pressControl('Save scaffold');
  await pressControl('Cancel');

  await screen.findByRole('button', { name: 'Save scaffold', busy: false });
  expect(await getScaffoldStatus(account, scaffoldId)).toBe('released');
});

test('names the scaffold limit before anything is typed', async () => {
  const phone = await createReleasedDevice();
  const fields = { site_id: phone.siteId, label: 'House', scaffold_class: 3, erected_on: '2027-01-11' };
  for (let count = 1; count < MAX_SCAFFOLD_COUNT; count += 1) {
    await phone.user.api.call('createScaffold', {
      body: { client_id: phone.services.createUuid(), ...fields },
    });
  }
  await runSyncNow(phone.account);

  await openNewEditor(phone);

  expect(await screen.findByText(/at most 1,000 scaffolds/)).toBeOnTheScreen();
});
