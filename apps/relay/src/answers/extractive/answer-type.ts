import { parseNumbers } from '../../text/parse-numbers';
import { splitWords } from '../../text/split-words';
import { TIME_WORDS } from '../../text/time-words';

const REASON_PATTERN = /\b(?:because|since|so that|reason|gives? us|due to|that's why)\b/i;
const MONEY_PATTERN = /\p{Sc}|\b(?:dollar|euro|pound|buck|cent)s?\b/iu;

export function asksForReason(question: string): boolean {
  return /\bwhy\b/i.test(question);
}

export function statesReason(sentence: string): boolean {
  return REASON_PATTERN.test(sentence);
}

export function asksForValue(question: string): boolean {
  return /^(?:by )?when\b|\b(?:what (?:date|day|time)|how (?:many|much|old))\b/i.test(question);
}

export function listTimeWords(sentence: string): string[] {
  const timeWords = splitWords(sentence)
    .map(({ normal }) => normal)
    .filter((word) => TIME_WORDS.has(word));
  return / May\b/.test(sentence) ? [...timeWords, 'may'] : timeWords;
}

/** Returns the dates and numbers of `sentence`, so that "fourteenth" equals "14". */
export function listValues(sentence: string): string[] {
  return [...listTimeWords(sentence), ...parseNumbers(sentence).map(({ value }) => String(value))];
}

/** A question asks for "the date" or "the price", which its answer states without that word. */
export function listImpliedWords(sentence: string): string[] {
  return [
    ...(listTimeWords(sentence).length > 0 ? ['date', 'deadline'] : []),
    ...(MONEY_PATTERN.test(sentence) ? ['price', 'cost'] : []),
  ];
}
