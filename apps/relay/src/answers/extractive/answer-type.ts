import { extractClaimTerms } from '../../analysis/insights/claim-terms';
import { TIME_WORDS } from '../../text/time-words';

const REASON_PATTERN = /\b(?:because|since|so that|reason|gives? us|due to|that's why)\b/i;

export function asksForReason(question: string): boolean {
  return /\bwhy\b/i.test(question);
}

export function statesReason(sentence: string): boolean {
  return REASON_PATTERN.test(sentence);
}

export function asksForValue(question: string): boolean {
  return /^(?:by )?when\b|\b(?:what (?:date|day|time)|how (?:many|much|old))\b/i.test(question);
}

/** Whether `sentence` contains a date or a number. */
export function statesValue(sentence: string): boolean {
  return extractClaimTerms(sentence).valueTerms.size > 0;
}

export function includesDate(valueTerms: Set<string>): boolean {
  return [...valueTerms].some((term) => TIME_WORDS.has(term));
}
