import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

import { onTestFinished, vi } from 'vitest';

/** Starts a process that is killed at the end of the test. */
export async function startProcess(command, commandArguments, environment = {}) {
  const child = spawn(command, commandArguments, { env: { ...process.env, ...environment } });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));

  async function killProcess() {
    child.kill('SIGKILL');
    await exit;
  }
  onTestFinished(killProcess);
  return { killProcess, getOutput: () => output };
}

export function waitForPort(port) {
  return vi.waitFor(
    async () => {
      const socket = connect(port, '127.0.0.1');
      await once(socket, 'connect');
      socket.destroy();
    },
    { timeout: 60_000, interval: 200 },
  );
}
