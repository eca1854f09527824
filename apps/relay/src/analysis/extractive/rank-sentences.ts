import { isContentToken } from '../../text/tag-tokens';
import type { ScoredSentence } from './scored-sentence';
import { listTopicLemmas } from './topic-words';

/** A sentence is skipped if better ones contain more than this fraction of its content words. */
const MAX_COVERED_FRACTION = 0.5;

/** A sentence below this fraction of the best one's importance would only pad the notes. */
const MIN_RELATIVE_IMPORTANCE = 0.25;

/** Far below 1, because the quality predicts a reader's choice better than the relevance does. */
const RELEVANCE_EXPONENT = 0.2;

function scoreImportance(
  { getProbability, cleanTokens, quality }: ScoredSentence,
  countByLemma: ReadonlyMap<string, number>,
): number {
  const insightProbability =
    getProbability('meeting_extract') +
    getProbability('key_point') +
    getProbability('decision') +
    getProbability('definition') +
    getProbability('quote');
  // Words that the conversation returns to mark its subject.
  const recurrence = Math.max(
    1,
    ...listTopicLemmas(cleanTokens).map((lemma) => countByLemma.get(lemma) ?? 0),
  );
  return quality * (insightProbability * Math.sqrt(recurrence)) ** RELEVANCE_EXPONENT;
}

/** Returns up to `count` important sentences that do not repeat each other, the best first. */
export function rankImportantSentences(
  sentences: readonly ScoredSentence[],
  count: number,
  minQuality: number,
): ScoredSentence[] {
  const countByLemma = new Map<string, number>();
  for (const lemma of sentences.flatMap(({ cleanTokens }) => listTopicLemmas(cleanTokens)))
    countByLemma.set(lemma, (countByLemma.get(lemma) ?? 0) + 1);
  const candidates = sentences
    .filter(({ quality }) => quality >= minQuality)
    .map((sentence) => ({ sentence, importance: scoreImportance(sentence, countByLemma) }))
    .sort((first, second) => second.importance - first.importance);
  const minImportance = (candidates[0]?.importance ?? 0) * MIN_RELATIVE_IMPORTANCE;

  const coveredLemmas = new Set<string>();
  const rankedSentences: ScoredSentence[] = [];
  for (const { sentence, importance } of candidates) {
    if (rankedSentences.length >= count || importance < minImportance) break;
    const lemmas = sentence.cleanTokens.filter(isContentToken).map((token) => token.lemma);
    const coveredCount = lemmas.filter((lemma) => coveredLemmas.has(lemma)).length;
    if (coveredCount > lemmas.length * MAX_COVERED_FRACTION) continue;
    rankedSentences.push(sentence);
    for (const lemma of lemmas) coveredLemmas.add(lemma);
  }
  return rankedSentences;
}
