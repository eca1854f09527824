import { truncate, writeFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';
import { MAX_AUDIO_FILE_BYTES } from '@saidso/contracts/limits';

import { encodeNoise } from '../support/audio-fixtures';
import {
  getButton,
  getVisibleText,
  listAccessibilityViolations,
  pickFiles,
  selectTab,
} from '../support/browser/app-actions';

function createUpload(name: string, content: Uint8Array | string) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

/** The scripted service spreads six segments over the audio. */
async function openImportedTranscript(page: Page, format: string, seconds = 60) {
  const fileName = `Planning.${format}`;
  await page.goto('/');
  await pickFiles(page, 'Import', createUpload(fileName, encodeNoise(fileName, seconds)));
  await getButton(page, /Planning.*Ready/).click();
  await selectTab(page, 'Transcript');
}

function getCurrentSegment(page: Page) {
  return page.locator('[role=button][aria-current=true]');
}

test('check 4: a FLAC file is transcribed and shows its format', async ({ page }) => {
  await openImportedTranscript(page, 'flac');

  await expect(getVisibleText(page, /Imported · flac/)).toBeVisible();
  await expect(getButton(page, /We decided to move the launch/)).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('check 5: a renamed text file and an oversized file are rejected', async ({
  page,
}, testInfo) => {
  const [textPath, largePath] = [
    testInfo.outputPath('Notes.mp3'),
    testInfo.outputPath('Large.wav'),
  ];
  await writeFile(textPath, 'These are notes, not audio.');
  await writeFile(largePath, encodeNoise('noise.wav', 1));
  await truncate(largePath, MAX_AUDIO_FILE_BYTES + 1);
  await page.goto('/');

  await pickFiles(page, 'Import', [textPath, largePath]);

  await expect(getVisibleText(page, "This file isn't audio that Saidso can read.")).toBeVisible();
  await getButton(page, 'Next (1 more)').click();
  await expect(getVisibleText(page, 'This file is larger than 500 MB.')).toBeVisible();
  await expect(getVisibleText(page, 'No conversations yet')).toBeVisible();
});

test('a tapped segment plays on into the next', async ({ page }) => {
  await openImportedTranscript(page, 'mp3', 18);

  await getButton(page, /Checkout errors/).click();

  await expect(getCurrentSegment(page)).toContainText('the extra two weeks');
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('dragging the scrubber moves to the segment at that position', async ({ page }) => {
  await openImportedTranscript(page, 'wav');
  const scrubber = page.getByRole('slider');
  const { width } = (await scrubber.boundingBox())!;

  await scrubber.dragTo(scrubber, { targetPosition: { x: width * 0.95, y: 20 } });

  await expect(getCurrentSegment(page)).toContainText('I am not sure yet');
  await expect(getCurrentSegment(page)).toBeInViewport();
});

test('find steps through the matching segments', async ({ page }) => {
  await openImportedTranscript(page, 'ogg');
  await getButton(page, 'Find in transcript').click();
  await page.getByRole('searchbox', { name: 'Find in transcript' }).fill('WEEK');

  await getButton(page, 'Next match').click();

  await expect(getVisibleText(page, '2 of 2')).toBeVisible();
  await expect(getCurrentSegment(page)).toContainText('over that weekend');
});

test('a renamed speaker shows in the transcript', async ({ page }) => {
  await openImportedTranscript(page, 'aac');
  await getButton(page, '2 speakers').click();
  await getButton(page, 'Rename Speaker 2').click();

  await page.getByRole('textbox', { name: 'Name' }).fill('Ines');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Rename Ines')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getButton(page, /Ines.*Checkout errors/)).toBeVisible();
});

test('a conversation reopens where its playback was left', async ({ page }) => {
  await openImportedTranscript(page, 'aac');
  await getButton(page, /Dana will send/).click();
  await getButton(page, 'Back').click();

  await getButton(page, /Ready/).click();

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^0:[23]\d/);
});
