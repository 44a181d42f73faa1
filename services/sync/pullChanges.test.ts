import { addScaffold, checkScaffold, getScaffoldOverview, reportDefect } from '@/dev/testing/accountActions';
import { HOUR_MS } from '@/dev/testing/durations';
import {
  changePage,
  createSharedSite,
  createTestPhone,
  dropRequest,
  interceptPath,
  removeMember,
  replyWith,
  setMemberRole,
} from '@/dev/testing/testPhone';
import { addMember } from '@/dev/testing/testServer';
import { listOutboxEntries } from '@/services/outboxService';
import { loadSnapshot } from '@/services/overviewService';
import { editScaffold } from '@/services/scaffoldService';
import { editSite } from '@/services/siteService';

import { pullChanges } from './pullChanges';
import { runSyncNow } from './syncLoop';

test("leaves an unsent edit on top of another member's edit", async () => {
  const { inspector, foreman, scaffoldId } = await createSharedSite();
  await editScaffold(foreman.account, scaffoldId, { label: 'North gable' });
  await editScaffold(inspector.account, scaffoldId, { location_text: 'Street side' });
  await runSyncNow(inspector.account);

  await pullChanges(foreman.account);

  const { scaffold } = await getScaffoldOverview(foreman.account, scaffoldId);
  expect(scaffold).toMatchObject({
    label: 'North gable',
    location_text: 'Street side',
    sync_state: 'pending',
  });
});

test('shows no status for a site that it has only in part', async () => {
  const { foreman, siteId, scaffoldId } = await createSharedSite();
  foreman.interceptor = (request, forward) => {
    foreman.interceptor = dropRequest;
    return changePage({
      has_more: true,
      site_progress: [{ site_id: siteId, pulled_version: 5, current_version: 9 }],
    })(request, forward);
  };

  await runSyncNow(foreman.account);

  expect(await getScaffoldOverview(foreman.account, scaffoldId)).toMatchObject({
    status: 'loading',
    trafficLight: 'grey',
  });
});

test('ignores a login page in place of a pull', async () => {
  const { foreman } = await createSharedSite();
  const before = await loadSnapshot(foreman.account);
  foreman.interceptor = replyWith(200, '<html></html>');

  await runSyncNow(foreman.account);

  expect(await loadSnapshot(foreman.account)).toEqual(before);
});

test('removes a lost site and keeps its unsent entries', async () => {
  const { inspector, foreman, siteId, scaffoldId } = await createSharedSite();
  await checkScaffold(foreman.account, scaffoldId);
  await removeMember(inspector, siteId, foreman);

  await runSyncNow(foreman.account);

  expect(await loadSnapshot(foreman.account)).toMatchObject({
    sites: [],
    outbox: [{ state: 'failed', siteName: 'Schulstraße Neubau', scaffoldLabels: ['North façade'] }],
  });
});

test('puts a failed block back in force when the site returns', async () => {
  const { inspector, foreman, siteId, scaffoldId } = await createSharedSite();
  await reportDefect(foreman.account, scaffoldId);
  await removeMember(inspector, siteId, foreman);
  await runSyncNow(foreman.account);
  await addMember(inspector.server, inspector.user, siteId, foreman.user);

  await runSyncNow(foreman.account);

  expect(await getScaffoldOverview(foreman.account, scaffoldId)).toMatchObject({
    status: 'blocked',
    statusSyncState: 'failed',
  });
});

test('removes a site that was lost between its push and its first pull', async () => {
  const creator = await createTestPhone();
  const successor = await createTestPhone('site_manager', creator.server);
  const { siteId } = await addScaffold(creator.account);
  creator.interceptor = interceptPath('/sync', dropRequest);
  await runSyncNow(creator.account);
  await addMember(creator.server, creator.user, siteId, successor.user);
  await creator.user.api.call('transferOwnership', {
    path: { site_id: siteId },
    body: { user_id: successor.account.id },
  });
  await removeMember(successor, siteId, creator);
  creator.interceptor = null;

  await runSyncNow(creator.account);

  expect((await loadSnapshot(creator.account)).sites).toEqual([]);
});

test('keeps nothing of a lost site that returns only for the time of a push', async () => {
  const { inspector, foreman, siteId } = await createSharedSite();
  await removeMember(inspector, siteId, foreman);
  await editSite(foreman.account, siteId, { address: 'Schulstraße 12' });
  await pullChanges(foreman.account);
  await addMember(inspector.server, inspector.user, siteId, foreman.user);
  await setMemberRole(inspector, siteId, foreman, 'site_manager');
  foreman.interceptor = interceptPath('/sync', dropRequest);
  await runSyncNow(foreman.account);
  await removeMember(inspector, siteId, foreman);
  foreman.interceptor = null;

  await runSyncNow(foreman.account);

  expect(await loadSnapshot(foreman.account)).toMatchObject({ sites: [], outbox: [] });
});

test('queues sent entries again when the epoch changes', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  const checkId = await checkScaffold(foreman.account, scaffoldId);
  await runSyncNow(foreman.account);
  foreman.interceptor = changePage({ epoch: 'restored' });

  await pullChanges(foreman.account);

  expect(await listOutboxEntries(foreman.account)).toMatchObject([{ id: checkId, state: 'pending' }]);
});

test("reports the device clock's offset", async () => {
  const { account, services } = await createTestPhone();
  services.clock.advance(HOUR_MS);

  await pullChanges(account);

  expect(Math.round(account.status.getState().clockOffsetMs / 60_000)).toBe(60);
});

test('clears the network error with the first page', async () => {
  const phone = await createTestPhone();
  phone.interceptor = dropRequest;
  await runSyncNow(phone.account);
  phone.interceptor = null;

  await pullChanges(phone.account);

  expect(phone.account.status.getState().syncError).toBeNull();
});
