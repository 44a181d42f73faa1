import { create } from 'zustand';

import {
  cleanUpDeletedAccount,
  type DeletedAccount,
  listSignedOutAccountIds,
  removeAccountData,
} from '@/services/deletedAccountService';
import type { DeviceServices } from '@/services/device/types';
import { logError } from '@/utils/logError';
import { createTaskQueue } from '@/utils/taskQueue';

/** The deleted accounts that Sign-in reports. */
export const useDeletedAccountStore = create<{ accountsById: Record<string, DeletedAccount> }>(() => ({
  accountsById: {},
}));

/** A check that opened a database during its removal would create it again. */
const enqueueTask = createTaskQueue();

function storeAccount(account: DeletedAccount): void {
  useDeletedAccountStore.setState(({ accountsById }) => ({
    accountsById: { ...accountsById, [account.id]: account },
  }));
}

function removeStoredAccount(id: string): void {
  useDeletedAccountStore.setState(({ accountsById }) => ({
    accountsById: Object.fromEntries(Object.entries(accountsById).filter(([storedId]) => storedId !== id)),
  }));
}

export function resetDeletedAccounts(): void {
  useDeletedAccountStore.setState({ accountsById: {} });
}

/** Asks the server about each signed-out account on this phone. One that fails does not stop the others. */
export function checkForDeletedAccounts(services: DeviceServices): Promise<void> {
  return enqueueTask(async () => {
    for (const id of await listSignedOutAccountIds(services)) {
      const result = await cleanUpDeletedAccount(services, id).catch(logError);
      if (result?.status === 'deleted') storeAccount(result.account);
      // A restore can bring a deleted account back, and its unsent records can then be sent.
      if (result?.status === 'not_deleted') removeStoredAccount(id);
    }
  });
}

/** Deletes unsent work, so it needs the user's confirmation. */
export function discardDeletedAccount(services: DeviceServices, account: DeletedAccount): Promise<void> {
  return enqueueTask(async () => {
    await removeAccountData(services, account.id);
    storeAccount({ ...account, unsentItems: [], isRemoved: true });
  });
}
