import { checkScaffold, getScaffoldStatus } from '@/dev/testing/accountActions';
import { changePage, createSharedSite, removeMember } from '@/dev/testing/testPhone';
import { addMember } from '@/dev/testing/testServer';

import { listOutboxEntries } from './outboxService';
import { loadSnapshot } from './overviewService';
import { removeMissingSite } from './siteService';
import { pullChanges } from './sync/pullChanges';

/** The foreman's phone has pulled from a server whose backup is older than their membership. */
async function createMissingSite() {
  const sharedSite = await createSharedSite();
  const { inspector, foreman, siteId } = sharedSite;
  await removeMember(inspector, siteId, foreman);
  foreman.interceptor = changePage({ epoch: 'restored', removed_site_ids: [] });
  await pullChanges(foreman.account);
  foreman.interceptor = null;
  return sharedSite;
}

test('removes a missing site and keeps its unsent entries', async () => {
  const { foreman, siteId, scaffoldId } = await createMissingSite();
  const checkId = await checkScaffold(foreman.account, scaffoldId);

  await removeMissingSite(foreman.account, siteId);

  expect((await loadSnapshot(foreman.account)).sites).toEqual([]);
  expect(await listOutboxEntries(foreman.account)).toMatchObject([{ id: checkId }]);
});

test('downloads a removed site again after a new invitation', async () => {
  const { inspector, foreman, siteId, scaffoldId } = await createMissingSite();
  await removeMissingSite(foreman.account, siteId);
  await addMember(inspector.server, inspector.user, siteId, foreman.user);

  await pullChanges(foreman.account);

  expect(await getScaffoldStatus(foreman.account, scaffoldId)).toBe('released');
});

test('refuses to remove a site that the server gives the account', async () => {
  const { foreman, siteId } = await createSharedSite();

  await expect(removeMissingSite(foreman.account, siteId)).rejects.toThrow('is not missing on the server');
});
