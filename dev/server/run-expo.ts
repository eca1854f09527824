import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);

export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8081';
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const PREVIEW_ORIGINS = [PREVIEW_URL, `http://127.0.0.1:${PREVIEW_PORT}`];

/** Keeps Expo's command line from contacting any other host. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function copySqliteAssets(projectDirectory: string): void {
  const packageDirectory = dirname(require.resolve('@evolu/sqlite-wasm/package.json'));
  for (const fileName of ['sqlite3.js', 'sqlite3.wasm']) {
    cpSync(
      join(packageDirectory, 'sqlite-wasm', 'jswasm', fileName),
      join(projectDirectory, 'public', 'sqlite', fileName),
    );
  }
}

/** Resolves with Expo's exit code. SIGINT and SIGTERM stop it. */
export async function runExpo(
  projectDirectory: string,
  expoArguments: string[],
  environment: Record<string, string> = {},
): Promise<number> {
  copySqliteAssets(projectDirectory);
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.once(signal, () => child.kill(signal));
  await once(child, 'exit');
  return child.exitCode ?? 0;
}
