import {
  getScaffoldOverview,
  getScaffoldStatus,
  refuseRelease,
  releaseScaffold,
} from '@/dev/testing/accountActions';
import { HOUR_MS } from '@/dev/testing/durations';
import {
  createSharedSite,
  interceptPath,
  replyWith,
  setMemberRole,
  type TestPhone,
} from '@/dev/testing/testPhone';

import { runSyncNow } from './sync/syncLoop';

async function createSiteWithTwoInspectors() {
  const { inspector, foreman: colleague, siteId, scaffoldId } = await createSharedSite();
  await setMemberRole(inspector, siteId, colleague, 'qualified_person');
  return { inspector, colleague, scaffoldId };
}

function advanceClocksByOneHour(first: TestPhone, second: TestPhone): void {
  for (const clock of [first.server.clock, first.services.clock, second.services.clock])
    clock.advance(HOUR_MS);
}

test('keeps a later "not released" above an offline release from a slow clock', async () => {
  const { inspector, colleague, scaffoldId } = await createSiteWithTwoInspectors();
  inspector.services.clock.advance(-24 * HOUR_MS);
  await releaseScaffold(inspector.account, scaffoldId);
  advanceClocksByOneHour(inspector, colleague);
  await refuseRelease(colleague.account, scaffoldId);
  await runSyncNow(colleague.account);
  advanceClocksByOneHour(inspector, colleague);

  await runSyncNow(inspector.account);

  expect(await getScaffoldStatus(inspector.account, scaffoldId)).toBe('erected_not_released');
});

test('keeps a pulled "not released" above an unsent release from a fast clock', async () => {
  const { inspector, colleague, scaffoldId } = await createSiteWithTwoInspectors();
  inspector.services.clock.advance(2 * HOUR_MS);
  await releaseScaffold(inspector.account, scaffoldId);
  advanceClocksByOneHour(inspector, colleague);
  await refuseRelease(colleague.account, scaffoldId);
  await runSyncNow(colleague.account);
  inspector.interceptor = interceptPath('/inspections', replyWith(500, {}));

  await runSyncNow(inspector.account);

  expect(await getScaffoldStatus(inspector.account, scaffoldId)).toBe('erected_not_released');
});

test('counts an unsent release from a slow clock after a "not released" that its author knew', async () => {
  const { inspector, scaffoldId } = await createSharedSite();
  await refuseRelease(inspector.account, scaffoldId);
  await runSyncNow(inspector.account);
  inspector.services.clock.advance(-HOUR_MS);

  await releaseScaffold(inspector.account, scaffoldId);

  expect(await getScaffoldStatus(inspector.account, scaffoldId)).toBe('released');
});

test('stores a different result that is saved under the id of an earlier inspection', async () => {
  const { inspector, scaffoldId } = await createSharedSite();
  const id = await releaseScaffold(inspector.account, scaffoldId);
  const refusal = { id, result: 'not_released', nextDeadline: null, remarks: 'Ties missing' } as const;

  await releaseScaffold(inspector.account, scaffoldId, refusal);
  await runSyncNow(inspector.account);

  expect(await getScaffoldOverview(inspector.account, scaffoldId)).toMatchObject({
    status: 'erected_not_released',
    statusSyncState: 'synced',
  });
});
