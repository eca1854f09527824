import { type BotState, isTerminalState } from '@saidso/contracts/bots';
import { isCancelledBeforeSubmission, type MeetingBot } from '@saidso/core/meetings/meeting-bot';
import { millisecondsInHour } from 'date-fns/constants';

const RECENT_SUCCESS_MS = 6 * millisecondsInHour;

/** Long enough for a user who returns on the next day to see the failure. */
const RECENT_FAILURE_MS = 48 * millisecondsInHour;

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
    now.getTime() - bot.joinAt.getTime() <
    (bot.state === 'done' ? RECENT_SUCCESS_MS : RECENT_FAILURE_MS);
  const activeBots = bots.filter(
    (bot) => !isTerminalState(bot.state) && !isCancelledBeforeSubmission(bot),
  );
  const finishedBots = bots.filter(({ state }) => isTerminalState(state)).reverse();
  return {
    current: [...activeBots, ...finishedBots.filter(isRecent)],
    earlier: finishedBots.filter((bot) => !isRecent(bot)),
  };
}
