import { defineConfig } from '@playwright/test';

import { baseConfig, createTourProject } from './e2e/support/baseConfig';

const LANGUAGES = ['en', 'de'] as const;
const COLOR_SCHEMES = ['light', 'dark'] as const;
const WIDTHS = [390, 360];

const projects = LANGUAGES.flatMap((language) =>
  COLOR_SCHEMES.flatMap((colorScheme) =>
    WIDTHS.map((width) => createTourProject(language, colorScheme, width)),
  ),
);

export default defineConfig(baseConfig, {
  metadata: { writesScreenshots: true },
  use: { deviceScaleFactor: 2 },
  projects: projects.filter(({ name }) => !process.env.VARIANT || name === process.env.VARIANT),
});
