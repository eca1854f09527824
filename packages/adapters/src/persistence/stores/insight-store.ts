import type { InsightListItem } from '@saidso/core/insights/insight';
import type { InsightStore } from '@saidso/core/insights/insight-store';
import { reconcileInsights } from '@saidso/core/insights/reconcile-insights';
import { and, desc, eq, getTableColumns, gte, inArray, type SQL, sql } from 'drizzle-orm';

import type { Database, Reader } from '../database';
import { insertRows } from '../insert-rows';
import { conversations } from '../schema/conversations';
import { insights } from '../schema/insights';
import { segments } from '../schema/segments';
import { isInList } from './search-sql';

async function selectMatchingInsights(
  reader: Reader,
  ...conditions: SQL[]
): Promise<InsightListItem[]> {
  return reader
    .select({
      ...getTableColumns(insights),
      startMs: segments.startMs,
      speaker: segments.speaker,
      taskId: sql<string | null>`(
        SELECT id FROM tasks WHERE insight_id = insights.id ORDER BY created_at DESC LIMIT 1
      )`,
    })
    .from(insights)
    .leftJoin(segments, eq(segments.id, insights.segmentId))
    .innerJoin(conversations, eq(conversations.id, insights.conversationId))
    .where(and(...conditions))
    .orderBy(
      desc(conversations.createdAt),
      conversations.id,
      segments.startMs,
      sql`insights.rowid`,
    );
}

export function selectInsights(reader: Reader, conversationId: string): Promise<InsightListItem[]> {
  return selectMatchingInsights(reader, eq(insights.conversationId, conversationId));
}

export function createInsightStore(database: Database): InsightStore {
  const { reader } = database;
  return {
    listInsights: (conversationId) => selectInsights(reader, conversationId),

    listConfirmedInsights: (conversationIds, kind) =>
      selectMatchingInsights(
        reader,
        isInList(insights.conversationId, conversationIds),
        eq(insights.kind, kind),
        sql`NOT dismissed AND NOT suggested`,
      ),

    async listUntrackedFollowUps(scope) {
      const { id, text, owner, deadline } = insights;
      return reader
        .select({ id, text, owner, deadline, conversationTitle: conversations.title })
        .from(conversations)
        .crossJoin(insights)
        .leftJoin(segments, eq(segments.id, insights.segmentId))
        .where(
          and(
            'conversationId' in scope
              ? eq(conversations.id, scope.conversationId)
              : gte(conversations.createdAt, scope.createdSince),
            eq(insights.conversationId, conversations.id),
            sql`kind = 'followup' AND NOT dismissed AND NOT suggested`,
            sql`NOT EXISTS (SELECT 1 FROM tasks WHERE insight_id = insights.id)`,
          ),
        )
        .orderBy(desc(conversations.createdAt), segments.startMs);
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
        const existingInsights = await selectInsights(transaction, conversationId);
        const { idsToDelete, insightsToInsert, deadlinesToUpdate } = reconcileInsights(
          existingInsights,
          newInsights,
        );
        await transaction.delete(insights).where(inArray(insights.id, idsToDelete));
        await insertRows(transaction, insights, insightsToInsert);
        for (const { id, deadline } of deadlinesToUpdate) {
          await transaction.update(insights).set({ deadline }).where(eq(insights.id, id));
        }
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
