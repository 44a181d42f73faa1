import type { Account } from './account';
import { getOwnPhotoDirectory, getPhotoCacheDirectory, parsePhotoId } from './photoPaths';

export const MAX_PHOTO_CACHE_BYTES = 200 * 1024 * 1024;

/** A form that is open holds a new photo for a moment before its draft does. */
const NEW_FILE_GRACE_PERIOD_MS = 60 * 60 * 1000;

/** Evicts the oldest downloads. Photos taken on this phone are in another directory and are never evicted. */
export async function trimPhotoCache(account: Account): Promise<void> {
  const { files } = account.services;
  const directory = getPhotoCacheDirectory(account);
  const newestFirst = (await files.list(directory)).sort(
    (left, right) => right.modifiedAtMs - left.modifiedAtMs,
  );
  let totalBytes = 0;
  for (const file of newestFirst) {
    totalBytes += file.sizeBytes;
    if (totalBytes > MAX_PHOTO_CACHE_BYTES) await files.remove(`${directory}/${file.name}`);
  }
}

/** Removes the files of discarded drafts and entries, of lost sites, and of deleted accounts' photos. */
export async function removeUnreferencedPhotos(account: Account): Promise<void> {
  const { files, clock } = account.services;
  const ownDirectory = getOwnPhotoDirectory(account);
  const cacheDirectory = getPhotoCacheDirectory(account);
  const ownFiles = await files.list(ownDirectory);
  const cachedFiles = await files.list(cacheDirectory);
  if (ownFiles.length === 0 && cachedFiles.length === 0) return;

  const { uploads, drafts, photos } = await account.database.read(async (transaction) => ({
    uploads: await transaction.select<{ id: string }>("SELECT id FROM outbox WHERE kind = 'upload_photo'"),
    drafts: await transaction.select<{ value: string }>('SELECT value FROM drafts'),
    photos: await transaction.select<{ id: string }>(
      `SELECT photo.value ->> 'id' AS id FROM defects, json_each(defects.data, '$.photos') AS photo
       WHERE photo.value ->> 'upload_state' <> 'deleted'`,
    ),
  }));

  const uploadIds = new Set(uploads.map((row) => row.id));
  for (const file of ownFiles) {
    const photoId = parsePhotoId(file.name);
    const isNew = clock.now().getTime() - file.modifiedAtMs < NEW_FILE_GRACE_PERIOD_MS;
    const isReferenced = uploadIds.has(photoId) || drafts.some((draft) => draft.value.includes(photoId));
    if (!isNew && !isReferenced) await files.remove(`${ownDirectory}/${file.name}`);
  }
  const photoIds = new Set(photos.map((row) => row.id));
  for (const file of cachedFiles) {
    if (!photoIds.has(parsePhotoId(file.name))) await files.remove(`${cacheDirectory}/${file.name}`);
  }
}
