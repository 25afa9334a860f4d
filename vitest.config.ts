import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

import { LongestFirstSequencer } from './server/test/LongestFirstSequencer.ts';

export default defineConfig({
  test: {
    // Also on two cores, because tests wait for jobs. A worker's servers open up to 32 of the 100
    // connections that PostgreSQL allows by default.
    maxWorkers: 3,
    sequence: { sequencer: LongestFirstSequencer },
    // A worker loads the server's modules once, so a test must restore any global that it replaces.
    isolate: false,
    execArgv: ['--expose-gc'],
    setupFiles: ['test/setupPropertyTests.ts'],
    testTimeout: 30_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['core/src/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          // The delivery test runs the app's own outbox and socket client against the server.
          alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) },
          include: ['server/src/**/*.test.ts', 'dev/**/__tests__/*.test.ts'],
          globalSetup: ['server/test/createTemplateDatabase.ts'],
          hookTimeout: 60_000,
          expect: { poll: { timeout: 15_000 } },
          // Ahead of UTC, so that code that reads the local calendar date fails.
          env: { TZ: 'Pacific/Kiritimati' },
        },
      },
    ],
  },
});
