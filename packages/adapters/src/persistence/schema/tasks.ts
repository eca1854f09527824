import type { TaskPriority, TaskStatus } from '@saidso/core/tasks/task';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { conversations } from './conversations';
import { insights } from './insights';
import { segments } from './segments';

export const tasks = sqliteTable(
  'tasks',
  {
    id: text().primaryKey(),
    conversationId: text().references(() => conversations.id, { onDelete: 'set null' }),
    insightId: text().references(() => insights.id, { onDelete: 'set null' }),
    segmentId: text().references(() => segments.id, { onDelete: 'set null' }),
    title: text().notNull(),
    owner: text(),
    /** `getOwnerKey(owner)`. SQLite's own `lower()` folds only ASCII letters. */
    ownerKey: text(),
    deadline: text(),
    priority: text().$type<TaskPriority>().notNull(),
    status: text().$type<TaskStatus>().notNull(),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
    completedAt: integer({ mode: 'timestamp_ms' }),
  },
  (table) => [
    index('tasks_conversation').on(table.conversationId),
    index('tasks_insight').on(table.insightId),
    index('tasks_owner').on(table.ownerKey, table.createdAt),
    index('tasks_segment').on(table.segmentId),
  ],
);
