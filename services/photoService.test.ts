import { reportDefect, takePhoto } from '@/dev/testing/accountActions';
import { DAY_MS } from '@/dev/testing/durations';
import { createSharedSite, createTestPhone, removeMember, replyWith } from '@/dev/testing/testPhone';
import { TEST_PHOTO_URI } from '@/dev/testing/testPhoto';

import { findDefect } from './defectService';
import { saveDraft } from './draftService';
import { MAX_PHOTO_CACHE_BYTES, trimPhotoCache } from './photoCleanup';
import { getCachedPhotoPath } from './photoPaths';
import { fetchPhotoPath, findPhotoPath, importPhoto } from './photoService';
import { cleanUpStorage } from './storageCleanup';
import { runSyncNow } from './sync/syncLoop';

async function createPhotoOfAnotherMember() {
  const site = await createSharedSite();
  const defectId = await reportDefect(site.inspector.account, site.scaffoldId);
  await runSyncNow(site.inspector.account);
  await runSyncNow(site.foreman.account);
  const photo = (await findDefect(site.foreman.account, defectId))?.photos[0];
  if (!photo) throw new Error(`defect ${defectId} has no photo`);
  return { ...site, photo };
}

test('re-encodes a picked image at 1,920 pixels and as a thumbnail', async () => {
  const { account } = await createTestPhone();
  const encodeJpeg = jest.fn(async (uri: string, _maxEdgePixels: number) => uri);

  await importPhoto(account, { encodeJpeg }, TEST_PHOTO_URI, 'evidence');

  expect(encodeJpeg.mock.calls.map(([, maxEdgePixels]) => maxEdgePixels)).toEqual([1920, 320]);
});

test("downloads another member's photo once, on demand", async () => {
  const { foreman, photo } = await createPhotoOfAnotherMember();

  await fetchPhotoPath(foreman.account, photo, 'thumbnail');
  await fetchPhotoPath(foreman.account, photo, 'thumbnail');

  expect(foreman.requests.filter((request) => request.startsWith('get /photos'))).toHaveLength(1);
});

test('rejects a login page as the reply to a download', async () => {
  const { foreman, photo } = await createPhotoOfAnotherMember();
  foreman.interceptor = replyWith(200, new ArrayBuffer(8));

  await expect(fetchPhotoPath(foreman.account, photo, 'full')).rejects.toMatchObject({ code: 'network' });
});

test('removes the downloaded photos of a lost site', async () => {
  const { inspector, foreman, siteId, photo } = await createPhotoOfAnotherMember();
  await fetchPhotoPath(foreman.account, photo, 'full');
  await removeMember(inspector, siteId, foreman);

  await runSyncNow(foreman.account);

  expect(await findPhotoPath(foreman.account, photo, 'full')).toBeNull();
});

test('evicts the oldest download past the size limit', async () => {
  const { account, services } = await createTestPhone();
  for (const id of ['older', 'newer']) {
    await services.files.writeBytes(
      getCachedPhotoPath(account, id, 'full'),
      new Uint8Array(MAX_PHOTO_CACHE_BYTES * 0.6),
    );
    services.clock.advance(1000);
  }

  await trimPhotoCache(account);

  expect(await services.files.list(`photo-cache/${account.id}`)).toMatchObject([{ name: 'newer.full.jpg' }]);
});

test('never removes an unsent photo', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  const photo = await takePhoto(foreman.account);
  await reportDefect(foreman.account, scaffoldId, { photos: [photo] });
  foreman.services.clock.advance(365 * DAY_MS);

  await cleanUpStorage(foreman.account);

  expect(await findPhotoPath(foreman.account, { id: photo.client_id }, 'full')).not.toBeNull();
});

test("keeps a draft's photo", async () => {
  const { account, services } = await createTestPhone();
  const photo = await takePhoto(account);
  await saveDraft(account, 'defect', { photos: [photo] });
  services.clock.advance(DAY_MS);

  await cleanUpStorage(account);

  expect(await findPhotoPath(account, { id: photo.client_id }, 'full')).not.toBeNull();
});

test.each([
  [29, true],
  [31, false],
])('%i days after its upload, a photo is kept for a replay: %s', async (dayCount, isKept) => {
  const { inspector, photo } = await createPhotoOfAnotherMember();
  inspector.services.clock.advance(dayCount * DAY_MS);

  await cleanUpStorage(inspector.account);

  expect((await findPhotoPath(inspector.account, photo, 'full')) !== null).toBe(isKept);
});
