import { screen } from '@testing-library/react-native';

import { reportDefect, takePhoto } from '@/dev/testing/accountActions';
import { openFromScaffold } from '@/dev/testing/checkActions';
import { fillFields, pressControl } from '@/dev/testing/formActions';
import { createReleasedDevice, type ScaffoldDevice } from '@/dev/testing/siteScreens';
import { getOwnPhotoPath } from '@/services/photoPaths';

let phone: ScaffoldDevice;

beforeEach(async () => {
  phone = await createReleasedDevice();
});

const openDefect = () => openFromScaffold(phone, /Guardrail missing/);

test('needs a remark to close a defect', async () => {
  await reportDefect(phone.account, phone.scaffoldId);
  await openDefect();
  await pressControl('Close defect');

  await fillFields({ 'What was done?': '   ' });
  await pressControl('Save as closed');

  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

async function closeWithProofPhoto(): Promise<void> {
  await reportDefect(phone.account, phone.scaffoldId);
  await openDefect();
  await pressControl('Close defect');
  await fillFields({ 'What was done?': 'Refitted' });
  await pressControl('Camera');
  await screen.findByLabelText('Remove photo 1');

  await pressControl('Save as closed');
}

test('says that a closed red defect still needs an inspection', async () => {
  await closeWithProofPhoto();

  expect(await screen.findByText('Only a new qualified inspection releases it.')).toBeOnTheScreen();
});

test('shows the photos as before and after once there is a proof photo', async () => {
  await closeWithProofPhoto();

  expect(await screen.findByText('Before')).toBeOnTheScreen();
  expect(screen.getByLabelText('Proof photo 1')).toBeOnTheScreen();
});

test('shows the upload state of each photo', async () => {
  const lostPhoto = await takePhoto(phone.account);
  await reportDefect(phone.account, phone.scaffoldId, {
    photos: [await takePhoto(phone.account), lostPhoto],
  });
  await phone.services.files.remove(getOwnPhotoPath(phone.account, lostPhoto.client_id, 'full'));

  await openDefect();

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  expect(await screen.findByText('Upload failed')).toBeOnTheScreen();
});

test('pages through the photos in the viewer', async () => {
  const photos = [await takePhoto(phone.account), await takePhoto(phone.account)];
  await reportDefect(phone.account, phone.scaffoldId, { photos });
  await openDefect();

  await pressControl('Defect photo 1');
  await pressControl('Next photo');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  expect(await screen.findByTestId('full-photo')).toBeOnTheScreen();
});
