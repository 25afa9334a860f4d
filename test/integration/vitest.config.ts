import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/integration/*.test.ts'],
    alias: { '@': fileURLToPath(new URL('../../mobile/src', import.meta.url)) },
    globalSetup: [
      'server/test/createTemplateDatabase.ts',
      'test/integration/support/buildServer.ts',
    ],
    // Each file starts processes of its own.
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 90_000, interval: 200 } },
  },
});
