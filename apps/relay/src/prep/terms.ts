import { removeClitics } from '@saidso/contracts/english-words';
import { stemmer } from 'stemmer';

import { STOP_WORDS } from '../engines/glove/stop-words';
import { splitWords } from '../text/split-words';
import { isFigureWord } from '../text/parse-numbers';

const IGNORED_WORDS = new Set([...STOP_WORDS].map((word) => word.replace("'", '')));

/** Lowercase words, without stop words and numbers. */
export function listContentWords(text: string): string[] {
  return splitWords(removeClitics(text))
    .map((word) => word.normal)
    .filter((word) => !IGNORED_WORDS.has(word) && !isFigureWord(word));
}

/** The Porter stems of the content words, so that "pricing" matches "prices". */
export function extractTerms(text: string): Set<string> {
  return new Set(listContentWords(text).map(stemmer));
}
