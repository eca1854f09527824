import type {
  AnalyseRequest,
  AnalyseResponse,
  NotesRequest,
  NotesResponse,
} from '@saidso/contracts/analyse';

import { countWords } from '../text/split-words';
import type { AnalysisDraft, Drafter } from './drafter';
import { EvidenceIndex } from './insights/evidence-index';
import { verifyInsights, verifyKeyPoints } from './insights/verify-drafts';
import { renderNotes } from './notes/render-notes';

const EMPTY_DRAFT: AnalysisDraft = { title: '', summary: '', keyPoints: [], insights: [] };

function hasSpeech({ segments }: AnalyseRequest): boolean {
  return segments.some((segment) => countWords(segment.text) > 0);
}

export async function writeNotes(request: NotesRequest, drafter: Drafter): Promise<NotesResponse> {
  const styledNotes = hasSpeech(request) ? await renderNotes(request, drafter) : '';
  return { styledNotes, engine: drafter.engine };
}

export async function analyseConversation(
  request: AnalyseRequest,
  drafter: Drafter,
): Promise<AnalyseResponse> {
  const draft = hasSpeech(request) ? await drafter.draftAnalysis() : EMPTY_DRAFT;
  const evidenceIndex = new EvidenceIndex(request.segments);
  const keyPoints = verifyKeyPoints(draft.keyPoints, evidenceIndex);
  const analysis = {
    title: draft.title,
    summary: draft.summary,
    keyPoints: keyPoints.map((keyPoint) => keyPoint.text),
    keyPointSegmentIds: keyPoints.map((keyPoint) => keyPoint.segmentId),
    insights: verifyInsights(draft.insights, evidenceIndex, request),
  };
  return { ...analysis, ...(await writeNotes({ ...request, ...analysis }, drafter)) };
}
