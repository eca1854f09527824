import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test } from '@playwright/test';

import { LAUNCH_OPTIONS } from './playwright-config';

/** In the calling spec, the browser's microphone repeats the WAV file at the returned path. */
export function configureMicrophoneFile() {
  const path = join(tmpdir(), `saidso-microphone-${process.pid}.wav`);
  const args = [...LAUNCH_OPTIONS.args, `--use-file-for-fake-audio-capture=${path}`];
  test.use({ launchOptions: { ...LAUNCH_OPTIONS, args } });
  test.afterAll(() => rm(path, { force: true }));
  return path;
}
