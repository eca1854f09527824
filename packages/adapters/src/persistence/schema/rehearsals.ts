import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { briefs } from './briefs';

export const rehearsalAnswers = sqliteTable(
  'rehearsal_answers',
  {
    id: text().primaryKey(),
    briefId: text()
      .notNull()
      .references(() => briefs.id, { onDelete: 'cascade' }),
    runId: text().notNull(),
    question: text().notNull(),
    transcript: text().notNull(),
    score: integer().notNull(),
    strengths: text().notNull(),
    suggestion: text().notNull(),
    fillerCount: integer().notNull(),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [index('rehearsal_answers_brief').on(table.briefId)],
);
