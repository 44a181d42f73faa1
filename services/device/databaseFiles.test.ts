import { File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { databaseFiles } from './databaseFiles';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));

function createFile(name: string): File {
  const file = new File(Paths.document, 'SQLite', name);
  file.create({ intermediates: true });
  return file;
}

test('opens a connection that no other caller shares', async () => {
  await databaseFiles.open('account.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('account.db', { useNewConnection: true });
});

test("finds a database in expo-sqlite's directory", async () => {
  createFile('existing.db');

  expect(await databaseFiles.exists('existing.db')).toBe(true);
});

test('reports a database that a reinstall removed as missing', async () => {
  expect(await databaseFiles.exists('removed.db')).toBe(false);
});

test('lists a database without its write-ahead log', async () => {
  createFile('listed.db');
  createFile('listed.db-wal');

  const names = await databaseFiles.listNames();

  expect(names.filter((name) => name.startsWith('listed'))).toEqual(['listed.db']);
});

test('removes a database together with the write-ahead log that expo-sqlite leaves', async () => {
  const log = createFile('deleted.db-wal');

  await databaseFiles.remove('deleted.db');

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('deleted.db');
  expect(log.exists).toBe(false);
});

test('keeps the write-ahead log when expo-sqlite refuses to delete an open database', async () => {
  const log = createFile('open.db-wal');
  jest.mocked(deleteDatabaseAsync).mockRejectedValueOnce(new Error('database is currently open'));

  await expect(databaseFiles.remove('open.db')).rejects.toThrow('currently open');

  expect(log.exists).toBe(true);
});
