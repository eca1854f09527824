import { expect, test } from '@playwright/test';

import { getButton, pickFiles, selectTab } from '../support/browser/app-actions';
import { synthesizeSpeech } from '../support/speech-audio';

test.use({ timezoneId: 'America/Los_Angeles' });

test('a task gets the owner and deadline that were spoken', async ({ page }, testInfo) => {
  const audioPath = testInfo.outputPath('Planning.wav');
  await synthesizeSpeech('David will send the budget report to the client by tomorrow.', audioPath);
  await page.clock.setSystemTime('2030-03-09T23:30-08:00');
  await page.goto('/');
  await pickFiles(page, 'Import', audioPath);
  await getButton(page, /Planning.*Ready/).click();
  await selectTab(page, 'Insights');

  await getButton(page, /Make task/).click();

  await expect(page.getByRole('textbox', { name: 'Owner' })).toHaveValue('David');
  await expect(page.getByLabel('Deadline')).toHaveValue('2030-03-10');
});

test("a named speaker's promise becomes their task from the Tasks tab", async ({
  page,
}, testInfo) => {
  const audioPath = testInfo.outputPath('Planning.wav');
  await synthesizeSpeech('I will send the budget report to the client by tomorrow.', audioPath);
  await page.goto('/');
  await pickFiles(page, 'Import', audioPath);
  await getButton(page, /Planning.*Ready/).click();
  await getButton(page, 'Name the speakers').click();
  await getButton(page, 'Me').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Tasks');

  await getButton(page, 'Review 1 follow-up').click();
  await getButton(page, 'Add it').click();

  await expect(getButton(page, /to the client.*Due tomorrow.* Me /)).toBeVisible();
});
