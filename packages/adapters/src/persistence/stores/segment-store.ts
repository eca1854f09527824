import type { SegmentStore } from '@saidso/core/transcripts/segment-store';
import { eq } from 'drizzle-orm';

import type { Database } from '../database';
import { insertRows } from '../insert-rows';
import { conversations } from '../schema/conversations';
import { segments } from '../schema/segments';

export function createSegmentStore(database: Database): SegmentStore {
  const { reader } = database;
  return {
    async listSegments(conversationId) {
      return reader
        .select()
        .from(segments)
        .where(eq(segments.conversationId, conversationId))
        .orderBy(segments.startMs);
    },

    async getSegment(id) {
      const [segment] = await reader.select().from(segments).where(eq(segments.id, id));
      return segment ?? null;
    },

    async appendSegments(conversationId, newSegments, progress) {
      await database.runTransaction(['segments', 'conversations'], async (transaction) => {
        await insertRows(transaction, segments, newSegments);
        await transaction
          .update(conversations)
          .set(progress)
          .where(eq(conversations.id, conversationId));
      });
    },
  };
}
