import { expect, test } from '@playwright/test';

import {
  confirmDialog,
  getButton,
  getVisibleText,
  listAccessibilityViolations,
} from '../support/browser/app-actions';
import {
  expectDecisionFromAgent,
  MEETING_CASES,
  sendAgent,
} from '../support/browser/meeting-actions';

test.beforeEach(({ page }) => page.goto('/settings/meetings'));

for (const { platform, name, createMeetingId, createInvitation } of MEETING_CASES) {
  test(`${platform} agent: a finished call appears as a conversation with its decision`, async ({
    page,
  }) => {
    await getButton(page, `Connect ${name}`).click();
    await expect(getButton(page, `Disconnect ${name}`)).toBeVisible();

    await sendAgent(page, createInvitation(createMeetingId()));

    await expectDecisionFromAgent(page, /decided/i);
  });
}

test("a blocked agent offers Meet's own transcript", async ({ page }) => {
  await sendAgent(page, 'meet.google.com/bot-sban-ned');
  await confirmDialog(page, 'Connect');

  await getButton(page, "Get Meet's transcript").click();

  await expectDecisionFromAgent(page, /decided/i);
});

test('the Meetings screen has no accessibility violations', async ({ page }) => {
  await sendAgent(page, 'zoom.us/j/4030000000');
  await confirmDialog(page, 'Connect');
  await expect(getVisibleText(page, "The host didn't let the agent in.")).toBeVisible();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});
