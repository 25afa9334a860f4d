import { findFreePort } from './findFreePort';
import { LOCAL_ENVIRONMENT } from './localEnvironment';
import { startProcess, type ProcessOptions, type StartedProcess } from './startProcess';
import { waitUntil } from './waitUntil';

/** Runs Node with `nodeArguments` and a free `PORT`, and returns once it answers HTTP there. */
export async function startServerProcess(
  nodeArguments: readonly string[],
  options: ProcessOptions,
): Promise<StartedProcess & { url: string }> {
  const port = String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const server = await startProcess(process.execPath, nodeArguments, {
    ...options,
    environment: { ...LOCAL_ENVIRONMENT, PORT: port, PUBLIC_URL: url, ...options.environment },
  });
  try {
    await waitUntil(`${url} to answer`, () => {
      const { exitCode } = server.child;
      if (exitCode !== null) throw new Error(`the exit code is ${exitCode}`);
      return fetch(`${url}/health`).catch(() => undefined);
    });
  } catch (error) {
    await server.killProcess();
    throw new Error(`the server process did not start\n${server.getOutput()}`, { cause: error });
  }
  return { ...server, url };
}
