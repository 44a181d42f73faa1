import type { Database, SqlJsStatic } from 'sql.js';

import type { DatabaseFiles, SqlConnection, SqlValue } from '@/services/device/types';

import { assertFreeSpace, type Disk } from './disk';
import type { KeyValueStore } from './keyValueStore';

/** sql.js does not expose `sqlite3_get_autocommit`; `BEGIN` fails only inside a transaction. */
function isInTransaction(database: Database): boolean {
  try {
    database.exec('BEGIN; COMMIT');
    return false;
  } catch {
    return true;
  }
}

function selectRows<Row>(database: Database, source: string, params: SqlValue[]): Row[] {
  const statement = database.prepare(source);
  try {
    statement.bind(params);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    statement.free();
  }
}

/** `export` reopens the database, which resets `foreign_keys` and the count of changes. */
function exportDatabase(database: Database): Uint8Array {
  const [setting] = selectRows<{ foreign_keys: number }>(database, 'PRAGMA foreign_keys', []);
  const bytes = database.export();
  if (setting?.foreign_keys) database.exec('PRAGMA foreign_keys = ON');
  return bytes;
}

function createConnection(database: Database, disk: Disk, saveCommitted: () => Promise<void>): SqlConnection {
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed) throw new Error('database connection is closed');
  }

  return {
    async execAsync(source) {
      assertOpen();
      database.exec(source);
      await saveCommitted();
    },
    async runAsync(source, params) {
      assertOpen();
      assertFreeSpace(disk);
      database.run(source, params);
      await saveCommitted();
    },
    async getAllAsync<Row>(source: string, params: SqlValue[]) {
      assertOpen();
      return selectRows<Row>(database, source, params);
    },
    async closeAsync() {
      assertOpen();
      isClosed = true;
      if (isInTransaction(database)) database.exec('ROLLBACK');
    },
  };
}

export interface SqlJsDatabases extends DatabaseFiles {
  saveSnapshots(): Promise<void>;
}

/** A database outlives its connections. With `snapshots` it is also saved, by default after each commit. */
export function createSqlJsDatabases(
  loadSqlJs: () => Promise<SqlJsStatic>,
  disk: Disk,
  snapshots?: KeyValueStore<Uint8Array>,
  isSavedOnCommit = true,
): SqlJsDatabases {
  const databases = new Map<string, Promise<Database>>();

  async function loadDatabase(name: string): Promise<Database> {
    const sqlJs = await loadSqlJs();
    return new sqlJs.Database(await snapshots?.get(name));
  }

  async function saveSnapshot(name: string, database: Database): Promise<void> {
    if (snapshots && !isInTransaction(database)) await snapshots.set(name, exportDatabase(database));
  }

  return {
    async open(name) {
      const loading = databases.get(name) ?? loadDatabase(name);
      databases.set(name, loading);
      const database = await loading;
      return createConnection(database, disk, async () => {
        if (isSavedOnCommit) await saveSnapshot(name, database);
      });
    },
    async saveSnapshots() {
      for (const [name, loading] of databases) await saveSnapshot(name, await loading);
    },
    exists: async (name) => databases.has(name) || (await snapshots?.get(name)) !== undefined,
    async listNames() {
      const savedNames = (await snapshots?.listKeys()) ?? [];
      return [...new Set([...databases.keys(), ...savedNames])];
    },
    async remove(name) {
      (await databases.get(name))?.close();
      databases.delete(name);
      await snapshots?.delete(name);
    },
  };
}
