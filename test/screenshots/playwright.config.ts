import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

/** One project per variant, named like `th-dark-320`. */
const projects = ['en', 'th', 'vi'].flatMap((locale) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${locale}-${colorScheme}-${viewport.width}`,
      use: { locale, colorScheme, viewport },
    })),
  ),
);

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../../test-results',
  projects,
});
