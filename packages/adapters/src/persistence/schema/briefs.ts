import type { BriefPoint, BriefSource } from '@saidso/contracts/brief';
import type { EngineInfo } from '@saidso/contracts/engine-info';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { conversations } from './conversations';

export const briefs = sqliteTable('briefs', {
  id: text().primaryKey(),
  meetingTitle: text().notNull(),
  meetingAt: integer({ mode: 'timestamp_ms' }),
  goal: text().notNull(),
  attendeesNote: text().notNull(),
  revision: integer().notNull(),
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

/** `attachmentId` is no foreign key, because saving a brief deletes and reinserts its attachments. */
export const briefDocumentTexts = sqliteTable(
  'brief_document_texts',
  {
    attachmentId: text().primaryKey(),
    briefId: text()
      .notNull()
      .references(() => briefs.id, { onDelete: 'cascade' }),
    text: text().notNull(),
  },
  (table) => [index('brief_document_texts_brief').on(table.briefId)],
);

export const briefVersions = sqliteTable(
  'brief_versions',
  {
    id: text().primaryKey(),
    briefId: text()
      .notNull()
      .references(() => briefs.id, { onDelete: 'cascade' }),
    versionNumber: integer().notNull(),
    revision: integer().notNull(),
    instructions: text({ mode: 'json' }).$type<string[]>().notNull(),
    engine: text({ mode: 'json' }).$type<EngineInfo>().notNull(),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [uniqueIndex('brief_versions_number').on(table.briefId, table.versionNumber)],
);

/** Each point and question is a row, so that deleting a conversation deletes what quotes it. */
const versionEntryColumns = {
  versionId: text()
    .notNull()
    .references(() => briefVersions.id, { onDelete: 'cascade' }),
  position: integer().notNull(),
  text: text().notNull(),
  source: text({ mode: 'json' }).$type<BriefSource>().notNull(),
  conversationId: text().references(() => conversations.id, { onDelete: 'cascade' }),
};

export const briefPoints = sqliteTable(
  'brief_points',
  { ...versionEntryColumns, heading: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.versionId, table.position] }),
    index('brief_points_conversation').on(table.conversationId),
  ],
);

export const briefQuestions = sqliteTable(
  'brief_questions',
  {
    id: text().primaryKey(),
    ...versionEntryColumns,
    expectedPoints: text({ mode: 'json' }).$type<BriefPoint[]>().notNull(),
  },
  (table) => [
    index('brief_questions_version').on(table.versionId),
    index('brief_questions_conversation').on(table.conversationId),
  ],
);
