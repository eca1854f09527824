import { expect, type Page, test } from '@playwright/test';

import { getButton, getVisibleText, pickFiles, selectTab } from '../support/browser/app-actions';
import { sendQuestion } from '../support/browser/ask-actions';
import { shareAs } from '../support/browser/notes-actions';
import { generateBriefFromPdf } from '../support/browser/prep-actions';
import { startFirstRecording, waitForElapsedSeconds } from '../support/browser/recorder-actions';
import { synthesizeSpeech } from '../support/speech-audio';

async function runUserScenario(page: Page, audioPath: string) {
  await page.goto('/');
  await startFirstRecording(page);
  await waitForElapsedSeconds(page, 3);
  await getButton(page, 'Stop').click();
  await expect(getVisibleText(page, /^Ready$/)).toBeVisible();
  await getButton(page, 'Back').click();

  await pickFiles(page, 'Import', audioPath);
  await getButton(page, /Planning.*Ready/).click();
  await selectTab(page, 'Insights');
  await getButton(page, /Make task/)
    .first()
    .click();
  await getButton(page, 'Save').click();
  await shareAs(page, /Markdown/);
  await getButton(page, 'Back').click();

  await selectTab(page, 'Ask');
  await sendQuestion(page, 'what did we decide about the launch?');
  await expect(getButton(page, /Open Planning/)).toBeVisible();
  await generateBriefFromPdf(page);
}

async function countLoggedRequests(page: Page) {
  const texts = await getVisibleText(page, /^\d+ requests? to /).allInnerTexts();
  return texts.reduce((sum, text) => sum + Number.parseInt(text, 10), 0);
}

test('over a full journey, every request goes to the relay and is logged', async ({
  baseURL,
  context,
  page,
}, testInfo) => {
  const audioPath = testInfo.outputPath('Planning.flac');
  await synthesizeSpeech('We decided to move the launch to March fourteenth.', audioPath);
  const previewUrl = new URL(baseURL!);
  const requestedHosts: string[] = [];
  context.on('request', (request) => {
    const { host, origin } = new URL(request.url());
    // The preview loads the code and fonts that a phone has in its bundle.
    const isAsset = origin === previewUrl.origin && request.method() === 'GET';
    if (!isAsset) requestedHosts.push(host);
  });

  await runUserScenario(page, audioPath);
  // The list renders only the rows that fit.
  await page.setViewportSize({ width: 390, height: 2_000 });
  await page.goto('/settings/requests');

  expect([...new Set(requestedHosts)]).toEqual([`127.0.0.1:${Number(previewUrl.port) + 1}`]);
  // The log also counts a request that is cancelled before it is sent.
  await expect.poll(() => countLoggedRequests(page)).toBeGreaterThanOrEqual(requestedHosts.length);
});
