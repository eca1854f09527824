import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const chatMessages = sqliteTable('chat_messages', {
  id: text().primaryKey(),
  role: text({ enum: ['user', 'agent'] }).notNull(),
  text: text().notNull(),
  citedConversationIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
});
