import { checkScaffold, reportDefect } from '@/dev/testing/accountActions';
import { MINUTE_MS } from '@/dev/testing/durations';
import { createSharedSite } from '@/dev/testing/testPhone';

import { closeDefect } from './defectService';
import { reportEvent } from './eventService';
import { loadHistory } from './historyService';
import { runSyncNow } from './sync/syncLoop';

/** Records a release, a defect, a check, an event and the defect's closing, one minute apart. */
async function createHistory() {
  const { inspector, siteId, scaffoldId } = await createSharedSite();
  const { account, services } = inspector;
  services.clock.advance(MINUTE_MS);
  const defectId = await reportDefect(account, scaffoldId);
  services.clock.advance(MINUTE_MS);
  await checkScaffold(account, scaffoldId);
  services.clock.advance(MINUTE_MS);
  await reportEvent(account, { siteId, scaffoldIds: [scaffoldId], kind: 'storm', note: null });
  services.clock.advance(MINUTE_MS);
  await closeDefect(account, defectId, { remark: 'Refitted' });
  return { account, scaffoldId };
}

test('merges all kinds of record, newest first', async () => {
  const { account, scaffoldId } = await createHistory();

  const { entries } = await loadHistory(account, scaffoldId, 10);

  expect(entries.map((entry) => entry.kind)).toEqual([
    'closing',
    'event',
    'inspection',
    'defect',
    'inspection',
  ]);
});

test.each([
  [4, true],
  [5, false],
])('with limit %d of 5 entries, hasMore is %s', async (limit, hasMore) => {
  const { account, scaffoldId } = await createHistory();

  expect(await loadHistory(account, scaffoldId, limit)).toMatchObject({
    entries: { length: limit },
    hasMore,
  });
});

test('marks an unsent closing without marking its sent defect', async () => {
  const { inspector, scaffoldId } = await createSharedSite();
  const defectId = await reportDefect(inspector.account, scaffoldId);
  await runSyncNow(inspector.account);
  await closeDefect(inspector.account, defectId, { remark: 'Refitted' });

  const { entries } = await loadHistory(inspector.account, scaffoldId, 10);

  const syncStates = Object.fromEntries(entries.map(({ kind, syncState }) => [kind, syncState]));
  expect(syncStates).toMatchObject({ defect: 'synced', closing: 'pending' });
});
