import { randomUUID } from 'node:crypto';

import { differenceInHours } from 'date-fns/differenceInHours';

import { PASSWORD } from '../support/requestBodies';
import { expect, expectFieldError, expectRefusal, pullSite, test } from './fixtures';

const NEW_PASSWORD = 'a new password';

test('an edit stores false and leaves the other fields', async ({ owner }) => {
  await owner.api.call('editProfile', { body: { client_id: randomUUID(), notify_weekly: false } });

  expect(await owner.api.call('getProfile')).toEqual({ ...owner.profile, notify_weekly: false });
});

test('a lead time of 8 days is refused', async ({ owner }) => {
  const body = { client_id: randomUUID(), notify_lead_days: 8 };

  await expectFieldError(owner.api.send('editProfile', { body }), 'notify_lead_days', 'out_of_range');
});

test('a new name reaches the member lists of other members', async ({ owner, addMember }) => {
  const foreman = await addMember('foreman');
  const { cursor } = await owner.api.call('pullChanges');

  await foreman.api.call('editProfile', { body: { client_id: randomUUID(), name: 'Murat Aydin' } });

  const { sites } = await owner.api.call('pullChanges', { query: { since: cursor } });
  expect(sites[0]?.members.map((member) => member.name)).toContain('Murat Aydin');
});

test('a new profile role leaves the site role', async ({ owner, site }) => {
  await owner.api.call('editProfile', { body: { client_id: randomUUID(), role: 'foreman' } });

  expect((await pullSite(owner, site.id))?.members).toMatchObject([{ role: 'qualified_person' }]);
});

test('a password change needs the current password', async ({ owner }) => {
  await expectFieldError(
    owner.api.send('changePassword', { body: { new_password: NEW_PASSWORD } }),
    'current_password',
    'required',
  );
});

test('a password change refuses a wrong current password', async ({ owner }) => {
  const body = { current_password: 'wrong password', new_password: NEW_PASSWORD };

  await expectFieldError(owner.api.send('changePassword', { body }), 'current_password', 'incorrect');
});

test('a password change revokes only the other sessions', async ({ api, owner }) => {
  const other = await api.call('login', { body: { email: owner.profile.email, password: PASSWORD } });

  await owner.api.call('changePassword', {
    body: { current_password: PASSWORD, new_password: NEW_PASSWORD },
  });

  await expectRefusal(api.withToken(other.token).send('getProfile'), 401, 'unauthorized');
  expect((await owner.api.send('getProfile')).status).toBe(200);
});

test('a deletion request is open and due in 14 days', async ({ owner }) => {
  const request = await owner.api.call('requestDeletion');

  expect(request).toMatchObject({ user_id: owner.profile.id, status: 'open' });
  expect(differenceInHours(request.scheduled_for, request.requested_at)).toBe(14 * 24);
});

test('a second deletion request returns the open one', async ({ owner }) => {
  const request = await owner.api.call('requestDeletion');

  expect(await owner.api.send('requestDeletion')).toMatchObject({ status: 200, data: request });
});

test('the profile shows a deletion request until it is withdrawn', async ({ owner }) => {
  const request = await owner.api.call('requestDeletion');
  expect((await owner.api.call('pullChanges')).profile.deletion_request).toEqual(request);

  await owner.api.call('withdrawDeletion');

  expect((await owner.api.call('getProfile')).deletion_request).toBeUndefined();
});

test('an account with an open deletion request is not reported as deleted', async ({ api, owner }) => {
  await owner.api.call('requestDeletion');

  const status = await api.call('getAccountStatus', { path: { account_id: owner.profile.id } });

  expect(status).toEqual({ deleted: false });
});

test('an unknown account is not reported as deleted', async ({ api }) => {
  const status = await api.call('getAccountStatus', { path: { account_id: randomUUID() } });

  expect(status).toEqual({ deleted: false });
});
