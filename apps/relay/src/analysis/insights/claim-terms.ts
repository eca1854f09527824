import { stemmer } from 'stemmer';

import { STOP_WORDS } from '../../engines/glove/stop-words';
import { isNumberWord } from '../../text/number-words';
import { splitWords, type Word } from '../../text/split-words';
import { TIME_WORDS } from '../../text/time-words';

/** A prefix of this length stands for a word's inflected forms in any language. */
const STEM_LENGTH = 5;

/** They say that something was decided or promised, and nothing about its subject. */
const SPEECH_ACT_WORDS = `agree agreed confirm decide decided decision final finally go going ill im
instead its lets make need needs please recap scratch settled thats weve`.split(/\s+/);

const IGNORED_WORDS = new Set(
  [...STOP_WORDS, ...SPEECH_ACT_WORDS].map((word) => word.replace("'", '')),
);

const NEGATION_PATTERN = /\b(?:not|no|never|against)\b|n['’]t\b/i;
const ORDINAL_PATTERN = /(?:st|second|\dnd|rd|th)$/;

export interface ClaimTerms {
  /** The stems that say what the claim is about. */
  subjectTerms: Set<string>;
  /** Its numbers and dates. */
  valueTerms: Set<string>;
  /** The text from the first of those to the last. */
  valueText: string;
  hasDate: boolean;
  isNegated: boolean;
}

function stemWord(word: string): string {
  if (isNumberWord(word) || isDateWord(word)) return word.replace(/(?<=\d)\D+$/, '');
  return stemmer(word).slice(0, STEM_LENGTH);
}

export function listStems(text: string): string[] {
  return splitWords(text).map((word) => stemWord(word.normal));
}

/** A number between a noun and the end of its phrase is a name: "phase 2 of", "room 12." */
function isIdentifier(words: readonly Word[], index: number): boolean {
  const previous = words[index - 1]?.normal;
  const next = words[index + 1]?.normal;
  const followsNoun =
    previous !== undefined &&
    !IGNORED_WORDS.has(previous) &&
    !isDateWord(previous) &&
    !isNumberWord(previous);
  return followsNoun && (next === undefined || IGNORED_WORDS.has(next));
}

function isDateWord(word: string): boolean {
  return TIME_WORDS.has(word) || word === 'may';
}

export function extractClaimTerms(text: string): ClaimTerms {
  const words = splitWords(text);
  const valueWords = words.filter(
    ({ normal }, index) =>
      isDateWord(normal) || (isNumberWord(normal) && !isIdentifier(words, index)),
  );
  const subjectWords = words.filter(
    (word) => !IGNORED_WORDS.has(word.normal) && !valueWords.includes(word),
  );
  return {
    subjectTerms: new Set(subjectWords.map((word) => stemWord(word.normal))),
    valueTerms: new Set(valueWords.map((word) => stemWord(word.normal))),
    valueText: text.slice(valueWords[0]?.startIndex ?? 0, valueWords.at(-1)?.endIndex ?? 0),
    hasDate: valueWords.some(({ normal }) => isDateWord(normal) || ORDINAL_PATTERN.test(normal)),
    isNegated: NEGATION_PATTERN.test(text),
  };
}

export function countSharedTerms(first: ReadonlySet<string>, second: ReadonlySet<string>): number {
  let sharedCount = 0;
  for (const term of first) if (second.has(term)) sharedCount++;
  return sharedCount;
}
