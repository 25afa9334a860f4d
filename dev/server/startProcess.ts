import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

export interface ProcessOptions extends Pick<SpawnOptions, 'detached' | 'stdio'> {
  environment?: Record<string, string>;
}

export interface StartedProcess {
  child: ChildProcess;
  /** Resolves to null when a signal ends the process. */
  exitCode: Promise<number | null>;
  /** What the piped `stdout` and `stderr` have carried so far. */
  getOutput(): string;
  /** Returns `exitCode`. */
  killProcess(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The process inherits only `PATH`, so a developer's settings cannot point it at a real service. */
export async function startProcess(
  command: string,
  commandArguments: readonly string[],
  { environment, ...spawnOptions }: ProcessOptions = {},
): Promise<StartedProcess> {
  const child = spawn(command, commandArguments, {
    ...spawnOptions,
    env: { PATH: process.env.PATH, NODE_ENV: 'production', ...environment },
  });
  await once(child, 'spawn');
  const exitCode = once(child, 'close').then(() => child.exitCode);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  return {
    child,
    exitCode,
    getOutput: () => output,
    killProcess(signal = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
  };
}
