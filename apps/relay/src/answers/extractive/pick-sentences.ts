import { detectInsightKind } from '@saidso/contracts/question-terms';

import { deduplicateByText } from '../../text/deduplicate-by-text';
import { compareLatestFirst } from '../answerer';
import { type CandidateSentence, isQuestion } from './candidate-sentence';
import type { ScoredSentence } from './score-sentences';

/** Below this, a sentence or task only shares some words with the question. */
export const MIN_RELEVANCE = 0.63;

/** A sentence is quoted only if its score is at least this fraction of the best. */
const MIN_SCORE_FRACTION = 0.75;

const MAX_SENTENCE_COUNT = 4;
const MAX_OVERVIEW_SENTENCE_COUNT = 8;

/** Picks the best sentences about a topic. The latest relevant decision is always among them. */
export function pickRelevantSentences(sentences: ScoredSentence[]): CandidateSentence[] {
  const relevant = sentences
    .filter(({ relevance }) => relevance >= MIN_RELEVANCE)
    .sort((first, second) => compareLatestFirst(first.segment, second.segment));
  const ranked = relevant.toSorted((first, second) => second.score - first.score);
  const [best] = ranked;
  if (!best) return [];
  const latestDecision = relevant.find(
    ({ isDecision, relevance }) => isDecision && relevance >= best.relevance * MIN_SCORE_FRACTION,
  );
  const picked = ranked.filter(({ score }) => score >= best.score * MIN_SCORE_FRACTION);
  return deduplicateByText([latestDecision ?? best, ...picked]).slice(0, MAX_SENTENCE_COUNT);
}

/** For a question without a topic: every sentence of the kind that it names, or else one a segment. */
export function pickOverviewSentences(
  sentences: CandidateSentence[],
  question: string,
): CandidateSentence[] {
  const kind = detectInsightKind(question);
  const sentencesOfKind = sentences.filter(({ segment, text, isDecision }) => {
    if (kind === 'decision') return isDecision;
    if (kind === 'question') return isQuestion(text) || segment.insightKinds?.includes(kind);
    return (
      kind === undefined || (segment.insightKinds?.includes(kind) ?? /\bwill\b|'ll\b/.test(text))
    );
  });
  // A list of decisions or promises would be taken as complete.
  if (kind) return deduplicateByText(sentencesOfKind);

  const longestBySegment = new Map<string, CandidateSentence>();
  for (const sentence of sentencesOfKind) {
    const wordCount = longestBySegment.get(sentence.segment.id)?.words.length ?? 0;
    if (sentence.words.length > wordCount) longestBySegment.set(sentence.segment.id, sentence);
  }
  return deduplicateByText([...longestBySegment.values()]).slice(0, MAX_OVERVIEW_SENTENCE_COUNT);
}
