import initSqlJs from 'sql.js';

import { createSqlJsDatabases } from '@/dev/standIns/sqlJsDatabases';

import { createDatabase } from './database';
import { readValue, writeValue } from './keyValueTables';
import { migrateDatabase } from './migrations';

async function openConnection() {
  const connection = await createSqlJsDatabases(initSqlJs, { isFull: false }).open('test.db');
  await migrateDatabase(connection);
  return connection;
}

test("one task's rollback discards only its own writes", async () => {
  const database = createDatabase(await openConnection());

  await Promise.allSettled([
    database.write(async (transaction) => {
      await writeValue(transaction, 'drafts', 'failed', 1);
      throw new Error('expected failure');
    }),
    database.write((transaction) => writeValue(transaction, 'drafts', 'committed', 2)),
  ]);

  expect(await database.read((transaction) => transaction.select('SELECT key FROM drafts'))).toEqual([
    { key: 'committed' },
  ]);
});

test('keeps the rows when it migrates a current database', async () => {
  const connection = await openConnection();
  const database = createDatabase(connection);
  await database.write((transaction) => writeValue(transaction, 'settings', 'language', 'de'));

  await migrateDatabase(connection);

  expect(await database.read((transaction) => readValue(transaction, 'settings', 'language'))).toBe('de');
});

test('refuses a database of a newer release', async () => {
  const connection = await openConnection();
  await connection.execAsync('PRAGMA user_version = 99');

  await expect(migrateDatabase(connection)).rejects.toThrow('user_version 99');
});
