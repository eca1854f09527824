import { loadWordVectors } from '../glove/load-word-vectors';
import type { WordVectors } from '../glove/word-vectors';
import { addScaledVector } from '../vector-math';

const VOCABULARY_SIZE = 30_000;
const COMMON_WORD_COUNT = 1000;

/** Loads GloVe vectors less the mean of the common words, which otherwise dominates every sentence. */
export async function loadCentredWordVectors(): Promise<WordVectors> {
  const wordVectors = await loadWordVectors(VOCABULARY_SIZE);
  const meanVector = wordVectors.computeMeanVector(COMMON_WORD_COUNT);
  for (let rank = 0; rank < VOCABULARY_SIZE; rank++) {
    addScaledVector(wordVectors.getVectorAtRank(rank), meanVector, -1);
  }
  return wordVectors;
}
