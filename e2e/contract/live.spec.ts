import { randomUUID } from 'node:crypto';

import { buildNewDefect, buildNewSite } from '../support/requestBodies';
import { expect, test } from './fixtures';

const UNAUTHORIZED_CLOSE_CODE = 4401;

test('a member hears of a defect', async ({ owner, scaffold, addMember, listen }) => {
  const listener = listen((await addMember('foreman')).token);
  await listener.expectPull();

  await owner.api.call('createDefect', { body: buildNewDefect(scaffold.id) });

  await listener.expectPull();
});

test('a user hears of a site that they created after connecting', async ({ owner, listen }) => {
  const listener = listen(owner.token);
  await listener.expectPull();

  await owner.api.call('createSite', { body: buildNewSite() });

  await listener.expectPull();
});

test('a user hears of an edit to their profile', async ({ owner, listen }) => {
  const listener = listen(owner.token);
  await listener.expectPull();

  await owner.api.call('editProfile', { body: { client_id: randomUUID(), notify_due: false } });

  await listener.expectPull();
});

test('a removed member hears of the removal and of nothing after it', async ({
  owner,
  site,
  scaffold,
  addMember,
  listen,
}) => {
  const foreman = await addMember('foreman');
  const listener = listen(foreman.token);
  await listener.expectPull();
  await owner.api.call('removeMember', { path: { site_id: site.id, user_id: foreman.profile.id } });
  await listener.expectPull();

  await owner.api.call('createDefect', { body: buildNewDefect(scaffold.id) });

  // The close that follows a logout arrives after any message about the defect.
  await foreman.api.call('logout');
  await expect.poll(() => listener.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  expect(listener.messages).toEqual([]);
});

test('an unknown token closes the connection without a message', async ({ listen }) => {
  const listener = listen('unknown');

  await expect.poll(() => listener.closeCode).toBe(UNAUTHORIZED_CLOSE_CODE);
  expect(listener.messages).toEqual([]);
});
