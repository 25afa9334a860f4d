import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { findFreePort } from '../findFreePort';

const FIRST_EPHEMERAL_PORT = 32_768;

test('returns a port that the system does not assign by itself', async () => {
  expect(await findFreePort()).toBeLessThan(FIRST_EPHEMERAL_PORT);
});

test('skips a port that is in use', async () => {
  const usedPort = (await findFreePort()) + 1;
  const listener = createServer().listen(usedPort, '127.0.0.1');
  onTestFinished(() => void listener.close());
  // If `listen` fails, another process uses the port, which serves as well.
  await Promise.allSettled([once(listener, 'listening')]);

  expect(await findFreePort()).toBeGreaterThan(usedPort);
});
