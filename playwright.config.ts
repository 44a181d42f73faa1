import { defineConfig } from '@playwright/test';

import type { ContractOptions } from './e2e/contract/fixtures';
import { contractProjects } from './e2e/contract/projects';
import { baseConfig, createTourProject } from './e2e/support/baseConfig';

export default defineConfig<object, ContractOptions>(baseConfig, {
  projects: [
    ...contractProjects,
    { name: 'scenarios', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: 'contract/**' },
    createTourProject('en', 'light', 390),
    createTourProject('de', 'dark', 360),
  ],
});
