import { randomUUID } from 'node:crypto';

import { DEFAULT_DAILY_TEMPLATE } from '@/domain/checklists';

import { buildDailyCheck, buildNewSite } from '../support/requestBodies';
import { expect, expectFieldError, expectRefusal, pullSite, test } from './fixtures';

test('a new site adopts the client id and has its creator as owner and member', async ({ owner }) => {
  const body = buildNewSite();

  expect(await owner.api.send('createSite', { body })).toMatchObject({
    status: 201,
    data: {
      id: body.client_id,
      client_id: body.client_id,
      owner_id: owner.profile.id,
      working_weekdays: [1, 2, 3, 4, 5],
      members: [{ user_id: owner.profile.id, role: 'qualified_person' }],
    },
  });
});

test('a name is trimmed', async ({ owner }) => {
  expect((await owner.api.call('createSite', { body: buildNewSite({ name: '  Kita  ' }) })).name).toBe(
    'Kita',
  );
});

test('a name is measured in code points', async ({ owner }) => {
  const name = '🏗'.repeat(200);

  expect((await owner.api.call('createSite', { body: buildNewSite({ name }) })).name).toBe(name);
});

for (const [description, name] of [
  ['only spaces', '   '],
  ['201 characters', 'x'.repeat(201)],
  ['U+0000', 'Kita\0'],
]) {
  test(`a name with ${description} is refused and nothing is stored`, async ({ owner }) => {
    await expectFieldError(owner.api.send('createSite', { body: buildNewSite({ name }) }), 'name');

    expect((await owner.api.call('pullChanges')).sites).toEqual([]);
  });
}

test('an edit clears a field with null and leaves the others', async ({ owner }) => {
  const site = await owner.api.call('createSite', {
    body: buildNewSite({ address: 'Uferweg 40', federal_state: 'NW' }),
  });

  const edited = await owner.api.call('editSite', {
    path: { site_id: site.id },
    body: { client_id: randomUUID(), address: null },
  });

  expect(edited).toMatchObject({ name: site.name, address: null, federal_state: 'NW' });
});

test('a daily template is stored, and null restores the default', async ({ owner, site }) => {
  const path = { site_id: site.id };
  const template = [...DEFAULT_DAILY_TEMPLATE, { key: 'hoist', text: 'Hoist is locked?' }];

  await owner.api.call('editSite', { path, body: { client_id: randomUUID(), daily_template: template } });
  expect((await pullSite(owner, site.id))?.daily_template).toEqual(template);

  await owner.api.call('editSite', { path, body: { client_id: randomUUID(), daily_template: null } });
  expect((await pullSite(owner, site.id))?.daily_template).toBeNull();
});

test('a daily template of 7 questions is refused', async ({ owner, site }) => {
  const body = { client_id: randomUUID(), daily_template: DEFAULT_DAILY_TEMPLATE.slice(0, 7) };

  await expectFieldError(
    owner.api.send('editSite', { path: { site_id: site.id }, body }),
    'daily_template',
    'too_short',
  );
});

test('a foreman may not edit the site', async ({ site, addMember }) => {
  const foreman = await addMember('foreman');
  const body = { client_id: randomUUID(), name: 'Kita' };

  await expectRefusal(foreman.api.send('editSite', { path: { site_id: site.id }, body }), 403, 'forbidden');
});

test('a site manager may edit the site but not archive it', async ({ site, addMember }) => {
  const manager = await addMember('site_manager');
  const path = { site_id: site.id };

  await manager.api.call('editSite', { path, body: { client_id: randomUUID(), name: 'Kita' } });

  await expectRefusal(
    manager.api.send('editSite', { path, body: { client_id: randomUUID(), archived: true } }),
    403,
    'forbidden',
  );
});

test('the owner archives and restores the site', async ({ owner, site }) => {
  for (const archived of [true, false]) {
    await owner.api.call('editSite', {
      path: { site_id: site.id },
      body: { client_id: randomUUID(), archived },
    });

    expect(await pullSite(owner, site.id)).toMatchObject({
      archived,
      archived_at: archived ? expect.any(String) : null,
    });
  }
});

test('an archived site accepts a late record', async ({ owner, site, scaffold }) => {
  await owner.api.call('editSite', {
    path: { site_id: site.id },
    body: { client_id: randomUUID(), archived: true },
  });

  expect((await owner.api.send('createInspection', { body: buildDailyCheck(scaffold) })).status).toBe(201);
});
