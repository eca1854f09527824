import { loadWordVectors } from './load-word-vectors';
import type { WordVectors } from './word-vectors';

const VOCABULARY_SIZE = 100_000;

let wordVectorsPromise: Promise<WordVectors> | undefined;

/** The embedding model and the built-in answerer share one 40 MB matrix. */
export function getSharedWordVectors(): Promise<WordVectors> {
  return (wordVectorsPromise ??= loadWordVectors(VOCABULARY_SIZE));
}
