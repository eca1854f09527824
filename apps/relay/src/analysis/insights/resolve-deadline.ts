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
import { addWeeks, differenceInDays, formatISO, isSameDay, parseISO } from 'date-fns';

import { removeFillers } from '../../text/remove-fillers';
import { convertToWrittenForm } from '../../text/written-form';
import { createEnglishDeadlineParser } from './english-deadline-parser';
import { selectDeadline } from './select-deadline';

const PARSER_BY_LANGUAGE = new Map<string, Pick<Chrono, 'parse'>>(
  Object.entries({ en: createEnglishDeadlineParser(), de, es, fr, it, ja, nl, pt, ru, sv, uk, zh }),
);

/** "March 1st", said on March 3rd, is not next year's. */
const MAX_DAYS_WITHOUT_YEAR = 330;

export type DeadlineContext = Pick<AnalyseRequest, 'recordingDate' | 'language'>;

interface DeadlinePhrase {
  deadline: string;
  /** The words that state it, and their index. */
  result: ParsedResult;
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
  const result = selectDeadline(text, results ?? []);
  if (!result) return undefined;
  const due = result.end ?? result.start;
  // On a Friday, people say "today" for today, so "Friday" is the next one.
  const isNextWeek =
    due.isCertain('weekday') && !due.isCertain('day') && isSameDay(due.date(), referenceDate);
  const deadline = formatISO(addWeeks(due.date(), isNextWeek ? 1 : 0), { representation: 'date' });
  const isValid = deadline.length === recordingDate.length && deadline >= recordingDate;
  const hasJustPassed =
    !due.isCertain('year') && differenceInDays(due.date(), referenceDate) > MAX_DAYS_WITHOUT_YEAR;
  return isValid && !hasJustPassed ? { deadline, result } : undefined;
}

/** Returns the calendar date that `spokenText` sets as a deadline, counted from the recording. */
export function resolveDeadline(spokenText: string, context: DeadlineContext): string | null {
  const { language = 'en' } = context;
  const text = language === 'en' ? convertToWrittenForm(removeFillers(spokenText)) : spokenText;
  return findDeadlinePhrase(text, context)?.deadline ?? null;
}
