import type { SqlConnection } from '@/services/device/types';

/**
 * Every record table has the same stored columns. `confirmed` is the server's copy, and `local` is that copy with
 * this phone's unsent changes applied. The other columns are generated from the two, for indexes.
 */
function defineRecordTable(name: string, generatedColumns: string[]): string {
  return `CREATE TABLE ${name} (
    id TEXT PRIMARY KEY NOT NULL,
    sync_state TEXT NOT NULL DEFAULT 'synced' CHECK (sync_state IN ('pending', 'synced', 'failed')),
    ${generatedColumns.map((column) => `${column},`).join('\n')}
    local TEXT,
    confirmed TEXT,
    data TEXT GENERATED ALWAYS AS (coalesce(local, confirmed)) VIRTUAL
  );`;
}

function defineTextColumn(field: string): string {
  return `${field} TEXT GENERATED ALWAYS AS (coalesce(local, confirmed) ->> '${field}') STORED`;
}

/** Instants are compared as numbers, since their JSON form has a varying count of decimals. */
function defineOccurredAtColumn(field: string): string {
  return `occurred_at REAL GENERATED ALWAYS AS (unixepoch(coalesce(local, confirmed) ->> '${field}', 'subsec')) STORED`;
}

const INITIAL_SCHEMA = `
  ${defineRecordTable('profiles', [])}
  ${defineRecordTable('sites', [])}

  ${defineRecordTable('scaffolds', [defineTextColumn('site_id')])}
  CREATE INDEX scaffolds_by_site ON scaffolds (site_id);

  ${defineRecordTable('inspections', [...['site_id', 'scaffold_id', 'kind', 'performed_on'].map(defineTextColumn), defineOccurredAtColumn('performed_at')])}
  CREATE INDEX inspections_by_site ON inspections (site_id, performed_on, kind);
  CREATE INDEX inspections_by_scaffold ON inspections (scaffold_id, occurred_at, kind, performed_on);
  CREATE INDEX qualified_inspections ON inspections (scaffold_id, occurred_at, id) WHERE kind = 'qualified';
  CREATE INDEX unsent_inspections ON inspections (site_id) WHERE sync_state <> 'synced';

  ${defineRecordTable('defects', [...['site_id', 'scaffold_id', 'color', 'status'].map(defineTextColumn), defineOccurredAtColumn('created_at')])}
  CREATE INDEX defects_by_site ON defects (site_id);
  CREATE INDEX defects_by_scaffold ON defects (scaffold_id, occurred_at);

  ${defineRecordTable('events', [...['site_id', 'scaffold_id', 'kind', 'occurred_on'].map(defineTextColumn), defineOccurredAtColumn('reported_at')])}
  CREATE INDEX events_by_site ON events (site_id, occurred_on);
  CREATE INDEX events_by_scaffold ON events (scaffold_id, occurred_at);
  CREATE INDEX blocking_events ON events (site_id) WHERE kind <> 'unused_today';

  CREATE TABLE site_downloads (
    site_id TEXT PRIMARY KEY NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('created_here', 'partial', 'complete'))
  );

  CREATE TABLE outbox (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    group_id TEXT NOT NULL,
    site_id TEXT,
    kind TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('pending', 'failed', 'done')),
    error_code TEXT,
    site_name TEXT,
    scaffold_labels TEXT NOT NULL,
    created_at TEXT NOT NULL,
    completed_at TEXT,
    mutation TEXT NOT NULL
  );
  CREATE INDEX unsent_outbox ON outbox (sequence) WHERE state <> 'done';

  CREATE TABLE drafts (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
  CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);
`;

/** Append only: a released migration never changes. The index plus one is the `user_version`. */
const MIGRATIONS = [INITIAL_SCHEMA];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  // FULL syncs each commit, so a saved record survives an empty battery.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;');
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`database user_version ${version} is newer than the supported ${MIGRATIONS.length}`);
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await connection.execAsync(`BEGIN IMMEDIATE; ${migration} PRAGMA user_version = ${index + 1}; COMMIT;`);
  }
}
