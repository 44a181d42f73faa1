import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { describeDefect, killApp, listRecords, openFromScaffold } from '@/dev/testing/checkActions';
import { pressControl } from '@/dev/testing/formActions';
import { renderApp } from '@/dev/testing/renderApp';
import { createReleasedDevice, type ScaffoldDevice } from '@/dev/testing/siteScreens';
import { TEST_PHOTO_URI } from '@/dev/testing/testPhoto';

let phone: ScaffoldDevice;

beforeEach(async () => {
  phone = await createReleasedDevice();
  await openFromScaffold(phone, 'Report defect');
});

async function openMarkup(): Promise<void> {
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(1600, 1200));
  await pressControl('Mark up photo 1');
  fireEvent(await screen.findByTestId('markup-area'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });
}

function drawStroke(): void {
  const surface = screen.getByLabelText('Drawing area');
  fireEvent(surface, 'responderGrant', {
    nativeEvent: { locationX: 10, locationY: 10, pageX: 10, pageY: 110 },
  });
  fireEvent(surface, 'responderMove', { nativeEvent: { pageX: 200, pageY: 300 } });
  fireEvent(surface, 'responderRelease');
}

async function drawOnPhoto(): Promise<void> {
  await pressControl('Camera');
  await openMarkup();
  drawStroke();
}

test('asks for a description and a colour', async () => {
  await pressControl('Save defect');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  expect(screen.getByText('Choose how serious it is.')).toBeOnTheScreen();
});

test('asks for the due date of a yellow defect', async () => {
  await describeDefect('Deck damaged', 'Fix soon');

  await pressControl('Save defect');

  expect(await screen.findByText(/Choose a date for the fix/)).toBeOnTheScreen();
});

test('saves a yellow defect with a suggested text and a due date', async () => {
  await pressControl('Deck damaged');
  await pressControl('Fix soon', 'radio');
  await pressControl('3 days', 'radio');
  await pressControl('Save defect');

  await screen.findByText('Defect saved');
  expect(await listRecords(phone, 'defects')).toMatchObject([
    { description: 'Deck damaged', due_on: '2027-01-14' },
  ]);
});

test('explains a denied camera and offers the block without a photo', async () => {
  phone.services.device.settings.cameraPermission = 'denied';
  await describeDefect('Tie torn out', 'Blocks use');

  await pressControl('Camera');
  expect(await screen.findByText('No access to the camera')).toBeOnTheScreen();
  await pressControl('Block scaffold without photo');

  await screen.findByText(/^Scaffold blocked/);
  expect(await listRecords(phone, 'events')).toMatchObject([{ kind: 'manual_block', note: 'Tie torn out' }]);
});

test('offers no seventh photo', async () => {
  for (let number = 1; number <= 6; number += 1) {
    await pressControl('Gallery');
    await screen.findByLabelText(`Remove photo ${number}`);
  }

  expect(screen.queryByLabelText('Camera')).toBeNull();
});

test('says that the disk is full when a photo cannot be stored, and keeps the form', async () => {
  await describeDefect('Tie torn out', 'Blocks use');
  phone.services.disk.isFull = true;

  await pressControl('Camera');
  await pressControl('OK');

  expect(screen.getByDisplayValue('Tie torn out')).toBeOnTheScreen();
});

test("removes the picker's file once the photo is stored", async () => {
  const removePickedFile = jest.spyOn(phone.services.photoPicker, 'removePickedFile');

  await pressControl('Camera');

  await screen.findByLabelText('Remove photo 1');
  expect(removePickedFile).toHaveBeenCalledWith(TEST_PHOTO_URI);
});

test('reopens with its input and the photo when the app was killed in the camera', async () => {
  await describeDefect('Tie torn out', 'Blocks use');
  await new Promise<void>((resolveCameraOpen) => {
    phone.services.photoPicker.takePhoto = () => new Promise(() => resolveCameraOpen());
    fireEvent.press(screen.getByLabelText('Camera'));
  });
  await killApp(phone);
  phone.services.device.settings.interruptedPickUris = [TEST_PHOTO_URI];

  await renderApp(phone);

  expect(await screen.findByLabelText('Remove photo 1')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Tie torn out')).toBeOnTheScreen();
});

test('saves a marked photo together with its original', async () => {
  await describeDefect('Tie loose', 'Minor');
  await drawOnPhoto();

  await pressControl('Use photo');
  await pressControl('Save defect');

  await screen.findByText('Defect saved');
  const [marked, original] = (await listRecords(phone, 'defects')).flatMap((defect) => defect.photos);
  expect(original).toMatchObject({ kind: 'original' });
  expect(marked).toMatchObject({ kind: 'evidence', original_photo_id: original?.id });
});

test('saves the photo alone when its markup was undone', async () => {
  await describeDefect('Tie loose', 'Minor');
  await drawOnPhoto();

  await pressControl('Undo');
  await pressControl('Use photo');
  await pressControl('Save defect');

  await screen.findByText('Defect saved');
  expect(await listRecords(phone, 'defects')).toMatchObject([
    { photos: [{ kind: 'evidence', original_photo_id: null }] },
  ]);
});

test('keeps unconfirmed markup when the app is killed', async () => {
  await describeDefect('Tie loose', 'Minor');
  await drawOnPhoto();
  await killApp(phone);

  await openFromScaffold(phone, 'Report defect');
  await openMarkup();
  await pressControl('Use photo');
  await pressControl('Save defect');

  await screen.findByText('Defect saved');
  expect(await listRecords(phone, 'defects')).toMatchObject([
    { photos: [{ kind: 'evidence' }, { kind: 'original' }] },
  ]);
});

test('does not bring discarded markup back', async () => {
  await drawOnPhoto();
  await pressControl('Close');
  await pressControl('Discard');

  await openMarkup();

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('closes without a question when the draft equals the confirmed markup', async () => {
  await drawOnPhoto();
  await pressControl('Use photo');
  await openMarkup();
  drawStroke();
  await pressControl('Undo');
  await pressControl('Close');
  await openMarkup();

  await pressControl('Close');

  expect(screen.queryByRole('button', { name: 'Discard' })).not.toBeOnTheScreen();
});
