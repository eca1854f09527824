import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { bytes } from './columns';
import { conversations } from './conversations';
import { segments } from './segments';

// Triggers maintain the `indexed_*` tables, `unpurged_shards` and the full-text index.

export const indexedConversations = sqliteTable('indexed_conversations', {
  key: integer().primaryKey({ autoIncrement: true }),
  conversationId: text()
    .notNull()
    .unique()
    .references(() => conversations.id, { onDelete: 'cascade' }),
  /** The model that has embedded every segment, or null if the conversation is stale. */
  model: text(),
});

export const indexedSegments = sqliteTable('indexed_segments', {
  /** The search key, which is also the segment's rowid in `search_text`. */
  key: integer().primaryKey(),
  segmentId: text()
    .notNull()
    .unique()
    .references(() => segments.id, { onDelete: 'cascade' }),
  startMs: integer().notNull(),
});

export const indexedSpeakers = sqliteTable(
  'indexed_speakers',
  {
    conversationKey: integer()
      .notNull()
      .references(() => indexedConversations.key, { onDelete: 'cascade' }),
    name: text().notNull(),
    segmentCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.conversationKey, table.name] })],
);

export const segmentVectors = sqliteTable('segment_vectors', {
  key: integer()
    .primaryKey()
    .references(() => indexedSegments.key, { onDelete: 'cascade' }),
  model: text().notNull(),
  /** One signed byte for each dimension. */
  vector: bytes().notNull(),
});

export const signatureBlocks = sqliteTable('signature_blocks', {
  conversationKey: integer()
    .primaryKey()
    .references(() => indexedConversations.key, { onDelete: 'cascade' }),
  model: text().notNull(),
  ordinals: bytes().notNull(),
  codes: bytes().notNull(),
});

/** The full-text shards that still store the words of deleted or replaced text. */
export const unpurgedShards = sqliteTable('unpurged_shards', {
  shardIndex: integer().primaryKey(),
});
