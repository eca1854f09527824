import type { AnalysedInsight, InsightKind, NotesRequest } from '@saidso/contracts/analyse';

/** Notes are sent to other people, so they leave out what is only suggested. */
export function listConfidentInsights(
  analysis: NotesRequest,
  kind: InsightKind,
): AnalysedInsight[] {
  return analysis.insights.filter((insight) => insight.kind === kind && !insight.suggested);
}
