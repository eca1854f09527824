import { setTimeout as delay } from 'node:timers/promises';

import type { EndReason } from '@saidso/contracts/bots';
import type { Page } from 'playwright-core';

import type { Call } from '../bots/call';
import type { MeetEndpoints } from '../platform-endpoints';
import { askToJoin, leaveCall, readPageState } from './meet-page';
import { type BrowserOptions, runInRestrictedPage } from './restricted-browser';
import { startTabCapture } from './tab-capture';

const POLL_INTERVAL_MS = 250;
const LEAVE_TIMEOUT_MS = 15_000;

/** Shorter than the relay's shutdown grace period, because navigation cannot be aborted. */
const NAVIGATION_TIMEOUT_MS = 20_000;

/** The proxy blocks such a navigation; this only reports why the bot stopped. */
function stopOnForeignNavigation(page: Page, call: Call, endpoints: MeetEndpoints): void {
  const signInOrigin = new URL(endpoints.authorizationUrl).origin;
  page.on('request', (request) => {
    if (!request.isNavigationRequest() || request.frame() !== page.mainFrame()) return;
    const { origin } = new URL(request.url());
    if (origin === endpoints.siteOrigin) return;
    call.stopCall(origin === signInOrigin ? 'sign_in_required' : 'blocked');
  });
}

/** A frozen page answers no evaluation, and would otherwise keep the bot from ending. */
function closePageAfterAbort(page: Page, signal: AbortSignal): void {
  signal.addEventListener('abort', () => {
    setTimeout(() => void page.close().catch(() => {}), LEAVE_TIMEOUT_MS).unref();
  });
}

/** Resolves with null once the bot is admitted. */
async function waitForAdmission(page: Page, signal: AbortSignal): Promise<EndReason | null> {
  let hasAsked = false;
  while (!page.isClosed()) {
    // A step fails if the page re-renders or reloads under it, and is repeated by the next poll.
    const state = await readPageState(page, false).catch(() => undefined);
    if (state?.endReason) return state.endReason;
    if (hasAsked && state?.participantCount) return null;
    hasAsked ||= await askToJoin(page).catch(() => false);
    await delay(POLL_INTERVAL_MS, undefined, { signal });
  }
  return 'interrupted';
}

async function recordCall(page: Page, call: Call): Promise<EndReason> {
  const drainPackets = await startTabCapture(page);
  call.reportAdmission();
  for (;;) {
    await delay(POLL_INTERVAL_MS);
    const { participantCount, endReason } = await readPageState(page, true);
    call.reportParticipantCount(participantCount);
    for (const packet of await drainPackets()) call.writeAudio(packet);
    call.signal.throwIfAborted();
    if (endReason) return endReason;
  }
}

/** Joins as a named guest. It neither hides its automation nor retries after a refusal. */
export function attendMeetCall(call: Call, options: BrowserOptions): Promise<EndReason> {
  return runInRestrictedPage(options, async (page) => {
    call.signal.throwIfAborted();
    closePageAfterAbort(page, call.signal);
    stopOnForeignNavigation(page, call, options.endpoints);
    const url = `${options.endpoints.siteOrigin}/${call.bot.record.meetingId}?hl=en`;
    await page.goto(url, { waitUntil: 'commit', timeout: NAVIGATION_TIMEOUT_MS });
    try {
      return (await waitForAdmission(page, call.signal)) ?? (await recordCall(page, call));
    } finally {
      await leaveCall(page);
    }
  });
}
