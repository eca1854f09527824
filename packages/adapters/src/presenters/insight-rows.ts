import { INSIGHT_KINDS, type InsightKind } from '@saidso/contracts/analyse';
import type { Insight, InsightListItem } from '@saidso/core/insights/insight';

const INSIGHT_GROUPS = [...INSIGHT_KINDS, 'suggested', 'dismissed'] as const;

const MIN_VERBATIM_FRACTION = 0.8;

export type InsightGroup = InsightKind | 'suggested' | 'dismissed';

export type InsightRow =
  | { type: 'header'; key: string; group: InsightGroup; insightCount: number }
  | { type: 'insight'; key: string; insight: InsightListItem };

function getInsightGroup({ dismissed, suggested, kind }: Insight): InsightGroup {
  if (dismissed) return 'dismissed';
  return suggested ? 'suggested' : kind;
}

/** Flattens the non-empty groups for a virtualised list. */
export function createInsightRows(
  insights: InsightListItem[],
  isDismissedExpanded: boolean,
): InsightRow[] {
  return INSIGHT_GROUPS.flatMap((group): InsightRow[] => {
    const rows = insights
      .filter((insight) => getInsightGroup(insight) === group)
      .map((insight): InsightRow => ({ type: 'insight', key: insight.id, insight }));
    if (rows.length === 0) return [];
    const header: InsightRow = { type: 'header', key: group, group, insightCount: rows.length };
    return group === 'dismissed' && !isDismissedExpanded ? [header] : [header, ...rows];
  });
}

function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[\p{P}\s]+/gu, '');
}

/** Shows only the evidence if the text is a substring of it and nearly as long. */
export function formatInsightText({ text, evidence, originalText }: Insight): {
  headline: string;
  quotation: string | null;
} {
  if (evidence === null) return { headline: text, quotation: null };
  const quotation = `“${evidence}”`;
  const isReworded = (originalText ?? text) !== text;
  const isVerbatim =
    !isReworded &&
    text.length >= MIN_VERBATIM_FRACTION * evidence.length &&
    normalizeText(evidence).includes(normalizeText(text));
  return isVerbatim ? { headline: quotation, quotation: null } : { headline: text, quotation };
}
