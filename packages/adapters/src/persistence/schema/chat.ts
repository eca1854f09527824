import type { EngineInfo } from '@saidso/contracts/engine-info';
import { type AnySQLiteColumn, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { conversations } from './conversations';

/** A trigger deletes the answers that cite a deleted conversation, with their questions. */
export const chatMessages = sqliteTable(
  'chat_messages',
  {
    id: text().primaryKey(),
    role: text({ enum: ['user', 'agent'] }).notNull(),
    text: text().notNull(),
    citedConversationIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    citedSegmentIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
    /** The conversation that a question is limited to. */
    conversationId: text().references(() => conversations.id, { onDelete: 'cascade' }),
    /** The question that an agent's message answers. */
    questionId: text().references((): AnySQLiteColumn => chatMessages.id, { onDelete: 'cascade' }),
    engine: text({ mode: 'json' }).$type<EngineInfo>(),
    errorCode: text(),
  },
  (table) => [
    index('chat_messages_conversation').on(table.conversationId, table.createdAt),
    index('chat_messages_question').on(table.questionId),
  ],
);
