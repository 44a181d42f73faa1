import type { Transaction } from './database';
import { readValue, writeValue } from './keyValueTables';

export interface PullState {
  epoch: string;
  cursor: string;
  serverTime: string;
  /** True when the last page had no successor. */
  isComplete?: boolean;
  /** Set by a sign-in. A restore revokes all sessions, so the epoch may have changed. */
  isEpochUnverified?: boolean;
}

/** Resolves to null before the first pull. */
export function readPullState(transaction: Transaction): Promise<PullState | null> {
  return readValue<PullState>(transaction, 'settings', 'pull_state');
}

export function writePullState(transaction: Transaction, state: PullState): Promise<void> {
  return writeValue(transaction, 'settings', 'pull_state', state);
}
