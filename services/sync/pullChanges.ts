import { type Account, commitChange } from '@/services/account';
import { ApiError } from '@/services/api/apiError';
import { readPullState } from '@/services/database/pullState';
import { removeUnreferencedPhotos } from '@/services/photoCleanup';
import type { SyncPage } from '@/types/records';

import { applyPage } from './applyPage';

const PULL_TIMEOUT_MS = 60_000;

async function fetchPage(account: Account, since: string | undefined): Promise<SyncPage> {
  const { data } = await account.api.get<SyncPage>('/sync', { params: { since }, timeout: PULL_TIMEOUT_MS });
  if (typeof data.cursor !== 'string') throw new ApiError('the reply of /sync has no cursor');
  account.status.setState({
    // The server answers again, which a long download must not hide until its end.
    syncError: null,
    clockOffsetMs: account.services.clock.now().getTime() - Date.parse(data.server_time),
  });
  return data;
}

function countRemainingVersions(page: SyncPage): number {
  return page.site_progress.reduce((sum, site) => sum + site.current_version - site.pulled_version, 0);
}

async function storePage(account: Account, page: SyncPage): Promise<void> {
  let hasObsoletePhotos = page.defects.some((defect) =>
    defect.photos.some((photo) => photo.upload_state === 'deleted'),
  );
  await commitChange(account, async (transaction) => {
    const { isNewEpoch, lostSiteIds, changedSiteIds } = await applyPage(transaction, account, page);
    hasObsoletePhotos ||= lostSiteIds.length > 0;
    return { siteIds: isNewEpoch ? 'all' : changedSiteIds, isUserAction: false };
  });
  if (hasObsoletePhotos) await removeUnreferencedPhotos(account);
}

/** Pulls pages until the phone has all changes. */
export async function pullChanges(account: Account, runBetweenPages?: () => Promise<unknown>): Promise<void> {
  const pullState = await account.database.read(readPullState);
  let page = await fetchPage(account, pullState?.cursor);
  const totalVersionCount = page.site_progress.reduce((sum, site) => sum + site.current_version, 0);
  try {
    await storePage(account, page);
    while (page.has_more) {
      account.status.setState({
        downloadProgress: Math.max(0, 1 - countRemainingVersions(page) / totalVersionCount),
      });
      await runBetweenPages?.();
      page = await fetchPage(account, page.cursor);
      await storePage(account, page);
    }
  } finally {
    account.status.setState({ downloadProgress: null });
  }
}
