import type { AnalyseRequest } from '@saidso/contracts/analyse';
import {
  type Chrono,
  de,
  es,
  fr,
  it,
  ja,
  nl,
  type ParsedResult,
  pt,
  ru,
  sv,
  uk,
  zh,
} from 'chrono-node';
import { addWeeks, formatISO, isSameDay, parseISO } from 'date-fns';

import { removeFillers } from '../../text/remove-fillers';
import { convertToWrittenForm } from '../../text/written-form';
import { createEnglishDeadlineParser } from './english-deadline-parser';

const PARSER_BY_LANGUAGE = new Map<string, Pick<Chrono, 'parse'>>(
  Object.entries({ en: createEnglishDeadlineParser(), de, es, fr, it, ja, nl, pt, ru, sv, uk, zh }),
);

const DEADLINE_PREFIX_PATTERN = /\b(?:by|before|until|due|no later than) (?:the )?$/i;

/** A date that describes something else: "the notes from Monday", "every Friday". */
const DESCRIPTIVE_PREFIX_PATTERN = /\b(?:from|since|every|each|last|about) (?:the )?$/i;
const NON_DATE_PATTERN = /^(?:for |now$|(?:sat|sun|wed)$)| (?:after|before)$/i;
/** chrono reads a bare duration as a date: "a 30 day pilot", "two days off". */
const DURATION_PATTERN =
  /^(?!(?:in|within|after|next|this|end) ).*\b(?:second|minute|hour|day|week|month|year)s?$/i;

export type DeadlineContext = Pick<AnalyseRequest, 'recordingDate' | 'language'>;

interface DeadlinePhrase {
  deadline: string;
  /** The words that state it, and their index. */
  result: ParsedResult;
}

export function hasDeadlinePrefix(text: string, result: ParsedResult): boolean {
  return DEADLINE_PREFIX_PATTERN.test(text.slice(0, result.index));
}

function isDeadline(text: string, result: ParsedResult): boolean {
  if (NON_DATE_PATTERN.test(result.text) || DURATION_PATTERN.test(result.text)) return false;
  if (hasDeadlinePrefix(text, result)) return true;
  const isPossessive = /^['’]s/.test(text.slice(result.index + result.text.length));
  const namesDay = result.start.isCertain('day') || result.start.isCertain('weekday');
  return namesDay && !isPossessive && !DESCRIPTIVE_PREFIX_PATTERN.test(text.slice(0, result.index));
}

export function findDeadlinePhrase(
  text: string,
  { recordingDate, language = 'en' }: DeadlineContext,
): DeadlinePhrase | undefined {
  // Early in the day, so that "by 9 a.m." falls on it, and after any clock change.
  const referenceDate = parseISO(`${recordingDate}T05:00`);
  const results = PARSER_BY_LANGUAGE.get(language)?.parse(text, referenceDate, {
    forwardDate: true,
  });
  const candidates = results?.filter((result) => isDeadline(text, result)) ?? [];
  const result =
    candidates.find((candidate) => hasDeadlinePrefix(text, candidate)) ?? candidates[0];
  if (!result) return undefined;
  const due = result.end ?? result.start;
  // On a Friday, people say "today" for today, so "Friday" is the next one.
  const isNextWeek =
    due.isCertain('weekday') && !due.isCertain('day') && isSameDay(due.date(), referenceDate);
  const deadline = formatISO(addWeeks(due.date(), isNextWeek ? 1 : 0), { representation: 'date' });
  const isValid = deadline.length === recordingDate.length && deadline >= recordingDate;
  return isValid ? { deadline, result } : undefined;
}

/** Returns the calendar date that `spokenText` sets as a deadline, counted from the recording. */
export function resolveDeadline(spokenText: string, context: DeadlineContext): string | null {
  const { language = 'en' } = context;
  const text = language === 'en' ? convertToWrittenForm(removeFillers(spokenText)) : spokenText;
  return findDeadlinePhrase(text, context)?.deadline ?? null;
}
