import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from './types';

function toPickResult(result: ImagePicker.ImagePickerResult, maxCount: number): PhotoPickResult {
  if (result.canceled) return { status: 'cancelled' };
  return { status: 'picked', uris: result.assets.slice(0, maxCount).map((asset) => asset.uri) };
}

/** Android 9 and older also ask for storage access while the camera opens, and reject when that is refused. */
function isPermissionRefusal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    try {
      return toPickResult(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }), 1);
    } catch (error) {
      if (isPermissionRefusal(error)) return { status: 'denied' };
      throw error;
    }
  },
  // The system's picker hands over only the chosen photos, so it needs no permission.
  async pickFromGallery(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      selectionLimit: maxCount,
    });
    return toPickResult(result, maxCount);
  },
  async getInterruptedPick() {
    const result = await ImagePicker.getPendingResultAsync();
    if (result === null) return [];
    if ('code' in result) throw new Error(`restore interrupted pick: ${result.code}: ${result.message}`);
    return result.assets?.map((asset) => asset.uri) ?? [];
  },
  removePickedFile: async (uri) => new File(uri).delete(),
};
