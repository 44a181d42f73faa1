import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { addScaffold, releaseScaffold } from '@/dev/testing/accountActions';
import { pressControl } from '@/dev/testing/formActions';
import { createTestDevice, renderApp, type TestDevice } from '@/dev/testing/renderApp';

async function openExport(): Promise<TestDevice> {
  const phone = await createTestDevice();
  const { scaffoldId } = await addScaffold(phone.account, { erected_on: '2026-10-05' });
  await releaseScaffold(phone.account, scaffoldId);
  await renderApp(phone);
  await pressControl(/^Schulstraße Neubau/);
  await pressControl('Export PDF');
  await screen.findByText('1 qualified inspection · 0 daily checks');
  return phone;
}

async function sharePdf(): Promise<void> {
  await pressControl('Preview PDF');
  await pressControl('Share PDF');
}

function waitForSharedFile({ services }: TestDevice, fileName: string): Promise<void> {
  const expectedFile = { uri: `file:///cache/${fileName}`, mimeType: 'application/pdf' };
  return waitFor(() => expect(services.device.getRecords().sharedFiles).toEqual([expectedFile]));
}

const DEFAULT_FILE_NAME = 'Inspection-record_Schulstrasse-Neubau_2026-12-13_2027-01-11.pdf';

test('refuses an end date before the start at the field', async () => {
  await openExport();

  await pressControl(/^To\b/);
  await fireEventAsync.changeText(screen.getByTestId('date-picker'), '2026-12-01');

  expect(screen.getByText('The end date must not be before the start date.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Preview PDF' })).toBeDisabled();
});

test('starts "All" at the first record', async () => {
  await openExport();

  await pressControl('All', 'radio');

  expect(await screen.findByText('Monday, 05.10.2026')).toBeOnTheScreen();
});

test('exports in German while the app stays in English', async () => {
  const phone = await openExport();

  await pressControl('Deutsch', 'radio');
  await sharePdf();

  await waitForSharedFile(phone, 'Pruefprotokoll_Schulstrasse-Neubau_2026-12-13_2027-01-11.pdf');
});

test('prints once on a double tap', async () => {
  const phone = await openExport();
  await pressControl('Preview PDF');
  const button = await screen.findByRole('button', { name: 'Share PDF' });

  fireEvent.press(button);
  fireEvent.press(button);

  await waitForSharedFile(phone, DEFAULT_FILE_NAME);
  expect(phone.services.device.getRecords().printedDocuments).toHaveLength(1);
});

test('says why an export failed, and can repeat it', async () => {
  const phone = await openExport();
  jest.spyOn(phone.services.printer, 'printToPdf').mockRejectedValueOnce(new Error('ENOSPC'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  await sharePdf();
  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();

  await pressControl('OK');
  await pressControl('Share PDF');

  await waitForSharedFile(phone, DEFAULT_FILE_NAME);
});
