import { once } from 'node:events';
import { connect } from 'node:net';

import { onTestFinished, vi } from 'vitest';

import { startProcess } from '../../../dev/server/startProcess';

export const WAIT_OPTIONS = { timeout: 90_000, interval: 200 };

/** Starts a process that is killed at the end of the test. */
export async function startTestProcess(...parameters) {
  const startedProcess = await startProcess(...parameters);
  onTestFinished(() => startedProcess.killProcess());
  return startedProcess;
}

export function waitForPort(port) {
  return vi.waitFor(async () => {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    socket.destroy();
  }, WAIT_OPTIONS);
}
