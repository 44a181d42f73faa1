import type { AxiosInstance } from 'axios';
import type { StoreApi } from 'zustand/vanilla';

import type { Database, Transaction } from './database/database';
import type { CoreServices } from './device/types';

export interface AccountStatus {
  /** Null while the session lasts. */
  endReason: 'signed_out' | 'expired' | null;
  isSyncing: boolean;
  /** Why the last sync did not complete, or null when it did. */
  syncError: unknown;
  /** The device's time minus the server's, at the last pull. */
  clockOffsetMs: number;
  /** From 0 to 1 while a pull has further pages, else null. */
  downloadProgress: number | null;
}

export interface DataChange {
  /** The sites whose records changed. The profile and the outbox may have changed in any case. */
  siteIds: string[] | 'all';
  /** True when the user saved something, false when sync made the change. */
  isUserAction: boolean;
}

/** A signed-in account on this phone. Services take it as their first parameter. */
export interface Account {
  id: string;
  token: string;
  services: CoreServices;
  database: Database;
  api: AxiosInstance;
  /** Aborts when the session closes. It is the default signal of `api`. */
  signal: AbortSignal;
  status: StoreApi<AccountStatus>;
  /** Listeners must not reject. */
  changeListeners: Set<(change: DataChange) => Promise<void> | void>;
}

/** Resolves only after the listeners have read the change, so that no screen shows the state from before a save. */
export async function commitChange(
  account: Account,
  work: (transaction: Transaction) => Promise<DataChange>,
): Promise<void> {
  const change = await account.database.write(work);
  await Promise.all([...account.changeListeners].map(async (listener) => listener(change)));
}

export function subscribeToChanges(
  account: Account,
  listener: (change: DataChange) => Promise<void> | void,
): () => void {
  account.changeListeners.add(listener);
  return () => account.changeListeners.delete(listener);
}

export function getCurrentInstant(account: Account): string {
  return account.services.clock.now().toISOString();
}
