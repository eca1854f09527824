import type { AnalysedInsight } from '@saidso/contracts/analyse';
import type { ParsedResult } from 'chrono-node';

import { countWords } from '../../text/split-words';
import { isNounToken, tagTokens, type Token } from '../../text/tag-tokens';
import { parseCommitments } from './parse-commitments';
import { type DeadlineContext, findDeadlinePhrase } from './resolve-deadline';
import { hasDeadlinePrefix } from './select-deadline';

const MIN_TASK_WORD_COUNT = 2;

/** The words around a date that belong to it: "by early next week at the latest". */
const PREFIX_PATTERN =
  /,? (?:(?:first thing|sometime|maybe|like) )?(?:(?<preposition>by|before|no later than|on|at) )?(?:(?:the|first thing|early|later) )?$/;
const SUFFIX_PATTERN = /^,? (?:at the latest|first thing)/;

/** These need no preposition: "call tomorrow", but not "invoice the extra two days". */
const ADVERBIAL_DATE_PATTERN = /^(?:to(?:day|night|morrow)|this|next|within|in|on|\w+day)\b/i;

/** The date belongs to a neighbouring phrase: "a room for Friday", "Friday's notes". */
const BINDING_END_PATTERN =
  /\b(?:for|to|from|of|until|till|after|over|around|about|and|or|not|the|my|our|your|other|due|starting|effective)$/;
const BINDING_START_PATTERN = /^(?:'s|-| (?:or|at|after|through|week)\b)/;

const CLOCK_TIME_PATTERN = /\d{1,2}(?::\d\d)? ?[ap]m\b|\bnoon\b/;

function opensClause({ tag, normal }: Token): boolean {
  return (
    tag === 'AUX' ||
    (tag === 'VERB' && /[^s]s$/.test(normal)) ||
    /^(?:i|we|they|he|she|if|whether|who|which)$/.test(normal)
  );
}

/** In "Tell them that we close tomorrow", the date belongs to the inner clause. */
function endsInMainClause(text: string): boolean {
  const action = parseCommitments(text)[0]?.action ?? text;
  return !tagTokens(action).slice(1).some(opensClause);
}

function startsWithNoun(text: string): boolean {
  return tagTokens(text).slice(0, 1).some(isNounToken);
}

/** Whether the text around a date is still a whole task without it. */
function canJoin(textBefore: string, textAfter: string): boolean {
  return (
    countWords(textBefore) >= MIN_TASK_WORD_COUNT &&
    !BINDING_END_PATTERN.test(textBefore) &&
    !BINDING_START_PATTERN.test(textAfter) &&
    !startsWithNoun(textAfter) &&
    endsInMainClause(textBefore)
  );
}

function removeDate(text: string, date: ParsedResult): string {
  const prefix = PREFIX_PATTERN.exec(text.slice(0, date.index));
  if (!prefix) return text;
  const textBefore = text.slice(0, prefix.index);
  const textAfter = text.slice(date.index + date.text.length).replace(SUFFIX_PATTERN, '');
  const isAdverbial = Boolean(prefix.groups?.preposition) || ADVERBIAL_DATE_PATTERN.test(date.text);
  if (!isAdverbial || !canJoin(textBefore, textAfter)) return text;
  if (!date.start.isCertain('hour')) return textBefore + textAfter;

  const clockTime = CLOCK_TIME_PATTERN.exec(date.text)?.[0];
  const preposition = hasDeadlinePrefix(text, date) ? 'by' : 'at';
  return clockTime ? `${textBefore} ${preposition} ${clockTime}${textAfter}` : text;
}

/**
 * "Call the agency tomorrow" is wrong a day later, so an English task drops the words that its
 * `deadline` replaces. It keeps a time of day.
 */
export function removeDeadlinePhrase(
  { text, deadline }: Pick<AnalysedInsight, 'text' | 'deadline'>,
  context: DeadlineContext,
): string {
  const { language = 'en' } = context;
  const phrase = deadline && language === 'en' ? findDeadlinePhrase(text, context) : undefined;
  // `deadline` holds only the end of a range of dates.
  const isReplaced = phrase?.deadline === deadline && !phrase.result.end;
  return isReplaced ? removeDate(text, phrase.result) : text;
}
