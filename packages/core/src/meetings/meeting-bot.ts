import type { BotState, EndReason } from '@saidso/contracts/bots';
import type { MeetingPlatform } from '@saidso/contracts/meeting-link';

export interface MeetingBot {
  id: string;
  platform: MeetingPlatform;
  meetingUrl: string;
  joinAt: Date;
  /** `done` only once the conversation is saved on the device. */
  state: BotState;
  endReason: EndReason | null;
  conversationId: string | null;
  /** Whether the relay has yet to accept the bot, holds it, or has deleted it. */
  relayCopy: 'pending' | 'stored' | 'deleted';
  secret: string;
  /** X25519, in hexadecimal. It never leaves the device. */
  privateKey: string;
}

export type BotChanges = Partial<Pick<MeetingBot, 'state' | 'endReason' | 'relayCopy'>>;

/** Such a bot is kept only to delete it from the relay, which may have received it unconfirmed. */
export function isCancelledBeforeSubmission({ relayCopy, endReason }: MeetingBot): boolean {
  return relayCopy === 'pending' && endReason === 'cancelled';
}

/** Excludes a denial, after which the host's decision stands. */
export function isEntryFailure(reason: EndReason | null): boolean {
  return reason === 'blocked' || reason === 'sign_in_required' || reason === 'not_admitted';
}

export function canImportTranscript({ platform, state, endReason }: MeetingBot): boolean {
  return platform === 'meet' && state === 'failed' && isEntryFailure(endReason);
}
