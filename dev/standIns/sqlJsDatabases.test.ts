import initSqlJs from 'sql.js';

import type { DatabaseFiles } from '@/services/device/types';

import { createMemoryStore } from './keyValueStore';
import { createSqlJsDatabases } from './sqlJsDatabases';

async function openWithTable(databases: DatabaseFiles) {
  const connection = await databases.open('test.db');
  await connection.execAsync('CREATE TABLE notes (text TEXT)');
  return connection;
}

async function readNotes(databases: DatabaseFiles) {
  return (await databases.open('test.db')).getAllAsync('SELECT text FROM notes', []);
}

test('keeps committed rows and drops an open transaction on close', async () => {
  const databases = createSqlJsDatabases(initSqlJs, { isFull: false });
  const connection = await openWithTable(databases);
  await connection.runAsync('INSERT INTO notes VALUES (?)', ['committed']);
  await connection.execAsync("BEGIN; INSERT INTO notes VALUES ('uncommitted')");
  await connection.closeAsync();

  expect(await readNotes(databases)).toEqual([{ text: 'committed' }]);
});

test('saves only committed rows to the snapshot', async () => {
  const snapshots = createMemoryStore<Uint8Array>();
  const connection = await openWithTable(createSqlJsDatabases(initSqlJs, { isFull: false }, snapshots));
  await connection.execAsync("BEGIN; INSERT INTO notes VALUES ('committed'); COMMIT");
  await connection.execAsync("BEGIN; INSERT INTO notes VALUES ('uncommitted')");

  const reloaded = createSqlJsDatabases(initSqlJs, { isFull: false }, snapshots);
  expect(await readNotes(reloaded)).toEqual([{ text: 'committed' }]);
});

test('refuses a write while the disk is full', async () => {
  const connection = await openWithTable(createSqlJsDatabases(initSqlJs, { isFull: true }));

  await expect(connection.runAsync('INSERT INTO notes VALUES (?)', ['x'])).rejects.toThrow('disk is full');
});
