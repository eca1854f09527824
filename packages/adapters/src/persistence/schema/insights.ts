import type { InsightKind } from '@saidso/contracts/analyse';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { conversations } from './conversations';
import { segments } from './segments';

export const insights = sqliteTable(
  'insights',
  {
    id: text().primaryKey(),
    conversationId: text()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    kind: text().$type<InsightKind>().notNull(),
    text: text().notNull(),
    originalText: text(),
    segmentId: text().references(() => segments.id, { onDelete: 'set null' }),
    evidence: text(),
    owner: text(),
    deadline: text(),
    suggested: integer({ mode: 'boolean' }).notNull(),
    dismissed: integer({ mode: 'boolean' }).notNull(),
    edited: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [
    // Covers the Hub's counts.
    index('insights_conversation').on(
      table.conversationId,
      table.kind,
      table.dismissed,
      table.suggested,
    ),
    index('insights_segment').on(table.segmentId),
  ],
);
