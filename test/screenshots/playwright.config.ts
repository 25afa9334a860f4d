import { LANGUAGES } from '@kelok/core';
import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };

const defaultTextProjects = ['en', 'th', 'vi'].flatMap((locale) =>
  [REGULAR_VIEWPORT, SMALL_VIEWPORT].map((viewport) => ({
    name: `${locale}-${viewport.width}`,
    use: { locale, viewport },
  })),
);

/** Chromium applies `text-size-adjust` only while it emulates a phone. */
const largeTextProjects = LANGUAGES.map((locale) => ({
  name: `${locale}-large-text`,
  use: { locale, viewport: SMALL_VIEWPORT, isMobile: true, hasLargeText: true },
}));

export default defineConfig(baseConfig, {
  testDir: '.',
  outputDir: '../../test-results',
  // One test captures a whole flow.
  timeout: 360_000,
  projects: [...defaultTextProjects, ...largeTextProjects],
});
