import type { InsightKind } from '@saidso/contracts/analyse';

import type { AnalysisDraft, ClaimDraft, InsightDraft } from '../drafter';
import { excludeEvidence } from './exclude-evidence';
import { listMainTopics } from './format-title';
import type { KeyPhrase } from './key-phrases';
import { rankImportantSentences } from './rank-sentences';
import { createClaim, type ScoredSentence, sortInSpokenOrder } from './scored-sentence';
import { composeSummaryOpening } from './summary-opening';

const SUMMARY_SENTENCE_COUNT = 3;
const MAX_KEY_POINT_COUNT = 5;

/** Three sentences cannot show the range of a conversation this long. */
const MIN_LONG_SENTENCE_COUNT = 120;
const MIN_MEDIUM_SENTENCE_COUNT = 40;

/** Among hundreds of sentences, more weak ones reach a given quality by chance. */
function getMinQualities(sentenceCount: number): { summary: number; keyPoint: number } {
  if (sentenceCount >= MIN_LONG_SENTENCE_COUNT) return { summary: 0.28, keyPoint: 0.4 };
  return { summary: 0.12, keyPoint: sentenceCount >= MIN_MEDIUM_SENTENCE_COUNT ? 0.25 : 0.15 };
}

type Overview = Pick<AnalysisDraft, 'summary' | 'keyPoints'>;

function createOverview(
  openingText: string,
  summaryClaims: ClaimDraft[],
  keyPoints: ClaimDraft[],
): Overview {
  return {
    summary: [openingText, ...new Set(summaryClaims.map(({ text }) => text))].join(' ').trim(),
    // Only key points can be played, so a conversation that has no others offers its summary's.
    keyPoints: keyPoints.length > 0 ? keyPoints : summaryClaims,
  };
}

/** Prefers the sentences that mention one of `topics`, which the summary has just announced. */
function pickSummarySentences(
  rankedSentences: readonly ScoredSentence[],
  topics: readonly KeyPhrase[],
): ScoredSentence[] {
  const topicalSentences = rankedSentences.filter(({ cleanTokens }) =>
    topics.some(({ lemmas }) =>
      lemmas.every((lemma) => cleanTokens.some((token) => token.lemma === lemma)),
    ),
  );
  const candidates = [...new Set([...topicalSentences, ...rankedSentences])];
  return sortInSpokenOrder(candidates.slice(0, SUMMARY_SENTENCE_COUNT));
}

/** The summary may state a decision. Otherwise no sentence appears in two sections of the notes. */
export function pickSummary(
  sentences: readonly ScoredSentence[],
  insights: readonly InsightDraft[],
  keyPhrases: readonly KeyPhrase[],
): Overview {
  const confidentInsights = insights.filter(({ suggested }) => !suggested);
  const listOfKind = (kind: InsightKind): InsightDraft[] =>
    confidentInsights.filter((insight) => insight.kind === kind);
  const isLong = sentences.length >= MIN_LONG_SENTENCE_COUNT;
  const minQuality = getMinQualities(sentences.length);
  const topics = isLong ? listMainTopics(keyPhrases) : [];
  // A short conversation has too few good sentences to spare its quotes.
  const quotes = isLong ? insights.filter(({ kind }) => kind === 'quote') : [];
  const opening = composeSummaryOpening(
    sentences,
    topics.map(({ text }) => text),
  );

  const keyPointCount = Math.min(Math.ceil(Math.log(sentences.length + 1)), MAX_KEY_POINT_COUNT);
  const rankedSentences = rankImportantSentences(
    excludeEvidence(sentences, [...listOfKind('followup'), ...quotes]).filter(
      ({ index }) => !opening.sentenceIndices.includes(index),
    ),
    SUMMARY_SENTENCE_COUNT + keyPointCount,
    minQuality.summary,
  );
  if (rankedSentences.length === 0)
    return createOverview(opening.text, confidentInsights.slice(0, SUMMARY_SENTENCE_COUNT), []);

  const summarySentences = pickSummarySentences(rankedSentences, topics);
  const otherSentences = rankedSentences.filter(
    (sentence) => !summarySentences.includes(sentence) && sentence.quality >= minQuality.keyPoint,
  );
  return createOverview(
    opening.text,
    summarySentences.map(createClaim),
    excludeEvidence(otherSentences, listOfKind('decision')).map(createClaim),
  );
}
