import type { Photo } from '@/types/records';

/** Leaves out the originals of marked photos, the proof photos, and the photos of deleted accounts. */
export function listEvidencePhotos(photos: Photo[]): Photo[] {
  return photos.filter((photo) => photo.kind === 'evidence' && photo.upload_state !== 'deleted');
}
