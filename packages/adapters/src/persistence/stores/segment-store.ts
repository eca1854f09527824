import type { SegmentStore } from '@saidso/core/transcripts/segment-store';
import { applySpeakerNames } from '@saidso/core/transcripts/speakers';
import { and, eq, gte, min } from 'drizzle-orm';

import type { Database } from '../database';
import { insertRows } from '../insert-rows';
import { draftSegments, segments } from '../schema/segments';
import { renameSpeaker } from './transcripts/rename-speaker';
import { replaceTranscriptWithDraft } from './transcripts/replace-transcript';
import { selectConversation, selectSegments, updateConversation } from './transcripts/statements';

/** The topics of everything that refers to a segment or shows a speaker. */
const DEPENDENT_TOPICS = ['segments', 'vectors', 'conversations', 'insights', 'tasks'] as const;

export function createSegmentStore(database: Database): SegmentStore {
  const { reader } = database;
  return {
    listSegments: (conversationId) => selectSegments(reader, segments, conversationId),

    async getSegment(id) {
      const [segment] = await reader.select().from(segments).where(eq(segments.id, id));
      return segment ?? null;
    },

    async findNextStartMs(conversationId, positionMs) {
      const [row] = await reader
        .select({ startMs: min(segments.startMs) })
        .from(segments)
        .where(and(eq(segments.conversationId, conversationId), gte(segments.startMs, positionMs)));
      return row?.startMs ?? null;
    },

    appendSegments: (conversationId, newSegments, progress) =>
      database.runTransaction(['segments', 'conversations'], async (transaction) => {
        const conversation = await selectConversation(transaction, conversationId);
        const namedSegments = applySpeakerNames(newSegments, conversation?.speakerNames ?? {});
        await insertRows(transaction, segments, namedSegments);
        await updateConversation(transaction, conversationId, progress);
      }),

    appendDraftSegments: (conversationId, newSegments, progress) =>
      database.runTransaction(DEPENDENT_TOPICS, async (transaction) => {
        await insertRows(transaction, draftSegments, newSegments);
        await updateConversation(transaction, conversationId, progress);
        if (progress.isTranscribed) await replaceTranscriptWithDraft(transaction, conversationId);
      }),

    deleteDraftSegments: (conversationId, changes) =>
      database.runTransaction(['conversations'], async (transaction) => {
        await transaction
          .delete(draftSegments)
          .where(eq(draftSegments.conversationId, conversationId));
        await updateConversation(transaction, conversationId, changes);
      }),

    updateSegmentText: (id, text) =>
      database.runTransaction(['segments', 'vectors'], async (transaction) => {
        await transaction.update(segments).set({ text }).where(eq(segments.id, id));
      }),

    updateSegmentSpeaker: (id, speaker) =>
      database.runTransaction(['segments'], async (transaction) => {
        await transaction.update(segments).set({ speaker }).where(eq(segments.id, id));
      }),

    renameSpeaker: (conversationId, oldName, newName) =>
      database.runTransaction(DEPENDENT_TOPICS, (transaction) =>
        renameSpeaker(transaction, conversationId, oldName, newName),
      ),
  };
}
