import { buildDailyCheck, buildEventReport } from '../support/requestBodies';
import { expect, expectFieldError, test } from './fixtures';

const EMPTY_PAGE = {
  has_more: false,
  site_progress: [],
  sites: [],
  scaffolds: [],
  inspections: [],
  defects: [],
  events: [],
};

test('a first pull returns the whole site as complete', async ({ owner, site, scaffold }) => {
  const page = await owner.api.call('pullChanges');

  expect(page).toMatchObject({
    has_more: false,
    profile: owner.profile,
    sites: [{ id: site.id }],
    scaffolds: [{ id: scaffold.id }],
  });
  expect(page.site_progress).toMatchObject([
    { site_id: site.id, pulled_version: page.site_progress[0]?.current_version },
  ]);
});

test('a pull without changes is empty', async ({ owner, scaffold }) => {
  await owner.api.call('createInspection', { body: buildDailyCheck(scaffold) });
  const { cursor } = await owner.api.call('pullChanges');

  expect(await owner.api.call('pullChanges', { query: { since: cursor } })).toMatchObject(EMPTY_PAGE);
});

test('a pull returns only the rows after its cursor', async ({ owner, scaffold }) => {
  await owner.api.call('createInspection', { body: buildDailyCheck(scaffold) });
  const { cursor } = await owner.api.call('pullChanges');

  const check = await owner.api.call('createInspection', { body: buildDailyCheck(scaffold) });

  expect(await owner.api.call('pullChanges', { query: { since: cursor } })).toMatchObject({
    sites: [],
    inspections: [{ id: check.id }],
  });
});

test('a new member pulls the history from before they joined', async ({ owner, scaffold, addMember }) => {
  const check = await owner.api.call('createInspection', { body: buildDailyCheck(scaffold) });

  const foreman = await addMember('foreman');

  expect((await foreman.api.call('pullChanges')).inspections).toMatchObject([{ id: check.id }]);
});

test('a removed member loses the site, and gets all of it when invited again', async ({
  owner,
  site,
  scaffold,
  addMember,
}) => {
  const foreman = await addMember('foreman');
  const path = { site_id: site.id, user_id: foreman.profile.id };
  const { cursor } = await foreman.api.call('pullChanges');

  await owner.api.call('removeMember', { path });
  const removal = await foreman.api.call('pullChanges', { query: { since: cursor } });
  expect(removal).toMatchObject({ ...EMPTY_PAGE, removed_site_ids: [site.id] });

  await owner.api.call('inviteMember', { path, body: { email: foreman.profile.email, role: 'foreman' } });
  const rejoining = await foreman.api.call('pullChanges', { query: { since: removal.cursor } });
  expect(rejoining).toMatchObject({
    removed_site_ids: [],
    sites: [{ id: site.id }],
    scaffolds: [{ id: scaffold.id }],
  });
});

test('a site of 1,300 rows arrives in two pages, each row once', async ({ owner, site, scaffold }) => {
  for (let index = 0; index < 1300; index++) {
    await owner.api.call('reportEvent', {
      body: buildEventReport(site.id, [scaffold.id], { kind: 'unused_today' }),
    });
  }

  const first = await owner.api.call('pullChanges');
  const second = await owner.api.call('pullChanges', { query: { since: first.cursor } });

  const isComplete = [first, second].map(
    ({ site_progress: [progress] }) => progress?.pulled_version === progress?.current_version,
  );
  const eventIds = [...first.events, ...second.events].map((event) => event.id);
  expect([first.has_more, second.has_more]).toEqual([true, false]);
  expect(isComplete).toEqual([false, true]);
  expect([eventIds.length, new Set(eventIds).size]).toEqual([1300, 1300]);
});

test('a cursor that the server did not issue is refused', async ({ owner }) => {
  await expectFieldError(owner.api.send('pullChanges', { query: { since: '!' } }), 'since', 'invalid');
});
