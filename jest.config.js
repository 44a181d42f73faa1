const { moduleNameMapper } = require('jest-expo/jest-preset');

// Workers inherit the time zone, in which calendar dates and daylight saving are tested.
process.env.TZ = 'Europe/Berlin';

const IGNORED_PATHS = ['/node_modules/', '<rootDir>/e2e/', '<rootDir>/server/'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/services/device/**/*.test.ts'],
    testPathIgnorePatterns: IGNORED_PATHS,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/setupLibraries.ts', '<rootDir>/dev/jest/setupScreenTests.ts'],
  };
}

module.exports = {
  // A cold Babel cache makes the first render of a test file slow.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: [...IGNORED_PATHS, '<rootDir>/services/device/'],
      // jest-expo derives this from the `paths` of tsconfig.json.
      moduleNameMapper,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
