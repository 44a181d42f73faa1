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
  backoffByEntryId: Map<string, { failureCount: number; failedAtMs: number; delayMs: number }>;
  failedPassCount: number;
}

const loopStates = new WeakMap<Account, LoopState>();

function getLoopState(account: Account): LoopState {
  const state = loopStates.get(account) ?? {
    currentRun: null,
    isRerunRequested: false,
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
  attemptedIds: Set<string>,
): Promise<OutboxEntry | undefined> {
  return listSendableEntries(await listOutboxEntries(account)).find(
    (entry) =>
      (entry.mutation.kind === 'upload_photo') === isPhoto &&
      !attemptedIds.has(entry.id) &&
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
  const state = getLoopState(account);
  const attemptedIds = new Set<string>();
  const errors: unknown[] = [];
  for (;;) {
    const entry = await findDueEntry(account, phase === 'photos', attemptedIds);
    if (!entry) return errors;
    attemptedIds.add(entry.id);
    try {
      await pushEntry(account, entry);
      state.backoffByEntryId.delete(entry.id);
    } catch (error) {
      postponeEntry(account, entry);
      errors.push(error);
      // Without a connection each further entry would wait for its own timeout.
      if (!(error instanceof ApiError) || error.status === null || error.status === 401) return errors;
    }
    // A record that was saved meanwhile must not wait behind the remaining photos.
    if (phase === 'photos' && state.isRerunRequested) return errors;
  }
}

async function runPass(account: Account): Promise<void> {
  const state = getLoopState(account);
  try {
    // After a restore, replayed entries must be pushed before the newer pending ones.
    if ((await account.database.read(readPullState))?.isEpochUnverified) await pullChanges(account);
    const recordErrors = await pushDueEntries(account, 'records');
    await pullChanges(account);
    const photoErrors = await pushDueEntries(account, 'photos');
    state.failedPassCount = 0;
    account.status.setState({ syncError: recordErrors[0] ?? photoErrors[0] ?? null });
  } catch (error) {
    state.failedPassCount += 1;
    account.status.setState({ syncError: error });
  }
}

async function runPasses(account: Account): Promise<void> {
  const state = getLoopState(account);
  account.status.setState({ isSyncing: true });
  do {
    state.isRerunRequested = false;
    await runPass(account);
  } while (state.isRerunRequested && account.status.getState().endReason === null);
  state.currentRun = null;
  account.status.setState({ isSyncing: false });
}

/**
 * Pushes records, pulls, then uploads photos. Calls during a run share it and add one more pass.
 * Never rejects: a failure is in `account.status`, and its entries stay pending.
 */
export function runSync(account: Account): Promise<void> {
  const state = getLoopState(account);
  state.isRerunRequested = true;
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
