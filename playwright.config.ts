import { defineConfig } from '@playwright/test';

import { findChromium } from './test/e2e/support/findChromium';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  // Also on two cores, because tests wait for animations and jobs.
  workers: 3,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Asia/Jakarta',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // The offline map needs WebGL; everything else draws faster without the emulated GPU.
      args: [
        '--use-angle=swiftshader',
        '--enable-unsafe-swiftshader',
        '--disable-gpu-compositing',
        '--disable-gpu-rasterization',
      ],
    },
  },
});
