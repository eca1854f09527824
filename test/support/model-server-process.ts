import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { startLoopbackServer } from './loopback-server';

const POLL_INTERVAL_MS = 50;

/** Prints the reason for a skip. Never skips in CI, where a missing program must fail the run. */
export function shouldSkipWithoutProgram(program: 'ollama' | 'llama-server'): boolean {
  if (process.env.CI || !spawnSync(program, ['--help']).error) return false;
  process.stderr.write(`Skipping tests: ${program} is not on PATH (conda-forge has a build).\n`);
  return true;
}

export async function findFreePort(): Promise<number> {
  const server = await startLoopbackServer(() => new Response());
  await server.close();
  return server.port;
}

async function isResponding(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => undefined);
  return response?.ok ?? false;
}

interface ServerProcessOptions {
  program: string;
  args: string[];
  environment?: Record<string, string>;
  readinessUrl: string;
}

/** Resolves once `readinessUrl` responds with a 2xx status, to a function that stops the process. */
export async function startServerProcess(
  options: ServerProcessOptions,
): Promise<() => Promise<void>> {
  const child = spawn(options.program, options.args, {
    env: { PATH: process.env.PATH, ...options.environment },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  await once(child, 'spawn');
  const exitPromise = once(child, 'exit');

  while (!(await isResponding(options.readinessUrl))) {
    const exitStatus = child.exitCode ?? child.signalCode;
    if (exitStatus !== null) {
      throw new Error(`${options.program} exited with ${exitStatus}:\n${errorOutput}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return async () => {
    child.kill();
    await exitPromise;
  };
}
