import type {
  AnalyseRequest,
  AnalyseResponse,
  NotesRequest,
  NotesResponse,
} from '@saidso/contracts/analyse';
import { collapseWhitespace } from '@saidso/contracts/plain-text';

import { countWords } from '../text/split-words';
import type { AnalysisDraft, Drafter } from './drafter';
import type { MergedInsight } from './insights/compare-insights';
import { EvidenceIndex } from './insights/evidence-index';
import { verifyInsights, verifyKeyPoints } from './insights/verify-drafts';
import { renderNotes } from './notes/render-notes';

const EMPTY_DRAFT: AnalysisDraft = { title: '', summary: '', keyPoints: [], insights: [] };

function hasSpeech({ segments }: AnalyseRequest): boolean {
  return segments.some((segment) => countWords(segment.text) > 0);
}

/** Makes a summary that quotes a changed decision state how it ended. */
function replaceOutdatedTexts(summary: string, { insight, outdatedTexts }: MergedInsight): string {
  let result = summary;
  for (const outdatedText of outdatedTexts.filter((text) => text !== insight.text)) {
    const replacement = result.includes(insight.text) ? '' : insight.text;
    result = collapseWhitespace(result.replace(outdatedText, () => replacement));
  }
  return result;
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
  const insights = verifyInsights(draft.insights, evidenceIndex, request);
  const outdatedTexts = new Set(insights.flatMap((entry) => entry.outdatedTexts));
  const keyPoints = verifyKeyPoints(draft.keyPoints, evidenceIndex).filter(
    (keyPoint) => !outdatedTexts.has(keyPoint.text),
  );
  const analysis = {
    title: draft.title,
    summary: insights.reduce(replaceOutdatedTexts, draft.summary),
    keyPoints: keyPoints.map((keyPoint) => keyPoint.text),
    keyPointSegmentIds: keyPoints.map((keyPoint) => keyPoint.segmentId),
    insights: insights.map(({ insight }) => insight),
  };
  return { ...analysis, ...(await writeNotes({ ...request, ...analysis }, drafter)) };
}
