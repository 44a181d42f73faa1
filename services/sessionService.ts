import { createStore } from 'zustand/vanilla';

import type { Schemas } from '@/types/records';
import { logError } from '@/utils/logError';
import { createTaskQueue, type TaskQueue } from '@/utils/taskQueue';

import type { Account, AccountStatus } from './account';
import { getDatabaseName, openAccountDatabase } from './accountDatabases';
import { createApiClient } from './api/apiClient';
import { rebuildLocalRecords } from './database/localChanges';
import { listUnsentEntries } from './database/outboxTable';
import { readPullState, writePullState } from './database/pullState';
import { saveConfirmedRecords } from './database/recordTables';
import type { CoreServices } from './device/types';

const LOGOUT_TIMEOUT_MS = 4000;

interface StoredSession {
  token: string;
  accountId: string;
}

interface OpenSession {
  account: Account;
  abortController: AbortController;
}

interface SessionSlot {
  session: OpenSession | null;
  enqueueTask: TaskQueue;
}

// The screens and the background task share one process, and so must share one database connection.
const slots = new WeakMap<CoreServices, SessionSlot>();

/** Serialises opening and closing. */
function runInSlot<Result>(
  services: CoreServices,
  task: (slot: SessionSlot) => Promise<Result>,
): Promise<Result> {
  const slot = slots.get(services) ?? { session: null, enqueueTask: createTaskQueue() };
  slots.set(services, slot);
  return slot.enqueueTask(() => task(slot));
}

async function openSession(
  services: CoreServices,
  { token, accountId }: StoredSession,
): Promise<OpenSession> {
  const database = await openAccountDatabase(services.databases, accountId);
  const abortController = new AbortController();
  const account: Account = {
    id: accountId,
    token,
    services,
    database,
    api: createApiClient(services, {
      token,
      signal: abortController.signal,
      onUnauthorized: () => void endSession(account, 'expired').catch(logError),
    }),
    signal: abortController.signal,
    status: createStore<AccountStatus>(() => ({
      endReason: null,
      isSyncing: false,
      syncError: null,
      clockOffsetMs: 0,
      downloadProgress: null,
    })),
    changeListeners: new Set(),
  };
  return { account, abortController };
}

async function closeSlot(slot: SessionSlot): Promise<void> {
  const { session } = slot;
  slot.session = null;
  session?.abortController.abort();
  await session?.account.database.close();
}

/** Resolves to the signed-in account without asking the server. Rejects when the token store cannot be read. */
export function restoreSession(services: CoreServices): Promise<Account | null> {
  return runInSlot(services, async (slot) => {
    if (slot.session) return slot.session.account;
    const storedValue = await services.tokenStore.read();
    if (storedValue === null) return null;
    const stored = JSON.parse(storedValue) as StoredSession;
    // The iOS keychain outlives a reinstall; the database does not.
    if (!(await services.databases.exists(getDatabaseName(stored.accountId)))) {
      await services.tokenStore.clear();
      return null;
    }
    slot.session = await openSession(services, stored);
    return slot.session.account;
  });
}

/** Opens the account's database, with whatever an earlier session left unsent, and stores the token. */
export function startSession(
  services: CoreServices,
  { token, profile }: Schemas['Session'],
): Promise<Account> {
  return runInSlot(services, async (slot) => {
    await closeSlot(slot);
    const stored: StoredSession = { token, accountId: profile.id };
    slot.session = await openSession(services, stored);
    const { account } = slot.session;
    await account.database.write(async (transaction) => {
      await saveConfirmedRecords(transaction, 'profiles', [profile]);
      const pullState = await readPullState(transaction);
      if (pullState) await writePullState(transaction, { ...pullState, isEpochUnverified: true });
      const mutations = (await listUnsentEntries(transaction)).map((entry) => entry.mutation);
      await rebuildLocalRecords(
        transaction,
        account.id,
        mutations.filter((mutation) => mutation.kind === 'edit_profile'),
      );
    });
    await services.tokenStore.write(JSON.stringify(stored));
    return account;
  });
}

/** Clears the token. The database stays, so that the same account resumes its outbox. */
function endSession(account: Account, endReason: NonNullable<AccountStatus['endReason']>): Promise<void> {
  return runInSlot(account.services, async (slot) => {
    if (slot.session?.account !== account) return;
    await account.services.tokenStore.clear();
    account.status.setState({ endReason });
    await closeSlot(slot);
  });
}

/** Works offline too: the token is then deleted from the phone, and its session expires on the server. */
export async function signOut(account: Account): Promise<void> {
  await account.api.post('/auth/logout', undefined, { timeout: LOGOUT_TIMEOUT_MS }).catch(logError);
  await endSession(account, 'signed_out');
}

/** Aborts requests and closes the database but keeps the token, as the end of the process does. */
export function closeSession(services: CoreServices): Promise<void> {
  return runInSlot(services, closeSlot);
}
