import { collapseWhitespace } from '@saidso/contracts/plain-text';
import { z } from 'zod';

import { retryConversation } from '../conversations/retry-conversation';
import type { Services } from '../services';

export const MAX_SEGMENT_TEXT_LENGTH = 5_000;

export const segmentTextSchema = z.string().trim().min(1).max(MAX_SEGMENT_TEXT_LENGTH);

/** Also queues a new analysis, so that the notes stop quoting the replaced text. */
export async function correctSegment(services: Services, id: string, text: string): Promise<void> {
  const { queue, stores } = services;
  const segment = await stores.segments.getSegment(id);
  if (!segment) return;
  await stores.segments.updateSegmentText(id, collapseWhitespace(segmentTextSchema.parse(text)));

  const { conversationId } = segment;
  const conversation = await stores.conversations.getConversation(conversationId);
  // An unfinished transcription is followed by an analysis anyway.
  if (conversation?.isTranscribed) {
    await queue.interruptJob(conversationId, () => retryConversation(services, conversationId));
  }
}
