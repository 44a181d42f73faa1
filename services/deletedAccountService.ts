import { groupOutboxEntries, type OutboxItem } from '@/domain/outboxItems';
import type { Schemas } from '@/types/records';

import { getDatabaseName, listStoredAccountIds, openAccountDatabase } from './accountDatabases';
import { createApiClient } from './api/apiClient';
import { ApiError } from './api/apiError';
import { listUnsentEntries } from './database/outboxTable';
import { getRecord } from './database/recordTables';
import type { CoreServices, DeviceServices } from './device/types';
import { getOwnPhotoDirectory, getPhotoCacheDirectory } from './photoPaths';
import { clearNotifications } from './reminders/notificationService';
import { restoreSession } from './sessionService';

/** What this phone holds, or held, of an account that the server has deleted. */
export interface DeletedAccount {
  id: string;
  email: string;
  unsentItems: OutboxItem[];
  isRemoved: boolean;
}

type DeletionStatus = 'deleted' | 'not_deleted' | 'unreachable';

type CleanupResult =
  { status: 'deleted'; account: DeletedAccount } | { status: 'not_deleted' | 'unreachable' };

export async function listSignedOutAccountIds(services: CoreServices): Promise<string[]> {
  const accountIds = await listStoredAccountIds(services.databases);
  const signedInAccount = await restoreSession(services);
  return accountIds.filter((id) => id !== signedInAccount?.id);
}

/** Only the server's explicit answer counts. A 401 does not: expiry, revocation and a restore cause one too. */
async function fetchDeletionStatus(services: CoreServices, accountId: string): Promise<DeletionStatus> {
  try {
    const { data } = await createApiClient(services).get<Schemas['AccountStatus']>(
      `/accounts/${accountId}/status`,
    );
    return data.deleted === true ? 'deleted' : 'not_deleted';
  } catch (error) {
    // Being offline is normal, and the next check asks again.
    if (error instanceof ApiError && error.code === 'network') return 'unreachable';
    throw error;
  }
}

async function readUnsentWork(services: CoreServices, accountId: string) {
  const database = await openAccountDatabase(services.databases, accountId);
  try {
    return await database.read(async (transaction) => ({
      email: (await getRecord(transaction, 'profiles', accountId)).email,
      unsentItems: groupOutboxEntries(await listUnsentEntries(transaction)),
      hasDrafts: (await transaction.select('SELECT 1 FROM drafts LIMIT 1')).length > 0,
    }));
  } finally {
    await database.close();
  }
}

/** The database goes last, so that the next check finds an interrupted removal and completes it. */
export async function removeAccountData(services: DeviceServices, id: string): Promise<void> {
  // While an account is signed in, the scheduled reminders are its own.
  if ((await restoreSession(services)) === null) await clearNotifications(services.notifier);
  await services.printer.removePdfs();
  await services.files.removeDirectory(getPhotoCacheDirectory({ id }));
  await services.files.removeDirectory(getOwnPhotoDirectory({ id }));
  await services.databases.remove(getDatabaseName(id));
}

/**
 * Removes the data of the signed-out account `id` when the server reports it as deleted, except when it has unsent
 * items or drafts, which need the user's confirmation.
 */
export async function cleanUpDeletedAccount(services: DeviceServices, id: string): Promise<CleanupResult> {
  const status = await fetchDeletionStatus(services, id);
  if (status !== 'deleted') return { status };
  const { email, unsentItems, hasDrafts } = await readUnsentWork(services, id);
  const hasUnsentWork = unsentItems.length > 0 || hasDrafts;
  if (!hasUnsentWork) await removeAccountData(services, id);
  return { status, account: { id, email, unsentItems, isRemoved: !hasUnsentWork } };
}
