import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { conversations } from './conversations';

export const segments = sqliteTable(
  'segments',
  {
    id: text().primaryKey(),
    conversationId: text()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    speaker: text(),
    text: text().notNull(),
  },
  (table) => [index('segments_conversation_start').on(table.conversationId, table.startMs)],
);
