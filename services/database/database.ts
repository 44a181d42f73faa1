import type { SqlConnection, SqlValue } from '@/services/device/types';
import { createTaskQueue } from '@/utils/taskQueue';

export interface Transaction {
  run(source: string, params?: SqlValue[]): Promise<void>;
  select<Row>(source: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface Database {
  /** Runs `work` with no write between its queries. */
  read<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Commits when `work` resolves and rolls back when it rejects. `work` must make no network call. */
  write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Waits for queued work. Later calls reject. */
  close(): Promise<void>;
}

/** All access goes through one queue: on a shared connection, one task's rollback would discard another's writes. */
export function createDatabase(connection: SqlConnection): Database {
  const enqueueTask = createTaskQueue();

  const transaction: Transaction = {
    run: async (source, params = []) => {
      await connection.runAsync(source, params);
    },
    select: (source, params = []) => connection.getAllAsync(source, params),
  };

  async function runInTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
      const result = await work(transaction);
      await connection.execAsync('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk; the ROLLBACK then fails and must not mask `error`.
      await Promise.allSettled([connection.execAsync('ROLLBACK')]);
      throw error;
    }
  }

  return {
    read: (work) => enqueueTask(() => work(transaction)),
    write: (work) => enqueueTask(() => runInTransaction(work)),
    close: () => enqueueTask(() => connection.closeAsync()),
  };
}
