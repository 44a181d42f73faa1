import type { Transaction } from './database';

type KeyValueTable = 'drafts' | 'settings';

export async function readValue<Value>(
  transaction: Transaction,
  table: KeyValueTable,
  key: string,
): Promise<Value | null> {
  const [row] = await transaction.select<{ value: string }>(`SELECT value FROM ${table} WHERE key = ?`, [
    key,
  ]);
  return row ? (JSON.parse(row.value) as Value) : null;
}

export async function writeValue(
  transaction: Transaction,
  table: KeyValueTable,
  key: string,
  value: unknown,
): Promise<void> {
  await transaction.run(`INSERT OR REPLACE INTO ${table} (key, value) VALUES (?, ?)`, [
    key,
    JSON.stringify(value),
  ]);
}

export async function deleteValue(
  transaction: Transaction,
  table: KeyValueTable,
  key: string,
): Promise<void> {
  await transaction.run(`DELETE FROM ${table} WHERE key = ?`, [key]);
}
