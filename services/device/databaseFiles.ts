import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles } from './types';

/** expo-sqlite's default location below the document directory, on both platforms. */
const DATABASE_DIRECTORY = 'SQLite';

export const databaseFiles: DatabaseFiles = {
  // By default expo-sqlite shares one connection per file, so one caller's rollback would undo another's writes.
  open: (name) => openDatabaseAsync(name, { useNewConnection: true }),
  exists: async (name) => new File(Paths.document, DATABASE_DIRECTORY, name).exists,
};
