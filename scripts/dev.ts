import { spawn, spawnSync, type ChildProcessByStdio } from 'node:child_process';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';

import { ROOT_DIRECTORY } from './paths';
import { DATABASE_URL, runWithAdminConnection, runWithConnection } from './postgres';
import { runScript } from './runScript';
import { seedServer } from './seedServer';
import { startExpo } from './startExpo';

const PORT = process.env.PORT ?? '8080';
const SERVER_URL = `http://127.0.0.1:${PORT}`;
const DATA_DIRECTORY = path.resolve(ROOT_DIRECTORY, process.env.DATA_DIRECTORY ?? '.dev-data');
const SERVER_BINARY_PATH = path.join(
  DATA_DIRECTORY,
  process.platform === 'win32' ? 'dev-server.exe' : 'dev-server',
);
const POLL_INTERVAL_MS = 200;
/** What server/dev/devmail prints for one mail. */
const PRINTED_MAIL_PATTERN = /\n--- Mail ---\n.*?------------\n/gs;
const DEMO_HINT = '`npm run demo` runs the app without Go and PostgreSQL.';

async function checkPostgres(): Promise<void> {
  try {
    await runWithAdminConnection((client) => client.query('SELECT 1'));
  } catch (error) {
    const { host } = new URL(DATABASE_URL);
    throw new Error(
      `PostgreSQL at ${host} is not usable (${String(error)}).\nStart it, or set DATABASE_URL. ${DEMO_HINT}`,
    );
  }
}

/** `go run` would leave its child process running when this script ends. */
function buildServer(): void {
  console.log('Building the server…');
  const { error, status } = spawnSync('go', ['-C', 'server', 'build', '-o', SERVER_BINARY_PATH, './dev'], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
  if (error) throw new Error(`Go is not installed, or not on PATH (${error.message}). ${DEMO_HINT}`);
  if (status !== 0) throw new Error('The server does not compile.');
}

function isServerHealthy(): Promise<boolean> {
  return fetch(`${SERVER_URL}/healthz`).then(
    (response) => response.ok,
    () => false,
  );
}

function spawnServer(): ChildProcessByStdio<null, Readable, null> {
  return spawn(SERVER_BINARY_PATH, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, PORT, DATABASE_URL, DATA_DIRECTORY },
  });
}

/** The server sends mail outside the request that caused it. */
function waitForMailDelivery(): Promise<void> {
  return runWithConnection(DATABASE_URL, async (client) => {
    const query =
      'SELECT 1 FROM queued_mails WHERE attempt_count = 0 AND expires_at > now() AND next_attempt_at <= now()';
    do await setTimeout(POLL_INTERVAL_MS);
    while ((await client.query(query)).rowCount);
  });
}

/** Prints `serverOutput`, apart from the sample data's mails, which would bury the test logins. */
async function seedWithoutPrintingMails(serverOutput: Readable): Promise<void> {
  let bufferedText = '';
  const bufferText = (text: string) => (bufferedText += text);
  serverOutput.setEncoding('utf8').on('data', bufferText);
  try {
    await seedServer(SERVER_URL, DATA_DIRECTORY);
    await waitForMailDelivery();
  } finally {
    process.stdout.write(bufferedText.replace(PRINTED_MAIL_PATTERN, ''));
    serverOutput.off('data', bufferText).pipe(process.stdout);
  }
}

runScript(async () => {
  await checkPostgres();
  buildServer();
  if (await isServerHealthy()) throw new Error(`Port ${PORT} is in use. Stop that server, or set PORT.`);

  const server = spawnServer();
  process.on('exit', () => server.kill());
  server.on('exit', (status) => {
    if (status) console.error(`\nThe server exited with status ${status}.`);
    process.exit(status ?? 0);
  });
  while (!(await isServerHealthy())) await setTimeout(POLL_INTERVAL_MS);

  await seedWithoutPrintingMails(server.stdout);
  await startExpo({ EXPO_PUBLIC_DEV_SERVER_PORT: PORT });
});
