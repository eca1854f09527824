import { expect, test } from '@playwright/test';
import mammoth from 'mammoth';

import {
  confirmDialog,
  getButton,
  loadSampleLibrary,
  selectTab,
} from '../support/browser/app-actions';
import {
  exportPdf,
  selectMenuItem,
  selectNoteStyle,
  shareAs,
} from '../support/browser/notes-actions';

test.beforeEach(({ page }) => loadSampleLibrary(page));

test('check 11: Export PDF shares the title, headings and review questions of study notes', async ({
  page,
}) => {
  await getButton(page, /Memory and learning/).click();

  const pdf = await exportPdf(page);

  expect(pdf.name).toBe('Memory and learning, lecture 4.pdf');
  expect(pdf.text).toMatch(/^Memory and learning, lecture 4 .* Summary .* Definitions /);
  expect(pdf.text).toContain('Review questions 1. What was the first key point?');
});

test("a PDF keeps a title's scripts, and its markup as text", async ({ page }) => {
  const title = 'Ελληνικά Привет <i>a</i> a<b & c';
  await getButton(page, /Launch planning/).click();
  await selectMenuItem(page, 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getButton(page, 'Save').click();

  expect((await exportPdf(page)).text).toContain(title);
});

test('a dismissed insight is not shared', async ({ page }) => {
  await getButton(page, /Launch planning/).click();
  await selectTab(page, 'Insights');

  await page
    .getByRole('group')
    .filter({ hasText: 'We decided' })
    .getByRole('button', { name: 'Dismiss' })
    .click();
  const text = (await shareAs(page, /^Team chat/)).bytes.toString();

  expect(text).toContain('Next steps');
  expect(text).not.toContain('We decided');
});

test('edited notes outlast a change of style, and are what is shared', async ({ page }) => {
  await getButton(page, /Northwind/).click();
  await getButton(page, 'Edit notes').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Dear Marcus, thank you.');
  await getButton(page, 'Save').click();

  await selectNoteStyle(page, 'General');
  await selectNoteStyle(page, 'Sales follow-up');
  const { bytes } = await shareAs(page, /^Google Docs or Word/);

  expect((await mammoth.extractRawText({ buffer: bytes })).value).toContain(
    'Dear Marcus, thank you.',
  );
});

test('a definition still plays after a line is added to the notes', async ({ page }) => {
  await getButton(page, /Memory and learning/).click();
  await getButton(page, 'Edit notes').click();
  const editor = page.getByRole('textbox', { name: 'Notes' });
  await editor.fill((await editor.inputValue()).replace('\n- ', '\n- Revise at 9:30 am\n- '));
  await getButton(page, 'Save').click();

  await getButton(page, /^Play from \d+:\d\d: /)
    .first()
    .click();

  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('leaving the notes editor asks before it discards text', async ({ page }) => {
  await getButton(page, /Northwind/).click();
  await getButton(page, 'Edit notes').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Unsaved');

  await getButton(page, 'Back').click();
  await confirmDialog(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Unsaved');
});

test('an insight that became a task says so', async ({ page }) => {
  await getButton(page, /Launch planning/).click();
  await selectTab(page, 'Insights');
  const followUp = page.getByRole('group').filter({ hasText: 'pricing sheet' });

  await followUp.getByRole('button', { name: 'Make task' }).click();
  await getButton(page, /^Save/).click();

  await expect(followUp).toContainText('Task made');
});
