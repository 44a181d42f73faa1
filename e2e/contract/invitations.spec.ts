import { addDays } from 'date-fns/addDays';

import type { Invitation } from '@/types/records';

import { buildNewSite, createEmail } from '../support/requestBodies';
import { expect, expectRefusal, pullSite, test as base, type User } from './fixtures';

const test = base.extend<{ invited: { user: User; code: string; invitation: Invitation } }>({
  async invited({ server, owner, site, register }, use) {
    const user = await register();
    const path = { site_id: site.id };
    await owner.api.call('inviteMember', { path, body: { email: user.profile.email, role: 'site_manager' } });
    const [invitation] = (await owner.api.call('listInvitations', { path })).invitations;
    if (!invitation) throw new Error(`site ${site.id} lists no invitation`);
    await use({ user, invitation, code: await server.readMailedCode(user.profile.email) });
  },
});

test('an unverified account sees nothing before it accepts', async ({ site, invited }) => {
  expect(await pullSite(invited.user, site.id)).toBeUndefined();
});

test('accepting joins with the invited role and verifies the address', async ({
  site,
  invited: { user, code },
}) => {
  expect(await user.api.call('acceptInvitation', { body: { code } })).toEqual({ site_id: site.id });

  const page = await user.api.call('pullChanges');
  expect(page.sites[0]?.members).toContainEqual(
    expect.objectContaining({ user_id: user.profile.id, role: 'site_manager' }),
  );
  expect(page.profile.email_verified).toBe(true);
});

test('a verified account joins at once', async ({ owner, addMember }) => {
  const member = await addMember('foreman');
  const otherSite = await owner.api.call('createSite', { body: buildNewSite() });

  const result = await owner.api.call('inviteMember', {
    path: { site_id: otherSite.id },
    body: { email: member.profile.email, role: 'foreman' },
  });

  expect(result).toEqual({ joined: true });
  expect(await pullSite(member, otherSite.id)).toBeDefined();
});

test('a member cannot be invited', async ({ owner, site }) => {
  const body = { email: owner.profile.email, role: 'foreman' } as const;

  await expectRefusal(
    owner.api.send('inviteMember', { path: { site_id: site.id }, body }),
    409,
    'already_member',
  );
});

test('a code works once', async ({ invited: { user, code } }) => {
  await user.api.call('acceptInvitation', { body: { code } });

  await expectRefusal(user.api.send('acceptInvitation', { body: { code } }), 422, 'invalid_code');
});

test('a code works only for its address', async ({ register, invited: { code } }) => {
  const other = await register();

  await expectRefusal(
    other.api.send('acceptInvitation', { body: { code } }),
    422,
    'invitation_email_mismatch',
  );
});

test('a code expires after 14 days', async ({ invited: { user, code } }) => {
  await expectRefusal(
    user.api.atTime(addDays(new Date(), 15)).send('acceptInvitation', { body: { code } }),
    422,
    'invalid_code',
  );
});

test('a revoked invitation cannot be accepted', async ({
  owner,
  site,
  invited: { user, code, invitation },
}) => {
  await owner.api.call('revokeInvitation', { path: { site_id: site.id, invitation_id: invitation.id } });

  await expectRefusal(user.api.send('acceptInvitation', { body: { code } }), 422, 'invalid_code');
});

test('resending replaces the code', async ({ server, owner, site, invited: { user, code, invitation } }) => {
  await owner.api.call('resendInvitation', { path: { site_id: site.id, invitation_id: invitation.id } });
  const newCode = await server.readMailedCode(user.profile.email);

  await expectRefusal(user.api.send('acceptInvitation', { body: { code } }), 422, 'invalid_code');
  expect((await user.api.send('acceptInvitation', { body: { code: newCode } })).status).toBe(200);
});

test('inviting an address again replaces its invitation', async ({
  owner,
  site,
  invited: { invitation },
}) => {
  const path = { site_id: site.id };

  await owner.api.call('inviteMember', { path, body: { email: invitation.email, role: 'foreman' } });

  expect((await owner.api.call('listInvitations', { path })).invitations).toMatchObject([
    { role: 'foreman' },
  ]);
});

test('an invitation ends with the membership of its inviter', async ({ owner, site, addMember }) => {
  const manager = await addMember('site_manager');
  const path = { site_id: site.id, user_id: manager.profile.id };
  await manager.api.call('inviteMember', { path, body: { email: createEmail(), role: 'foreman' } });

  await owner.api.call('removeMember', { path });

  expect(await owner.api.call('listInvitations', { path })).toEqual({ invitations: [] });
});

for (const role of ['foreman', 'qualified_person'] as const) {
  test(`a ${role} may neither invite nor list invitations`, async ({ site, addMember }) => {
    const { api } = await addMember(role);
    const path = { site_id: site.id };

    await expectRefusal(
      api.send('inviteMember', { path, body: { email: createEmail(), role } }),
      403,
      'forbidden',
    );
    await expectRefusal(api.send('listInvitations', { path }), 403, 'forbidden');
  });
}
