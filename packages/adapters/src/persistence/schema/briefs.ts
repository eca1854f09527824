import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { conversations } from './conversations';

export const briefs = sqliteTable('briefs', {
  id: text().primaryKey(),
  meetingTitle: text().notNull(),
  meetingAt: integer({ mode: 'timestamp_ms' }),
  goal: text().notNull(),
  attendeesNote: text(),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
});

export const briefConversations = sqliteTable(
  'brief_conversations',
  {
    briefId: text()
      .notNull()
      .references(() => briefs.id, { onDelete: 'cascade' }),
    conversationId: text()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.briefId, table.conversationId] }),
    index('brief_conversations_conversation').on(table.conversationId),
  ],
);

export const briefVersions = sqliteTable(
  'brief_versions',
  {
    briefId: text()
      .notNull()
      .references(() => briefs.id, { onDelete: 'cascade' }),
    versionNumber: integer().notNull(),
    instruction: text(),
    body: text().notNull(),
    questions: text({ mode: 'json' }).$type<string[]>().notNull(),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.briefId, table.versionNumber] })],
);
