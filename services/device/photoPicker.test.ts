import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker');
const library = jest.mocked(ImagePicker);

function answerCameraPrompt(granted: boolean): void {
  library.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.CameraPermissionResponse);
}

function createResult(...uris: string[]): ImagePicker.ImagePickerResult {
  return { canceled: false, assets: uris.map((uri) => ({ uri, width: 4032, height: 3024 })) };
}

beforeEach(() => jest.resetAllMocks());

test('returns the photo that the camera took', async () => {
  answerCameraPrompt(true);
  library.launchCameraAsync.mockResolvedValue(createResult('file:///photo.heic'));

  expect(await photoPicker.takePhoto()).toEqual({ status: 'picked', uris: ['file:///photo.heic'] });
});

test('reports a denied camera without opening it', async () => {
  answerCameraPrompt(false);

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
  expect(library.launchCameraAsync).not.toHaveBeenCalled();
});

test("reports Android 9's refused storage access as denied", async () => {
  answerCameraPrompt(true);
  library.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
});

test('passes on any other camera failure', async () => {
  answerCameraPrompt(true);
  library.launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

  await expect(photoPicker.takePhoto()).rejects.toThrow('Camera not available');
});

test('reports a cancelled pick', async () => {
  library.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickFromGallery(6)).toEqual({ status: 'cancelled' });
});

test("keeps to the limit when the system's picker ignores it", async () => {
  library.launchImageLibraryAsync.mockResolvedValue(createResult('file:///1', 'file:///2', 'file:///3'));

  expect(await photoPicker.pickFromGallery(2)).toEqual({
    status: 'picked',
    uris: ['file:///1', 'file:///2'],
  });
});

test('restores the photo of a pick during which Android killed the app', async () => {
  library.getPendingResultAsync.mockResolvedValue(createResult('file:///interrupted.jpg'));

  expect(await photoPicker.getInterruptedPick()).toEqual(['file:///interrupted.jpg']);
});

test('restores nothing after a normal start', async () => {
  library.getPendingResultAsync.mockResolvedValue(null);

  expect(await photoPicker.getInterruptedPick()).toEqual([]);
});

test('removes a picked file from the cache', async () => {
  const pickedFile = new File(Paths.cache, 'picked.heic');
  pickedFile.write('image');

  await photoPicker.removePickedFile(pickedFile.uri);

  expect(pickedFile.exists).toBe(false);
});
