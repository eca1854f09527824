import type { RehearsalStore } from '@saidso/core/rehearsal/rehearsal-store';
import { count, desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '../database';
import { briefQuestions } from '../schema/briefs';
import { rehearsalAnswers } from '../schema/rehearsals';

const RUN_START = sql`min(${rehearsalAnswers.createdAt})`.mapWith(rehearsalAnswers.createdAt);

export const AVERAGE_SCORE = sql<number>`avg(${rehearsalAnswers.score})`;
export const NEWEST_RUN_FIRST = desc(RUN_START);

export function createRehearsalStore(database: Database): RehearsalStore {
  const { reader } = database;
  return {
    async listRuns(briefId) {
      return reader
        .select({
          id: rehearsalAnswers.runId,
          startedAt: RUN_START,
          answerCount: count(),
          averageScore: AVERAGE_SCORE,
        })
        .from(rehearsalAnswers)
        .where(eq(rehearsalAnswers.briefId, briefId))
        .groupBy(rehearsalAnswers.runId)
        .orderBy(NEWEST_RUN_FIRST);
    },

    async listAnswers(runId) {
      return reader
        .select({ ...getTableColumns(rehearsalAnswers), question: briefQuestions.text })
        .from(rehearsalAnswers)
        .innerJoin(briefQuestions, eq(briefQuestions.id, rehearsalAnswers.questionId))
        .where(eq(rehearsalAnswers.runId, runId))
        .orderBy(briefQuestions.position);
    },

    saveAnswer(briefId, answer) {
      return database.runTransaction(['rehearsals'], async (transaction) => {
        const isQuestion = eq(briefQuestions.id, answer.questionId);
        if ((await transaction.$count(briefQuestions, isQuestion)) === 0) return;
        await transaction
          .insert(rehearsalAnswers)
          .values({ ...answer, briefId })
          .onConflictDoUpdate({
            target: [rehearsalAnswers.runId, rehearsalAnswers.questionId],
            set: answer,
          });
      });
    },
  };
}
