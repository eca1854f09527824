import type { MarkStore } from '@saidso/core/recording/mark';
import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { marks } from '../schema/recordings';

export function createMarkStore(database: Database): MarkStore {
  return {
    async listMarks(conversationId) {
      return database.reader
        .select()
        .from(marks)
        .where(eq(marks.conversationId, conversationId))
        .orderBy(marks.offsetMs);
    },

    async insertMark(mark) {
      await database.runTransaction(['marks'], (transaction) =>
        transaction.insert(marks).values(mark),
      );
    },
  };
}
