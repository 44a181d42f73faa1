import { act, screen } from '@testing-library/react-native';

import { reportDefect } from '@/dev/testing/accountActions';
import {
  answerQuestions,
  answerRestAndContinue,
  describeDefect,
  killApp,
  listRecords,
  openFromScaffold,
} from '@/dev/testing/checkActions';
import { fillFields, pressControl } from '@/dev/testing/formActions';
import { createReleasedDevice, type ScaffoldDevice } from '@/dev/testing/siteScreens';
import { reportEvent } from '@/services/eventService';
import { editScaffold } from '@/services/scaffoldService';

const SIGNATURE = { 'Signature: your full name': '  Jana   Krüger ' };

let phone: ScaffoldDevice;

beforeEach(async () => {
  phone = await createReleasedDevice();
});

const openInspection = () => openFromScaffold(phone, 'Qualified inspection');

async function openResultStep(): Promise<void> {
  await openInspection();
  await answerRestAndContinue();
}

async function getLatestInspection() {
  return (await listRecords(phone, 'inspections')).at(-1);
}

test('saves a conditional release with its deadline, conditions and signature', async () => {
  await openResultStep();

  await pressControl('Released with conditions', 'radio');
  await pressControl('1 month', 'radio');
  await fillFields({ Conditions: 'No material on lift 4', ...SIGNATURE });
  await pressControl('Sign and release');

  await screen.findByText('Inspection saved. The scaffold is released.');
  expect(await getLatestInspection()).toMatchObject({
    result: 'conditional',
    reason: 'recurring',
    next_deadline: '2027-02-11',
    remarks: 'No material on lift 4',
    signature_name: 'Jana Krüger',
  });
});

test('saves the reason that the inspector chose', async () => {
  await openInspection();
  await pressControl(/^Reason for the inspection/);
  await pressControl('After modification', 'radio');
  await answerRestAndContinue();

  await pressControl('Released', 'radio');
  await fillFields(SIGNATURE);
  await pressControl('Sign and release');

  await screen.findByText('Inspection saved. The scaffold is released.');
  expect(await getLatestInspection()).toMatchObject({ reason: 'after_modification' });
});

test('needs a new tick for an event that arrives after the result was chosen', async () => {
  await openResultStep();
  await pressControl('Released', 'radio');
  await fillFields(SIGNATURE);
  const storm = { siteId: phone.siteId, scaffoldIds: [phone.scaffoldId], kind: 'storm' as const, note: null };
  await act(() => reportEvent(phone.account, storm));

  await pressControl('Sign and release');
  expect(await screen.findByText('A release needs every item ticked.')).toBeOnTheScreen();
  await pressControl('Storm', 'checkbox');
  await pressControl('Sign and release');

  await screen.findByText('Inspection saved. The scaffold is released.');
  expect(await getLatestInspection()).toMatchObject({ reason: 'after_event' });
});

test('withdraws the chosen release when a red defect arrives', async () => {
  await openResultStep();
  await pressControl('Released', 'radio');
  await fillFields(SIGNATURE);

  await act(() => reportDefect(phone.account, phone.scaffoldId));
  await pressControl('Sign and save');

  expect(await screen.findByText('Choose a result.')).toBeOnTheScreen();
  expect(screen.getByText(/A red defect is open/)).toBeOnTheScreen();
  expect(await listRecords(phone, 'inspections')).toHaveLength(1);
});

test('offers no release after a block raised in this inspection, even when the answer is changed', async () => {
  await openInspection();
  await answerQuestions(1, 1, 'No');
  await describeDefect('No structural design', 'Blocks use');
  await pressControl('Save and block scaffold');
  await pressControl('Block scaffold without photo');
  await screen.findByText('Blocked without photo');

  await answerQuestions(1, 1, 'Yes');
  await answerRestAndContinue();

  expect(screen.getByText(/You blocked the scaffold in this inspection/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Released with conditions' })).toBeDisabled();
});

test('saves the configuration that the inspector saw', async () => {
  await openResultStep();
  await act(() => editScaffold(phone.account, phone.scaffoldId, { scaffold_class: 4 }));
  expect(screen.getByRole('radio', { name: 'Released' })).toBeDisabled();

  await pressControl('Not released', 'radio');
  await fillFields({ Remarks: 'Class unclear', ...SIGNATURE });
  await pressControl('Sign as not released');

  await screen.findByText('Inspection saved. The scaffold must not be used.');
  expect(await getLatestInspection()).toMatchObject({
    configuration: { scaffold_class: 3 },
    next_deadline: null,
  });
});

test('restores the answers and the result step’s input after the app was killed', async () => {
  await openResultStep();
  await fillFields({ Remarks: 'Ties retightened' });

  await killApp(phone);
  await openInspection();
  await pressControl('Continue to result');

  expect(await screen.findByDisplayValue('Ties retightened')).toBeOnTheScreen();
});

test('goes back from the result to the questions without asking', async () => {
  await openResultStep();

  await pressControl('Back');

  expect(await screen.findByText('Continue to result')).toBeOnTheScreen();
});
