import { expect, test } from '@playwright/test';

import {
  getButton,
  getVisibleText,
  listAccessibilityViolations,
  selectTab,
} from '../support/browser/app-actions';
import {
  readElapsedSeconds,
  startFirstRecording,
  waitForElapsedSeconds,
} from '../support/browser/recorder-actions';

const DECISION = 'We decided to move the launch to March 14.';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await expect(getButton(page, 'Record')).toBeVisible();
});

test('check 2: a spoken decision appears live, and under Insights after Stop', async ({ page }) => {
  await startFirstRecording(page);
  await expect(page.getByTestId('partial-text')).toHaveCSS('color', 'rgb(95, 103, 116)');
  await expect(page.getByTestId('final-text').first()).toHaveText(DECISION);
  await expect(page.getByTestId('final-text').first()).toHaveCSS('color', 'rgb(0, 0, 0)');

  await getButton(page, 'Stop').click();
  await selectTab(page, 'Insights');

  await expect(getVisibleText(page, /^Ready$/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Launch planning' })).toBeVisible();
  await expect(getVisibleText(page, DECISION).first()).toBeVisible();
});

test('check 3: a denied microphone is explained, and creates no conversation', async ({ page }) => {
  await page.context().grantPermissions([]);

  await getButton(page, 'Record').click();

  await expect(page.getByRole('heading', { name: 'Saidso needs the microphone' })).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'No conversations yet')).toBeVisible();
});

test('check 9: an offline recording is pending until the connection returns', async ({ page }) => {
  await page.context().setOffline(true);
  await startFirstRecording(page);
  await expect(getVisibleText(page, 'Transcript will be created when online.')).toBeVisible();
  await waitForElapsedSeconds(page, 1);

  await getButton(page, 'Stop').click();
  await expect(getVisibleText(page, /^Pending$/)).toBeVisible();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, /^Ready$/)).toBeVisible();
});

test('a recording is recovered after the app is killed', async ({ page, context }) => {
  await startFirstRecording(page);
  await waitForElapsedSeconds(page, 4);
  const elapsedSeconds = await readElapsedSeconds(page);

  await page.close();
  const relaunchedPage = await context.newPage();
  await relaunchedPage.goto('/');

  const rowText = await getButton(relaunchedPage, /Launch planning.*Ready/).innerText();
  expect(Number(/· (\d+) sec/.exec(rowText)?.[1])).toBeGreaterThanOrEqual(elapsedSeconds - 2);
});

test('the recorder and its bar have no accessibility violations', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await startFirstRecording(page);
  await expect(page.getByTestId('final-text').first()).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await getButton(page, 'Back').click();

  await expect(getButton(page, /Return to recording/)).toBeVisible();
  expect(await listAccessibilityViolations(page)).toEqual([]);
});
