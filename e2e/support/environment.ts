import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/scripts/paths';

/** Runs with different values of `E2E_PORT` share no port, database or directory on the server. */
export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8190);
export const SERVER_PORT = PREVIEW_PORT + 1;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
export const DATABASE_NAME = `standfest_e2e_${PREVIEW_PORT}`;
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev-data', `e2e-${PREVIEW_PORT}`);

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}
