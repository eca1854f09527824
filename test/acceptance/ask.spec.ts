import { expect, test } from '@playwright/test';

import {
  getButton,
  getVisibleText,
  listAccessibilityViolations,
  loadSampleLibrary,
  selectTab,
} from '../support/browser/app-actions';
import { sendQuestion } from '../support/browser/ask-actions';

const QUESTION = 'what did we decide about the launch?';

test.beforeEach(({ page }) => loadSampleLibrary(page));

test('check 8: an answer has the date, and a chip that opens its conversation', async ({
  page,
}) => {
  await selectTab(page, 'Ask');

  await sendQuestion(page, QUESTION);
  await expect(getVisibleText(page, /March 14/)).toBeVisible();
  await getButton(page, /Open Launch planning/).click();

  await expect(page.getByRole('heading', { name: 'Launch planning' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Transcript', selected: true })).toBeVisible();
});

test("a question from a conversation's menu cites only that conversation", async ({ page }) => {
  await getButton(page, /Roadmap review/).click();
  await getButton(page, 'Conversation options').click();
  await getButton(page, /Ask about/).click();

  await sendQuestion(page, QUESTION);

  await expect(getButton(page, /^Open .* at/)).toHaveText(['0:00 · Roadmap review']);
});

test('an offline Hub search opens the transcript at the matching words', async ({
  page,
  context,
}) => {
  await context.setOffline(true);

  await page.getByRole('searchbox').fill('FRÄNKFURT');
  await getButton(page, /Frankfurt region/).click();

  await expect(page).toHaveURL(/tab=transcript&segmentId=/);
});

test('search results, suggestions and answers have no accessibility violations', async ({
  page,
}) => {
  await page.getByRole('searchbox').fill('launch');
  await expect(getVisibleText(page, /February 28/)).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await selectTab(page, 'Ask');
  await expect(getButton(page, /What was decided/)).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await sendQuestion(page, QUESTION);
  await expect(getButton(page, 'Copy answer')).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
