import { addScaledVector } from '../vector-math';

export const WORD_VECTOR_DIMENSIONS = 100;

/** GloVe vectors of lowercase English words, in one matrix ordered by word frequency. */
export class WordVectors {
  constructor(
    private readonly rankByWord: ReadonlyMap<string, number>,
    readonly matrix: Float32Array,
  ) {}

  /** Returns 0 for the most frequent word, and `undefined` for a word outside the vocabulary. */
  getRank(word: string): number | undefined {
    return this.rankByWord.get(word);
  }

  /** Returns a view of the shared matrix, which callers must not modify. */
  getVector(word: string): Float32Array | undefined {
    const rank = this.getRank(word);
    return rank === undefined ? undefined : this.getVectorAtRank(rank);
  }

  getVectorAtRank(rank: number): Float32Array {
    return this.matrix.subarray(rank * WORD_VECTOR_DIMENSIONS, (rank + 1) * WORD_VECTOR_DIMENSIONS);
  }

  /** Returns the mean vector of the `wordCount` most frequent words. */
  computeMeanVector(wordCount: number = this.rankByWord.size): Float32Array {
    const mean = new Float32Array(WORD_VECTOR_DIMENSIONS);
    for (let rank = 0; rank < wordCount; rank++) {
      addScaledVector(mean, this.getVectorAtRank(rank), 1 / wordCount);
    }
    return mean;
  }
}
