import type { NewSite, SiteEdit } from '@/types/records';

import type { Account } from './account';
import { enqueueMutations } from './outboxService';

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
  changes: Omit<SiteEdit, 'client_id'>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  const body = { client_id: account.services.createUuid(), ...changes };
  await enqueueMutations(account, () => [{ kind: 'edit_site', siteId, recordId: siteId, body }]);
}
