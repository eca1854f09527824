import type { AnalyseRequest } from '@saidso/contracts/analyse';

import { RelayError } from '../../relay-error';
import { splitWords } from '../../text/split-words';
import { STOP_WORDS } from '../glove/stop-words';

const SAMPLE_CHARACTER_COUNT = 20_000;
const MIN_SAMPLE_WORD_COUNT = 20;

/** Shorter stop words, such as "a", "no" and "in", are common in other languages too. */
const MIN_STOP_WORD_LENGTH = 3;

/** Such stop words are about a third of English speech. */
const MIN_STOP_WORD_FRACTION = 0.05;

function isEnglish({ segments, language }: AnalyseRequest): boolean {
  if (language !== undefined) return language === 'en' || segments.length === 0;
  const text = segments.map((segment) => segment.text).join(' ');
  const words = splitWords(text.slice(0, SAMPLE_CHARACTER_COUNT));
  const stopWords = words.filter(
    ({ normal }) => normal.length >= MIN_STOP_WORD_LENGTH && STOP_WORDS.has(normal),
  );
  return (
    words.length < MIN_SAMPLE_WORD_COUNT ||
    stopWords.length >= words.length * MIN_STOP_WORD_FRACTION
  );
}

/** The classifier would pick arbitrary sentences from any other language. */
export function assertEnglish(request: AnalyseRequest): void {
  if (isEnglish(request)) return;
  throw new RelayError(
    'unsupported_language',
    `language is ${request.language ?? 'not English'}, but the built-in classifier supports only en; set LANGUAGE_MODEL to analyse other languages`,
  );
}
