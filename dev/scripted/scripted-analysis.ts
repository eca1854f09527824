import type { AnalysedInsight, AnalyseRequest, AnalyseResponse } from '@saidso/contracts/analyse';

import { LAUNCH_PLANNING, SAMPLE_CONVERSATIONS } from '../samples/sample-conversations';
import { writeScriptedNotes } from './scripted-notes';

/** Returns the fixed analysis of the sample that starts with the request's first segment. */
export async function analyseScripted(request: AnalyseRequest): Promise<AnalyseResponse> {
  const { segments } = request;
  const sample =
    SAMPLE_CONVERSATIONS.find(({ utterances }) => utterances[0]?.text === segments[0]?.text) ??
    LAUNCH_PLANNING;
  const insights = sample.utterances.flatMap(({ kind, text, owner = null }): AnalysedInsight[] => {
    const segment = segments.find((candidate) => candidate.text === text);
    if (!kind || !segment) return [];
    return [
      {
        kind,
        text,
        segmentId: segment.id,
        evidence: text,
        owner,
        deadline: null,
        suggested: false,
      },
    ];
  });
  const keyInsights = insights.filter(({ kind }) => kind === 'decision' || kind === 'insight');
  const analysis = {
    title: sample.title,
    summary: sample.summary,
    keyPoints: keyInsights.map(({ text }) => text),
    keyPointSegmentIds: keyInsights.map(({ segmentId }) => segmentId),
    insights,
  };
  return { ...analysis, ...(await writeScriptedNotes({ ...request, ...analysis })) };
}
