import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath, URL } from 'node:url';

const ENTRY_PATH = fileURLToPath(new URL('runForkedServer.ts', import.meta.url));

export interface ForkedServer {
  url: string;
  kill(): Promise<void>;
}

/** Starts the server with fakes in a process of its own. */
export async function forkServer(databaseUrl: string): Promise<ForkedServer> {
  const child = fork(ENTRY_PATH, {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  const exit = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exit]);
  if (typeof url !== 'string') throw new Error(`the server exited with code ${child.exitCode}`);
  return {
    url,
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
