import { test } from '@playwright/test';

import {
  connectPlatform,
  expectDecisionFromAgent,
  hostMeeting,
  MEETING_CASES,
  sendAgent,
} from '../support/browser/meeting-actions';

const DECISION = 'We decided to open the new office in September.';

for (const { platform, name, createMeetingId, createInvitation } of MEETING_CASES) {
  test(`${platform} agent: a decision spoken in the call appears under Insights`, async ({
    page,
  }) => {
    const meetingId = createMeetingId();
    await page.goto('/settings/meetings');
    const relayOrigin = await connectPlatform(page, name);
    await sendAgent(page, createInvitation(meetingId));

    await hostMeeting(page, { relayOrigin, meetingId, text: DECISION });

    await expectDecisionFromAgent(page, /open the new office in September/i);
  });
}
