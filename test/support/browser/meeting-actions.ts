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

/** Signs in through the fake platform's consent page, and returns the dev relay's origin. */
export async function connectPlatform(page: Page, name: string) {
  const [consentPage] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, `Connect ${name}`).click(),
  ]);
  const { origin } = new URL(consentPage.url());
  await getButton(consentPage, 'Allow').click({ noWaitAfter: true });
  await expect(getButton(page, `Disconnect ${name}`)).toBeVisible();
  return origin;
}

/** Admits the agent, speaks and ends the call, in a separate browser context. */
export async function hostMeeting(
  page: Page,
  { relayOrigin, meetingId, text }: Record<'relayOrigin' | 'meetingId' | 'text', string>,
) {
  const hostPage = await page.context().browser()!.newPage();
  const meeting = hostPage.getByRole('form', { name: meetingId });
  await expect(async () => {
    await hostPage.goto(`${relayOrigin}/fake/host`);
    await expect(meeting).toContainText('The agent is waiting', { timeout: 500 });
  }).toPass();
  await meeting.getByRole('button', { name: 'Admit' }).click();
  await expect(getVisibleText(page, 'In call')).toBeVisible();
  await meeting.getByLabel('Words').fill(text);
  await meeting.getByRole('button', { name: 'Speak' }).click();
  await meeting.getByRole('button', { name: 'End call' }).click();
  await hostPage.close();
}

export async function expectDecisionFromAgent(page: Page, decision: RegExp) {
  await getButton(page, 'Open conversation').click();
  await selectTab(page, 'Insights');
  await expect(getVisibleText(page, /Meeting agent/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Decisions' })).toBeVisible();
  await expect(getVisibleText(page, decision).first()).toBeVisible();
}
