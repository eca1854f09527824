import type { InsightKind } from '@saidso/contracts/analyse';
import type { RetrievalStore, RetrievedSegment } from '@saidso/core/search/retrieval-store';
import { eq, type SQL, sql } from 'drizzle-orm';

import type { Database, Reader } from '../database';
import { selectFullTextMatches } from '../full-text-index';
import { conversations } from '../schema/conversations';
import { indexedSegments, indexedSpeakers } from '../schema/search-index';
import { segments } from '../schema/segments';
import { tasks } from '../schema/tasks';
import { isInConversation, isInList, isInScope, KEY_STRIDE } from './search-sql';
import { createStemExpression } from './stem-expression';

function selectSegments(reader: Reader, condition: SQL): Promise<RetrievedSegment[]> {
  return reader
    .select({
      key: indexedSegments.key,
      id: segments.id,
      conversationId: segments.conversationId,
      startMs: segments.startMs,
      speaker: segments.speaker,
      text: segments.text,
      title: conversations.title,
      recordedAt: conversations.createdAt,
      insightKinds: sql`(
        SELECT json_group_array(DISTINCT kind) FROM insights
        WHERE segment_id = segments.id AND NOT dismissed AND NOT suggested
      )`.mapWith((json: string): InsightKind[] => JSON.parse(json)),
    })
    .from(indexedSegments)
    .innerJoin(segments, eq(segments.id, indexedSegments.segmentId))
    .innerJoin(conversations, eq(conversations.id, segments.conversationId))
    .where(condition);
}

export function createRetrievalStore({ reader }: Database): RetrievalStore {
  return {
    async listConversations() {
      const rows = await reader.values<[number, string, string, number]>(sql`
        SELECT key, id, title, created_at
        FROM conversations CROSS JOIN indexed_conversations ON conversation_id = id
        ORDER BY created_at DESC`);
      return rows.map(([key, id, title, createdAt]) => ({
        key,
        id,
        title,
        createdAt: new Date(createdAt),
      }));
    },

    async listSpeakers() {
      return reader
        .select({
          name: indexedSpeakers.name,
          conversationKeys: sql`json_group_array(conversation_key)`.mapWith(
            (json: string): number[] => JSON.parse(json),
          ),
        })
        .from(indexedSpeakers)
        .groupBy(indexedSpeakers.name);
    },

    async listTasks() {
      const { conversationId, segmentId, title, owner, deadline, priority, status, completedAt } =
        tasks;
      return reader
        .select({
          conversationId,
          segmentId,
          title,
          owner,
          deadline,
          priority,
          status,
          completedAt,
        })
        .from(tasks)
        .orderBy(sql`${deadline} NULLS LAST`, tasks.createdAt);
    },

    async listKeysWithWord(word, scope, limit) {
      // One JSON array crosses the native boundary faster than thousands of rows.
      const [row] = await reader.values<[string]>(sql`
        SELECT json_group_array(key) FROM (
          SELECT key FROM (${selectFullTextMatches(createStemExpression(word))})
          WHERE key % ${KEY_STRIDE} > 0 AND ${isInScope(sql`key / ${KEY_STRIDE}`, scope)}
          ORDER BY key DESC LIMIT ${limit}
        )`);
      return JSON.parse(row?.[0] ?? '[]');
    },

    async listDecisionKeys(keys, limit) {
      const rows = await reader.values<[number]>(sql`
        SELECT DISTINCT key FROM indexed_segments
        CROSS JOIN insights USING (segment_id)
        CROSS JOIN conversations ON conversations.id = conversation_id
        WHERE ${isInList(indexedSegments.key, keys)}
          AND kind = 'decision' AND NOT dismissed AND NOT suggested
        ORDER BY created_at DESC, start_ms DESC LIMIT ${limit}`);
      return rows.flat();
    },

    async listSegmentKeys(conversationKey) {
      const rows = await reader.values<[number]>(sql`
        SELECT key FROM indexed_segments
        WHERE ${isInConversation(indexedSegments.key, conversationKey)} ORDER BY start_ms, key`);
      return rows.flat();
    },

    async listSegmentsByKey(keys) {
      const rows = await selectSegments(reader, isInList(indexedSegments.key, keys));
      return rows.sort((first, second) => keys.indexOf(first.key) - keys.indexOf(second.key));
    },

    async listSegmentsById(ids) {
      const rows = await selectSegments(reader, isInList(segments.id, ids));
      return rows.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
    },
  };
}
