import { expect, test } from '@playwright/test';

import { getButton, getVisibleText, pickFiles, selectTab } from '../support/browser/app-actions';
import { synthesizeSpeech } from '../support/speech-audio';

test('check 4: an imported FLAC file is transcribed and analysed', async ({ page }, testInfo) => {
  const audioPath = testInfo.outputPath('Planning.flac');
  await synthesizeSpeech('We decided to move the launch to March fourteenth.', audioPath);
  await page.goto('/');

  await pickFiles(page, 'Import', audioPath);
  await getButton(page, /Planning.*Ready/).click();
  await selectTab(page, 'Insights');

  await expect(getVisibleText(page, /Imported · flac/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Decisions' })).toBeVisible();
  await expect(getVisibleText(page, /move the launch to March/i).first()).toBeVisible();
});
