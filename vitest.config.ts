import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'core',
          include: ['core/src/**/*.test.ts'],
          setupFiles: ['test/setupPropertyTests.ts'],
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'server',
          // The delivery test runs the app's own outbox and socket client against the server.
          alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) },
          include: ['server/src/**/*.test.ts', 'dev/**/__tests__/*.test.ts'],
          globalSetup: ['server/test/createTemplateDatabase.ts'],
          setupFiles: ['test/setupPropertyTests.ts'],
          testTimeout: 30_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 15_000 } },
          // Ahead of UTC, so that code that reads the local calendar date fails.
          env: { TZ: 'Pacific/Kiritimati' },
        },
      },
    ],
  },
});
