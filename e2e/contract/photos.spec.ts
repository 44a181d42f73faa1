import { createHash, randomUUID } from 'node:crypto';

import { buildNewDefect, buildPhotoDeclaration, buildPhotoForm, JPEG_BYTES } from '../support/requestBodies';
import { expect, expectRefusal, test as base } from './fixtures';

const test = base.extend<{ declared: { defectId: string; photoId: string } }>({
  async declared({ owner, scaffold }, use) {
    const photo = buildPhotoDeclaration();
    const defect = await owner.api.call('createDefect', {
      body: buildNewDefect(scaffold.id, { photos: [photo] }),
    });
    await use({ defectId: defect.id, photoId: photo.client_id });
  },
});

test('an upload reaches the next pull with its SHA-256', async ({ owner, declared }) => {
  const { cursor } = await owner.api.call('pullChanges');

  await owner.api.call('uploadPhoto', { body: buildPhotoForm(declared.defectId, declared.photoId) });

  const { defects } = await owner.api.call('pullChanges', { query: { since: cursor } });
  const sha256 = createHash('sha256').update(JPEG_BYTES).digest('hex');
  expect(defects).toMatchObject([{ photos: [{ id: declared.photoId, upload_state: 'uploaded', sha256 }] }]);
});

test('another member downloads the same bytes', async ({ owner, declared, addMember }) => {
  const foreman = await addMember('foreman');
  const { object_key } = await owner.api.call('uploadPhoto', {
    body: buildPhotoForm(declared.defectId, declared.photoId),
  });

  const bytes = await foreman.api.call('getPhoto', { path: { object_key: object_key ?? '' } });

  expect(Buffer.from(bytes).equals(JPEG_BYTES)).toBe(true);
});

test('a thumbnail is a JPEG', async ({ owner, declared }) => {
  const { object_key } = await owner.api.call('uploadPhoto', {
    body: buildPhotoForm(declared.defectId, declared.photoId),
  });

  const bytes = await owner.api.call('getPhoto', {
    path: { object_key: object_key ?? '' },
    query: { thumbnail: true },
  });

  expect(Buffer.from(bytes).toString('hex', 0, 3)).toBe('ffd8ff');
});

test('a repeated upload answers 200 with the stored photo', async ({ owner, declared }) => {
  const upload = () =>
    owner.api.send('uploadPhoto', { body: buildPhotoForm(declared.defectId, declared.photoId) });
  const first = await upload();

  expect(first.status).toBe(201);
  expect(await upload()).toMatchObject({ status: 200, data: first.data });
});

test('other bytes do not replace an uploaded photo', async ({ owner, declared }) => {
  await owner.api.call('uploadPhoto', { body: buildPhotoForm(declared.defectId, declared.photoId) });
  const body = buildPhotoForm(
    declared.defectId,
    declared.photoId,
    Buffer.concat([JPEG_BYTES, Buffer.from([0])]),
  );

  await expectRefusal(owner.api.send('uploadPhoto', { body }), 409, 'client_id_conflict');
});

test('a file that is not a JPEG is refused', async ({ owner, declared }) => {
  const body = buildPhotoForm(declared.defectId, declared.photoId, Buffer.from('<html>'));

  await expectRefusal(owner.api.send('uploadPhoto', { body }), 422, 'invalid_image');
});

test('a file over 10 MB is refused', async ({ owner, declared }) => {
  const body = buildPhotoForm(
    declared.defectId,
    declared.photoId,
    Buffer.concat([JPEG_BYTES, Buffer.alloc(10 * 1024 * 1024)]),
  );

  await expectRefusal(owner.api.send('uploadPhoto', { body }), 413, 'payload_too_large');
});

test('a photo that was not declared is refused', async ({ owner, declared }) => {
  await expectRefusal(
    owner.api.send('uploadPhoto', { body: buildPhotoForm(declared.defectId, randomUUID()) }),
    404,
    'not_found',
  );
});

test('only the member who declared a photo may upload it', async ({ declared, addMember }) => {
  const foreman = await addMember('foreman');

  await expectRefusal(
    foreman.api.send('uploadPhoto', { body: buildPhotoForm(declared.defectId, declared.photoId) }),
    403,
    'forbidden',
  );
});
