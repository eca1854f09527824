import type { ParsedResult } from 'chrono-node';

import { endsInCircumstance } from './ends-in-circumstance';

const DEADLINE_PREFIX_PATTERN =
  /\b(?:by|before|until|till|due(?: in)?|no later than|deadline(?: is|'s)?) (?:the )?$/i;
const DEADLINE_SUFFIX_PATTERN = /^,? at the (?:very )?latest/i;

/** A date that describes something else: "the notes from Monday", "move it to Friday". */
const DESCRIPTIVE_PREFIX_PATTERN =
  /\b(?:from|since|last|about|after|to|not|except|instead of|other than|see you) (?:the )?$/i;
/** A date inside a noun phrase: "the Friday report", "every Friday". */
const DETERMINER_PATTERN = /\b(?:the|an?|our|your|my|their|every|each) $/i;
/** Such a phrase can still say when: "on our Thursday call", "over the weekend". */
const OCCASION_PREFIX_PATTERN = /\b(?:at|on|over|during|(?:with)?in) (?:the|our|your|my|their) $/i;
/** These dates are whole phrases: "two of each on Monday". */
const ADVERBIAL_PATTERN = /^(?:on|at|in|this|to(?:day|night|morrow))\b/i;

/** "3/4" is a fraction far more often than a date, and as a date it is ambiguous. */
const NON_DATE_PATTERN =
  /^(?:for |last|now$|(?:sat|sun|wed)$|(?:on )?\d+\/\d+$|\d+ may$)| (?:after|before)$/i;
/** chrono reads a bare duration as a date: "a 30 day pilot", "two days off". */
const DURATION_PATTERN =
  /^(?!(?:in|within|after) |.*\b(?:next|this|end|\w+day|tomorrow) ).*\b(?:second|minute|hour|day|week|month|year)s?$/i;

const FIRST_PERSON_TASK_PATTERN = /\bI(?:'ll| will| shall| can|'m going to) /i;

/** What joins a date to its correction or alternative: "tomorrow or, no, Wednesday". */
const CORRECTION_GAP_PATTERN =
  /^(?:,? (?:or|no|sorry|wait|well|actually|rather|maybe|I mean|make (?:it|that)|scratch that))+,? (?:by )?$/i;

function getEndIndex(result: ParsedResult): number {
  return result.index + result.text.length;
}

export function hasDeadlinePrefix(text: string, result: ParsedResult): boolean {
  return DEADLINE_PREFIX_PATTERN.test(text.slice(0, result.index));
}

function isExplicitDeadline(text: string, result: ParsedResult): boolean {
  return (
    hasDeadlinePrefix(text, result) ||
    /^within /i.test(result.text) ||
    DEADLINE_SUFFIX_PATTERN.test(text.slice(getEndIndex(result)))
  );
}

function isDescriptive(text: string, result: ParsedResult): boolean {
  const textBefore = text.slice(0, result.index);
  if (/^['’]s/.test(text.slice(getEndIndex(result)))) return !textBefore.endsWith(' at ');
  if (ADVERBIAL_PATTERN.test(result.text)) return /\b(?:not|from|since|to) $/i.test(textBefore);
  if (DETERMINER_PATTERN.test(textBefore)) return !OCCASION_PREFIX_PATTERN.test(textBefore);
  return DESCRIPTIVE_PREFIX_PATTERN.test(textBefore);
}

function isDeadline(text: string, result: ParsedResult): boolean {
  if (NON_DATE_PATTERN.test(result.text) || DURATION_PATTERN.test(result.text)) return false;
  if (isExplicitDeadline(text, result)) return true;
  const namesDay = result.start.isCertain('day') || result.start.isCertain('weekday');
  return (
    namesDay && !isDescriptive(text, result) && !endsInCircumstance(text.slice(0, result.index))
  );
}

/** Follows "Monday, sorry, Tuesday" and "Thursday or Friday" to the last date. */
function applyCorrections(
  text: string,
  result: ParsedResult,
  results: readonly ParsedResult[],
): ParsedResult {
  const next = results[results.indexOf(result) + 1];
  const isCorrected =
    next && CORRECTION_GAP_PATTERN.test(text.slice(getEndIndex(result), next.index));
  return isCorrected ? applyCorrections(text, next, results) : result;
}

/** Returns the one of `results`, the dates in `text`, that says when its task is due. */
export function selectDeadline(
  text: string,
  results: readonly ParsedResult[],
): ParsedResult | undefined {
  const deadlines = results.filter((result) => isDeadline(text, result));
  // In "They need it by Friday, so I'll send it tomorrow", the task is due tomorrow.
  const taskIndex = text.search(FIRST_PERSON_TASK_PATTERN);
  const taskDeadlines = deadlines.filter(({ index }) => index > taskIndex);
  const candidates = taskDeadlines.length > 0 ? taskDeadlines : deadlines;
  const [first] = candidates;
  if (!first) return undefined;
  // A date after "and" is a later step's: "write today and ask for a price by Friday".
  const explicitDeadline = candidates.find(
    (candidate) =>
      isExplicitDeadline(text, candidate) &&
      !text.slice(first.index, candidate.index).includes(' and '),
  );
  return applyCorrections(text, explicitDeadline ?? first, results);
}
