import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';
import { extractText } from 'unpdf';

import { getButton } from './app-actions';

export async function selectMenuItem(page: Page, name: string) {
  await getButton(page, 'Conversation options').click();
  await getButton(page, name).click();
}

export async function selectNoteStyle(page: Page, name: string) {
  await selectMenuItem(page, 'Note style');
  await page.getByRole('radio', { name }).click();
  await expect(getButton(page, `Note style: ${name}`)).toBeVisible();
}

/** The preview's share sheet downloads what it is given. */
async function waitForSharedFile(page: Page) {
  const download = await page.waitForEvent('download');
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function shareAs(page: Page, formatName: RegExp) {
  await selectMenuItem(page, 'Share');
  const [file] = await Promise.all([waitForSharedFile(page), getButton(page, formatName).click()]);
  return file;
}

export async function exportPdf(page: Page, menuName = 'Conversation options') {
  await getButton(page, menuName).click();
  const [file] = await Promise.all([
    waitForSharedFile(page),
    getButton(page, 'Export PDF').click(),
  ]);
  const { text } = await extractText(new Uint8Array(file.bytes), { mergePages: true });
  return { ...file, text: text.normalize('NFKC').replace(/\s+/g, ' ') };
}
