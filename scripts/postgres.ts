import { Client } from 'pg';

/** The default of the server's dev entry. */
export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/standfest_dev?sslmode=disable';

/** Returns the address of another database on the PostgreSQL server at `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  return Object.assign(new URL(DATABASE_URL), { pathname: databaseName }).href;
}

export async function runWithConnection(
  url: string,
  task: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await task(client);
  } finally {
    await client.end();
  }
}

export function runWithAdminConnection(task: (client: Client) => Promise<unknown>): Promise<void> {
  return runWithConnection(getDatabaseUrl('postgres'), task);
}
