import type { NewSite, SiteEdit } from '@/types/records';

import { type Account, commitChange } from './account';
import { readPullState } from './database/pullState';
import { deleteSite } from './database/siteRecords';
import { enqueueMutations } from './outboxService';
import { readToday } from './overviewService';
import { removeUnreferencedPhotos } from './photoCleanup';

/** Resolves to the new site's id. */
export async function createSite(account: Account, fields: Omit<NewSite, 'client_id'>): Promise<string> {
  const id = account.services.createUuid();
  await enqueueMutations(account, async (transaction) => {
    await transaction.run("INSERT INTO site_downloads (site_id, state) VALUES (?, 'created_here')", [id]);
    return [{ kind: 'create_site', siteId: id, recordId: id, body: { client_id: id, ...fields } }];
  });
  return id;
}

/** `changes` holds only the changed fields, so that it cannot undo another member's edit. */
export async function editSite(
  account: Account,
  siteId: string,
  changes: Omit<SiteEdit, 'client_id' | 'edited_on'>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await enqueueMutations(account, async (transaction) => {
    const edited_on = await readToday(transaction, account);
    const body = { client_id: account.services.createUuid(), edited_on, ...changes };
    return [{ kind: 'edit_site', siteId, recordId: siteId, body }];
  });
}

/** Deletes this phone's copy of a site that the server no longer gives the account. Rejects for any other site. */
export async function removeMissingSite(account: Account, siteId: string): Promise<void> {
  await commitChange(account, async (transaction) => {
    const partialDownloads = await transaction.select(
      "SELECT 1 FROM site_downloads WHERE site_id = ? AND state = 'partial'",
      [siteId],
    );
    // The rows of a site in the cursor would never be pulled again.
    if (partialDownloads.length === 0 || !(await readPullState(transaction))?.isComplete)
      throw new Error(`site ${siteId} is not missing on the server`);
    await deleteSite(transaction, siteId);
    return { siteIds: [siteId], isUserAction: true };
  });
  await removeUnreferencedPhotos(account);
}
