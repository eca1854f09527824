import { collapseWhitespace } from '@saidso/contracts/plain-text';
import { z } from 'zod';

import { retryConversation } from '../conversations/retry-conversation';
import type { Services } from '../services';
import { speakerNameSchema } from './speakers';

export const MAX_SEGMENT_TEXT_LENGTH = 5_000;

export const segmentTextSchema = z.string().trim().min(1).max(MAX_SEGMENT_TEXT_LENGTH);

async function queueReanalysis(services: Services, segmentId: string): Promise<void> {
  const { queue, stores } = services;
  const segment = await stores.segments.getSegment(segmentId);
  if (!segment) return;
  const { conversationId } = segment;
  const conversation = await stores.conversations.getConversation(conversationId);
  // An unfinished transcription is followed by an analysis anyway.
  if (conversation?.isTranscribed)
    await queue.interruptJob(conversationId, () => retryConversation(services, conversationId));
}

/** Also queues a new analysis, so that the notes stop quoting the replaced text. */
export async function correctSegment(services: Services, id: string, text: string): Promise<void> {
  const correctedText = collapseWhitespace(segmentTextSchema.parse(text));
  await services.stores.segments.updateSegmentText(id, correctedText);
  await queueReanalysis(services, id);
}

/** Also queues a new analysis, because a promise belongs to the speaker of its segment. */
export async function changeSegmentSpeaker(
  services: Services,
  id: string,
  name: string,
): Promise<void> {
  await services.stores.segments.updateSegmentSpeaker(id, speakerNameSchema.parse(name));
  await queueReanalysis(services, id);
}
