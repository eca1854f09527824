import { answerQuestion, saveQuestion } from '@saidso/core/chat/answer-question';
import { indexConversation } from '@saidso/core/search/index-conversation';
import type { Services } from '@saidso/core/services';
import { subDays } from 'date-fns/subDays';

import { createInsight } from './create-insight';

interface TranscriptOptions {
  title?: string;
  summary?: string;
  ageDays?: number;
}

export function createSegments({ device }: Services, conversationId: string, texts: string[]) {
  return texts.map((text, index) => ({
    id: device.cryptography.generateUuid(),
    conversationId,
    startMs: index * 5_000,
    endMs: (index + 1) * 5_000,
    speaker: 'Speaker 1',
    text,
  }));
}

/** Saves and indexes a ready conversation that has one segment for each of `texts`. */
export async function addTranscript(
  services: Services,
  texts: string[],
  { title = 'Untitled', summary, ageDays = 0 }: TranscriptOptions = {},
) {
  const { device, stores } = services;
  const id = device.cryptography.generateUuid();
  await stores.conversations.insertConversation({
    id,
    title,
    summary,
    createdAt: subDays(device.clock.getCurrentTime(), ageDays),
    source: 'import',
    format: 'wav',
    status: 'ready',
    noteStyle: 'general',
  });
  const segments = createSegments(services, id, texts);
  await stores.segments.appendSegments(id, segments, { isTranscribed: true });
  await indexConversation(services, id);
  return { id, segments };
}

/** Like `addTranscript`, with a confirmed decision on each segment. */
export async function addDecisions(
  services: Services,
  texts: string[],
  options?: TranscriptOptions,
) {
  const transcript = await addTranscript(services, texts, options);
  for (const { id, conversationId, text } of transcript.segments) {
    await services.stores.insights.insertInsight(
      createInsight({ id, conversationId, segmentId: id, kind: 'decision', text, evidence: text }),
    );
  }
  return transcript;
}

/** Resolves with the saved turn. */
export async function askQuestion(
  services: Services,
  text: string,
  conversationId: string | null = null,
) {
  await answerQuestion(services, await saveQuestion(services, text, conversationId));
  return (await services.stores.chat.listTurns(conversationId, 1))[0];
}
