import { addScaffold, releaseScaffold, reportDefect } from '@/dev/testing/accountActions';
import { createTestPhone } from '@/dev/testing/testPhone';
import type { Account } from '@/services/account';
import { loadSnapshot } from '@/services/overviewService';
import { dismantleScaffold } from '@/services/scaffoldService';

import { listLightSegments, sortScaffolds, summarizeSite } from './siteSummary';

async function createReleasedSite() {
  const phone = await createTestPhone();
  const ids = await addScaffold(phone.account);
  await releaseScaffold(phone.account, ids.scaffoldId);
  return { ...phone, ...ids };
}

async function loadSite(account: Account) {
  const {
    sites: [site],
    today,
  } = await loadSnapshot(account);
  if (!site) throw new Error(`account ${account.id} has no site`);
  return { site, summary: summarizeSite(site, today) };
}

test('names a block before a missing release', async () => {
  const { account, siteId, scaffoldId } = await createReleasedSite();
  await addScaffold(account, { site_id: siteId });
  await reportDefect(account, scaffoldId);

  expect((await loadSite(account)).summary).toEqual({ kind: 'blocked', count: 2, affectedCount: 1 });
});

test('counts the days since the release ended', async () => {
  const { account, services } = await createReleasedSite();
  services.clock.set('2027-01-21T09:00+01:00');

  expect((await loadSite(account)).summary).toEqual({ kind: 'overdue', count: 3 });
});

test('names yellow defects on a released site', async () => {
  const { account, scaffoldId } = await createReleasedSite();
  await reportDefect(account, scaffoldId, { color: 'yellow', due_on: '2027-01-14' });

  expect((await loadSite(account)).summary).toEqual({ kind: 'yellowDefects', count: 1 });
});

test('leaves dismantled scaffolds out of the count', async () => {
  const { account, siteId } = await createReleasedSite();
  await dismantleScaffold(account, (await addScaffold(account, { site_id: siteId })).scaffoldId);

  expect((await loadSite(account)).summary).toEqual({ kind: 'released', count: 1 });
});

test('merges the segments of a large site by light', async () => {
  const { account, siteId } = await createReleasedSite();
  for (let index = 0; index < 12; index += 1) await addScaffold(account, { site_id: siteId });

  expect(listLightSegments((await loadSite(account)).site)).toEqual([
    { light: 'red', scaffoldCount: 12 },
    { light: 'green', scaffoldCount: 1 },
  ]);
});

test('sorts scaffolds by light, then by label in natural order', async () => {
  const { account, siteId } = await createReleasedSite();
  for (const label of ['Tower 10', 'Tower 2']) await addScaffold(account, { site_id: siteId, label });

  const sorted = sortScaffolds((await loadSite(account)).site.scaffolds);

  expect(sorted.map(({ scaffold }) => scaffold.label)).toEqual(['Tower 2', 'Tower 10', 'North façade']);
});
