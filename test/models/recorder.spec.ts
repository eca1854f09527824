import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { getButton, getVisibleText, selectTab } from '../support/browser/app-actions';
import { LAUNCH_OPTIONS } from '../support/browser/playwright-config';
import { startFirstRecording, waitForElapsedSeconds } from '../support/browser/recorder-actions';
import { synthesizeSpeech } from '../support/speech-audio';

const SPEECH_PATH = join(tmpdir(), `saidso-microphone-${process.pid}.wav`);

// Chromium plays the file into its microphone in a loop.
test.use({
  launchOptions: {
    ...LAUNCH_OPTIONS,
    args: [...LAUNCH_OPTIONS.args, `--use-file-for-fake-audio-capture=${SPEECH_PATH}`],
  },
});

test.afterAll(() => rm(SPEECH_PATH, { force: true }));

test('check 2: a decision spoken during a 60 s recording is listed', async ({ page }) => {
  await synthesizeSpeech('We decided to move the launch to March fourteenth.', SPEECH_PATH, {
    leadingSilenceSeconds: 3.5,
    trailingSilenceSeconds: 20,
  });
  await page.goto('/');
  await startFirstRecording(page);
  await expect(page.getByTestId('final-text').first()).toHaveText(/move the launch to March/i);
  await waitForElapsedSeconds(page, 60);

  await getButton(page, 'Stop').click();
  await selectTab(page, 'Insights');

  await expect(getVisibleText(page, /^Ready$/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'New recording' })).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Decisions' })).toBeVisible();
  await expect(getVisibleText(page, /move the launch to March/i).first()).toBeVisible();
});
