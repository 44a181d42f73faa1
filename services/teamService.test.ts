import { checkScaffold } from '@/dev/testing/accountActions';
import {
  createSharedSite,
  createTestPhone,
  dropRequest,
  interceptPath,
  replyWith,
} from '@/dev/testing/testPhone';

import { createSite } from './siteService';
import { inviteMember, leaveSite } from './teamService';

const INVITATION = { email: 'sabine@maler-roth.example', role: 'foreman' } as const;

test('sends an unsent site before it invites', async () => {
  const { account, server } = await createTestPhone();
  const siteId = await createSite(account, { name: 'Schulstraße' });

  await inviteMember(account, siteId, INVITATION);

  expect(server.mails).toMatchObject([{ to: INVITATION.email, kind: 'invitation' }]);
});

test.each([
  ['network', dropRequest],
  ['dependency_failed', replyWith(422, { code: 'site_limit_reached' })],
])('rejects with %s when the site cannot be sent', async (code, interceptor) => {
  const phone = await createTestPhone();
  phone.interceptor = interceptPath('/sites', interceptor);
  const siteId = await createSite(phone.account, { name: 'Schulstraße' });

  await expect(inviteMember(phone.account, siteId, INVITATION)).rejects.toMatchObject({ code });
});

test('sends waiting records before it leaves a site', async () => {
  const { inspector, foreman, siteId, scaffoldId } = await createSharedSite();
  const checkId = await checkScaffold(foreman.account, scaffoldId);

  await leaveSite(foreman.account, siteId);

  const { inspections } = await inspector.user.api.call('pullChanges', {});
  expect(inspections.map(({ id }) => id)).toContain(checkId);
});

test('stays a member while a record of the site cannot be sent', async () => {
  const { foreman, siteId, scaffoldId } = await createSharedSite();
  foreman.interceptor = interceptPath('/inspections', replyWith(500, { code: 'internal_error' }));
  await checkScaffold(foreman.account, scaffoldId);

  await expect(leaveSite(foreman.account, siteId)).rejects.toMatchObject({ code: 'internal_error' });

  expect((await foreman.user.api.call('pullChanges', {})).sites).toMatchObject([{ id: siteId }]);
});
