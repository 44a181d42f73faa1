import type { Account } from '@/services/account';
import { ApiError } from '@/services/api/apiError';
import { fetchPhotoPath, findPhotoPath } from '@/services/photoService';
import type { Defect, Photo } from '@/types/records';
import { logError } from '@/utils/logError';

export interface ThumbnailOptions {
  signal?: AbortSignal;
  onProgress?(doneCount: number, totalCount: number): void;
}

/** A marked photo is printed in place of its original. */
export function listPrintedPhotos(defect: Defect): Photo[] {
  return defect.photos.filter((photo) => photo.kind !== 'original');
}

/**
 * Resolves to a data URI per photo id, without the photos that are unavailable. iOS prints no `file://` image.
 * Reads one thumbnail at a time and never a full-size photo.
 */
export async function loadThumbnails(
  account: Account,
  photos: Photo[],
  { signal, onProgress }: ThumbnailOptions,
): Promise<Map<string, string>> {
  const dataUris = new Map<string, string>();
  let isServerReachable = true;

  async function resolvePath(photo: Photo): Promise<string | null> {
    if (!isServerReachable) return findPhotoPath(account, photo, 'thumbnail');
    try {
      return await fetchPhotoPath(account, photo, 'thumbnail');
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // Without a connection each further download would wait for its own timeout.
      if (error.status === null) isServerReachable = false;
      else logError(error);
      return null;
    }
  }

  for (const [index, photo] of photos.entries()) {
    if (signal?.aborted) throw new Error(`export was cancelled at photo ${index} of ${photos.length}`);
    onProgress?.(index, photos.length);
    const path = await resolvePath(photo);
    if (path === null) continue;
    dataUris.set(photo.id, `data:image/jpeg;base64,${await account.services.files.readBase64(path)}`);
  }
  return dataUris;
}
