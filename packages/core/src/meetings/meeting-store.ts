import type { SpeakerTurn } from '@saidso/contracts/bots-chunk';

import type { NewConversation } from '../conversations/conversation';
import type { Segment } from '../transcripts/segment';
import type { BotChanges, MeetingBot } from './meeting-bot';

interface BotResult {
  conversation: NewConversation;
  speakerTurns: SpeakerTurn[];
  segments: Segment[];
}

export interface MeetingStore {
  /** In order of join time. */
  listBots(): Promise<MeetingBot[]>;
  insertBot(bot: MeetingBot): Promise<void>;
  updateBot(id: string, changes: BotChanges): Promise<void>;
  deleteBot(id: string): Promise<void>;
  /** Saves the result and sets the bot `done` in one transaction. Rejects if it is done or deleted. */
  completeBot(id: string, result: BotResult): Promise<void>;
  /** Returns the turns that overlap the range. */
  listSpeakerTurns(conversationId: string, startMs: number, endMs: number): Promise<SpeakerTurn[]>;
}
