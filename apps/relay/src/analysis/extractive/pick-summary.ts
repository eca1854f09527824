import type { InsightKind } from '@saidso/contracts/analyse';

import type { AnalysisDraft, ClaimDraft, InsightDraft } from '../drafter';
import { excludeEvidence } from './exclude-evidence';
import { rankImportantSentences } from './rank-sentences';
import { createClaim, type ScoredSentence, sortInSpokenOrder } from './scored-sentence';

const SUMMARY_SENTENCE_COUNT = 3;
const MAX_KEY_POINT_COUNT = 6;

type Overview = Pick<AnalysisDraft, 'summary' | 'keyPoints'>;

function createOverview(summaryClaims: ClaimDraft[], keyPoints: ClaimDraft[]): Overview {
  return {
    summary: [...new Set(summaryClaims.map(({ text }) => text))].join(' '),
    // Only key points can be played, so a conversation that has no others offers its summary's.
    keyPoints: keyPoints.length > 0 ? keyPoints : summaryClaims,
  };
}

/** The summary may state a decision. Otherwise no sentence appears in two sections of the notes. */
export function pickSummary(
  sentences: readonly ScoredSentence[],
  insights: readonly InsightDraft[],
): Overview {
  const confidentInsights = insights.filter(({ suggested }) => !suggested);
  const listOfKind = (kind: InsightKind): InsightDraft[] =>
    confidentInsights.filter((insight) => insight.kind === kind);
  const keyPointCount = Math.min(Math.ceil(Math.log(sentences.length + 1)), MAX_KEY_POINT_COUNT);
  const rankedSentences = rankImportantSentences(
    excludeEvidence(sentences, listOfKind('followup')),
    SUMMARY_SENTENCE_COUNT + keyPointCount,
  );
  if (rankedSentences.length === 0)
    return createOverview(confidentInsights.slice(0, SUMMARY_SENTENCE_COUNT), []);

  const otherSentences = rankedSentences.slice(SUMMARY_SENTENCE_COUNT);
  return createOverview(
    sortInSpokenOrder(rankedSentences.slice(0, SUMMARY_SENTENCE_COUNT)).map(createClaim),
    excludeEvidence(otherSentences, listOfKind('decision')).map(createClaim),
  );
}
