import { expect, test } from '@playwright/test';

import {
  confirmDialog,
  getButton,
  getVisibleText,
  loadSampleLibrary,
  selectTab,
} from '../support/browser/app-actions';
import { selectMenuItem } from '../support/browser/notes-actions';

test('check 1: a fresh install shows the empty prompt of every tab', async ({ page }) => {
  await page.goto('/');
  await expect(getVisibleText(page, 'No conversations yet')).toBeVisible();
  await expect(getButton(page, 'Record')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeVisible();

  await selectTab(page, 'Tasks');
  await expect(getVisibleText(page, 'No tasks yet')).toBeVisible();
  await selectTab(page, 'Ask');
  await expect(getVisibleText(page, 'Record something first.')).toBeVisible();
  await selectTab(page, 'Prep');
  await expect(getVisibleText(page, 'No briefs yet')).toBeVisible();
});

test('a renamed conversation keeps its title after a reload', async ({ page }) => {
  await loadSampleLibrary(page);
  await getButton(page, /Launch planning/).click();

  await selectMenuItem(page, 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill('Spring launch');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Save')).toBeHidden();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Spring launch' })).toBeVisible();
});

test('a deleted conversation leaves the Hub', async ({ page }) => {
  await loadSampleLibrary(page);
  await getButton(page, /Launch planning/).click();

  await selectMenuItem(page, 'Delete');
  await confirmDialog(page, 'Delete');

  await expect(getButton(page, /Roadmap review/)).toBeVisible();
  await expect(getButton(page, /Launch planning/)).toBeHidden();
});
