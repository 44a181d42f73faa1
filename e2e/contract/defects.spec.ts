import { randomUUID } from 'node:crypto';

import type { NewDefect } from '@/types/records';

import { buildClosing, buildNewDefect, buildPhotoDeclaration, buildRelease } from '../support/requestBodies';
import { expect, expectFieldError, pullScaffold, test } from './fixtures';

test('a red defect blocks before its photo arrives', async ({ owner, scaffold }) => {
  await owner.api.call('createInspection', { body: buildRelease(scaffold) });

  const defect = await owner.api.call('createDefect', { body: buildNewDefect(scaffold.id) });

  expect(defect.photos).toMatchObject([{ upload_state: 'pending', object_key: null }]);
  expect((await pullScaffold(owner, scaffold.id))?.state).toBe('blocked');
});

test('a yellow defect does not block', async ({ owner, scaffold }) => {
  await owner.api.call('createInspection', { body: buildRelease(scaffold) });

  await owner.api.call('createDefect', {
    body: buildNewDefect(scaffold.id, { color: 'yellow', due_on: scaffold.erected_on, photos: [] }),
  });

  expect((await pullScaffold(owner, scaffold.id))?.state).toBe('released');
});

test('a defect may name a check that has not arrived', async ({ owner, scaffold }) => {
  const body = buildNewDefect(scaffold.id, { inspection_id: randomUUID() });

  expect((await owner.api.call('createDefect', { body })).inspection_id).toBe(body.inspection_id);
});

test('a marked photo names its original', async ({ owner, scaffold }) => {
  const original = buildPhotoDeclaration({ kind: 'original' });
  const marked = buildPhotoDeclaration({ original_photo_id: original.client_id });

  const { photos } = await owner.api.call('createDefect', {
    body: buildNewDefect(scaffold.id, { photos: [marked, original] }),
  });

  expect(photos).toContainEqual(
    expect.objectContaining({ id: marked.client_id, original_photo_id: original.client_id }),
  );
});

const INVALID_DEFECTS: [string, string, Partial<NewDefect>][] = [
  ['a red defect without a photo', 'photos', { photos: [] }],
  ['a defect with 7 photos', 'photos', { photos: Array.from({ length: 7 }, () => buildPhotoDeclaration()) }],
  ['a yellow defect without a due date', 'due_on', { color: 'yellow' }],
  ['a green defect with a due date', 'due_on', { color: 'green', due_on: '2027-01-13' }],
  ['a description of 4,001 characters', 'description', { description: 'x'.repeat(4001) }],
];

for (const [description, field, fields] of INVALID_DEFECTS) {
  test(`${description} is refused`, async ({ owner, scaffold }) => {
    await expectFieldError(
      owner.api.send('createDefect', { body: buildNewDefect(scaffold.id, fields) }),
      field,
    );
  });
}

test('closing a red defect does not release', async ({ owner, scaffold }) => {
  await owner.api.call('createInspection', { body: buildRelease(scaffold) });
  const defect = await owner.api.call('createDefect', { body: buildNewDefect(scaffold.id) });

  const closed = await owner.api.call('closeDefect', {
    path: { defect_id: defect.id },
    body: buildClosing(),
  });

  expect(closed).toMatchObject({ status: 'closed', closer_name: owner.profile.name });
  expect((await pullScaffold(owner, scaffold.id))?.state).toBe('blocked');
});

test('a second closing adds only its proof photo', async ({ owner, scaffold }) => {
  const defect = await owner.api.call('createDefect', {
    body: buildNewDefect(scaffold.id, { color: 'green', photos: [] }),
  });
  const path = { defect_id: defect.id };
  await owner.api.call('closeDefect', { path, body: buildClosing({ closed_remark: 'First' }) });
  const proof = buildPhotoDeclaration({ kind: 'proof' });

  const closed = await owner.api.call('closeDefect', {
    path,
    body: buildClosing({ closed_remark: 'Second', proof_photo: proof }),
  });

  expect(closed).toMatchObject({ closed_remark: 'First', photos: [{ id: proof.client_id, kind: 'proof' }] });
});
