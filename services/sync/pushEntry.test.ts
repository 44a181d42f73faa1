import { checkScaffold, reportDefect, takePhoto } from '@/dev/testing/accountActions';
import { createSharedSite, dropReply, dropRequest, interceptPath, replyWith } from '@/dev/testing/testPhone';
import { listOutboxEntries } from '@/services/outboxService';
import { getOwnPhotoPath } from '@/services/photoPaths';

import { runSyncNow } from './syncLoop';

test.each([
  ['a network error', dropRequest],
  ['408', replyWith(408, '')],
  ['429', replyWith(429, { code: 'rate_limited' })],
  ['500', replyWith(500, { code: 'internal_error' })],
  ['a login page with 200', replyWith(200, '<html>Welcome to the hotspot</html>')],
  ['JSON without the client_id', replyWith(200, { status: 'ok' })],
  ['204', replyWith(204, '')],
])('leaves an entry pending after %s', async (_name, interceptor) => {
  const { foreman, scaffoldId } = await createSharedSite();
  await checkScaffold(foreman.account, scaffoldId);
  foreman.interceptor = interceptPath('/inspections', interceptor);

  await runSyncNow(foreman.account);

  expect(await listOutboxEntries(foreman.account)).toMatchObject([{ state: 'pending' }]);
});

test.each([
  [403, 'forbidden'],
  [409, 'client_id_conflict'],
  [422, 'validation_failed'],
])('fails an entry after %i with its code', async (status, code) => {
  const { foreman, scaffoldId } = await createSharedSite();
  await checkScaffold(foreman.account, scaffoldId);
  foreman.interceptor = interceptPath('/inspections', replyWith(status, { code }));

  await runSyncNow(foreman.account);

  expect(await listOutboxEntries(foreman.account)).toMatchObject([{ state: 'failed', errorCode: code }]);
});

test('completes an entry from the pull when its reply was lost', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  await checkScaffold(foreman.account, scaffoldId);
  foreman.interceptor = interceptPath('/inspections', dropReply);

  await runSyncNow(foreman.account);

  expect(await listOutboxEntries(foreman.account)).toEqual([]);
});

test('keeps a photo pending when only its declaration was pulled', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  await reportDefect(foreman.account, scaffoldId);
  foreman.interceptor = interceptPath('/photos', dropRequest);

  await runSyncNow(foreman.account);

  expect(await listOutboxEntries(foreman.account)).toMatchObject([
    { state: 'pending', mutation: { kind: 'upload_photo' } },
  ]);
});

test('fails a photo whose stored SHA-256 differs from the file', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  const photo = await takePhoto(foreman.account);
  await reportDefect(foreman.account, scaffoldId, { photos: [photo] });
  foreman.interceptor = interceptPath(
    '/photos',
    replyWith(201, { client_id: photo.client_id, sha256: '00' }),
  );

  await runSyncNow(foreman.account);

  expect(await listOutboxEntries(foreman.account)).toMatchObject([{ errorCode: 'photo_mismatch' }]);
});

test('fails a photo whose file is gone', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  const photo = await takePhoto(foreman.account);
  await reportDefect(foreman.account, scaffoldId, { photos: [photo] });
  await foreman.services.files.remove(getOwnPhotoPath(foreman.account, photo.client_id, 'full'));

  await runSyncNow(foreman.account);

  expect(await listOutboxEntries(foreman.account)).toMatchObject([{ errorCode: 'photo_missing' }]);
});

test('uploads a photo with the multipart content type and a longer timeout', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  await reportDefect(foreman.account, scaffoldId);
  const uploads: unknown[] = [];
  foreman.interceptor = interceptPath('/photos', ({ headers, timeout }, forward) => {
    uploads.push({ contentType: headers.getContentType(), timeout });
    return forward();
  });

  await runSyncNow(foreman.account);

  expect(uploads).toEqual([{ contentType: 'multipart/form-data', timeout: 180_000 }]);
});
