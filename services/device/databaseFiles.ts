import { Directory, File, Paths } from 'expo-file-system';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from './types';

/** expo-sqlite's default location below the document directory, on both platforms. */
const DATABASE_DIRECTORY = 'SQLite';

const JOURNAL_SUFFIXES = ['-wal', '-shm', '-journal'];

export const databaseFiles: DatabaseFiles = {
  // By default expo-sqlite shares one connection per file, so one caller's rollback would undo another's writes.
  open: (name) => openDatabaseAsync(name, { useNewConnection: true }),
  exists: async (name) => new File(Paths.document, DATABASE_DIRECTORY, name).exists,
  async listNames() {
    const directory = new Directory(Paths.document, DATABASE_DIRECTORY);
    if (!directory.exists) return [];
    return directory
      .list()
      .map((entry) => entry.name)
      .filter((name) => !JOURNAL_SUFFIXES.some((suffix) => name.endsWith(suffix)));
  },
  async remove(name) {
    // expo-sqlite deletes only the main file, and a write-ahead log holds records too.
    await deleteDatabaseAsync(name);
    for (const suffix of JOURNAL_SUFFIXES) {
      const journal = new File(Paths.document, DATABASE_DIRECTORY, name + suffix);
      if (journal.exists) journal.delete();
    }
  },
};
