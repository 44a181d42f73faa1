import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
