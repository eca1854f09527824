import type { InsightStore } from '@saidso/core/insights/insight-store';
import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '../database';
import { insertRows } from '../insert-rows';
import { conversations } from '../schema/conversations';
import { insights } from '../schema/insights';
import { segments } from '../schema/segments';

export function createInsightStore(database: Database): InsightStore {
  const { reader } = database;
  return {
    async listInsights(conversationId) {
      return reader
        .select(getTableColumns(insights))
        .from(insights)
        .leftJoin(segments, eq(segments.id, insights.segmentId))
        .where(eq(insights.conversationId, conversationId))
        .orderBy(segments.startMs);
    },

    async getInsight(id) {
      const [insight] = await reader.select().from(insights).where(eq(insights.id, id));
      return insight ?? null;
    },

    async insertInsight(insight) {
      await database.runTransaction(['insights'], (transaction) =>
        transaction.insert(insights).values(insight),
      );
    },

    async updateInsight(id, changes) {
      await database.runTransaction(['insights'], (transaction) =>
        transaction.update(insights).set(changes).where(eq(insights.id, id)),
      );
    },

    async saveAnalysis(conversationId, { title, insights: newInsights, ...notes }) {
      await database.runTransaction(['conversations', 'insights', 'tasks'], async (transaction) => {
        await transaction.delete(insights).where(eq(insights.conversationId, conversationId));
        await insertRows(transaction, insights, newInsights);
        await transaction
          .update(conversations)
          .set({
            ...notes,
            title: sql`iif(${conversations.hasCustomTitle}, ${conversations.title}, ${title})`,
            status: 'ready',
          })
          .where(eq(conversations.id, conversationId));
      });
    },
  };
}
