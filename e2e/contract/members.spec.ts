import { buildRelease } from '../support/requestBodies';
import { expect, expectRefusal, pullSite, test } from './fixtures';

test('a role that a site manager grants takes effect', async ({ site, scaffold, addMember }) => {
  const manager = await addMember('site_manager');
  const member = await addMember('foreman');

  await manager.api.call('changeMemberRole', {
    path: { site_id: site.id, user_id: member.profile.id },
    body: { role: 'qualified_person' },
  });

  expect((await member.api.send('createInspection', { body: buildRelease(scaffold) })).status).toBe(201);
});

test('a site manager may change neither their own role nor that of the owner', async ({
  owner,
  site,
  addMember,
}) => {
  const manager = await addMember('site_manager');

  for (const { profile } of [manager, owner]) {
    const path = { site_id: site.id, user_id: profile.id };
    await expectRefusal(
      manager.api.send('changeMemberRole', { path, body: { role: 'foreman' } }),
      403,
      'forbidden',
    );
  }
});

test('a foreman may not remove another member', async ({ site, addMember }) => {
  const foreman = await addMember('foreman');
  const other = await addMember('foreman');

  await expectRefusal(
    foreman.api.send('removeMember', { path: { site_id: site.id, user_id: other.profile.id } }),
    403,
    'forbidden',
  );
});

test('a foreman may leave', async ({ owner, site, addMember }) => {
  const foreman = await addMember('foreman');

  await foreman.api.call('removeMember', { path: { site_id: site.id, user_id: foreman.profile.id } });

  expect((await pullSite(owner, site.id))?.members).toMatchObject([{ user_id: owner.profile.id }]);
});

test('the owner may not leave', async ({ owner, site }) => {
  await expectRefusal(
    owner.api.send('removeMember', { path: { site_id: site.id, user_id: owner.profile.id } }),
    403,
    'forbidden',
  );
});

test('the owner transfers the site to a member', async ({ owner, site, addMember }) => {
  const foreman = await addMember('foreman');

  await owner.api.call('transferOwnership', {
    path: { site_id: site.id },
    body: { user_id: foreman.profile.id },
  });

  expect((await pullSite(foreman, site.id))?.owner_id).toBe(foreman.profile.id);
});

test('a site manager may not take the site', async ({ site, addMember }) => {
  const manager = await addMember('site_manager');
  const body = { user_id: manager.profile.id };

  await expectRefusal(
    manager.api.send('transferOwnership', { path: { site_id: site.id }, body }),
    403,
    'forbidden',
  );
});

test('a non-member cannot become the owner', async ({ owner, site, register }) => {
  const body = { user_id: (await register()).profile.id };

  await expectRefusal(
    owner.api.send('transferOwnership', { path: { site_id: site.id }, body }),
    404,
    'not_found',
  );
});
