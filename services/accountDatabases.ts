import { createDatabase, type Database } from './database/database';
import { migrateDatabase } from './database/migrations';
import type { DatabaseFiles } from './device/types';

const DATABASE_NAME_PATTERN = /^account-(.+)\.db$/;

export function getDatabaseName(accountId: string): string {
  return `account-${accountId}.db`;
}

export async function listStoredAccountIds(databases: DatabaseFiles): Promise<string[]> {
  return (await databases.listNames()).flatMap((name) => DATABASE_NAME_PATTERN.exec(name)?.[1] ?? []);
}

export async function openAccountDatabase(databases: DatabaseFiles, accountId: string): Promise<Database> {
  const connection = await databases.open(getDatabaseName(accountId));
  try {
    await migrateDatabase(connection);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createDatabase(connection);
}
