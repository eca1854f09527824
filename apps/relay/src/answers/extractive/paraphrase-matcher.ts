import { stemmer } from 'stemmer';

import type { TextEmbedder } from '../../engines/glove/text-embedder';
import { computeDotProduct } from '../../engines/vector-math';
import type { TopicTerm } from './topic-matcher';

// Cosine similarities. Word vectors also rate a merely related text highly, so all three must hold.
const MIN_BEST_TERM_SIMILARITY = 0.7;
const MIN_TERM_SIMILARITY = 0.25;
const MIN_REMAINDER_SIMILARITY = 0.6;

/** One word has no context to confirm its synonym, and a long sentence resembles too much. */
const MIN_TERM_COUNT = 2;
const MAX_SENTENCE_WORD_COUNT = 12;

/** Recognizes a sentence that answers in other words: "the auditor found errors" for "accounting mistakes". */
export class ParaphraseMatcher {
  private readonly termVectors: Float32Array[];

  constructor(
    private readonly terms: readonly TopicTerm[],
    private readonly embedder: TextEmbedder,
  ) {
    this.termVectors = terms.map(({ word }) => embedder.embedText(word));
  }

  isParaphrase(words: readonly string[]): boolean {
    if (this.terms.length < MIN_TERM_COUNT || words.length > MAX_SENTENCE_WORD_COUNT) return false;
    const stems = words.map((word) => stemmer(word));
    const missingTerms = this.terms.filter(({ stem }) => !stems.includes(stem));
    if (missingTerms.some(({ vector }) => vector === undefined)) return false;

    // Shared words are left out, or "the bridge toll" would resemble any sentence about the bridge.
    const otherWords = words.filter(
      (_, index) => !this.terms.some(({ stem }) => stem === stems[index]),
    );
    const remainderSimilarity = computeDotProduct(
      this.embedder.embedText(missingTerms.map(({ word }) => word).join(' ')),
      this.embedder.embedText(otherWords.join(' ')),
    );
    return remainderSimilarity >= MIN_REMAINDER_SIMILARITY && this.relatesToEveryTerm(words);
  }

  private relatesToEveryTerm(words: readonly string[]): boolean {
    const wordVectors = words.map((word) => this.embedder.embedText(word));
    const similarities = this.termVectors.map((termVector) =>
      Math.max(...wordVectors.map((wordVector) => computeDotProduct(termVector, wordVector))),
    );
    return (
      Math.max(...similarities) >= MIN_BEST_TERM_SIMILARITY &&
      Math.min(...similarities) >= MIN_TERM_SIMILARITY
    );
  }
}
