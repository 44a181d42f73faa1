import { create } from 'zustand';

import {
  cleanUpIfDeleted,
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

export function resetDeletedAccounts(): void {
  useDeletedAccountStore.setState({ accountsById: {} });
}

/** Asks the server about each signed-out account on this phone. One that fails does not stop the others. */
export function checkForDeletedAccounts(services: DeviceServices): Promise<void> {
  return enqueueTask(async () => {
    for (const id of await listSignedOutAccountIds(services)) {
      const account = await cleanUpIfDeleted(services, id).catch(logError);
      if (account) storeAccount(account);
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
