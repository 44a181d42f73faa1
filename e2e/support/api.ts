import { randomUUID } from 'node:crypto';

import { testLogins } from '@/dev/sampleData/testLogins';
import { ApiClient } from '@/dev/server/apiClient';
import { getDatabaseUrl, runWithAdminConnection, runWithConnection } from '@/scripts/postgres';
import { seedServer } from '@/scripts/seedServer';
import type { Clock } from '@/services/device/types';
import type { Language, Role, Schemas } from '@/types/records';

import { Account } from './account';
import { DATA_DIRECTORY, DATABASE_NAME, SERVER_PORT, SERVER_URL } from './environment';
import { readMailedCode, server } from './server';

/** Prepares and inspects the Go server's data without the app. */
export class Api {
  readonly readMailedCode = readMailedCode;

  constructor(
    private readonly clock: Clock,
    private readonly language: Language,
  ) {}

  /** Not signed in. */
  get client(): ApiClient {
    return new ApiClient(server).atTime(this.clock.now());
  }

  createEmail(): string {
    return `user-${randomUUID().slice(0, 8)}@weber-bau.example`;
  }

  /** Registers a new, empty account. The default role is `qualified_person`. */
  async createAccount(fields?: Partial<Schemas['RegisterRequest']>): Promise<Account> {
    const defaults = testLogins[fields?.role ?? 'qualified_person'];
    const body = { ...defaults, email: this.createEmail(), language: this.language, ...fields };
    return new Account(await this.client.call('register', { body }), body.password, this.clock);
  }

  /** Does what the account's own phones can see of the deletion job, which runs only once an hour. */
  async markAccountDeleted({ profile }: Account): Promise<void> {
    await runWithConnection(getDatabaseUrl(DATABASE_NAME), (connection) =>
      connection.query(
        `WITH revoked AS (DELETE FROM sessions WHERE user_id = $1)
         INSERT INTO deleted_accounts VALUES (sha256(uuid_send($1)))`,
        [profile.id],
      ),
    );
  }

  /** The sample data end at the real time and are shared by all tests of a run: read them, but write nothing. */
  async signInSampleUser(role: Role): Promise<Account> {
    await runWithAdminConnection(async (connection) => {
      // Keeps parallel workers from seeding twice. Closing the connection releases the lock.
      await connection.query('SELECT pg_advisory_lock($1)', [SERVER_PORT]);
      await seedServer(SERVER_URL, DATA_DIRECTORY);
    });
    const { email, password } = testLogins[role];
    return new Account(await this.client.call('login', { body: { email, password } }), password, this.clock);
  }
}
