import { stemmer } from 'stemmer';

const MIN_PREFIX_LENGTH = 3;

/** Returns the start of `word` that the other words of its Porter stem share. */
export function getStemPrefix(word: string): string {
  // A stem's final "e" or "i" varies among its words: "price" and "pricing", "policy" and "policies".
  const { length } = stemmer(word).replace(/[ei]$/, '');
  return word.slice(0, Math.max(length, MIN_PREFIX_LENGTH));
}
