import {
  type AskRequest,
  type AskSegment,
  MAX_ASK_TASK_COUNT,
  MAX_ASK_TEXT_LENGTH,
} from '@saidso/contracts/ask';

import type { SearchServices } from '../search/index-conversation';
import type { RetrievedSegment } from '../search/retrieval-store';
import { type CalendarDate, getCalendarDate } from '../time/calendar-date';
import type { ChatTurn } from './chat-store';
import { gatherEvidence } from './gather-evidence';
import { parseQuestion } from './parse-question';

interface AskInput {
  text: string;
  conversationId: string | null;
  currentDate: CalendarDate;
  /** The oldest first. */
  earlierTurns: ChatTurn[];
}

function limitTextLength(text: string): string {
  return text.slice(0, MAX_ASK_TEXT_LENGTH);
}

function serializeSegment(segment: RetrievedSegment): AskSegment {
  const { id, conversationId, title, speaker, insightKinds, recordedAt } = segment;
  return {
    id,
    conversationId,
    title,
    speaker,
    insightKinds,
    text: limitTextLength(segment.text),
    recordingDate: getCalendarDate(recordedAt),
    spokenAt: new Date(recordedAt.getTime() + segment.startMs).toISOString(),
  };
}

function serializeTurn({ question, answer }: ChatTurn): NonNullable<AskRequest['history']> {
  if (!answer) return [];
  return [
    { role: 'user', text: question.text },
    { role: 'agent', text: limitTextLength(answer.text) },
  ];
}

/** Searches the library on the device, and returns all that the relay receives for a question. */
export async function buildAskRequest(
  services: SearchServices,
  { text, conversationId, currentDate, earlierTurns }: AskInput,
  signal?: AbortSignal,
): Promise<AskRequest> {
  const { retrieval, tasks: taskStore } = services.stores;
  const conversations = await retrieval.listConversations();
  const speakers = await retrieval.listSpeakers();
  const owners = await taskStore.listOwners();
  const question = parseQuestion(
    text,
    earlierTurns.map((turn) => turn.question.text),
    {
      currentDate,
      titles: conversations.map(({ title }) => title),
      names: [...new Set([...speakers.map(({ name }) => name), ...owners])],
    },
  );
  const { resolvedQuestion, segments, hasOmittedSegments, tasks } = await gatherEvidence(
    services,
    { question, conversationId, currentDate, conversations, speakers },
    signal,
  );
  return {
    question: text,
    resolvedQuestion,
    currentDate,
    segments: segments.map(serializeSegment),
    hasOmittedSegments,
    tasks: tasks
      .slice(0, MAX_ASK_TASK_COUNT)
      .map(({ title, owner, deadline, status, segmentId }) => ({
        title,
        owner,
        deadline,
        status,
        segmentId,
      })),
    omittedTaskCount: Math.max(0, tasks.length - MAX_ASK_TASK_COUNT),
    history: earlierTurns.flatMap(serializeTurn),
  };
}
