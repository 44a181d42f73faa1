import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { testLogins } from '@/dev/sampleData/testLogins';

import { EXPO_CLI_PATH, ROOT_DIRECTORY } from './paths';

/** Prints the test logins and runs Expo on the dev entry until it exits. Passes on the script's arguments. */
export async function startExpo(environment: Record<string, string>): Promise<void> {
  console.log('\nTest logins');
  console.table(testLogins, ['email', 'password']);

  const expo = spawn(process.execPath, [EXPO_CLI_PATH, 'start', 'dev', ...process.argv.slice(2)], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...environment },
  });
  process.on('exit', () => expo.kill());
  await once(expo, 'exit');
  process.exit(expo.exitCode ?? 0);
}
