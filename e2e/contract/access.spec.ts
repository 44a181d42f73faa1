import { randomUUID } from 'node:crypto';

import {
  buildClosing,
  buildDailyCheck,
  buildEventReport,
  buildNewDefect,
  buildNewScaffold,
  buildPhotoDeclaration,
  buildPhotoForm,
  createEmail,
} from '../support/requestBodies';
import { expect, expectRefusal, test } from './fixtures';

test('a non-member gets 404 on every route of a site', async ({ owner, site, scaffold, register }) => {
  const photo = buildPhotoDeclaration();
  const defect = await owner.api.call('createDefect', {
    body: buildNewDefect(scaffold.id, { photos: [photo] }),
  });
  const uploaded = await owner.api.call('uploadPhoto', { body: buildPhotoForm(defect.id, photo.client_id) });
  await owner.api.call('inviteMember', {
    path: { site_id: site.id },
    body: { email: createEmail(), role: 'foreman' },
  });
  const { invitations } = await owner.api.call('listInvitations', { path: { site_id: site.id } });
  const path = {
    site_id: site.id,
    scaffold_id: scaffold.id,
    defect_id: defect.id,
    user_id: owner.profile.id,
    invitation_id: invitations[0]?.id ?? '',
    object_key: uploaded.object_key ?? '',
  };
  const { api, profile } = await register('qualified_person');

  const responses = [
    api.send('editSite', { path, body: { client_id: randomUUID(), name: 'Kita' } }),
    api.send('transferOwnership', { path, body: { user_id: profile.id } }),
    api.send('inviteMember', { path, body: { email: profile.email, role: 'foreman' } }),
    api.send('changeMemberRole', { path, body: { role: 'foreman' } }),
    api.send('removeMember', { path }),
    api.send('listInvitations', { path }),
    api.send('revokeInvitation', { path }),
    api.send('resendInvitation', { path }),
    api.send('createScaffold', { body: buildNewScaffold(site.id) }),
    api.send('editScaffold', { path, body: { client_id: randomUUID(), label: 'South' } }),
    api.send('dismantleScaffold', {
      path,
      body: { client_id: randomUUID(), dismantled_on: scaffold.erected_on },
    }),
    api.send('createInspection', { body: buildDailyCheck(scaffold) }),
    api.send('createDefect', { body: buildNewDefect(scaffold.id) }),
    api.send('closeDefect', { path, body: buildClosing() }),
    api.send('reportEvent', { body: buildEventReport(site.id, [scaffold.id]) }),
    api.send('uploadPhoto', { body: buildPhotoForm(defect.id, photo.client_id) }),
    api.send('getPhoto', { path }),
  ];

  const accepted = (await Promise.all(responses)).filter((response) => response.status !== 404);
  expect(accepted.map(({ config, status }) => `${config.method} ${config.url}: ${status}`)).toEqual([]);
});

test('a non-member pulls nothing of a site', async ({ owner, scaffold, register }) => {
  await owner.api.call('createInspection', { body: buildDailyCheck(scaffold) });
  const { cursor } = await owner.api.call('pullChanges');
  await owner.api.call('createDefect', { body: buildNewDefect(scaffold.id) });
  const outsider = await register();

  const page = await outsider.api.call('pullChanges', { query: { since: cursor } });

  expect(page).toMatchObject({ sites: [], site_progress: [], scaffolds: [], inspections: [], defects: [] });
});

test('a removed member can no longer push', async ({ owner, site, scaffold, addMember }) => {
  const foreman = await addMember('foreman');

  await owner.api.call('removeMember', { path: { site_id: site.id, user_id: foreman.profile.id } });

  await expectRefusal(
    foreman.api.send('createInspection', { body: buildDailyCheck(scaffold) }),
    404,
    'not_found',
  );
});
