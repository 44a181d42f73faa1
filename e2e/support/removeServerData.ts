import { rm } from 'node:fs/promises';

import { runWithAdminConnection } from '@/scripts/postgres';

import { DATA_DIRECTORY, DATABASE_NAME } from './environment';

export default async function removeServerData(): Promise<void> {
  await runWithAdminConnection((client) =>
    client.query(`DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`),
  );
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
}

// Also run as a script before the server starts, since a killed run skips the teardown.
if (require.main === module) void removeServerData();
