import { expect, type Page, test } from '@playwright/test';

import {
  confirmDialog,
  getButton,
  getVisibleText,
  loadSampleLibrary,
  pickFiles,
  selectTab,
} from '../support/browser/app-actions';
import { selectMenuItem } from '../support/browser/notes-actions';

const PASSPHRASE = 'correct horse battery staple';

function countStoredFiles(page: Page) {
  return page.evaluate(async () => {
    const root = await (await navigator.storage.getDirectory()).getDirectoryHandle('demo');
    const names: string[] = [];
    for await (const name of (await root.getDirectoryHandle('encrypted')).keys()) names.push(name);
    return names.length;
  });
}

async function createBackup(page: Page) {
  await page.goto('/settings/backup');
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await page.getByLabel('Repeat the passphrase').fill(PASSPHRASE);
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Create backup').click();
  return (await downloadPromise).path();
}

async function restoreBackup(page: Page, backupPath: string) {
  await getButton(page, 'Restore a backup').click();
  await pickFiles(page, 'Choose a backup file', backupPath);
  await page.getByLabel('Passphrase').fill(PASSPHRASE);
  await getButton(page, 'Restore').click();
  await confirmDialog(page, 'Replace');
}

test('check 10: a deleted conversation leaves no audio or text, and its task stays', async ({
  page,
}) => {
  await loadSampleLibrary(page);
  const initialFileCount = await countStoredFiles(page);
  await getButton(page, /Northwind renewal call/).click();
  await selectTab(page, 'Insights');
  await getButton(page, /Make task/)
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Send the contract');
  await getButton(page, 'Save').click();

  await selectMenuItem(page, 'Delete');
  await confirmDialog(page, 'Delete');

  await page.getByLabel('Search conversations').filter({ visible: true }).fill('Frankfurt');
  await expect(getVisibleText(page, 'No matches')).toBeVisible();
  expect(await countStoredFiles(page)).toBe(initialFileCount - 1);
  await selectTab(page, 'Tasks');
  await getButton(page, /^Send the contract/).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Send the contract');
  await expect(getVisibleText(page, /Northwind/)).toBeHidden();
});

test('a backup restores the library after Delete all data', async ({ page }) => {
  await loadSampleLibrary(page);
  const backupPath = await createBackup(page);
  await page.goto('/settings');
  await getButton(page, 'Delete all data').click();
  await confirmDialog(page, 'Delete');
  await expect(getVisibleText(page, 'No conversations yet')).toBeVisible();

  await getButton(page, 'Settings').click();
  await restoreBackup(page, backupPath);

  await page.getByLabel('Search conversations').fill('Frankfurt');
  await expect(getButton(page, /Northwind renewal call/)).toBeVisible();
});

test('a backup restores a library whose key is lost', async ({ page }) => {
  await loadSampleLibrary(page);
  const backupPath = await createBackup(page);
  await page.evaluate(() => void indexedDB.deleteDatabase('demo-secure-store'));
  await page.goto('/');
  await expect(getVisibleText(page, "Your library couldn't be opened")).toBeVisible();

  await restoreBackup(page, backupPath);

  await expect(getButton(page, /Launch planning/)).toBeVisible({ timeout: 60_000 });
});
