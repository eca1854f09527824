import type { BotState, EndReason } from '@saidso/contracts/bots';
import type { MeetingPlatform } from '@saidso/contracts/meeting-link';
import type { MeetingBot } from '@saidso/core/meetings/meeting-bot';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { conversations } from './conversations';

export const meetingBots = sqliteTable('meeting_bots', {
  id: text().primaryKey(),
  platform: text().$type<MeetingPlatform>().notNull(),
  meetingUrl: text().notNull(),
  joinAt: integer({ mode: 'timestamp_ms' }).notNull(),
  state: text().$type<BotState>().notNull(),
  endReason: text().$type<EndReason>(),
  conversationId: text().references(() => conversations.id, { onDelete: 'cascade' }),
  relayCopy: text().$type<MeetingBot['relayCopy']>().notNull(),
  secret: text().notNull(),
  privateKey: text().notNull(),
});

/** Who spoke when, as the meeting platform reported it. */
export const speakerTurns = sqliteTable(
  'speaker_turns',
  {
    conversationId: text()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
  },
  (table) => [index('speaker_turns_conversation').on(table.conversationId, table.startMs)],
);
