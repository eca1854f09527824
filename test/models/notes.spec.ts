import { expect, test } from '@playwright/test';

import { getButton, pickFiles, selectTab } from '../support/browser/app-actions';
import { exportPdf, selectNoteStyle, shareAs } from '../support/browser/notes-actions';
import { synthesizeSpeech } from '../support/speech-audio';

const SPEECH = `Today we will talk about memory and how people learn.
  Working memory is the system that holds information for a short time.
  The most important point is that sleep improves memory more than extra study does.
  We decided to move the exam to March fourteenth.
  I will send the reading list by Friday.`;

test.beforeEach(async ({ page }, testInfo) => {
  const audioPath = testInfo.outputPath('Lecture.wav');
  await synthesizeSpeech(SPEECH, audioPath, { voice: 'rms' });
  await page.goto('/');
  await pickFiles(page, 'Import', audioPath);
  await getButton(page, /Lecture.*Ready/).click();
});

test('check 11: the PDF of study notes has their title, headings and review questions', async ({
  page,
}) => {
  await selectNoteStyle(page, 'Study notes');

  const { text } = await exportPdf(page);

  expect(text).toMatch(/^Lecture .* Summary .* Review questions 1\. .*\?.* Answers 1\. /);
});

test('no style repeats a dismissed decision', async ({ page }) => {
  await selectTab(page, 'Insights');
  await page
    .getByRole('group')
    .filter({ hasText: 'March' })
    .getByRole('button', { name: 'Dismiss' })
    .click();

  for (const style of ['General', 'Study notes', 'Show notes', 'Sales follow-up']) {
    await selectNoteStyle(page, style);
    const { bytes } = await shareAs(page, /^Markdown/);
    expect(bytes.toString()).toContain('## ');
    expect(bytes.toString()).not.toMatch(/move the exam/i);
  }
});

test('a chapter of the show notes plays from its time', async ({ page }) => {
  await selectNoteStyle(page, 'Show notes');
  const section = page.getByRole('heading', { name: 'Chapters' }).locator('..');

  await section.getByRole('button', { name: /^Play from 0:00/ }).click();

  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a follow-up message is sent from its greeting on', async ({ page }) => {
  await selectNoteStyle(page, 'Sales follow-up');

  const { bytes } = await shareAs(page, /^Team chat/);

  expect(bytes.toString()).toMatch(/^Hi\b/);
});
