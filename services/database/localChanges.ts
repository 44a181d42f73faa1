import type { Mutation, OutboxEntry } from '@/domain/mutations';
import { findIdsBlockedByFailure } from '@/domain/outboxDependencies';
import type { Predecessor } from '@/domain/overview';
import {
  applyClosing,
  applyEdit,
  applyScaffoldEdit,
  applySiteEdit,
  type Author,
  buildDefect,
  buildEvents,
  buildInspection,
  buildScaffold,
  buildSite,
} from '@/domain/recordBuilders';
import type { Inspection, SyncState } from '@/types/records';

import type { Transaction } from './database';
import { listUnsentEntries, markEntryFailed, markEntryPending } from './outboxTable';
import {
  clearLocalRecords,
  findRecord,
  getRecord,
  type RecordTable,
  type RecordTypes,
  saveLocalRecord,
} from './recordTables';

const TABLE_BY_KIND: Record<Mutation['kind'], RecordTable> = {
  edit_profile: 'profiles',
  create_site: 'sites',
  edit_site: 'sites',
  create_scaffold: 'scaffolds',
  edit_scaffold: 'scaffolds',
  dismantle_scaffold: 'scaffolds',
  create_inspection: 'inspections',
  create_defect: 'defects',
  close_defect: 'defects',
  upload_photo: 'defects',
  report_event: 'events',
};

export function getRecordTable(mutation: Mutation): RecordTable {
  return TABLE_BY_KIND[mutation.kind];
}

export function listRecordIds(mutation: Mutation): string[] {
  return mutation.kind === 'report_event'
    ? mutation.body.targets.map((target) => target.client_id)
    : [mutation.recordId];
}

/** As on the server, an inspection is later than the one that its author knew, whatever the device's clock says. */
async function orderAfterPrevious(
  transaction: Transaction,
  inspection: Inspection,
  previousId: string | undefined,
): Promise<Inspection & Predecessor> {
  const previous = previousId && (await findRecord(transaction, 'inspections', previousId));
  if (!previous) return inspection;
  const timeMs = Math.max(Date.parse(inspection.performed_at), Date.parse(previous.performed_at) + 1);
  return { ...inspection, performed_at: new Date(timeMs).toISOString(), previous_inspection_id: previousId };
}

/** A failed creation stays visible, marked as failed. A failed change, such as a closing, has no effect. */
async function applyEntry(
  transaction: Transaction,
  { mutation, state, createdAt }: OutboxEntry,
  author: Author,
): Promise<void> {
  async function createRecord<Table extends RecordTable>(
    table: Table,
    record: RecordTypes[Table],
  ): Promise<void> {
    // A replay after a restore creates a record that the phone already has in a later version.
    const existing = await findRecord(transaction, table, record.id);
    await saveLocalRecord(transaction, table, existing ?? record, state);
  }

  async function changeRecord<Table extends RecordTable>(
    table: Table,
    change: (record: RecordTypes[Table]) => RecordTypes[Table],
  ): Promise<void> {
    const existing = await findRecord(transaction, table, mutation.recordId);
    if (!existing || state === 'failed') return;
    const syncState: SyncState = existing.sync_state === 'failed' ? 'failed' : 'pending';
    await saveLocalRecord(transaction, table, change(existing), syncState);
  }

  switch (mutation.kind) {
    case 'edit_profile':
      return changeRecord('profiles', (profile) => applyEdit(profile, mutation.body));
    case 'create_site':
      return createRecord('sites', buildSite(mutation.body, author, createdAt));
    case 'edit_site':
      return changeRecord('sites', (site) => applySiteEdit(site, mutation.body, createdAt));
    case 'create_scaffold':
      return createRecord('scaffolds', buildScaffold(mutation.body, createdAt));
    case 'edit_scaffold':
      return changeRecord('scaffolds', (scaffold) => applyScaffoldEdit(scaffold, mutation.body, createdAt));
    case 'dismantle_scaffold':
      return changeRecord('scaffolds', (scaffold) => applyEdit(scaffold, mutation.body));
    case 'create_inspection':
      return createRecord(
        'inspections',
        await orderAfterPrevious(
          transaction,
          buildInspection(mutation.body, mutation.siteId, author, createdAt),
          mutation.body.previous_inspection_id,
        ),
      );
    case 'create_defect':
      return createRecord('defects', buildDefect(mutation.body, mutation.siteId, author, createdAt));
    case 'close_defect':
      return changeRecord('defects', (defect) => applyClosing(defect, mutation.body, author));
    case 'report_event':
      for (const event of buildEvents(mutation.body, author, createdAt)) await createRecord('events', event);
      return;
    case 'upload_photo':
      return;
  }
}

/** Fails the entries that need a refused one, frees those that no longer do, and returns the ones that changed. */
async function updateDependencyFailures(
  transaction: Transaction,
  entries: OutboxEntry[],
): Promise<OutboxEntry[]> {
  const blockedIds = findIdsBlockedByFailure(entries);
  const changedEntries = entries.filter(
    (entry) => blockedIds.has(entry.id) !== (entry.errorCode === 'dependency_failed'),
  );
  for (const entry of changedEntries) {
    entry.state = blockedIds.has(entry.id) ? 'failed' : 'pending';
    if (entry.state === 'failed') await markEntryFailed(transaction, entry.id, 'dependency_failed');
    else await markEntryPending(transaction, entry.id);
  }
  return changedEntries;
}

/**
 * Recomputes the records that `mutations` touch as the server's copy plus all unsent entries.
 * Every transaction that changes an outbox entry, or the server's copy beneath one, ends with this.
 */
export async function rebuildLocalRecords(
  transaction: Transaction,
  accountId: string,
  mutations: Mutation[],
): Promise<void> {
  if (mutations.length === 0) return;
  const entries = await listUnsentEntries(transaction);
  const changedEntries = await updateDependencyFailures(transaction, entries);
  const affected = [...mutations, ...changedEntries.map((entry) => entry.mutation)];
  const author = await getRecord(transaction, 'profiles', accountId);

  for (const table of new Set(affected.map(getRecordTable))) {
    const ids = affected.filter((mutation) => getRecordTable(mutation) === table).flatMap(listRecordIds);
    await clearLocalRecords(transaction, table, ids);
  }
  const affectedRecordIds = new Set(affected.map((mutation) => mutation.recordId));
  for (const entry of entries) {
    if (affectedRecordIds.has(entry.mutation.recordId)) await applyEntry(transaction, entry, author);
  }
}
