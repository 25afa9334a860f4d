import { LANGUAGES } from '@kelok/core';
import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

/** One project per variant, named like `th-dark-320`. */
const defaultTextProjects = ['en', 'th', 'vi'].flatMap((locale) =>
  ['light', 'dark'].flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${locale}-${colorScheme}-${viewport.width}`,
      use: { locale, colorScheme, viewport },
    })),
  ),
);

/** Chromium applies `text-size-adjust` only while it emulates a phone. */
const largeTextProjects = LANGUAGES.map((locale) => ({
  name: `${locale}-large-text`,
  use: { locale, viewport: VIEWPORTS[1], isMobile: true, hasLargeText: true },
}));

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../../test-results',
  projects: [...defaultTextProjects, ...largeTextProjects],
});
