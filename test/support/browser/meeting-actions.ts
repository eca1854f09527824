import { expect, type Page } from '@playwright/test';

import { getButton, getVisibleText, selectTab } from './app-actions';

export const MEETING_CASES = [
  {
    platform: 'zoom',
    name: 'Zoom',
    createMeetingId: () => String(Date.now()).slice(-10),
    createInvitation: (id: string) =>
      `Dana is inviting you to a scheduled Zoom meeting.\n\nhttps://us05web.zoom.us/j/${id}?pwd=c2VjcmV0.1\n\nPasscode: 482913`,
  },
  {
    platform: 'meet',
    name: 'Google Meet',
    createMeetingId: () => 'abc-defg-hij',
    createInvitation: (id: string) => `Video call link: meet.google.com/${id}`,
  },
];

export async function sendAgent(page: Page, invitation: string, buttonName = 'Send agent now') {
  await page.getByRole('textbox', { name: 'Meeting link or invitation' }).fill(invitation);
  await getButton(page, buttonName).click();
}

export async function expectDecisionFromAgent(page: Page, decision: RegExp) {
  await getButton(page, 'Open conversation').click();
  await selectTab(page, 'Insights');
  await expect(getVisibleText(page, /Meeting agent/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Decisions' })).toBeVisible();
  await expect(getVisibleText(page, decision).first()).toBeVisible();
}
