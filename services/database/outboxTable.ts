import { listScaffoldIds, type Mutation, type OutboxEntry } from '@/domain/mutations';

import type { Transaction } from './database';

interface OutboxRow {
  id: string;
  group_id: string;
  state: OutboxEntry['state'];
  error_code: string | null;
  site_name: string | null;
  scaffold_labels: string;
  created_at: string;
  mutation: string;
}

/** Returns pending and failed entries in creation order. */
export async function listUnsentEntries(transaction: Transaction): Promise<OutboxEntry[]> {
  const rows = await transaction.select<OutboxRow>(
    "SELECT * FROM outbox WHERE state <> 'done' ORDER BY sequence",
  );
  return rows.map((row) => ({
    id: row.id,
    groupId: row.group_id,
    mutation: JSON.parse(row.mutation) as Mutation,
    state: row.state,
    errorCode: row.error_code,
    siteName: row.site_name,
    scaffoldLabels: JSON.parse(row.scaffold_labels) as string[],
    createdAt: row.created_at,
  }));
}

/** Does nothing when the mutation's `client_id` is stored already, so that a repeated save stores one record. */
export async function insertEntry(
  transaction: Transaction,
  mutation: Mutation,
  groupId: string,
  createdAt: string,
): Promise<void> {
  const newSiteName = mutation.kind === 'create_site' ? mutation.body.name : null;
  const newLabels = mutation.kind === 'create_scaffold' ? JSON.stringify([mutation.body.label]) : null;
  await transaction.run(
    `INSERT INTO outbox (id, group_id, site_id, kind, state, created_at, mutation, site_name, scaffold_labels)
     VALUES (?1, ?2, ?3, ?4, 'pending', ?5, ?6,
       coalesce(?7, (SELECT data ->> 'name' FROM sites WHERE id = ?3)),
       coalesce(?8, (SELECT json_group_array(data ->> 'label') FROM scaffolds
         WHERE id IN (SELECT value FROM json_each(?9) UNION SELECT scaffold_id FROM defects WHERE id = ?10))))
     ON CONFLICT (id) DO NOTHING`,
    [
      mutation.body.client_id,
      groupId,
      mutation.siteId,
      mutation.kind,
      createdAt,
      JSON.stringify(mutation),
      newSiteName,
      newLabels,
      JSON.stringify(listScaffoldIds(mutation)),
      mutation.recordId,
    ],
  );
}

export async function markEntryDone(
  transaction: Transaction,
  id: string,
  completedAt: string,
): Promise<void> {
  await transaction.run(
    "UPDATE outbox SET state = 'done', error_code = NULL, completed_at = ? WHERE id = ?",
    [completedAt, id],
  );
}

export async function markEntryFailed(
  transaction: Transaction,
  id: string,
  errorCode: string,
): Promise<void> {
  await transaction.run("UPDATE outbox SET state = 'failed', error_code = ? WHERE id = ?", [errorCode, id]);
}

export async function markEntryPending(transaction: Transaction, id: string): Promise<void> {
  await transaction.run("UPDATE outbox SET state = 'pending', error_code = NULL WHERE id = ?", [id]);
}

export async function deleteEntry(transaction: Transaction, id: string): Promise<void> {
  await transaction.run('DELETE FROM outbox WHERE id = ?', [id]);
}

export async function reopenAllEntries(transaction: Transaction): Promise<void> {
  await transaction.run("UPDATE outbox SET state = 'pending', error_code = NULL, completed_at = NULL");
}

export async function deleteEntriesDoneBefore(transaction: Transaction, instant: string): Promise<void> {
  await transaction.run("DELETE FROM outbox WHERE state = 'done' AND completed_at < ?", [instant]);
}
