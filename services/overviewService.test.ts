import {
  addScaffold,
  checkScaffold,
  getScaffoldOverview,
  getScaffoldStatus,
  refuseRelease,
  releaseScaffold,
  reportDefect,
} from '@/dev/testing/accountActions';
import { DAY_MS, HOUR_MS } from '@/dev/testing/durations';
import { createSharedSite, createTestPhone, interceptPath, replyWith } from '@/dev/testing/testPhone';

import { closeDefect } from './defectService';
import { reportEvent } from './eventService';
import { loadSnapshot, readSnapshot } from './overviewService';
import { editScaffold } from './scaffoldService';
import { editSite } from './siteService';
import { runSyncNow } from './sync/syncLoop';

const refusal = replyWith(403, { code: 'forbidden' });

test('blocks before the red defect is sent', async () => {
  const { foreman, scaffoldId } = await createSharedSite();

  await reportDefect(foreman.account, scaffoldId);

  expect(await getScaffoldOverview(foreman.account, scaffoldId)).toMatchObject({
    status: 'blocked',
    statusSyncState: 'pending',
  });
});

test('does not count a failed release', async () => {
  const phone = await createTestPhone();
  const { scaffoldId } = await addScaffold(phone.account);
  await releaseScaffold(phone.account, scaffoldId);
  phone.interceptor = interceptPath('/inspections', refusal);

  await runSyncNow(phone.account);

  expect(await getScaffoldStatus(phone.account, scaffoldId)).toBe('erected_not_released');
});

test('keeps a failed "not released" in force', async () => {
  const { inspector, scaffoldId } = await createSharedSite();
  await refuseRelease(inspector.account, scaffoldId);
  inspector.interceptor = interceptPath('/inspections', refusal);

  await runSyncNow(inspector.account);

  expect(await getScaffoldOverview(inspector.account, scaffoldId)).toMatchObject({
    status: 'erected_not_released',
    statusSyncState: 'failed',
  });
});

test('does not count a failed closing, nor the release that acknowledges it', async () => {
  const { inspector, scaffoldId } = await createSharedSite();
  const defectId = await reportDefect(inspector.account, scaffoldId);
  await closeDefect(inspector.account, defectId, { remark: 'Rail fitted' });
  await releaseScaffold(inspector.account, scaffoldId);
  inspector.interceptor = interceptPath('/closing', refusal);

  await runSyncNow(inspector.account);

  expect(await getScaffoldOverview(inspector.account, scaffoldId)).toMatchObject({
    status: 'blocked',
    openDefects: [{ id: defectId }],
  });
});

test('keeps a storm that an offline release never saw', async () => {
  const { inspector, foreman, siteId, scaffoldId } = await createSharedSite();
  await reportEvent(foreman.account, { siteId, scaffoldIds: [scaffoldId], kind: 'storm', note: null });
  await runSyncNow(foreman.account);
  await releaseScaffold(inspector.account, scaffoldId);

  await runSyncNow(inspector.account);

  expect(await getScaffoldStatus(inspector.account, scaffoldId)).toBe('blocked');
});

test("carries the previous inspection's acknowledgements forward", async () => {
  const { inspector, siteId, scaffoldId } = await createSharedSite();
  await reportEvent(inspector.account, { siteId, scaffoldIds: [scaffoldId], kind: 'storm', note: null });
  await releaseScaffold(inspector.account, scaffoldId);

  await releaseScaffold(inspector.account, scaffoldId, { tickedBlockIds: [] });

  expect(await getScaffoldStatus(inspector.account, scaffoldId)).toBe('released');
});

test('lets the later inspection decide after the clock was set back', async () => {
  const { inspector, scaffoldId } = await createSharedSite();
  inspector.services.clock.advance(-HOUR_MS);
  await refuseRelease(inspector.account, scaffoldId);

  await runSyncNow(inspector.account);

  expect(await getScaffoldStatus(inspector.account, scaffoldId)).toBe('erected_not_released');
});

test('keeps an unsent "not released" above an earlier release that the server shifted', async () => {
  const phone = await createTestPhone();
  const { scaffoldId } = await addScaffold(phone.account);
  phone.services.clock.advance(-HOUR_MS);
  await releaseScaffold(phone.account, scaffoldId);
  await refuseRelease(phone.account, scaffoldId);
  phone.interceptor = interceptPath('/inspections', (_request, forward) => {
    phone.interceptor = replyWith(500, {});
    return forward();
  });

  await runSyncNow(phone.account);

  expect(await getScaffoldStatus(phone.account, scaffoldId)).toBe('erected_not_released');
});

test('stays overdue when the clock is set back', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  foreman.server.clock.advance(8 * DAY_MS);

  await runSyncNow(foreman.account);

  expect(await getScaffoldStatus(foreman.account, scaffoldId)).toBe('overdue');
});

test('ends the release with an unsent change of the configuration', async () => {
  const { foreman, scaffoldId } = await createSharedSite();

  await editScaffold(foreman.account, scaffoldId, { width_class: 'W09' });

  expect(await getScaffoldOverview(foreman.account, scaffoldId)).toMatchObject({
    status: 'erected_not_released',
    statusSyncState: 'pending',
  });
});

test('shows no green on an archived site', async () => {
  const { inspector, siteId, scaffoldId } = await createSharedSite();

  await editSite(inspector.account, siteId, { archived: true });

  expect(await getScaffoldOverview(inspector.account, scaffoldId)).toMatchObject({
    status: 'archived',
    trafficLight: 'grey',
  });
});

test("does not count yesterday's check for today", async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  await checkScaffold(foreman.account, scaffoldId);

  foreman.services.clock.advance(DAY_MS);

  expect((await getScaffoldOverview(foreman.account, scaffoldId)).todayCheck).toBe('due');
});

test('keeps the identity of a scaffold that did not change', async () => {
  const { account } = await createTestPhone();
  const { siteId } = await addScaffold(account);
  const previous = await loadSnapshot(account);
  await editSite(account, siteId, { name: 'Rathaus' });

  const current = await account.database.read((transaction) =>
    readSnapshot(transaction, account, previous, [siteId]),
  );

  expect(current.sites[0]?.site.name).toBe('Rathaus');
  expect(current.sites[0]?.scaffolds).toHaveLength(1);
  expect(current.sites[0]?.scaffolds[0]).toBe(previous.sites[0]?.scaffolds[0]);
});
