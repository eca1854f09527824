import { expect, test } from '@playwright/test';

import { getButton, pickFiles, selectTab } from '../support/browser/app-actions';
import {
  exportPdf,
  selectMenuItem,
  selectNoteStyle,
  shareAs,
} from '../support/browser/notes-actions';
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

  await getButton(page, /^Play from 0:00: /).click();

  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a definition of the study notes plays from its time', async ({ page }) => {
  await selectNoteStyle(page, 'Study notes');

  await getButton(page, /^Play from 0:0\d: Working memory\. /).click();

  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('"by Friday" counts from a changed date', async ({ page }) => {
  await selectTab(page, 'Insights');

  await selectMenuItem(page, 'Change date');
  await page.getByLabel('Recorded on').fill('2020-03-03T10:00');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Due Mar 6, 2020')).toBeVisible();
});

test('a follow-up message is sent from its greeting on', async ({ page }) => {
  await selectNoteStyle(page, 'Sales follow-up');

  const { bytes } = await shareAs(page, /^Team chat/);

  expect(bytes.toString()).toMatch(/^Hi\b/);
});
