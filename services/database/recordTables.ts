import type { SqlValue } from '@/services/device/types';
import type {
  Defect,
  Inspection,
  Profile,
  Scaffold,
  ScaffoldEvent,
  Site,
  Stored,
  SyncState,
} from '@/types/records';

import type { Transaction } from './database';

export interface RecordTypes {
  profiles: Profile;
  sites: Site;
  scaffolds: Scaffold;
  inspections: Inspection;
  defects: Defect;
  events: ScaffoldEvent;
}

export type RecordTable = keyof RecordTypes;

export interface RecordRow {
  data: string;
  sync_state: SyncState;
}

export function parseRecordRow<Row>({ data, sync_state }: RecordRow): Stored<Row> {
  return Object.assign(JSON.parse(data) as Row & object, { sync_state });
}

/** `clause` is SQL that follows the table name. Values go into `params`, never into `clause`. */
export async function selectRecords<Table extends RecordTable>(
  transaction: Transaction,
  table: Table,
  clause: string,
  params: SqlValue[] = [],
): Promise<Stored<RecordTypes[Table]>[]> {
  const rows = await transaction.select<RecordRow>(`SELECT data, sync_state FROM ${table} ${clause}`, params);
  return rows.map((row) => parseRecordRow<RecordTypes[Table]>(row));
}

export async function findRecord<Table extends RecordTable>(
  transaction: Transaction,
  table: Table,
  id: string,
): Promise<Stored<RecordTypes[Table]> | null> {
  const [record] = await selectRecords(transaction, table, 'WHERE id = ?', [id]);
  return record ?? null;
}

export async function getRecord<Table extends RecordTable>(
  transaction: Transaction,
  table: Table,
  id: string,
): Promise<Stored<RecordTypes[Table]>> {
  const record = await findRecord(transaction, table, id);
  if (!record) throw new Error(`no row in ${table} with id ${id}`);
  return record;
}

/** Stores the server's copies in one statement, which matters for a first sync across the native bridge. */
export async function saveConfirmedRecords<Table extends RecordTable>(
  transaction: Transaction,
  table: Table,
  records: RecordTypes[Table][],
): Promise<void> {
  if (records.length === 0) return;
  await transaction.run(
    `INSERT INTO ${table} (id, confirmed) SELECT value ->> 'id', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET confirmed = excluded.confirmed`,
    [JSON.stringify(records)],
  );
}

export async function saveLocalRecord<Table extends RecordTable>(
  transaction: Transaction,
  table: Table,
  record: RecordTypes[Table],
  syncState: SyncState,
): Promise<void> {
  await transaction.run(
    `INSERT INTO ${table} (id, local, sync_state) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET local = excluded.local, sync_state = excluded.sync_state`,
    [record.id, JSON.stringify(record), syncState],
  );
}

/** Reverts the records to the server's copy, and deletes those that the server never had. */
export async function clearLocalRecords(
  transaction: Transaction,
  table: RecordTable,
  ids: string[],
): Promise<void> {
  const params = [JSON.stringify(ids)];
  const condition = 'id IN (SELECT value FROM json_each(?))';
  await transaction.run(`DELETE FROM ${table} WHERE ${condition} AND confirmed IS NULL`, params);
  await transaction.run(`UPDATE ${table} SET local = NULL, sync_state = 'synced' WHERE ${condition}`, params);
}
