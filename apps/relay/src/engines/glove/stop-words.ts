import {
  FUNCTION_WORDS,
  NEGATED_AUXILIARIES,
  SPOKEN_FILLERS,
} from '@saidso/contracts/english-words';

/** Lowercase English words that carry no topic. */
export const STOP_WORDS: ReadonlySet<string> = new Set([
  ...FUNCTION_WORDS,
  ...NEGATED_AUXILIARIES,
  ...SPOKEN_FILLERS,
]);
