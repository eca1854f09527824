import { QUEUED_STATUSES } from '@saidso/core/conversations/conversation';
import { encodeSignatures } from '@saidso/core/search/vector-signatures';
import type { VectorStore } from '@saidso/core/search/vector-store';
import { and, desc, eq, isNull, ne, notInArray, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../database';
import { insertRows } from '../insert-rows';
import { conversations } from '../schema/conversations';
import {
  indexedConversations,
  indexedSegments,
  segmentVectors,
  signatureBlocks,
} from '../schema/search-index';
import { segments } from '../schema/segments';
import { isInConversation, isInList, isInScope } from './search-sql';

/** A driver's blob can be an unaligned view of a larger buffer. */
function copyBuffer(blob: Uint8Array): ArrayBuffer {
  return new Uint8Array(blob).buffer;
}

async function rebuildSignatures(
  transaction: Transaction,
  conversationId: string,
  model: string,
): Promise<void> {
  const isConversation = eq(indexedConversations.conversationId, conversationId);
  const [conversation] = await transaction
    .select()
    .from(indexedConversations)
    .where(isConversation);
  if (!conversation || conversation.model === model) return;
  const rows = await transaction
    .select({ key: indexedSegments.key, vector: segmentVectors.vector })
    .from(indexedSegments)
    .leftJoin(
      segmentVectors,
      and(eq(segmentVectors.key, indexedSegments.key), eq(segmentVectors.model, model)),
    )
    .where(isInConversation(indexedSegments.key, conversation.key));
  const vectors = rows.flatMap(({ key, vector }) =>
    vector ? [{ key, vector: new Int8Array(vector) }] : [],
  );
  const { ordinals, codes } = encodeSignatures(vectors);
  const block = {
    model,
    ordinals: new Uint8Array(ordinals.buffer),
    codes: new Uint8Array(codes.buffer),
  };
  await transaction
    .insert(signatureBlocks)
    .values({ conversationKey: conversation.key, ...block })
    .onConflictDoUpdate({ target: signatureBlocks.conversationKey, set: block });
  await transaction
    .update(indexedConversations)
    .set({ model: vectors.length === rows.length ? model : null })
    .where(isConversation);
}

export function createVectorStore(database: Database): VectorStore {
  const { reader } = database;
  return {
    async listStaleConversationIds() {
      const rows = await reader
        .select({ id: conversations.id })
        .from(indexedConversations)
        .crossJoin(conversations)
        .where(
          and(
            isNull(indexedConversations.model),
            eq(conversations.id, indexedConversations.conversationId),
            notInArray(conversations.status, [...QUEUED_STATUSES]),
          ),
        )
        .orderBy(desc(conversations.createdAt));
      return rows.map((row) => row.id);
    },

    async invalidateOtherModels(model) {
      const hasOtherModel = ne(indexedConversations.model, model);
      if ((await reader.$count(indexedConversations, hasOtherModel)) === 0) return;
      await database.runTransaction(['vectors'], (transaction) =>
        transaction.update(indexedConversations).set({ model: null }).where(hasOtherModel),
      );
    },

    async listUnindexedSegments(conversationId, model) {
      return reader
        .select({ key: indexedSegments.key, text: segments.text })
        .from(segments)
        .innerJoin(indexedSegments, eq(indexedSegments.segmentId, segments.id))
        .leftJoin(segmentVectors, eq(segmentVectors.key, indexedSegments.key))
        .where(
          and(
            eq(segments.conversationId, conversationId),
            sql`${segmentVectors.model} IS NOT ${model}`,
          ),
        );
    },

    async saveVectors(model, vectors) {
      const keys = vectors.map(({ key }) => key);
      await database.runTransaction([], async (transaction) => {
        const currentSegments = await transaction
          .select({ key: indexedSegments.key, text: segments.text })
          .from(indexedSegments)
          .innerJoin(segments, eq(segments.id, indexedSegments.segmentId))
          .where(isInList(indexedSegments.key, keys));
        const textByKey = new Map(currentSegments.map(({ key, text }) => [key, text]));
        const rows = vectors
          .filter(({ key, text }) => textByKey.get(key) === text)
          .map(({ key, vector }) => ({ key, model, vector: new Uint8Array(vector) }));
        const replacedKeys = rows.map(({ key }) => key);
        await transaction.delete(segmentVectors).where(isInList(segmentVectors.key, replacedKeys));
        await insertRows(transaction, segmentVectors, rows);
      });
    },

    rebuildSignatures: (conversationId, model) =>
      database.runTransaction([], (transaction) =>
        rebuildSignatures(transaction, conversationId, model),
      ),

    async listSignatureBlocks(model, scope) {
      const rows = await reader.values<[number, Uint8Array, Uint8Array]>(sql`
        SELECT conversation_key, ordinals, codes FROM signature_blocks
        WHERE model = ${model} AND ${isInScope(signatureBlocks.conversationKey, scope)}
        ORDER BY conversation_key DESC`);
      return rows.map(([conversationKey, ordinals, codes]) => ({
        conversationKey,
        ordinals: new Uint32Array(copyBuffer(ordinals)),
        codes: new Uint16Array(copyBuffer(codes)),
      }));
    },

    async listVectors(model, keys) {
      const rows = await reader.values<[number, Uint8Array]>(sql`
        SELECT key, vector FROM segment_vectors
        WHERE model = ${model} AND ${isInList(segmentVectors.key, keys)}`);
      return rows.map(([key, vector]) => ({ key, vector: new Int8Array(vector) }));
    },
  };
}
