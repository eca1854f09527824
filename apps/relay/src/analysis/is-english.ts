import type { AnalyseRequest } from '@saidso/contracts/analyse';

import { STOP_WORDS } from '../engines/glove/stop-words';
import { splitWords } from '../text/split-words';

const SAMPLE_CHARACTER_COUNT = 20_000;
const MIN_SAMPLE_WORD_COUNT = 20;

/** English stop words that are also frequent in other European languages. */
const AMBIGUOUS_WORDS = new Set(
  'a also am an as do eh er has he i in me no on so um was will'.split(' '),
);

/** The other stop words are about half of English speech. */
const MIN_STOP_WORD_FRACTION = 0.08;

/** Returns `undefined` if the request names no language and its text is too short to tell. */
export function isEnglish({ segments, language }: AnalyseRequest): boolean | undefined {
  if (language !== undefined) return language === 'en';
  const text = segments.map((segment) => segment.text).join(' ');
  const words = splitWords(text.slice(0, SAMPLE_CHARACTER_COUNT));
  const stopWords = words.filter(
    ({ normal }) => STOP_WORDS.has(normal) && !AMBIGUOUS_WORDS.has(normal),
  );
  if (stopWords.length > words.length * MIN_STOP_WORD_FRACTION) return true;
  return words.length < MIN_SAMPLE_WORD_COUNT ? undefined : false;
}
