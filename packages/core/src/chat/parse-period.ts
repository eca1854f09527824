import { casual, type ParsedComponents } from 'chrono-node';
import { add } from 'date-fns/add';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { type CalendarDate, getCalendarDate } from '../time/calendar-date';

/** "Last week" is a calendar week, but "the last week" is the seven days up to today. */
const CALENDAR_UNIT_PATTERN = /(?<!\bthe )\b(this|my|last|next) (week|month|year)\b/i;
const ROLLING_PATTERN = /\b(?:the )?(last|past|next) (?:(\w+) )?(day|week|month|year)s?\b/i;
const SINCE_PATTERN = /\bsince\s+$/i;

const MAX_UNIT_COUNT = 999;

const COUNT_BY_WORD: Record<string, number> = {
  one: 1,
  two: 2,
  three: 3,
  few: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
};
const OFFSET_BY_WORD: Record<string, number> = { last: -1, past: -1, this: 0, my: 0, next: 1 };
const START_OF_UNIT = { week: startOfISOWeek, month: startOfMonth, year: startOfYear };

type CalendarUnit = keyof typeof START_OF_UNIT;

/** The side of today on which an ambiguous date, such as "Monday", lies. */
type TimeDirection = 'past' | 'future';

export interface Period {
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  /** The words that named the period. */
  text: string;
}

function createPeriod(text: string, first: Date, last: Date): Period {
  return { text, firstDate: getCalendarDate(first), lastDate: getCalendarDate(last) };
}

function createUnitPeriod(text: string, unit: CalendarUnit, date: Date): Period {
  const start = START_OF_UNIT[unit](date);
  return createPeriod(text, start, add(start, { [`${unit}s`]: 1, days: -1 }));
}

function findCalendarUnit(text: string): CalendarUnit | undefined {
  return (['week', 'month', 'year'] as const).find((unit) => text.toLowerCase().includes(unit));
}

function parseRollingPeriod(text: string, today: Date): Period | null {
  const match = ROLLING_PATTERN.exec(text);
  if (!match) return null;
  const [, offsetWord = '', countWord = '1', unit] = match.map((group) => group?.toLowerCase());
  const count = COUNT_BY_WORD[countWord] ?? Number(countWord);
  if (!Number.isInteger(count) || count > MAX_UNIT_COUNT) return null;
  const end = add(today, { [`${unit}s`]: count * (OFFSET_BY_WORD[offsetWord] ?? 0) });
  return end < today ? createPeriod(match[0], end, today) : createPeriod(match[0], today, end);
}

function parseCalendarUnit(text: string, today: Date): Period | null {
  const [phrase = '', offsetWord = ''] = CALENDAR_UNIT_PATTERN.exec(text) ?? [];
  const unit = findCalendarUnit(phrase);
  if (!unit) return null;
  const date = add(today, { [`${unit}s`]: OFFSET_BY_WORD[offsetWord.toLowerCase()] });
  return createUnitPeriod(phrase, unit, date);
}

/** Moves a date without a year, or a weekday, to its last occurrence up to `latestDate`. */
function resolvePastDate(components: ParsedComponents, latestDate: Date): Date {
  const date = components.date();
  if (components.isCertain('year') || getCalendarDate(date) <= getCalendarDate(latestDate)) {
    return date;
  }
  return add(date, components.isCertain('month') ? { years: -1 } : { weeks: -1 });
}

/** "April" and "two weeks ago" name a whole calendar unit, and "April 3" names one day. */
function expandDate(text: string, components: ParsedComponents, date: Date): Period {
  const isMonth = components.isCertain('month') && !components.isCertain('day');
  const unit = isMonth ? 'month' : findCalendarUnit(text);
  return unit ? createUnitPeriod(text, unit, date) : createPeriod(text, date, date);
}

function parseNamedDates(text: string, today: Date, direction: TimeDirection): Period | null {
  const isPast = direction === 'past';
  const [result] = casual.parse(text, today, { forwardDate: !isPast });
  if (!result || /^now$/i.test(result.text)) return null;
  const { start } = result;
  const end = result.end ?? start;
  const endDate = isPast ? resolvePastDate(end, today) : end.date();
  const startDate = isPast ? resolvePastDate(start, endDate) : start.date();
  if (isPast && getCalendarDate(startDate) > getCalendarDate(today)) return null;
  const { firstDate } = expandDate(result.text, start, startDate);
  const { lastDate } = expandDate(result.text, end, endDate);
  return firstDate <= lastDate ? { text: result.text, firstDate, lastDate } : null;
}

function parseCurrentDay(text: string, today: Date): Period | null {
  const phrase = /\bmy day\b/i.exec(text)?.[0];
  return phrase === undefined ? null : createPeriod(phrase, today, today);
}

/** Returns the first period that the English `text` names. Weeks start on Monday. */
export function parsePeriod(
  text: string,
  currentDate: CalendarDate,
  direction: TimeDirection,
): Period | null {
  const today = parseISO(`${currentDate}T12:00`);
  const period =
    parseCalendarUnit(text, today) ??
    parseRollingPeriod(text, today) ??
    parseNamedDates(text, today, direction) ??
    parseCurrentDay(text, today);
  if (!period) return null;
  const sinceText = SINCE_PATTERN.exec(text.slice(0, text.indexOf(period.text)))?.[0];
  if (sinceText === undefined || period.firstDate > currentDate) return period;
  return { ...period, text: sinceText + period.text, lastDate: currentDate };
}

export function isInPeriod(date: CalendarDate, { firstDate, lastDate }: Period): boolean {
  return date >= firstDate && date <= lastDate;
}
