import { STOP_WORDS } from '../../engines/glove/stop-words';
import { splitWords } from '../../text/split-words';
import { TIME_WORDS } from '../../text/time-words';

/** A prefix of this length stands for a word's inflected forms in any language. */
const STEM_LENGTH = 5;

/** They say that something was decided or promised, and nothing about its subject. */
const SPEECH_ACT_WORDS = `agree agreed confirm decide decided decision final finally go going ill im
instead its lets make need needs please recap scratch settled thats weve`.split(/\s+/);

const IGNORED_WORDS = new Set(
  [...STOP_WORDS, ...SPEECH_ACT_WORDS].map((word) => word.replace("'", '')),
);

const NUMBER_PATTERN =
  /^(?:\d.*|first|second|third|fifth|eighth|ninth|twelfth|twentieth|thirtieth|(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million)(?:th)?)$/;

export interface ClaimTerms {
  /** The stems that say what the claim is about. */
  subjectTerms: Set<string>;
  /** Its numbers and dates. */
  valueTerms: Set<string>;
}

export function stemWord(word: string): string {
  if (/^\d/.test(word)) return word.replace(/\D+$/, '');
  return word.replace(/(?<=...)(?:ing|ed|es|e|s)$/, '').slice(0, STEM_LENGTH);
}

function isValueWord(word: string): boolean {
  return NUMBER_PATTERN.test(word) || TIME_WORDS.has(word);
}

export function extractClaimTerms(text: string): ClaimTerms {
  const words = splitWords(text)
    .map((word) => word.normal)
    .filter((word) => !IGNORED_WORDS.has(word));
  return {
    subjectTerms: new Set(words.filter((word) => !isValueWord(word)).map(stemWord)),
    valueTerms: new Set(words.filter(isValueWord)),
  };
}

export function countSharedTerms(first: ReadonlySet<string>, second: ReadonlySet<string>): number {
  let sharedCount = 0;
  for (const term of first) if (second.has(term)) sharedCount++;
  return sharedCount;
}
