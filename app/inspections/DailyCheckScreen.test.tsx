import { act, fireEvent, screen } from '@testing-library/react-native';

import { addScaffold, releaseScaffold, reportDefect } from '@/dev/testing/accountActions';
import {
  answerQuestions,
  describeDefect,
  findAnswerButton,
  killApp,
  listRecords,
  openFromScaffold,
} from '@/dev/testing/checkActions';
import { pressControl } from '@/dev/testing/formActions';
import { renderApp } from '@/dev/testing/renderApp';
import { createReleasedDevice, type ScaffoldDevice } from '@/dev/testing/siteScreens';

let phone: ScaffoldDevice;

beforeEach(async () => {
  phone = await createReleasedDevice();
});

const openCheck = () => openFromScaffold(phone, 'Daily check');

async function listChecks() {
  return (await listRecords(phone, 'inspections')).filter(({ kind }) => kind === 'daily');
}

test('saves a check with its date and the recent position', async () => {
  await openCheck();
  await answerQuestions(1, 10, 'Yes');

  await pressControl('Save check');

  await screen.findByText('Check saved: North façade');
  expect(await listChecks()).toMatchObject([{ result: 'ok', performed_on: '2027-01-11', lat: 48.7758 }]);
});

test('saves one check on a double tap', async () => {
  await openCheck();
  await answerQuestions(1, 10, 'Yes');

  const saveButton = screen.getByLabelText('Save check');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Check saved: North façade');
  expect(await listChecks()).toHaveLength(1);
});

test('renders only the tapped question again', async () => {
  await openCheck();
  await answerQuestions(1, 1, 'Yes');
  // React keeps an element's props object until it renders that element again.
  const listRowProps = () => screen.getAllByLabelText(/^\d+\. /).map((row) => row.props);
  const previousProps = listRowProps();

  await answerQuestions(3, 3, 'Yes');

  const renderedNumbers = listRowProps().flatMap((props, index) =>
    props === previousProps[index] ? [] : index + 1,
  );
  expect(renderedNumbers).toEqual([3]);
});

test('refuses a check of only "N/A"', async () => {
  await openCheck();
  await answerQuestions(1, 10, 'N/A');

  await pressControl('Save check');

  expect(await screen.findByText('Nothing was checked')).toBeOnTheScreen();
  expect(await listChecks()).toEqual([]);
});

test('clears the answer when the Defect editor is cancelled', async () => {
  await openCheck();
  await answerQuestions(1, 1, 'Yes');
  await answerQuestions(1, 1, 'No');

  await pressControl('Cancel');

  expect(await screen.findByText('10 questions left')).toBeOnTheScreen();
});

test('links a "no" to an open defect without reporting it again', async () => {
  const defectId = await reportDefect(phone.account, phone.scaffoldId, { color: 'green' });
  await openCheck();
  await answerQuestions(1, 1, 'No');

  await pressControl(/Already reported/);
  await pressControl(/Guardrail missing/);
  await answerQuestions(2, 10, 'Yes');
  await pressControl('Save check');

  await screen.findByText('Check saved: North façade');
  expect((await listChecks())[0]?.answers[0]).toMatchObject({ value: 'no', defect_id: defectId });
  expect(await listRecords(phone, 'defects')).toHaveLength(1);
});

test('restores the answers and their defect after the app was killed', async () => {
  await openCheck();
  await answerQuestions(1, 2, 'Yes');
  await answerQuestions(3, 3, 'No');
  await describeDefect('Sole board cracked', 'Minor');
  await pressControl('Save defect');
  await screen.findByText('Defect saved');

  await killApp(phone);
  await openCheck();

  expect(await findAnswerButton(3, 'No')).toBeChecked();
  expect(await screen.findByText('Sole board cracked')).toBeOnTheScreen();
  expect(screen.getByText('7 questions left')).toBeOnTheScreen();
});

test('does not offer the answers of an earlier day', async () => {
  await openCheck();
  await answerQuestions(1, 2, 'Yes');
  await killApp(phone);
  phone.services.clock.set('2027-01-12T06:00:00Z');

  await openCheck();

  expect(await screen.findByText(/began on 11\.01\.2027/)).toBeOnTheScreen();
  expect(screen.getByText('10 questions left')).toBeOnTheScreen();
});

test('forgets the answers after a confirmed discard', async () => {
  await openCheck();
  await answerQuestions(1, 2, 'Yes');

  await pressControl('Close');
  await pressControl('Discard');
  await screen.findByTestId('status-banner');
  await killApp(phone);
  await openCheck();

  expect(await screen.findByText('10 questions left')).toBeOnTheScreen();
});

test('keeps the answers when the disk is full, and saves them once there is space', async () => {
  await openCheck();
  await answerQuestions(1, 10, 'Yes');
  phone.services.disk.isFull = true;

  await pressControl('Save check');
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  phone.services.disk.isFull = false;
  await pressControl('OK');
  await pressControl('Save check');

  await screen.findByText('Check saved: North façade');
  expect(await listChecks()).toHaveLength(1);
});

test('says that a block arrived while the check is open', async () => {
  await openCheck();
  await screen.findByText('10 questions left');

  await act(() => reportDefect(phone.account, phone.scaffoldId));

  expect(screen.getByText('A daily check does not release this scaffold.')).toBeOnTheScreen();
});

describe('a round whose first scaffold is skipped', () => {
  async function skipFirstScaffold(): Promise<string> {
    const { scaffoldId } = await addScaffold(phone.account, { site_id: phone.siteId, label: 'Stair tower' });
    await releaseScaffold(phone.account, scaffoldId);
    await renderApp(phone);
    await pressControl(/^Schulstraße Neubau/);
    await pressControl(/^Start daily checks/);
    await answerQuestions(1, 1, 'Yes');

    await pressControl('Skip');
    return scaffoldId;
  }

  test('starts the next scaffold without answers', async () => {
    await skipFirstScaffold();

    expect(await screen.findByText('Scaffold 2 of 2')).toBeOnTheScreen();
    expect(screen.getByText('10 questions left')).toBeOnTheScreen();
  });

  test('records "Not in use today" for the next scaffold only', async () => {
    const scaffoldId = await skipFirstScaffold();

    await pressControl('Not in use today');

    await screen.findByRole('button', { name: 'Done' });
    expect(await listRecords(phone, 'events')).toMatchObject([
      { kind: 'unused_today', scaffold_id: scaffoldId },
    ]);
  });

  test('counts the skipped scaffold in its summary', async () => {
    await skipFirstScaffold();

    await pressControl('Not in use today');

    expect(await screen.findByText('1 scaffold still needs its check')).toBeOnTheScreen();
  });
});
