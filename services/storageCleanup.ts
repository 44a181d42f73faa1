import { subDays } from 'date-fns/subDays';

import type { Account } from './account';
import { deleteEntriesDoneBefore } from './database/outboxTable';
import { removeUnreferencedPhotos, trimPhotoCache } from './photoCleanup';

/** Sent entries and their photos stay this long, to be sent again if the server is restored from a backup. */
const DONE_ENTRY_RETENTION_DAYS = 30;

export async function cleanUpStorage(account: Account): Promise<void> {
  const cutoff = subDays(account.services.clock.now(), DONE_ENTRY_RETENTION_DAYS).toISOString();
  await account.database.write((transaction) => deleteEntriesDoneBefore(transaction, cutoff));
  await removeUnreferencedPhotos(account);
  await trimPhotoCache(account);
}
