import { join } from 'node:path';

import { expect, type Page, test } from '@playwright/test';

import {
  getButton,
  getVisibleText,
  listAccessibilityViolations,
  loadSampleLibrary,
  pickFiles,
  selectTab,
} from '../support/browser/app-actions';

const DANGER_COLOR = 'rgb(185, 28, 28)';
const PHOTO_PATH = join(import.meta.dirname, '../../apps/mobile/assets/icon.png');
const DECISION = 'We decided to move the launch to March 14.';

// At 23:30 in this zone, the date in UTC is already the next day.
test.use({ timezoneId: 'America/Los_Angeles' });
test.beforeEach(({ page }) => page.clock.setSystemTime('2030-03-09T23:30-08:00'));

async function fillNewTask(
  page: Page,
  { title, owner = '', deadline }: { title: string; owner?: string; deadline?: string },
) {
  await getButton(page, 'New task').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Owner' }).fill(owner);
  if (deadline === undefined) return;
  await getButton(page, 'Pick a date').click();
  await page.getByLabel('Deadline').fill(deadline);
}

async function addTask(page: Page, task: Parameters<typeof fillNewTask>[1]) {
  await fillNewTask(page, task);
  await getButton(page, 'Save').click();
}

async function swipeRow(page: Page, title: string, distance: number) {
  const row = getButton(page, new RegExp(`^${title}`));
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 15 });
  await page.mouse.up();
}

test('check 6: a task made from an insight is listed and linked to its segment', async ({
  page,
}) => {
  await loadSampleLibrary(page);
  await getButton(page, /Launch planning/).click();
  await selectTab(page, 'Insights');

  await getButton(page, /Make task/)
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Owner' }).fill('Dana');
  await getButton(page, 'Tomorrow').click();
  await expect(page.getByLabel('Deadline')).toHaveValue('2030-03-10');
  await page.getByRole('radio', { name: 'High' }).click();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Task made')).toBeVisible();

  await page.goto('/tasks');
  await getButton(page, `${DECISION} Due tomorrow High Dana 0:00 · Launch planning`).click();
  await expect(getButton(page, /Play from 0:00/)).toContainText(DECISION);
  await getButton(page, 'Launch planning').click();
  await expect(page).toHaveURL(/tab=transcript&segmentId=/);
});

test('check 7: an overdue task is red until it is done, which sets its completion time', async ({
  page,
}) => {
  await page.goto('/tasks');
  await addTask(page, { title: 'Send the deck', deadline: '2030-03-08' });
  await expect(getVisibleText(page, 'Overdue by 1 day')).toHaveCSS('color', DANGER_COLOR);
  await expect(getVisibleText(page, 'Send the deck')).toHaveCSS('color', DANGER_COLOR);

  await swipeRow(page, 'Send the deck', 150);

  await expect(page.getByRole('checkbox')).toBeChecked();
  await expect(getVisibleText(page, 'Overdue')).toBeHidden();
  await expect(getVisibleText(page, 'Send the deck')).not.toHaveCSS('color', DANGER_COLOR);
  await getButton(page, /^Send the deck/).click();
  await expect(getVisibleText(page, /Completed Sat, Mar 9, 11:3\d PM/)).toBeVisible();
});

test('a swipe to the left starts a task', async ({ page }) => {
  await page.goto('/tasks');
  await addTask(page, { title: 'Send the deck' });

  await swipeRow(page, 'Send the deck', -150);

  await expect(getButton(page, /^Send the deck In progress/)).toBeVisible();
});

test('the owner filter ignores letter case and spaces', async ({ page }) => {
  await page.goto('/tasks');
  for (const owner of [' dana  lee', 'Omar', 'Dana Lee'])
    await addTask(page, { title: 'Call', owner });
  await expect(page.getByRole('checkbox')).toHaveCount(3);

  await getButton(page, 'Owner filter: Any').click();
  await page.getByRole('radio', { name: 'Dana Lee' }).click();

  await expect(page.getByRole('checkbox')).toHaveCount(2);
});

test('a double tap on Save makes one task', async ({ page }) => {
  await page.goto('/tasks');
  await fillNewTask(page, { title: 'Send the deck' });

  await getButton(page, 'Save').dblclick();
  await expect(getVisibleText(page, 'Task saved')).toBeVisible();
  await page.goto('/tasks');

  await expect(page.getByRole('checkbox')).toHaveCount(1);
});

test('an attached photo opens after a reload', async ({ page }) => {
  await page.goto('/tasks');
  await fillNewTask(page, { title: 'Review the logo' });
  await pickFiles(page, 'Add photo', PHOTO_PATH);
  await expect(getButton(page, 'Open icon.png')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, '1 file')).toBeVisible();

  await page.reload();
  await getButton(page, /^Review the logo/).click();
  await getButton(page, 'Open icon.png').click();

  await expect(page.getByRole('dialog').locator('img')).toHaveJSProperty('naturalWidth', 1024);
});

test('the editor and the list have no accessibility violations', async ({ page }) => {
  await page.goto('/tasks');
  await fillNewTask(page, { title: 'Send the deck', owner: 'Dana', deadline: '2030-03-08' });
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await getButton(page, 'Save').click();
  await expect(page.getByRole('checkbox')).toBeVisible();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});
