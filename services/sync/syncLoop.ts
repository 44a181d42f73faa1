import type { OutboxEntry } from '@/domain/mutations';
import { listSendableEntries } from '@/domain/outboxDependencies';
import type { Account } from '@/services/account';
import { ApiError } from '@/services/api/apiError';
import { readPullState } from '@/services/database/pullState';
import { listOutboxEntries } from '@/services/outboxService';

import { computeRetryDelayMs } from './backoff';
import { pullChanges } from './pullChanges';
import { pushEntry } from './pushEntry';

/** Kept in memory only: nothing about an attempt is stored, so a killed process leaves nothing stuck. */
interface LoopState {
  currentRun: Promise<void> | null;
  isRerunRequested: boolean;
  onRerunRequest: (() => void) | null;
  backoffByEntryId: Map<string, { failureCount: number; failedAtMs: number; delayMs: number }>;
  failedPassCount: number;
}

const loopStates = new WeakMap<Account, LoopState>();

function getLoopState(account: Account): LoopState {
  const state = loopStates.get(account) ?? {
    currentRun: null,
    isRerunRequested: false,
    onRerunRequest: null,
    backoffByEntryId: new Map(),
    failedPassCount: 0,
  };
  loopStates.set(account, state);
  return state;
}

function getRemainingBackoffMs(account: Account, entry: OutboxEntry): number {
  const backoff = getLoopState(account).backoffByEntryId.get(entry.id);
  if (!backoff) return 0;
  const elapsedMs = account.services.clock.now().getTime() - backoff.failedAtMs;
  // A clock that was set back would otherwise hold the entry for as long as it moved.
  return elapsedMs < 0 ? 0 : Math.max(0, backoff.delayMs - elapsedMs);
}

async function findDueEntry(
  account: Account,
  isPhoto: boolean,
  postponedIds: Set<string>,
): Promise<OutboxEntry | undefined> {
  return listSendableEntries(await listOutboxEntries(account)).find(
    (entry) =>
      (entry.mutation.kind === 'upload_photo') === isPhoto &&
      !postponedIds.has(entry.id) &&
      getRemainingBackoffMs(account, entry) === 0,
  );
}

function postponeEntry(account: Account, entry: OutboxEntry): void {
  const { backoffByEntryId } = getLoopState(account);
  const failureCount = (backoffByEntryId.get(entry.id)?.failureCount ?? 0) + 1;
  const failedAtMs = account.services.clock.now().getTime();
  backoffByEntryId.set(entry.id, { failureCount, failedAtMs, delayMs: computeRetryDelayMs(failureCount) });
}

/** Pushes due entries in creation order, and resolves to the errors of those that stay pending. */
async function pushDueEntries(account: Account, phase: 'records' | 'photos'): Promise<unknown[]> {
  const isPhoto = phase === 'photos';
  const postponedIds = new Set<string>();
  const errors: unknown[] = [];
  for (;;) {
    const entry = await findDueEntry(account, isPhoto, postponedIds);
    if (!entry) return errors;
    try {
      await (isPhoto ? uploadPhoto(account, entry) : pushEntry(account, entry));
      getLoopState(account).backoffByEntryId.delete(entry.id);
    } catch (error) {
      postponeEntry(account, entry);
      postponedIds.add(entry.id);
      errors.push(error);
      // Without a connection each further entry would wait for its own timeout.
      if (!(error instanceof ApiError) || error.status === null || error.status === 401) return errors;
    }
  }
}

function recordFailure(account: Account, error: unknown): void {
  getLoopState(account).failedPassCount += 1;
  account.status.setState({ syncError: error });
}

/** Pushes the records, then pulls. Never rejects. */
async function exchangeRecords(account: Account): Promise<void> {
  const state = getLoopState(account);
  state.isRerunRequested = false;
  try {
    // After a restore, replayed entries must be pushed before the newer pending ones.
    if ((await account.database.read(readPullState))?.isEpochUnverified) await pullChanges(account);
    const errors = await pushDueEntries(account, 'records');
    await pullChanges(account, async () => {
      // A record that is saved during a long download must not wait for its end.
      if (state.isRerunRequested) errors.push(...(await pushDueEntries(account, 'records')));
    });
    state.failedPassCount = 0;
    account.status.setState({ syncError: errors[0] ?? null });
  } catch (error) {
    recordFailure(account, error);
  }
}

function waitForRerunRequest(state: LoopState): Promise<void> {
  return new Promise((resolve) => {
    state.onRerunRequest = resolve;
    if (state.isRerunRequested) resolve();
  });
}

/** An upload can take minutes, so each sync that is requested meanwhile exchanges its records beside it. */
async function uploadPhoto(account: Account, entry: OutboxEntry): Promise<void> {
  const state = getLoopState(account);
  const upload = pushEntry(account, entry);
  const uploadEnd = Promise.allSettled([upload]).then(() => 'upload_ended' as const);
  while ((await Promise.race([uploadEnd, waitForRerunRequest(state)])) !== 'upload_ended') {
    await exchangeRecords(account);
  }
  return upload;
}

/** Never rejects. */
async function uploadDuePhotos(account: Account): Promise<void> {
  try {
    const [error = null] = await pushDueEntries(account, 'photos');
    account.status.setState(({ syncError }) => ({ syncError: syncError ?? error }));
  } catch (error) {
    recordFailure(account, error);
  }
}

async function runPasses(account: Account): Promise<void> {
  const state = getLoopState(account);
  account.status.setState({ isSyncing: true });
  do {
    await exchangeRecords(account);
    if (state.failedPassCount === 0) await uploadDuePhotos(account);
  } while (state.isRerunRequested && account.status.getState().endReason === null);
  state.currentRun = null;
  account.status.setState({ isSyncing: false });
}

/**
 * Pushes records, pulls, then uploads photos. Calls during a run share it and add one more exchange of records.
 * Never rejects: a failure is in `account.status`, and its entries stay pending.
 */
export function runSync(account: Account): Promise<void> {
  const state = getLoopState(account);
  state.isRerunRequested = true;
  state.onRerunRequest?.();
  state.currentRun ??= Promise.resolve().then(() => runPasses(account));
  return state.currentRun;
}

/** Like `runSync`, but ends every back-off first: for a reconnect, the foreground and pull to refresh. */
export function runSyncNow(account: Account): Promise<void> {
  const state = getLoopState(account);
  state.backoffByEntryId.clear();
  state.failedPassCount = 0;
  return runSync(account);
}

/** Resolves to the time until the next attempt is due, or to null when nothing waits. */
export async function getRetryDelayMs(account: Account): Promise<number | null> {
  const { failedPassCount } = getLoopState(account);
  if (failedPassCount > 0) return computeRetryDelayMs(failedPassCount);
  const entries = listSendableEntries(await listOutboxEntries(account));
  return entries.length === 0
    ? null
    : Math.min(...entries.map((entry) => getRemainingBackoffMs(account, entry)));
}
