import { AxeBuilder } from '@axe-core/playwright';
import { expect, type FileChooser, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens beneath the current one, which stay mounted. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function loadSampleLibrary(page: Page) {
  await page.goto('/');
  await getButton(page, 'Load samples').click();
  await expect(getButton(page, 'Load samples')).toBeHidden();
}

export async function pickFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooserPromise).setFiles(files);
}

export async function confirmDialog(page: Page, buttonName: string) {
  await page.getByRole('alertdialog').getByRole('button', { name: buttonName }).click();
}

export async function listAccessibilityViolations(page: Page) {
  // The app has no frames, for which the default mode opens a second page on each run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map((node) => node.html) }));
}
