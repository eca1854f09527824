import type { EndReason } from '@saidso/contracts/bots';
import type { Page } from 'playwright-core';

// Every label and selector of Meet's page is in this file. Google changes them without notice.

const DISPLAY_NAME = 'Saidso notetaker';
const PARTICIPANT_ATTRIBUTE = 'data-participant-id';
const ACTION_TIMEOUT_MS = 5_000;

const PROMPT_BUTTON_PATTERNS = [
  /^got it/i,
  /^continue without/i,
  /^turn off microphone/i,
  /^turn off camera/i,
];
const JOIN_BUTTON_PATTERN = /^(ask to join( anyway)?|join now)/i;
const WAITING_PATTERN =
  /asking to be let in|please wait until a meeting host|waiting for the host/i;

const END_PATTERNS: [RegExp, EndReason][] = [
  [/denied your request/i, 'denied'],
  [/no one responded/i, 'not_admitted'],
  [/you['’]ve been removed/i, 'removed'],
  [/ended the meeting|call (has )?ended|you left the meeting/i, 'ended'],
  [/check your meeting code/i, 'meeting_not_found'],
  [/you can['’]t join this (video call|meeting)|not a robot|unusual traffic/i, 'blocked'],
  [/sign in to join/i, 'sign_in_required'],
];

interface PageState {
  /** Includes the bot. Zero until it is admitted. */
  participantCount: number;
  endReason?: EndReason;
}

export async function readPageState(page: Page, wasAdmitted: boolean): Promise<PageState> {
  const participantCount = await page
    .locator(`[${PARTICIPANT_ATTRIBUTE}]`)
    .evaluateAll(
      (tiles, name) => new Set(tiles.map((tile) => tile.getAttribute(name))).size,
      PARTICIPANT_ATTRIBUTE,
    );
  // During a call, the page's text includes names and chat, which must not be able to end it.
  if (wasAdmitted && participantCount > 0) return { participantCount };

  const text = await page.locator('body').innerText({ timeout: ACTION_TIMEOUT_MS });
  const endReason = END_PATTERNS.find(([pattern]) => pattern.test(text))?.[1];
  return { participantCount: WAITING_PATTERN.test(text) ? 0 : participantCount, endReason };
}

async function clickIfVisible(page: Page, name: RegExp): Promise<boolean> {
  const button = page.getByRole('button', { name, disabled: false }).first();
  if (!(await button.isVisible())) return false;
  await button.click({ timeout: ACTION_TIMEOUT_MS });
  return true;
}

/** Resolves with false if the lobby is not ready yet. */
export async function askToJoin(page: Page): Promise<boolean> {
  const nameInput = page.getByRole('textbox', { name: 'Your name' });
  const isLobbyRendered = await nameInput.isVisible();
  for (const pattern of PROMPT_BUTTON_PATTERNS) await clickIfVisible(page, pattern);
  if (!isLobbyRendered) return false;
  await nameInput.fill(DISPLAY_NAME, { timeout: ACTION_TIMEOUT_MS });
  return clickIfVisible(page, JOIN_BUTTON_PATTERN);
}

/** Best effort: closing the browser also leaves, after Meet's own timeout. */
export async function leaveCall(page: Page): Promise<void> {
  await clickIfVisible(page, /^leave call/i).catch(() => false);
}
