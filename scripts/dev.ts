import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { ROOT_DIRECTORY } from './paths';
import { DATABASE_URL, runWithAdminConnection } from './postgres';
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
const HEALTH_POLL_INTERVAL_MS = 200;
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

function spawnServer(): ChildProcess {
  return spawn(SERVER_BINARY_PATH, {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, PORT, DATABASE_URL, DATA_DIRECTORY },
  });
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
  while (!(await isServerHealthy())) await setTimeout(HEALTH_POLL_INTERVAL_MS);

  await seedServer(SERVER_URL, DATA_DIRECTORY);
  await startExpo({ EXPO_PUBLIC_DEV_SERVER_PORT: PORT });
});
