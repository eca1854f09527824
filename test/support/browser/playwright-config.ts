import { join } from 'node:path';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';
import { findChromium } from '@saidso/relay/meetings/meet/find-chromium';

const ROOT_DIRECTORY = join(import.meta.dirname, '../../..');

export const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--use-fake-device-for-media-stream', '--autoplay-policy=no-user-gesture-required'],
};

/** With `PREVIEW_PORT` set, a server that already listens there is reused. */
export function createPlaywrightConfig(
  command: string,
  defaultPort: number,
  overrides: PlaywrightTestConfig,
) {
  const previewPort = Number(process.env.PREVIEW_PORT ?? defaultPort);
  const baseURL = `http://localhost:${previewPort}`;
  return defineConfig({
    testMatch: '*.spec.ts',
    outputDir: join(ROOT_DIRECTORY, 'test-results'),
    reporter: 'list',
    forbidOnly: Boolean(process.env.CI),
    retries: process.env.CI ? 1 : 0,
    use: {
      baseURL,
      viewport: { width: 390, height: 844 },
      launchOptions: LAUNCH_OPTIONS,
      screenshot: 'only-on-failure',
    },
    webServer: {
      command,
      cwd: ROOT_DIRECTORY,
      url: baseURL,
      env: { PREVIEW_PORT: String(previewPort), PORT: String(previewPort + 1) },
      reuseExistingServer: process.env.PREVIEW_PORT !== undefined,
      timeout: 600_000,
    },
    ...overrides,
  });
}
