import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { conversations } from './conversations';

const segmentColumns = {
  id: text().primaryKey(),
  conversationId: text()
    .notNull()
    .references(() => conversations.id, { onDelete: 'cascade' }),
  startMs: integer().notNull(),
  endMs: integer().notNull(),
  speaker: text(),
  text: text().notNull(),
};

export const segments = sqliteTable('segments', segmentColumns, (table) => [
  index('segments_conversation_start').on(table.conversationId, table.startMs),
]);

/** The segments of a second transcription, until it is complete and replaces the first. */
export const draftSegments = sqliteTable('draft_segments', segmentColumns, (table) => [
  index('draft_segments_conversation').on(table.conversationId),
]);
