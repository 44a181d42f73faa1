import type { Photo, PhotoKind } from '@/types/records';

import type { OutboxEntry } from './mutations';

export type UploadState = Photo['upload_state'] | 'failed';

/** Leaves out the photos of deleted accounts. */
export function listPhotos(photos: Photo[], kind: PhotoKind): Photo[] {
  return photos.filter((photo) => photo.kind === kind && photo.upload_state !== 'deleted');
}

export function listEvidencePhotos(photos: Photo[]): Photo[] {
  return listPhotos(photos, 'evidence');
}

/** A marked photo counts as uploaded only together with its original. */
export function getUploadState(photo: Photo, defectPhotos: Photo[], outbox: OutboxEntry[]): UploadState {
  const parts = defectPhotos.filter(({ id }) => id === photo.id || id === photo.original_photo_id);
  if (outbox.some((entry) => entry.state === 'failed' && parts.some(({ id }) => id === entry.id)))
    return 'failed';
  return parts.some((part) => part.upload_state === 'pending') ? 'pending' : photo.upload_state;
}
