import { type AskRequest, type AskResponse, NOT_FOUND_ANSWER } from '@saidso/contracts/ask';
import { extractTopicWords } from '@saidso/contracts/question-terms';
import type { CallOptions } from '@saidso/core/agent/agent-service';

/** Lists the request's tasks, and quotes the segments that share a word with the question. */
export async function answerScripted(
  request: AskRequest,
  options: CallOptions = {},
): Promise<AskResponse> {
  const words = extractTopicWords(request.resolvedQuestion ?? request.question);
  const tasks = request.tasks ?? [];
  const segments = request.segments
    .filter(
      ({ text }) =>
        words.length === 0 || extractTopicWords(text).some((word) => words.includes(word)),
    )
    .sort((first, second) => second.recordingDate.localeCompare(first.recordingDate));
  const lines = [
    ...tasks.map(({ title }) => `- ${title}`),
    ...segments.map(({ speaker, title, text }) => `**${speaker}**, in ${title}:\n\n> ${text}`),
  ];
  const answer = lines.join('\n\n') || NOT_FOUND_ANSWER;
  options.onText?.(answer);
  return {
    answer,
    citedConversationIds: [...new Set(segments.map(({ conversationId }) => conversationId))],
    citedSegmentIds: segments.map(({ id }) => id),
    engine: { kind: 'extractive', model: 'scripted' },
  };
}
