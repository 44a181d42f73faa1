import path from 'node:path';

import { defineConfig, type Project } from '@playwright/test';

import { ROOT_DIRECTORY } from '@/scripts/paths';
import { getDatabaseUrl } from '@/scripts/postgres';
import type { Language } from '@/types/records';

import {
  DATA_DIRECTORY,
  DATABASE_NAME,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
  SERVER_PORT,
  SERVER_URL,
} from './environment';

const TIME_ZONE = 'Europe/Berlin';
// The tests and the in-memory server derive dates in this process.
process.env.TZ = TIME_ZONE;

/** Covers a first run, which compiles the server and fills Metro's cache. */
const STARTUP_TIMEOUT_MS = 600_000;

export const SCREEN_HEIGHT = 844;
export const LOCALES: Record<Language, string> = { de: 'de-DE', en: 'en-GB' };

export const baseConfig = defineConfig({
  tsconfig: path.join(ROOT_DIRECTORY, 'tsconfig.json'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  globalTeardown: path.join(__dirname, 'removeServerData.ts'),
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: SCREEN_HEIGHT },
    locale: LOCALES.en,
    timezoneId: TIME_ZONE,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      name: 'server',
      cwd: ROOT_DIRECTORY,
      command: 'npx tsx e2e/support/removeServerData.ts && npm run dev:server',
      url: `${SERVER_URL}/healthz`,
      env: {
        LISTEN_HOST: '127.0.0.1',
        PORT: String(SERVER_PORT),
        DATABASE_URL: getDatabaseUrl(DATABASE_NAME),
        DATA_DIRECTORY,
      },
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      name: 'preview',
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      command: `npx expo export --platform web --no-minify && npx expo serve --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});

/** Runs the tours of e2e/screens in one variant, named like `de-dark-360`. */
export function createTourProject(language: Language, colorScheme: 'light' | 'dark', width: number): Project {
  return {
    name: `${language}-${colorScheme}-${width}`,
    testDir: 'e2e/screens',
    testMatch: '*.screens.ts',
    timeout: 300_000,
    use: { locale: LOCALES[language], colorScheme, viewport: { width, height: SCREEN_HEIGHT } },
  };
}
