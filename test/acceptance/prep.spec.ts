import { expect, test } from '@playwright/test';

import {
  getButton,
  getVisibleText,
  listAccessibilityViolations,
  loadSampleLibrary,
  selectTab,
} from '../support/browser/app-actions';
import { exportPdf } from '../support/browser/notes-actions';
import {
  fillBriefForm,
  generateBrief,
  generateBriefFromPdf,
  refineBrief,
  speakAnswer,
} from '../support/browser/prep-actions';

test('check 12: a brief with a PDF is refined, and a rehearsal answer is scored', async ({
  page,
}) => {
  await generateBriefFromPdf(page);

  await refineBrief(page, 'shorter');
  await expect(page.getByRole('tab', { name: 'Version 2', selected: true })).toBeVisible();
  await expect(getVisibleText(page, '8% discount')).toBeHidden();
  await selectTab(page, 'Version 1');
  await expect(getVisibleText(page, '8% discount')).toBeVisible();

  await getButton(page, 'Rehearse').click();
  await speakAnswer(page, 4);
  await expect(page.getByLabel(/^Score: [1-5] out of 5$/)).toBeVisible();
});

test("a brief's PDF has its points, their sources and its questions", async ({ page }) => {
  await generateBriefFromPdf(page);

  const { text } = await exportPdf(page, 'Brief options');

  expect(text).toMatch(/8% discount\. \(\S+\.pdf.*\) .*Questions you may face 1\. /);
});

test('a point from a suggested conversation opens the moment it was said', async ({ page }) => {
  await loadSampleLibrary(page);
  await fillBriefForm(page, 'Northwind', 'Confirm the Frankfurt region');
  await page.getByRole('checkbox', { name: /Northwind renewal call/ }).click();
  await generateBrief(page);

  await getButton(page, /^Can our data stay in the Frankfurt region/).click();

  await expect(page).toHaveURL(/segmentId=/);
  await expect(page.getByRole('tab', { name: 'Transcript', selected: true })).toBeVisible();
});

test('the prep screens have no accessibility violations', async ({ page }) => {
  await fillBriefForm(page);
  const violations = await listAccessibilityViolations(page);
  await generateBrief(page);
  await refineBrief(page, 'shorter');
  await selectTab(page, 'Version 2');
  violations.push(...(await listAccessibilityViolations(page)));
  await getButton(page, 'Rehearse').click();
  await speakAnswer(page, 4);
  await getButton(page, 'Finish').waitFor();
  violations.push(...(await listAccessibilityViolations(page)));
  await getButton(page, 'Finish').click();
  await page.getByLabel(/^Average score/).waitFor();
  violations.push(...(await listAccessibilityViolations(page)));

  expect(violations).toEqual([]);
});
