import type { Mutation } from '@/domain/mutations';
import type { Defect, Inspection, ScaffoldEvent, SyncState } from '@/types/records';

import type { Account } from './account';
import type { Transaction } from './database/database';
import { listUnsentEntries } from './database/outboxTable';
import { selectRecords } from './database/recordTables';

export type HistoryEntry = { occurredAt: string; syncState: SyncState } & (
  | { kind: 'inspection'; record: Inspection }
  | { kind: 'defect' | 'closing'; record: Defect }
  | { kind: 'event'; record: ScaffoldEvent }
);

export interface History {
  /** Newest first. */
  entries: HistoryEntry[];
  hasMore: boolean;
}

const NEWEST_ROWS = 'WHERE scaffold_id = ? ORDER BY occurred_at DESC LIMIT ?';

/** Reads all of the scaffold's defects, since an old one may have been closed recently. */
async function selectDefectEntries(transaction: Transaction, scaffoldId: string): Promise<HistoryEntry[]> {
  const defects = await selectRecords(transaction, 'defects', 'WHERE scaffold_id = ?', [scaffoldId]);
  // A defect's row has one sync state, but its report and its closing are sent separately.
  const outbox = await listUnsentEntries(transaction);
  const getSyncState = (kind: Mutation['kind'], { id }: Defect): SyncState =>
    outbox.find(({ mutation }) => mutation.kind === kind && mutation.recordId === id)?.state ?? 'synced';

  const entries: HistoryEntry[] = [];
  for (const record of defects) {
    const { created_at, closed_at } = record;
    entries.push({
      kind: 'defect',
      record,
      occurredAt: created_at,
      syncState: getSyncState('create_defect', record),
    });
    if (closed_at === null) continue;
    entries.push({
      kind: 'closing',
      record,
      occurredAt: closed_at,
      syncState: getSyncState('close_defect', record),
    });
  }
  return entries;
}

/** Resolves to the newest `limit` inspections, defects, closings and events of the scaffold. */
export function loadHistory(account: Account, scaffoldId: string, limit: number): Promise<History> {
  return account.database.read(async (transaction) => {
    const params = [scaffoldId, limit + 1];
    const entries = await selectDefectEntries(transaction, scaffoldId);
    for (const record of await selectRecords(transaction, 'inspections', NEWEST_ROWS, params)) {
      entries.push({
        kind: 'inspection',
        record,
        occurredAt: record.performed_at,
        syncState: record.sync_state,
      });
    }
    for (const record of await selectRecords(transaction, 'events', NEWEST_ROWS, params)) {
      entries.push({ kind: 'event', record, occurredAt: record.reported_at, syncState: record.sync_state });
    }
    entries.sort((left, right) => Date.parse(right.occurredAt) - Date.parse(left.occurredAt));
    return { entries: entries.slice(0, limit), hasMore: entries.length > limit };
  });
}
