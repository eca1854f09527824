import { type BotState, isTerminalState } from '@saidso/contracts/bots';
import type { MeetingBot } from '@saidso/core/meetings/meeting-bot';

const RECENT_PERIOD_MS = 6 * 60 * 60_000;

export interface BotGroups {
  /** Active bots, soonest first, then those that finished recently. */
  current: MeetingBot[];
  /** Newest first. */
  earlier: MeetingBot[];
}

export type BotDisplayState = BotState | 'unsent';

/** A bot that the relay has not accepted must not look scheduled. */
export function getBotDisplayState({ relayCopy, state }: MeetingBot): BotDisplayState {
  return relayCopy === 'pending' ? 'unsent' : state;
}

/** `bots` must be in order of join time. */
export function groupBots(bots: MeetingBot[], now: Date): BotGroups {
  const isRecent = (bot: MeetingBot): boolean =>
    now.getTime() - bot.joinAt.getTime() < RECENT_PERIOD_MS;
  const activeBots = bots.filter(({ state }) => !isTerminalState(state));
  const finishedBots = bots.filter(({ state }) => isTerminalState(state)).reverse();
  return {
    current: [...activeBots, ...finishedBots.filter(isRecent)],
    earlier: finishedBots.filter((bot) => !isRecent(bot)),
  };
}
