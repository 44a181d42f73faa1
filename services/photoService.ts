import type { Photo, PhotoDeclaration, PhotoKind } from '@/types/records';

import { type Account, getCurrentInstant } from './account';
import type { ImageEncoder } from './device/types';
import { trimPhotoCache } from './photoCleanup';
import { getCachedPhotoPath, getOwnPhotoPath, type PhotoSize } from './photoPaths';

const FULL_EDGE_PIXELS = 1920;
const FULL_QUALITY = 0.8;
const THUMBNAIL_EDGE_PIXELS = 320;
const THUMBNAIL_QUALITY = 0.7;
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** A photo that is not saved yet has no `object_key`. */
export type PhotoReference = Pick<Photo, 'id'> & Partial<Pick<Photo, 'object_key' | 'upload_state'>>;

/**
 * Re-encodes a picked image, which drops its location metadata and any HEIC format, and moves it out of the
 * system's cache before a draft or a record can name it.
 */
export async function importPhoto(
  account: Account,
  encoder: ImageEncoder,
  sourceUri: string,
  kind: PhotoKind,
): Promise<PhotoDeclaration> {
  const { files, createUuid } = account.services;
  const id = createUuid();
  const fullUri = await encoder.encodeJpeg(sourceUri, FULL_EDGE_PIXELS, FULL_QUALITY);
  const thumbnailUri = await encoder.encodeJpeg(fullUri, THUMBNAIL_EDGE_PIXELS, THUMBNAIL_QUALITY);
  await files.moveIn(fullUri, getOwnPhotoPath(account, id, 'full'));
  await files.moveIn(thumbnailUri, getOwnPhotoPath(account, id, 'thumbnail'));
  return { client_id: id, kind, taken_at: getCurrentInstant(account) };
}

/** Resolves to the path of the photo's file on this phone, or to null when there is none. */
export async function findPhotoPath(
  account: Account,
  photo: PhotoReference,
  size: PhotoSize,
): Promise<string | null> {
  if (photo.upload_state === 'deleted') return null;
  for (const path of [
    getOwnPhotoPath(account, photo.id, size),
    getCachedPhotoPath(account, photo.id, size),
  ]) {
    if ((await account.services.files.getUri(path)) !== null) return path;
  }
  return null;
}

/** Downloads the file when needed. Resolves to null when the server has no bytes either, and rejects when offline. */
export async function fetchPhotoPath(
  account: Account,
  photo: PhotoReference,
  size: PhotoSize,
): Promise<string | null> {
  const existingPath = await findPhotoPath(account, photo, size);
  if (existingPath !== null || !photo.object_key) return existingPath;

  const { data } = await account.api.get<ArrayBuffer>(`/photos/${encodeURIComponent(photo.object_key)}`, {
    params: size === 'thumbnail' ? { thumbnail: true } : {},
    responseType: 'arraybuffer',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  // Thumbnails are 3% of a photo's size, so listing the cache for each of them would cost more than it frees.
  if (size === 'full') await trimPhotoCache(account);
  const path = getCachedPhotoPath(account, photo.id, size);
  await account.services.files.writeBytes(path, new Uint8Array(data));
  return path;
}
