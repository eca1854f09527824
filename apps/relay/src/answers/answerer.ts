import {
  type AskRequest,
  type AskResponse,
  type AskSegment,
  NOT_FOUND_ANSWER,
} from '@saidso/contracts/ask';
import type { EngineInfo } from '@saidso/contracts/engine-info';

import type { JobContext } from '../job-context';

const INCOMPLETE_LIST_NOTICE =
  '\n\n**There are more than fit in one answer.** To see the others, ask about a shorter period or one person, or open a conversation’s Insights tab.';

export interface AnswerDraft {
  markdown: string;
  /** Segments of the request, in the order in which the answer uses them. */
  citedSegments: AskSegment[];
}

export interface Answerer {
  readonly engine: EngineInfo;
  /** Emits the text as it is written. Resolves to null if nothing in the request is relevant. */
  draftAnswer(request: AskRequest, job: JobContext): Promise<AnswerDraft | null>;
}

export async function answerQuestion(
  answerer: Answerer,
  request: AskRequest,
  job: JobContext,
): Promise<AskResponse> {
  const hasSources = request.segments.length > 0 || Boolean(request.tasks?.length);
  const draft = hasSources ? await answerer.draftAnswer(request, job) : null;
  const citedSegments = draft?.citedSegments ?? [];
  // Added here because a language model may ignore an instruction to say it.
  const notice = draft && request.hasOmittedSegments ? INCOMPLETE_LIST_NOTICE : '';
  if (notice) job.emitEvent({ event: 'text', delta: notice });
  return {
    answer: draft ? draft.markdown + notice : NOT_FOUND_ANSWER,
    citedConversationIds: [...new Set(citedSegments.map((segment) => segment.conversationId))],
    citedSegmentIds: [...new Set(citedSegments.map((segment) => segment.id))],
    engine: answerer.engine,
  };
}

type SegmentTime = Pick<AskSegment, 'recordingDate' | 'spokenAt'>;

/** Sorts the segment that was spoken later first. */
export function compareLatestFirst(a: SegmentTime, b: SegmentTime): number {
  return (
    b.recordingDate.localeCompare(a.recordingDate) ||
    (b.spokenAt ?? '').localeCompare(a.spokenAt ?? '')
  );
}
