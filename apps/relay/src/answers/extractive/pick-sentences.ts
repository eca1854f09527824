import { detectInsightKind } from '@saidso/contracts/question-terms';

import { compareLatestFirst } from '../answerer';
import { type CandidateSentence, isQuestion } from './candidate-sentence';
import type { ScoredSentence } from './score-sentences';

/** Below this, a sentence or task only shares some words with the question. */
export const MIN_RELEVANCE = 0.63;

/** A sentence is quoted only if its score is at least this fraction of the best. */
const MIN_SCORE_FRACTION = 0.75;

const MAX_SENTENCE_COUNT = 4;
const MAX_OVERVIEW_SENTENCE_COUNT = 8;

function removeRepeats<Sentence extends CandidateSentence>(sentences: Sentence[]): Sentence[] {
  const seenTexts = new Set<string>();
  return sentences.filter(({ text }) => !seenTexts.has(text) && seenTexts.add(text));
}

/** Picks the best sentences about a topic. The latest relevant decision is always among them. */
export function pickRelevantSentences(sentences: ScoredSentence[]): CandidateSentence[] {
  const relevant = sentences
    .filter(({ relevance }) => relevance >= MIN_RELEVANCE)
    .sort((a, b) => compareLatestFirst(a.segment, b.segment));
  const ranked = relevant.toSorted((a, b) => b.score - a.score);
  const [best] = ranked;
  if (!best) return [];
  const latestDecision = relevant.find(
    ({ isDecision, relevance }) => isDecision && relevance >= best.relevance * MIN_SCORE_FRACTION,
  );
  const picked = ranked.filter(({ score }) => score >= best.score * MIN_SCORE_FRACTION);
  return removeRepeats([latestDecision ?? best, ...picked]).slice(0, MAX_SENTENCE_COUNT);
}

/** Picks one sentence a segment for a question without a topic, in the order of the request. */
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
  const fullestBySegment = new Map<string, CandidateSentence>();
  for (const sentence of sentencesOfKind) {
    const wordCount = fullestBySegment.get(sentence.segment.id)?.words.length ?? 0;
    if (sentence.words.length > wordCount) fullestBySegment.set(sentence.segment.id, sentence);
  }
  return removeRepeats([...fullestBySegment.values()]).slice(0, MAX_OVERVIEW_SENTENCE_COUNT);
}
