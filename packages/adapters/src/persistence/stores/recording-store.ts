import type { RecordingStore } from '@saidso/core/recording/recording-store';
import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { conversations } from '../schema/conversations';
import { recordingParts } from '../schema/recordings';

export function createRecordingStore(database: Database): RecordingStore {
  const { reader } = database;
  return {
    async listUnfinishedIds() {
      const rows = await reader
        .select({ id: conversations.id })
        .from(conversations)
        .where(eq(conversations.status, 'recording'));
      return rows.map((row) => row.id);
    },

    async listPartPaths(conversationId) {
      const rows = await reader
        .select({ path: recordingParts.path })
        .from(recordingParts)
        .where(conversationId ? eq(recordingParts.conversationId, conversationId) : undefined)
        .orderBy(recordingParts.id);
      return rows.map((row) => row.path);
    },

    async insertPart(conversationId, path) {
      await database.runTransaction([], (transaction) =>
        transaction.insert(recordingParts).values({ conversationId, path }),
      );
    },

    completeRecording: (conversationId, changes) =>
      database.runTransaction(['conversations'], async (transaction) => {
        await transaction
          .delete(recordingParts)
          .where(eq(recordingParts.conversationId, conversationId));
        const updatedRows = await transaction
          .update(conversations)
          .set(changes)
          .where(eq(conversations.id, conversationId))
          .returning({ id: conversations.id });
        return updatedRows.length > 0;
      }),
  };
}
