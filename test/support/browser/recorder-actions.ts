import { expect, type Page } from '@playwright/test';

import { getButton } from './app-actions';

/** Starts a fresh install's first recording from the Hub. */
export async function startFirstRecording(page: Page) {
  await page.context().grantPermissions(['microphone']);
  await getButton(page, 'Record').click();
  await getButton(page, 'Start recording').click();
  await expect(getButton(page, 'Stop')).toBeVisible();
}

export async function readElapsedSeconds(page: Page) {
  const [minutes = 0, seconds = 0] = (await page.getByRole('timer').innerText()).split(':');
  return Number(minutes) * 60 + Number(seconds);
}

export async function waitForElapsedSeconds(page: Page, seconds: number) {
  await expect
    .poll(() => readElapsedSeconds(page), { timeout: seconds * 2_000 + 20_000 })
    .toBeGreaterThanOrEqual(seconds);
}
