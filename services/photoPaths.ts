import type { Account } from './account';

export type PhotoSize = 'full' | 'thumbnail';

/** Holds photos taken on this phone, for as long as a draft or an outbox entry names them. */
export function getOwnPhotoDirectory(account: Pick<Account, 'id'>): string {
  return `photos/${account.id}`;
}

/** Holds downloads, which can be evicted at any time. */
export function getPhotoCacheDirectory(account: Pick<Account, 'id'>): string {
  return `photo-cache/${account.id}`;
}

function getPhotoFileName(photoId: string, size: PhotoSize): string {
  return `${photoId}.${size}.jpg`;
}

export function parsePhotoId(fileName: string): string {
  return fileName.slice(0, fileName.indexOf('.'));
}

export function getOwnPhotoPath(account: Account, photoId: string, size: PhotoSize): string {
  return `${getOwnPhotoDirectory(account)}/${getPhotoFileName(photoId, size)}`;
}

export function getCachedPhotoPath(account: Account, photoId: string, size: PhotoSize): string {
  return `${getPhotoCacheDirectory(account)}/${getPhotoFileName(photoId, size)}`;
}
