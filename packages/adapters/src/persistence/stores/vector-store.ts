import type { VectorStore } from '@saidso/core/search/vector-store';
import { and, eq, isNull } from 'drizzle-orm';

import type { Database } from '../database';
import { insertRows } from '../insert-rows';
import { segments } from '../schema/segments';
import { segmentVectors } from '../schema/vectors';

export function createVectorStore(database: Database): VectorStore {
  return {
    async listUnindexedSegments(conversationId, limit) {
      return database.reader
        .select({ id: segments.id, text: segments.text })
        .from(segments)
        .leftJoin(segmentVectors, eq(segmentVectors.segmentId, segments.id))
        .where(and(eq(segments.conversationId, conversationId), isNull(segmentVectors.segmentId)))
        .limit(limit);
    },

    async saveVectors(model, vectors) {
      const rows = vectors.map(({ segmentId, vector }) => ({
        segmentId,
        model,
        vector: new Uint8Array(vector.buffer),
      }));
      await database.runTransaction(['vectors'], (transaction) =>
        insertRows(transaction, segmentVectors, rows),
      );
    },
  };
}
