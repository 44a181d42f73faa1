import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync, closeSync, readFileSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from '@/scripts/paths';
import { getDatabaseUrl, runWithAdminConnection } from '@/scripts/postgres';

import { DATA_DIRECTORY, DATABASE_NAME } from './environment';

const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 25;

export const runCommand = promisify(execFile);

/** The database and the directory that the instances of one server share. */
export class ServerStorage {
  readonly databaseName: string;
  readonly databaseUrl: string;
  readonly dataDirectory: string;

  constructor(name: string) {
    this.databaseName = `${DATABASE_NAME}_${name}`;
    this.databaseUrl = getDatabaseUrl(this.databaseName);
    this.dataDirectory = `${DATA_DIRECTORY}-${name}`;
  }

  /** `go run` would put a second process between the test and the server that it kills. */
  async buildExecutable(goPackage: string): Promise<string> {
    const executablePath = path.join(this.dataDirectory, 'bin', path.basename(goPackage));
    await runCommand('go', [
      '-C',
      path.join(ROOT_DIRECTORY, 'server'),
      'build',
      '-o',
      executablePath,
      goPackage,
    ]);
    return executablePath;
  }

  async remove(): Promise<void> {
    await this.dropDatabase();
    await rm(this.dataDirectory, { recursive: true, force: true });
  }

  /** Replaces the database and the photos with those of `source`, to which nothing may be connected. */
  async copyFrom(source: ServerStorage): Promise<void> {
    await this.dropDatabase();
    await runWithAdminConnection((client) =>
      client.query(`CREATE DATABASE ${this.databaseName} TEMPLATE ${source.databaseName}`),
    );
    const photoDirectory = path.join(this.dataDirectory, 'photos');
    await rm(photoDirectory, { recursive: true, force: true });
    await cp(path.join(source.dataDirectory, 'photos'), photoDirectory, { recursive: true });
  }

  private dropDatabase(): Promise<void> {
    return runWithAdminConnection((client) =>
      client.query(`DROP DATABASE IF EXISTS ${this.databaseName} WITH (FORCE)`),
    );
  }
}

/** One process of the server's dev entry. */
export class GoServer {
  readonly url: string;
  readonly logPath: string;
  private child: ChildProcess | null = null;

  constructor(
    private readonly executablePath: string,
    private readonly storage: ServerStorage,
    private readonly port: number,
    private readonly environment: Record<string, string> = {},
  ) {
    this.url = `http://127.0.0.1:${port}`;
    this.logPath = path.join(storage.dataDirectory, `server-${port}.log`);
  }

  async start(): Promise<void> {
    const { databaseUrl, dataDirectory } = this.storage;
    mkdirSync(dataDirectory, { recursive: true });
    const logFile = openSync(this.logPath, 'a');
    const child = spawn(this.executablePath, {
      env: {
        ...process.env,
        LISTEN_HOST: '127.0.0.1',
        PORT: String(this.port),
        DATABASE_URL: databaseUrl,
        DATA_DIRECTORY: dataDirectory,
        ...this.environment,
      },
      stdio: ['ignore', logFile, logFile],
    });
    closeSync(logFile);
    this.child = child;

    const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
    while (!(await this.isServing())) {
      if (child.exitCode !== null || Date.now() > deadlineMs) {
        throw new Error(
          `the server on port ${this.port} did not start:\n${readFileSync(this.logPath, 'utf8').slice(-2000)}`,
        );
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }

  /** Sends SIGKILL, so requests and transactions under way are cut off. */
  async kill(): Promise<void> {
    const { child } = this;
    this.child = null;
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  private async isServing(): Promise<boolean> {
    const [result] = await Promise.allSettled([fetch(`${this.url}/healthz`)]);
    return result.status === 'fulfilled' && result.value.ok;
  }
}
