import type { Account } from './account';
import { runSyncNow } from './sync/syncLoop';

/** The open request reaches the screens with the profile, by sync. */
export async function requestDeletion(account: Account): Promise<void> {
  await account.api.post('/deletion-requests');
  void runSyncNow(account);
}

export async function withdrawDeletion(account: Account): Promise<void> {
  await account.api.delete('/deletion-requests');
  void runSyncNow(account);
}
