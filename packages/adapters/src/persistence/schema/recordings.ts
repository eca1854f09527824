import type { MarkKind } from '@saidso/core/recording/mark';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { conversations } from './conversations';

export const recordingParts = sqliteTable('recording_parts', {
  /** Ascending in recording order. */
  id: integer().primaryKey(),
  conversationId: text()
    .notNull()
    .references(() => conversations.id, { onDelete: 'cascade' }),
  path: text().notNull(),
});

export const marks = sqliteTable(
  'marks',
  {
    id: text().primaryKey(),
    conversationId: text()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    kind: text().$type<MarkKind>().notNull(),
    offsetMs: integer().notNull(),
  },
  (table) => [index('marks_conversation_offset').on(table.conversationId, table.offsetMs)],
);
