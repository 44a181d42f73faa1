import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { databaseFiles } from './databaseFiles';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('opens a connection that no other caller shares', async () => {
  await databaseFiles.open('account.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith('account.db', { useNewConnection: true });
});

test("finds a database in expo-sqlite's directory", async () => {
  new File(Paths.document, 'SQLite/existing.db').create({ intermediates: true });

  expect(await databaseFiles.exists('existing.db')).toBe(true);
});

test('reports a database that a reinstall removed as missing', async () => {
  expect(await databaseFiles.exists('removed.db')).toBe(false);
});
