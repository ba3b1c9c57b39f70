import { execFile, spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

import type { RunningService } from './loopback';

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

export interface CommandLine {
  command: string;
  args: string[];
  cwd: string;
  /** Added to this process's environment. */
  env?: Record<string, string>;
}

export interface RunningProcess extends RunningService {
  /** Resolves when the process ends, for any reason. */
  exited: Promise<void>;
}

/** Resolves with the command's standard output, or rejects with all of its output. */
export function runCommand({ command, args, cwd, env }: CommandLine): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(command, args, { cwd, env: { ...process.env, ...env } }, (error, stdout) => {
      if (error) reject(new Error(`${error.message}\n${stdout}`.trim()));
      else resolve(stdout);
    });
  });
}

/** Starts an HTTP service as a child process and resolves once `healthPath` answers 200. */
export async function startProcess(
  { command, args, cwd, env }: CommandLine,
  url: string,
  healthPath: string,
): Promise<RunningProcess> {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  child.on('error', (error) => console.error(error.message));
  process.once('exit', () => child.kill());
  const exited = new Promise<void>((resolve) => child.once('close', () => resolve()));
  const stop = (): Promise<void> => {
    child.kill();
    return exited;
  };

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(url + healthPath))) {
    if (child.exitCode !== null || child.signalCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`\`${command} ${args.join(' ')}\` did not start; see its output above.`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, stop, exited };
}

function isHealthy(healthUrl: string): Promise<boolean> {
  return fetch(healthUrl, { signal: AbortSignal.timeout(5_000) }).then(
    (response) => response.ok,
    () => false,
  );
}
