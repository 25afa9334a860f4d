import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

import { onTestFinished, vi } from 'vitest';

export const WAIT_OPTIONS = { timeout: 90_000, interval: 200 };

/**
 * Starts a process that is killed at the end of the test, or by the hook `registerCleanup`.
 * It inherits only `PATH`, so that a developer's settings cannot point it at a real service.
 */
export async function startProcess(
  command,
  commandArguments,
  { environment = {}, registerCleanup = onTestFinished } = {},
) {
  const child = spawn(command, commandArguments, {
    env: { PATH: process.env.PATH, ...environment },
  });
  await once(child, 'spawn');
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));

  function killProcess(signal = 'SIGKILL') {
    child.kill(signal);
    return exitCode;
  }
  registerCleanup(() => killProcess());
  return { killProcess, exitCode, getOutput: () => output };
}

export function waitForPort(port) {
  return vi.waitFor(async () => {
    const socket = connect(port, '127.0.0.1');
    await once(socket, 'connect');
    socket.destroy();
  }, WAIT_OPTIONS);
}
