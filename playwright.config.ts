import { defineConfig } from '@playwright/test';

import { baseConfig, createTourProject } from './e2e/support/baseConfig';

export default defineConfig(baseConfig, {
  projects: [
    { name: 'contract', testDir: 'e2e/contract' },
    { name: 'scenarios', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: 'contract/**' },
    createTourProject('en', 'light', 390),
    createTourProject('de', 'dark', 360),
  ],
});
