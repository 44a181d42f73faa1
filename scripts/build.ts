import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { requireHttpsUrl } from '@/services/device/serverConnection';

import { EXPO_CLI_PATH, ROOT_DIRECTORY } from './paths';
import { runScript } from './runScript';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const EXAMPLE_API_URL = 'https://api.standfest.example';
const ANDROID_BUDGET_BYTES = 7_800_000;
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|scripts)\/|node_modules\/(sql\.js|idb-keyval|react-native-web)\//;

type Platform = 'android' | 'ios';

/** dist/metadata.json, as `expo export` writes it. */
interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

function readOutputJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Value;
}

function exportBundles(apiUrl: string): void {
  // Metro's cache is not keyed by inlined variables, so a shared one could ship an earlier build's address.
  const cacheDirectory = mkdtempSync(path.join(tmpdir(), 'standfest-build-'));
  try {
    execFileSync(
      process.execPath,
      [EXPO_CLI_PATH, 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
      {
        cwd: ROOT_DIRECTORY,
        stdio: 'inherit',
        env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl, TMPDIR: cacheDirectory, TEMP: cacheDirectory },
      },
    );
  } finally {
    rmSync(cacheDirectory, { recursive: true });
  }
}

/** Returns the size of the bundle with its assets, in bytes. */
function inspectBundle(platform: Platform): number {
  const { bundle, assets } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform];
  if (!bundle.endsWith('.hbc')) throw new Error(`The ${platform} bundle ${bundle} is not Hermes bytecode.`);

  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/index.ts')) throw new Error(`The source map of ${bundle} does not list /index.ts.`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
  }

  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...filePaths].reduce(
    (sum, filePath) => sum + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  );
}

function buildServer(): void {
  const args = ['-C', 'server', 'build', '-trimpath', '-o', OUTPUT_DIRECTORY, './cmd/standfest-server'];
  execFileSync('go', args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, CGO_ENABLED: '0' },
  });
}

function formatSize(sizeBytes: number): string {
  return `${(sizeBytes / 1_000_000).toFixed(2)} MB`;
}

runScript(async () => {
  const apiUrl = requireHttpsUrl(process.env.EXPO_PUBLIC_API_URL ?? EXAMPLE_API_URL);
  exportBundles(apiUrl);
  const androidBytes = inspectBundle('android');
  const iosBytes = inspectBundle('ios');
  buildServer();

  console.log(`\nAndroid bundle with assets: ${formatSize(androidBytes)}`);
  console.log(`iOS bundle with assets: ${formatSize(iosBytes)}`);
  console.log(`Server address in both: ${apiUrl} (set with EXPO_PUBLIC_API_URL)`);
  if (androidBytes > ANDROID_BUDGET_BYTES) {
    throw new Error(`The Android bundle exceeds its budget of ${formatSize(ANDROID_BUDGET_BYTES)}.`);
  }
});
