import { isContentToken } from '../../text/tag-tokens';
import type { WordVectors } from '../glove/word-vectors';
import type { TaggedSentence } from './tagged-sentence';

/** In sentences: a reply, a passage and a discussion. */
const WINDOW_LENGTHS = [3, 12, 40];

/** Words of this GloVe rank or rarer all count as fully specific. */
const RARE_WORD_RANK = 10_000;

/** The total specificity of each lemma's mentions. */
type SubjectWeights = ReadonlyMap<string, number>;

/** Returns a value from 0, for the most frequent English word, to 1. */
export function measureSpecificity(word: string, wordVectors: WordVectors): number {
  const rank = Math.min(wordVectors.getRank(word) ?? Infinity, RARE_WORD_RANK);
  return Math.log1p(rank / 100) / Math.log1p(RARE_WORD_RANK / 100);
}

function weighSubjects({ tokens }: TaggedSentence, wordVectors: WordVectors): SubjectWeights {
  return new Map(
    tokens
      .filter((token) => isContentToken(token) && token.tag !== 'VERB' && token.tag !== 'NUM')
      .map(({ lemma, normal }) => [lemma, measureSpecificity(normal, wordVectors)]),
  );
}

function sumWeights(subjects: readonly SubjectWeights[]): SubjectWeights {
  const sums = new Map<string, number>();
  for (const weights of subjects) {
    for (const [lemma, weight] of weights) sums.set(lemma, (sums.get(lemma) ?? 0) + weight);
  }
  return sums;
}

function computeSparseDotProduct(first: SubjectWeights, second: SubjectWeights): number {
  let product = 0;
  for (const [lemma, weight] of first) product += weight * (second.get(lemma) ?? 0);
  return product;
}

function normalizeWeights(weights: SubjectWeights): SubjectWeights {
  const norm = Math.sqrt(computeSparseDotProduct(weights, weights)) || 1;
  return new Map(Array.from(weights, ([lemma, weight]) => [lemma, weight / norm]));
}

/**
 * Describes how each sentence's subjects relate to the conversation's: the cosines between the
 * sentence, what precedes it, what follows it, and the whole.
 */
export function extractSubjectFeatures(
  sentences: readonly TaggedSentence[],
  wordVectors: WordVectors,
): number[][] {
  const subjects = sentences.map((sentence) => weighSubjects(sentence, wordVectors));
  const weighRange = (startIndex: number, endIndex: number): SubjectWeights =>
    normalizeWeights(sumWeights(subjects.slice(Math.max(0, startIndex), endIndex)));
  const overall = weighRange(0, subjects.length);
  const mentionedLemmas = new Set<string>();
  return subjects.map(normalizeWeights).map((own, index) => {
    const newLemmas = [...own.keys()].filter((lemma) => !mentionedLemmas.has(lemma));
    for (const lemma of newLemmas) mentionedLemmas.add(lemma);
    const cosines = WINDOW_LENGTHS.flatMap((length) => {
      const before = weighRange(index - length, index);
      const after = weighRange(index + 1, index + 1 + length);
      return [
        computeSparseDotProduct(own, before),
        computeSparseDotProduct(own, after),
        computeSparseDotProduct(before, after),
      ];
    });
    return [Math.log1p(newLemmas.length), computeSparseDotProduct(own, overall), ...cosines];
  });
}
