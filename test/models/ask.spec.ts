import { expect, test } from '@playwright/test';

import { getButton, getVisibleText, pickFiles, selectTab } from '../support/browser/app-actions';
import { sendQuestion } from '../support/browser/ask-actions';
import { synthesizeSpeech } from '../support/speech-audio';

const SPEECH_BY_TITLE = {
  Roadmap: 'The launch is set for February twentieth.',
  Planning: 'We decided to move the launch to March fourteenth.',
};

test('check 8: an answer has the current date, and a chip that opens it', async ({
  page,
}, testInfo) => {
  await page.goto('/');
  for (const [title, speech] of Object.entries(SPEECH_BY_TITLE)) {
    const audioPath = testInfo.outputPath(`${title}.flac`);
    await synthesizeSpeech(speech, audioPath);
    await pickFiles(page, 'Import', audioPath);
    await expect(getButton(page, new RegExp(`${title}.*Ready`))).toBeVisible();
  }
  await selectTab(page, 'Ask');

  await sendQuestion(page, 'what did we decide about the launch?');

  await expect(
    getVisibleText(page, /Current decision.*March.*What it replaced.*February/),
  ).toBeVisible();
  await getButton(page, /Open Planning/).click();
  await expect(page.getByRole('heading', { name: 'Planning' })).toBeVisible();
});
