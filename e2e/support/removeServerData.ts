import { rm } from 'node:fs/promises';

import { withAdminConnection } from '@/scripts/postgres';

import { DATA_DIRECTORY, DATABASE_NAME } from './environment';

export default async function removeServerData(): Promise<void> {
  await withAdminConnection((client) =>
    client.query(`DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`),
  );
  await rm(DATA_DIRECTORY, { recursive: true, force: true });
}

// Also run as a script before the server starts, since a killed run skips the teardown.
if (require.main === module) void removeServerData();
