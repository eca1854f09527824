import { removeClitics } from '@saidso/contracts/english-words';

import { addScaledVector, normalizeVector } from '../vector-math';
import { hashWordVector } from './hash-word-vector';
import { STOP_WORDS } from './stop-words';
import { WORD_VECTOR_DIMENSIONS, type WordVectors } from './word-vectors';

/** The frequency rank at which a word gets half of the maximum weight. */
const HALF_WEIGHT_RANK = 500;

/** Centring on these words removes the direction that all everyday speech shares. */
const COMMON_WORD_COUNT = 6_000;

/** Approximates the weighted norm of a rare word's vector. */
const HASHED_WORD_WEIGHT = 5;

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+(?:'\p{L}+)?|\p{Extended_Pictographic}/gu;

function splitWords(text: string): string[] {
  const normalizedText = text.normalize('NFKC').toLowerCase().replaceAll('’', "'");
  return removeClitics(normalizedText).match(WORD_PATTERN) ?? [];
}

/** Embeds a text as the mean of its centred word vectors, weighted towards rare words. */
export class TextEmbedder {
  private readonly meanVector: Float32Array;

  constructor(private readonly wordVectors: WordVectors) {
    this.meanVector = wordVectors.computeMeanVector(COMMON_WORD_COUNT);
  }

  /** Returns a unit vector, or a zero vector if `text` has no words. */
  embedText(text: string): Float32Array {
    const words = splitWords(text);
    const contentWords = words.filter((word) => !STOP_WORDS.has(word));
    // A hashed vector is nearly orthogonal to every topic, and keeps cosine similarity defined.
    if (words.length > 0 && contentWords.length === 0) return hashWordVector(words.join(' '));

    const sum = new Float32Array(WORD_VECTOR_DIMENSIONS);
    for (const word of contentWords) this.addWord(sum, word);
    return normalizeVector(sum);
  }

  private addWord(sum: Float32Array, word: string): void {
    const rank = this.wordVectors.getRank(word);
    if (rank === undefined) {
      addScaledVector(sum, hashWordVector(word), HASHED_WORD_WEIGHT);
      return;
    }
    const weight = rank / (rank + HALF_WEIGHT_RANK);
    addScaledVector(sum, this.wordVectors.getVectorAtRank(rank), weight);
    addScaledVector(sum, this.meanVector, -weight);
  }
}
