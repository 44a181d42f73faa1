import type { OutboxEntry } from '@/domain/mutations';
import { type Account, getCurrentInstant } from '@/services/account';
import type { Transaction } from '@/services/database/database';
import { listRecordIds, rebuildLocalRecords } from '@/services/database/localChanges';
import { listUnsentEntries, markEntryDone, reopenAllEntries } from '@/services/database/outboxTable';
import { readPullState, writePullState } from '@/services/database/pullState';
import { saveConfirmedRecords } from '@/services/database/recordTables';
import { deleteSite } from '@/services/database/siteRecords';
import type { SyncPage } from '@/types/records';

export interface AppliedPage {
  isNewEpoch: boolean;
  lostSiteIds: string[];
  changedSiteIds: string[];
}

/** The server was restored from a backup: nothing is deleted, and what this phone sent is sent again. */
async function startNewEpoch(transaction: Transaction): Promise<void> {
  await reopenAllEntries(transaction);
  await transaction.run(
    "UPDATE site_downloads SET state = 'partial' WHERE site_id IN (SELECT id FROM sites WHERE confirmed IS NOT NULL)",
  );
}

async function saveDownloadStates(transaction: Transaction, page: SyncPage): Promise<void> {
  await transaction.run(
    `INSERT OR REPLACE INTO site_downloads (site_id, state)
     SELECT value ->> 'site_id', iif(value ->> 'pulled_version' = value ->> 'current_version', 'complete', 'partial')
     FROM json_each(?)`,
    [JSON.stringify(page.site_progress)],
  );
}

/** A site that was lost between its push and its first pull is in no cursor, so the server cannot report it. */
async function listSitesLostBeforeFirstPull(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.select<{ id: string }>(
    "SELECT id FROM sites JOIN site_downloads ON site_id = id WHERE state = 'created_here' AND confirmed IS NOT NULL",
  );
  return rows.map((row) => row.id);
}

/** A pulled record proves that its push arrived, also when the reply was lost. */
function filterArrivedEntries(entries: OutboxEntry[], page: SyncPage): OutboxEntry[] {
  const uploadedPhotos = page.defects
    .flatMap((defect) => defect.photos)
    .filter((photo) => photo.upload_state === 'uploaded');
  const records = [
    ...page.sites,
    ...page.scaffolds,
    ...page.inspections,
    ...page.defects,
    ...page.events,
    ...uploadedPhotos,
  ];
  const pulledIds = new Set(records.map((record) => record.id));
  return entries.filter(({ id, mutation, errorCode }) => {
    if (errorCode === 'photo_mismatch') return false;
    return mutation.kind === 'report_event'
      ? listRecordIds(mutation).every((eventId) => pulledIds.has(eventId))
      : pulledIds.has(id);
  });
}

/** Applies rows and cursor together, and leaves unsent changes on top. */
export async function applyPage(
  transaction: Transaction,
  account: Account,
  page: SyncPage,
): Promise<AppliedPage> {
  const previousState = await readPullState(transaction);
  const isNewEpoch = previousState !== null && previousState.epoch !== page.epoch;
  if (isNewEpoch) await startNewEpoch(transaction);

  await saveConfirmedRecords(transaction, 'profiles', [page.profile]);
  await saveConfirmedRecords(transaction, 'sites', page.sites);
  await saveConfirmedRecords(transaction, 'scaffolds', page.scaffolds);
  await saveConfirmedRecords(transaction, 'inspections', page.inspections);
  await saveConfirmedRecords(transaction, 'defects', page.defects);
  await saveConfirmedRecords(transaction, 'events', page.events);
  await saveDownloadStates(transaction, page);

  const lostSiteIds = [...page.removed_site_ids, ...(await listSitesLostBeforeFirstPull(transaction))];
  for (const siteId of lostSiteIds) await deleteSite(transaction, siteId);

  const pulledSiteIds = new Set(page.site_progress.map((progress) => progress.site_id));
  const affectedEntries = (await listUnsentEntries(transaction)).filter(
    ({ mutation }) => isNewEpoch || mutation.siteId === null || pulledSiteIds.has(mutation.siteId),
  );
  for (const entry of filterArrivedEntries(affectedEntries, page)) {
    await markEntryDone(transaction, entry.id, getCurrentInstant(account));
  }
  await rebuildLocalRecords(
    transaction,
    account.id,
    affectedEntries.map((entry) => entry.mutation),
  );

  await writePullState(transaction, {
    epoch: page.epoch,
    cursor: page.cursor,
    serverTime: page.server_time,
    isComplete: !page.has_more,
  });
  return { isNewEpoch, lostSiteIds, changedSiteIds: [...pulledSiteIds, ...lostSiteIds] };
}
