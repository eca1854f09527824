import { isContentToken } from '../../text/tag-tokens';
import { isTopicToken } from './key-phrases';
import type { ScoredSentence } from './scored-sentence';

/** A sentence is skipped if those already picked contain more than this fraction of its content words. */
const MAX_COVERED_FRACTION = 0.5;

function scoreImportance({ probabilities }: ScoredSentence): number {
  return probabilities.extract + probabilities.key_point + probabilities.decision;
}

/** Returns up to `count` important sentences that do not repeat each other, in spoken order. */
export function pickImportantSentences(
  sentences: readonly ScoredSentence[],
  count: number,
): ScoredSentence[] {
  const candidates = sentences
    .filter((sentence) => sentence.tokens.some(isTopicToken))
    .sort((a, b) => scoreImportance(b) - scoreImportance(a));
  const coveredLemmas = new Set<string>();
  const pickedSentences: ScoredSentence[] = [];
  for (const sentence of candidates) {
    if (pickedSentences.length >= count) break;
    const lemmas = sentence.tokens.filter(isContentToken).map((token) => token.lemma);
    const coveredCount = lemmas.filter((lemma) => coveredLemmas.has(lemma)).length;
    if (coveredCount > lemmas.length * MAX_COVERED_FRACTION) continue;
    pickedSentences.push(sentence);
    for (const lemma of lemmas) coveredLemmas.add(lemma);
  }
  return pickedSentences.sort((a, b) => a.index - b.index);
}
