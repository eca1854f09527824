import { expect, test } from '@playwright/test';

import { getButton, getVisibleText } from '../support/browser/app-actions';
import {
  expectDecisionFromAgent,
  MEETING_CASES,
  sendAgent,
} from '../support/browser/meeting-actions';

for (const { platform, name, createMeetingId, createInvitation } of MEETING_CASES) {
  test(`${platform} agent: a decision spoken in the call appears under Insights`, async ({
    page,
    context,
  }) => {
    const meetingId = createMeetingId();
    await page.goto('/settings/meetings');
    const [consentPage] = await Promise.all([
      page.waitForEvent('popup'),
      getButton(page, `Connect ${name}`).click(),
    ]);
    const relayOrigin = new URL(consentPage.url()).origin;
    await getButton(consentPage, 'Allow').click({ noWaitAfter: true });
    await expect(getButton(page, `Disconnect ${name}`)).toBeVisible();
    await sendAgent(page, createInvitation(meetingId));

    const hostPage = await context.newPage();
    const meeting = hostPage.getByRole('form', { name: meetingId });
    await expect(async () => {
      await hostPage.goto(`${relayOrigin}/fake/host`);
      await expect(meeting).toContainText('The agent is waiting', { timeout: 500 });
    }).toPass();
    await meeting.getByRole('button', { name: 'Admit' }).click();
    await expect(getVisibleText(page, 'In call')).toBeVisible();
    await meeting.getByLabel('Words').fill('We decided to open the new office in September.');
    await meeting.getByRole('button', { name: 'Speak' }).click();
    await meeting.getByRole('button', { name: 'End call' }).click();

    await expectDecisionFromAgent(page, /open the new office in September/i);
  });
}
