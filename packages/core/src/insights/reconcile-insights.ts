import type { Insight, InsightListItem } from './insight';

const MIN_EVIDENCE_OVERLAP = 0.6;

interface Reconciliation {
  idsToDelete: string[];
  insightsToInsert: Insight[];
  deadlinesToUpdate: Pick<Insight, 'id' | 'deadline'>[];
}

function hasUserState({ edited, dismissed, taskId }: InsightListItem): boolean {
  return edited || dismissed || taskId !== null;
}

/** `editInsight` sets `originalText` whichever field changed. Accepting a suggestion does not. */
function hasUserDeadline({ originalText }: Insight): boolean {
  return Boolean(originalText);
}

function hasSameText(existing: Insight, candidate: Insight): boolean {
  return (existing.originalText ?? existing.text) === candidate.text;
}

function getEvidenceWords({ evidence }: Insight): Set<string> {
  return new Set(evidence?.toLowerCase().match(/[\p{L}\p{N}]+/gu));
}

/** Tolerates a reworded insight, and the small differences of a rebuilt transcript. */
function hasSameEvidence(existing: Insight, candidate: Insight): boolean {
  if (existing.segmentId !== candidate.segmentId) return false;
  const existingWords = getEvidenceWords(existing);
  const candidateWords = getEvidenceWords(candidate);
  const sharedCount = [...existingWords].filter((word) => candidateWords.has(word)).length;
  return sharedCount > MIN_EVIDENCE_OVERLAP * Math.min(existingWords.size, candidateWords.size);
}

/** Matches one to one, because one sentence can be the evidence of several follow-ups. */
function matchInsights(
  existingInsights: InsightListItem[],
  newInsights: Insight[],
): Map<Insight, InsightListItem> {
  const matchByNewInsight = new Map<Insight, InsightListItem>();
  const unmatchedInsights = [...existingInsights];
  for (const isMatch of [hasSameText, hasSameEvidence]) {
    for (const candidate of newInsights.filter((insight) => !matchByNewInsight.has(insight))) {
      const match = unmatchedInsights.find(
        (existing) => existing.kind === candidate.kind && isMatch(existing, candidate),
      );
      if (!match) continue;
      matchByNewInsight.set(candidate, match);
      unmatchedInsights.splice(unmatchedInsights.indexOf(match), 1);
    }
  }
  return matchByNewInsight;
}

/**
 * Replaces a conversation's insights with a new analysis. An insight that was edited, dismissed,
 * quoted or made into a task stays, and its new counterpart is dropped. Any other insight passes
 * its id to its counterpart, so that an open editor still refers to a row. Only an edit fixes a
 * deadline, which otherwise depends on the conversation's date.
 */
export function reconcileInsights(
  existingInsights: InsightListItem[],
  newInsights: Insight[],
): Reconciliation {
  const matchByNewInsight = matchInsights(existingInsights, newInsights);
  return {
    idsToDelete: existingInsights.filter((insight) => !hasUserState(insight)).map(({ id }) => id),
    insightsToInsert: newInsights.flatMap((insight) => {
      const match = matchByNewInsight.get(insight);
      if (!match) return [insight];
      return hasUserState(match) ? [] : [{ ...insight, id: match.id }];
    }),
    deadlinesToUpdate: [...matchByNewInsight]
      .filter(([, match]) => hasUserState(match) && !hasUserDeadline(match))
      .map(([{ deadline }, { id }]) => ({ id, deadline })),
  };
}
