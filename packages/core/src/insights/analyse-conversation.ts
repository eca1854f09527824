import { retryOnInvalidOutput } from '../agent/retry-invalid-output';
import { assertNotAborted } from '../errors/app-error';
import { getNotesInputKey } from '../notes/notes-input';
import type { JobOptions } from '../queue/process-conversation';
import type { ProcessingServices } from '../services';
import { createAnalyseRequest } from './analyse-request';

export async function analyseConversation(
  { agent, device, stores }: ProcessingServices,
  conversationId: string,
  options: JobOptions,
): Promise<void> {
  const conversation = await stores.conversations.getConversation(conversationId);
  const segments = await stores.segments.listSegments(conversationId);
  assertNotAborted(options.signal);
  if (!conversation) return;
  if (segments.length === 0) {
    await stores.conversations.updateConversation(conversationId, { status: 'ready' });
    return;
  }

  const request = createAnalyseRequest(conversation, segments);
  const response = await retryOnInvalidOutput(() => agent.analyseTranscript(request, options));
  assertNotAborted(options.signal);

  const segmentIds = new Set(segments.map((segment) => segment.id));
  const validateSegmentId = (id: string | null | undefined): string | null =>
    id && segmentIds.has(id) ? id : null;

  const analysis = {
    title: response.title.trim() || conversation.title,
    summary: response.summary,
    keyPoints: response.keyPoints.map((text, index) => ({
      text,
      segmentId: validateSegmentId(response.keyPointSegmentIds?.[index]),
    })),
    styledNotes: response.styledNotes,
    analysisEngine: response.engine ?? null,
    notesEngine: response.engine ?? null,
    insights: response.insights.map((insight) => ({
      ...insight,
      id: device.cryptography.generateUuid(),
      conversationId,
      segmentId: validateSegmentId(insight.segmentId),
      dismissed: false,
      edited: false,
    })),
  };
  await stores.insights.saveAnalysis(conversationId, {
    ...analysis,
    notesInputKey: getNotesInputKey({ ...conversation, ...analysis }, analysis.insights),
  });
}
