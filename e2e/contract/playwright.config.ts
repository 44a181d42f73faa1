import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';
import type { ContractOptions } from './fixtures';
import { contractProjects } from './projects';

/** The contract suite alone. It starts its own servers and needs no browser preview. */
export default defineConfig<object, ContractOptions>({
  ...baseConfig,
  webServer: [],
  globalTeardown: [],
  projects: contractProjects,
});
