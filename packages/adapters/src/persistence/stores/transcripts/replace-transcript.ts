import { AppError } from '@saidso/core/errors/app-error';
import { alignTranscripts } from '@saidso/core/transcripts/align-transcripts';
import { applySpeakerNames } from '@saidso/core/transcripts/speakers';
import { eq } from 'drizzle-orm';

import type { Transaction } from '../../database';
import { insertRows } from '../../insert-rows';
import { draftSegments, segments } from '../../schema/segments';
import { mergeSegment } from './merge-segment';
import { selectConversation, selectSegments, updateConversation } from './statements';

export async function replaceTranscriptWithDraft(
  transaction: Transaction,
  conversationId: string,
): Promise<void> {
  const conversation = await selectConversation(transaction, conversationId);
  if (!conversation) return;
  const oldSegments = await selectSegments(transaction, segments, conversationId);
  const draft = await selectSegments(transaction, draftSegments, conversationId);
  if (draft.length === 0 && oldSegments.length > 0) {
    throw new AppError('empty_transcript', `0 segments would replace ${oldSegments.length}`);
  }
  const alignment = alignTranscripts(oldSegments, draft, Object.values(conversation.speakerNames));
  const { mergedIds, speakerNames } = alignment;

  for (const [oldId, newId] of mergedIds) {
    await mergeSegment(transaction, conversationId, oldId, newId);
  }
  const oldIds = new Set(oldSegments.map((segment) => segment.id));
  const newSegments = applySpeakerNames(alignment.segments, speakerNames);
  for (const { id, startMs, endMs, speaker, text } of newSegments) {
    if (!oldIds.has(id)) continue;
    await transaction
      .update(segments)
      .set({ startMs, endMs, speaker, text })
      .where(eq(segments.id, id));
  }
  const addedSegments = newSegments.filter((segment) => !oldIds.has(segment.id));
  await insertRows(transaction, segments, addedSegments);
  await transaction.delete(draftSegments).where(eq(draftSegments.conversationId, conversationId));

  await updateConversation(transaction, conversationId, {
    isRetranscribing: false,
    speakerNames,
  });
}
