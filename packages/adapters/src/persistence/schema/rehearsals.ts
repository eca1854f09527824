import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { briefQuestions, briefs } from './briefs';

export const rehearsalAnswers = sqliteTable(
  'rehearsal_answers',
  {
    runId: text().notNull(),
    questionId: text()
      .notNull()
      .references(() => briefQuestions.id, { onDelete: 'cascade' }),
    briefId: text()
      .notNull()
      .references(() => briefs.id, { onDelete: 'cascade' }),
    transcript: text().notNull(),
    score: integer().notNull(),
    strengths: text().notNull(),
    suggestion: text().notNull(),
    fillerCount: integer(),
    createdAt: integer({ mode: 'timestamp_ms' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.runId, table.questionId] }),
    index('rehearsal_answers_brief').on(table.briefId),
    index('rehearsal_answers_question').on(table.questionId),
  ],
);
