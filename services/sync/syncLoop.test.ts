import { addScaffold, checkScaffold, reportDefect, takePhoto } from '@/dev/testing/accountActions';
import { HOUR_MS } from '@/dev/testing/durations';
import {
  changePage,
  createSharedSite,
  createTestPhone,
  dropRequest,
  interceptPath,
  replyWith,
  restartApp,
} from '@/dev/testing/testPhone';
import { reportEvent } from '@/services/eventService';
import { listOutboxEntries } from '@/services/outboxService';

import { computeRetryDelayMs } from './backoff';
import { getRetryDelayMs, runSync, runSyncNow } from './syncLoop';

const serverError = replyWith(500, { code: 'internal_error' });

test('pushes records in creation order, pulls, then uploads photos', async () => {
  const { account, requests } = await createTestPhone();
  const { scaffoldId } = await addScaffold(account);
  await reportDefect(account, scaffoldId);
  await checkScaffold(account, scaffoldId);

  await runSyncNow(account);

  expect(requests).toEqual([
    'post /sites',
    'post /scaffolds',
    'post /defects',
    'post /inspections',
    'get /sync',
    'post /photos',
  ]);
});

test('pushes an independent entry past one that gets 500', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  const checkId = await checkScaffold(foreman.account, scaffoldId);
  await reportDefect(foreman.account, scaffoldId);
  foreman.interceptor = interceptPath('/inspections', serverError);

  await runSyncNow(foreman.account);

  expect(await listOutboxEntries(foreman.account)).toMatchObject([{ id: checkId }]);
});

test('holds back an entry while its scaffold is unsent', async () => {
  const phone = await createTestPhone();
  const { scaffoldId } = await addScaffold(phone.account);
  await checkScaffold(phone.account, scaffoldId);
  phone.interceptor = interceptPath('/scaffolds', serverError);

  await runSyncNow(phone.account);

  expect(phone.requests).toEqual(['post /sites', 'post /scaffolds', 'get /sync']);
});

test('does not repeat an entry during its back-off', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  await checkScaffold(foreman.account, scaffoldId);
  foreman.interceptor = interceptPath('/inspections', serverError);
  await runSync(foreman.account);

  await runSync(foreman.account);

  expect(foreman.requests).toEqual(['post /inspections', 'get /sync', 'get /sync']);
});

test('repeats an entry once its back-off has passed', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  await checkScaffold(foreman.account, scaffoldId);
  foreman.interceptor = interceptPath('/inspections', serverError);
  await runSync(foreman.account);
  foreman.interceptor = null;

  foreman.services.clock.advance((await getRetryDelayMs(foreman.account)) ?? 0);
  await runSync(foreman.account);

  expect(await listOutboxEntries(foreman.account)).toEqual([]);
});

test('ends the back-off when the clock is set back', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  await checkScaffold(foreman.account, scaffoldId);
  foreman.interceptor = dropRequest;
  await runSync(foreman.account);
  foreman.interceptor = null;

  foreman.services.clock.advance(-HOUR_MS);
  await runSync(foreman.account);

  expect(await listOutboxEntries(foreman.account)).toEqual([]);
});

test('ends the back-off on request', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  await checkScaffold(foreman.account, scaffoldId);
  foreman.interceptor = dropRequest;
  await runSync(foreman.account);
  foreman.interceptor = null;

  await runSyncNow(foreman.account);

  expect(await listOutboxEntries(foreman.account)).toEqual([]);
});

test.each([
  [1, 1000],
  [4, 8000],
  [50, 300_000],
])('waits between half and all of the delay after %i failures, %i ms', (failureCount, maxDelayMs) => {
  const delayMs = computeRetryDelayMs(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});

test('sends a new record before the remaining photos', async () => {
  const { foreman, siteId, scaffoldId } = await createSharedSite();
  const { account } = foreman;
  await reportDefect(account, scaffoldId, {
    color: 'green',
    photos: [await takePhoto(account), await takePhoto(account)],
  });
  foreman.interceptor = interceptPath('/photos', async (_request, forward) => {
    foreman.interceptor = null;
    await reportEvent(account, { siteId, scaffoldIds: [scaffoldId], kind: 'unused_today', note: null });
    void runSync(account);
    return forward();
  });

  await runSyncNow(account);

  expect(foreman.requests.slice(-4)).toEqual(['post /photos', 'post /events', 'get /sync', 'post /photos']);
});

test('interrupts a stalled upload for a new block, and uploads the photo afterwards', async () => {
  const { foreman, siteId, scaffoldId } = await createSharedSite();
  const { account } = foreman;
  await reportDefect(account, scaffoldId, { color: 'green' });
  foreman.interceptor = interceptPath('/photos', async (request, forward) => {
    foreman.interceptor = null;
    const abortEvent = new Promise((resolve) => request.signal?.addEventListener?.('abort', resolve));
    await reportEvent(account, { siteId, scaffoldIds: [scaffoldId], kind: 'storm', note: null });
    void runSync(account);
    await abortEvent;
    return dropRequest(request, forward);
  });

  await runSyncNow(account);

  expect(foreman.requests.slice(-4)).toEqual(['post /photos', 'post /events', 'get /sync', 'post /photos']);
});

test('sends a new block between the pages of a download', async () => {
  const { foreman, siteId, scaffoldId } = await createSharedSite();
  const { account } = foreman;
  foreman.interceptor = async (request, forward) => {
    foreman.interceptor = null;
    await reportEvent(account, { siteId, scaffoldIds: [scaffoldId], kind: 'storm', note: null });
    void runSync(account);
    return changePage({ has_more: true })(request, forward);
  };

  await runSyncNow(account);

  expect(foreman.requests.slice(0, 3)).toEqual(['get /sync', 'post /events', 'get /sync']);
});

test('sends an entry whose request was under way when the app was killed', async () => {
  const { foreman, scaffoldId } = await createSharedSite();
  await checkScaffold(foreman.account, scaffoldId);
  await new Promise<void>((resolve) => {
    foreman.interceptor = () => new Promise(() => resolve());
    void runSync(foreman.account);
  });
  foreman.interceptor = null;
  await restartApp(foreman);

  await runSync(foreman.account);

  expect(await listOutboxEntries(foreman.account)).toEqual([]);
});
