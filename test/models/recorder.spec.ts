import { expect, test } from '@playwright/test';

import { getButton, getVisibleText, selectTab } from '../support/browser/app-actions';
import { configureMicrophoneFile } from '../support/browser/microphone-file';
import { startFirstRecording, waitForElapsedSeconds } from '../support/browser/recorder-actions';
import { synthesizeSpeech } from '../support/speech-audio';

const SPEECH_PATH = configureMicrophoneFile();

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
