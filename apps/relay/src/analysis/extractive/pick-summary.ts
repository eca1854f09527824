import type { InsightKind } from '@saidso/contracts/analyse';

import type { AnalysisDraft, ClaimDraft, InsightDraft } from '../drafter';
import { excludeEvidence } from './exclude-evidence';
import { type NoteLine, sortInSpokenOrder } from './note-lines';
import { addArticle, listMainTopics } from './phrases/format-title';
import type { KeyPhrase } from './phrases/key-phrases';
import { rankLines } from './rank-lines';
import { createClaim, type ScoredSentence } from './scored-sentence';
import { composeSummaryOpening } from './summary-opening';

const SUMMARY_LINE_COUNT = 3;
const MAX_KEY_POINT_COUNT = 5;

/** Two lines that are closer than this fraction of a conversation make the same point. */
const MIN_DISTANCE_FRACTION = 0.04;

/** Three lines cannot show the range of a conversation this long. */
const MIN_LONG_SENTENCE_COUNT = 60;

/** A short conversation has few lines to choose from, and its reader remembers their context. */
const MIN_QUALITIES = {
  short: { summary: 0.2, keyPoint: 0.45 },
  long: { summary: 0.5, keyPoint: 0.6 },
};

type Overview = Pick<AnalysisDraft, 'summary' | 'keyPoints'>;

function createClaims(lines: readonly NoteLine[]): ClaimDraft[] {
  return lines.map(({ sentence, text }) => createClaim(sentence, text));
}

function createOverview(
  openingText: string,
  summaryClaims: ClaimDraft[],
  otherClaims: ClaimDraft[],
): Overview {
  return {
    summary: [openingText, ...new Set(summaryClaims.map(({ text }) => text))].join(' ').trim(),
    // Only a key point has a segment, which the app needs to play the summary.
    keyPoints: [...summaryClaims, ...otherClaims],
  };
}

function removeNearbyLines(rankedLines: readonly NoteLine[], minDistance: number): NoteLine[] {
  return rankedLines.filter(({ sentence }, rank) =>
    rankedLines
      .slice(0, rank)
      .every((better) => Math.abs(better.sentence.index - sentence.index) >= minDistance),
  );
}

/** The summary follows a changed, edited or dismissed insight only where it has the same text. */
function excludeRewordings(
  lines: readonly NoteLine[],
  insights: readonly InsightDraft[],
): NoteLine[] {
  const insightTexts = new Set(insights.map(({ text }) => text));
  const unrelatedLines = new Set(excludeEvidence(lines, insights));
  return lines.filter((line) => unrelatedLines.has(line) || insightTexts.has(line.text));
}

/** No sentence appears in two sections, unless it is a decision or the summary has no other. */
export function pickSummary(
  sentences: readonly ScoredSentence[],
  lines: readonly NoteLine[],
  insights: readonly InsightDraft[],
  keyPhrases: readonly KeyPhrase[],
): Overview {
  const confidentInsights = insights.filter(({ suggested }) => !suggested);
  const listOfKind = (kind: InsightKind): InsightDraft[] =>
    confidentInsights.filter((insight) => insight.kind === kind);
  const isLong = sentences.length >= MIN_LONG_SENTENCE_COUNT;
  const minQuality = isLong ? MIN_QUALITIES.long : MIN_QUALITIES.short;
  // A short conversation has too few good lines to spare its quotes.
  const quotes = isLong ? insights.filter(({ kind }) => kind === 'quote') : [];
  const topics = isLong ? listMainTopics(keyPhrases) : [];
  const opening = composeSummaryOpening(sentences, topics.map(addArticle));

  const keyPointCount = Math.min(Math.ceil(Math.log(sentences.length + 1)), MAX_KEY_POINT_COUNT);
  const rankedLines = rankLines(
    excludeEvidence(excludeRewordings(lines, insights), [
      ...listOfKind('followup'),
      ...quotes,
    ]).filter(({ sentence }) => !opening.sentenceIndices.includes(sentence.index)),
    SUMMARY_LINE_COUNT + keyPointCount,
    minQuality.summary,
    topics.flatMap(({ stems }) => stems),
  );
  if (rankedLines.length === 0)
    return createOverview(
      opening.text,
      isLong ? [] : confidentInsights.slice(0, SUMMARY_LINE_COUNT),
      [],
    );

  const spreadLines = removeNearbyLines(rankedLines, MIN_DISTANCE_FRACTION * sentences.length);
  const summaryLines = sortInSpokenOrder(spreadLines.slice(0, SUMMARY_LINE_COUNT));
  const otherLines = rankedLines.filter(
    (line) =>
      !summaryLines.includes(line) && line.getGradeProbability('good') >= minQuality.keyPoint,
  );
  return createOverview(
    opening.text,
    createClaims(summaryLines),
    createClaims(excludeEvidence(otherLines, listOfKind('decision'))),
  );
}
