import { expect, type Page, test } from '@playwright/test';

import { getButton, getVisibleText, pickFiles, selectTab } from '../support/browser/app-actions';
import { sendQuestion } from '../support/browser/ask-actions';
import {
  connectPlatform,
  hostMeeting,
  MEETING_CASES,
  sendAgent,
} from '../support/browser/meeting-actions';
import { configureMicrophoneFile } from '../support/browser/microphone-file';
import { shareAs } from '../support/browser/notes-actions';
import { generateBriefFromPdf, speakAnswer } from '../support/browser/prep-actions';
import { startFirstRecording, waitForElapsedSeconds } from '../support/browser/recorder-actions';
import { synthesizeSpeech } from '../support/speech-audio';

const DECISION = 'We decided to move the launch to March fourteenth.';
const MICROPHONE_PATH = configureMicrophoneFile();

/** On a phone, the system's browser loads these pages, so the app does not log them. */
const SIGN_IN_PAGE_PATTERN = /\/oauth\/authorize$|^\/sign-in\/callback$/;

async function runConversationScenario(page: Page, audioPath: string) {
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
}

async function runRehearsalScenario(page: Page) {
  await generateBriefFromPdf(page);
  await getButton(page, 'Rehearse').click();
  await speakAnswer(page, 5);
  await expect(page.getByLabel(/^Score: [1-5] out of 5$/)).toBeVisible();
}

async function runMeetingScenario(page: Page) {
  await page.goto('/settings/meetings');
  for (const [index, { name, createMeetingId, createInvitation }] of MEETING_CASES.entries()) {
    const meetingId = createMeetingId();
    const relayOrigin = await connectPlatform(page, name);
    await sendAgent(page, createInvitation(meetingId));
    await hostMeeting(page, { relayOrigin, meetingId, text: DECISION });
    await expect(getButton(page, 'Open conversation')).toHaveCount(index + 1);
  }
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
  await synthesizeSpeech(DECISION, audioPath);
  await synthesizeSpeech('We want to renew the contract for two years.', MICROPHONE_PATH);
  const previewUrl = new URL(baseURL!);
  const requestedUrls: URL[] = [];
  context.on('request', (request) => {
    const url = new URL(request.url());
    // The preview loads the code and fonts that a phone has in its bundle.
    const isAsset = url.origin === previewUrl.origin && request.method() === 'GET';
    if (!isAsset) requestedUrls.push(url);
  });

  await runConversationScenario(page, audioPath);
  await runRehearsalScenario(page);
  await runMeetingScenario(page);
  // The list renders only the rows that fit.
  await page.setViewportSize({ width: 390, height: 2_000 });
  await page.goto('/settings/requests');

  const requestedHosts = new Set(requestedUrls.map(({ host }) => host));
  const appUrls = requestedUrls.filter(({ pathname }) => !SIGN_IN_PAGE_PATTERN.test(pathname));
  expect([...requestedHosts]).toEqual([`127.0.0.1:${Number(previewUrl.port) + 1}`]);
  // The log also counts a request that is cancelled before it is sent.
  await expect.poll(() => countLoggedRequests(page)).toBeGreaterThanOrEqual(appUrls.length);
});
