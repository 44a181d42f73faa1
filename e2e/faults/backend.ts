import { Client } from 'pg';

import { createNodeServerConnection } from '@/dev/server/nodeServerConnection';
import type { ServerConnection } from '@/services/device/types';

import { SERVER_PORT } from '../support/environment';
import { GoServer, runCommand, ServerStorage } from '../support/goServer';

/** An edit leaves no row of its own, so triggers log each time that an edited field takes a new value. */
const EDIT_LOG_SCHEMA = `
  CREATE TABLE applied_edits (marker text);
  CREATE INDEX ON applied_edits (marker);
  CREATE FUNCTION log_edit() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
    INSERT INTO applied_edits SELECT to_jsonb(NEW) ->> TG_ARGV[0]
      WHERE to_jsonb(NEW) -> TG_ARGV[0] <> to_jsonb(OLD) -> TG_ARGV[0];
    RETURN NULL;
  END $$;
  CREATE TRIGGER log_edit AFTER UPDATE ON users FOR EACH ROW EXECUTE FUNCTION log_edit('company');
  CREATE TRIGGER log_edit AFTER UPDATE ON sites FOR EACH ROW EXECUTE FUNCTION log_edit('address');
  CREATE TRIGGER log_edit AFTER UPDATE ON scaffolds FOR EACH ROW EXECUTE FUNCTION log_edit('location_text');`;

export interface Executables {
  dev: string;
  release: string;
}

/** A Go server with its own database, which the assertions read directly. It runs one schedule at a time. */
export class Backend {
  readonly connection: ServerConnection;
  private readonly storage: ServerStorage;
  private readonly backupStorage: ServerStorage;
  private readonly server: GoServer;
  private client: Client | null = null;

  constructor(
    workerIndex: number,
    private readonly executables: Executables,
  ) {
    this.storage = new ServerStorage(`faults_${workerIndex}`);
    this.backupStorage = new ServerStorage(`faults_${workerIndex}_backup`);
    this.server = new GoServer(executables.dev, this.storage, SERVER_PORT + 1 + workerIndex);
    this.connection = createNodeServerConnection(this.server.url);
  }

  async create(): Promise<void> {
    await this.storage.remove();
    await this.start();
    await this.query(EDIT_LOG_SCHEMA);
  }

  async remove(): Promise<void> {
    await this.stop();
    await this.storage.remove();
    await this.backupStorage.remove();
  }

  async query<Row extends object>(sql: string, params: unknown[] = []): Promise<Row[]> {
    if (!this.client) throw new Error('the backend is stopped');
    return (await this.client.query<Row>(sql, params)).rows;
  }

  async killAndRestartServer(): Promise<void> {
    await this.server.kill();
    await this.server.start();
  }

  async createBackup(): Promise<void> {
    await this.stop();
    await this.backupStorage.copyFrom(this.storage);
    await this.start();
  }

  async restoreBackup(): Promise<void> {
    await this.stop();
    await this.storage.copyFrom(this.backupStorage);
    await runCommand(this.executables.release, ['after-restore'], {
      env: { ...process.env, DATABASE_URL: this.storage.databaseUrl },
    });
    await this.start();
  }

  private async start(): Promise<void> {
    await this.server.start();
    this.client = new Client({ connectionString: this.storage.databaseUrl });
    await this.client.connect();
  }

  private async stop(): Promise<void> {
    await this.client?.end();
    this.client = null;
    await this.server.kill();
  }
}
