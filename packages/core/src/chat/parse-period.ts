import { casual } from 'chrono-node';
import { add } from 'date-fns/add';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { type CalendarDate, getCalendarDate } from '../time/calendar-date';

const CALENDAR_UNIT_PATTERN = /\b(this|my|last|next) (week|month|year)\b/i;
const ROLLING_PATTERN = /\bthe (last|past|next) (?:(\w+) )?(day|week|month|year)s?\b/i;

const COUNT_BY_WORD: Record<string, number> = {
  two: 2,
  three: 3,
  few: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  ten: 10,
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
  if (!(count < 1_000)) return null;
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

function parseNamedDate(text: string, today: Date, direction: TimeDirection): Period | null {
  const [result] = casual.parse(text, today, { forwardDate: direction === 'future' });
  if (!result || /^now$/i.test(result.text)) return null;
  const { start } = result;
  let date = start.date();
  if (direction === 'past' && getCalendarDate(date) > getCalendarDate(today)) {
    if (start.isCertain('year')) return null;
    date = add(date, start.isCertain('month') ? { years: -1 } : { weeks: -1 });
  }
  const isMonth = start.isCertain('month') && !start.isCertain('day');
  const unit = isMonth ? 'month' : findCalendarUnit(result.text);
  return unit ? createUnitPeriod(result.text, unit, date) : createPeriod(result.text, date, date);
}

/** Returns the first period that the English `text` names. Weeks start on Monday. */
export function parsePeriod(
  text: string,
  currentDate: CalendarDate,
  direction: TimeDirection,
): Period | null {
  const today = parseISO(`${currentDate}T12:00`);
  return (
    parseRollingPeriod(text, today) ??
    parseCalendarUnit(text, today) ??
    parseNamedDate(text, today, direction)
  );
}

export function isInPeriod(date: CalendarDate, { firstDate, lastDate }: Period): boolean {
  return date >= firstDate && date <= lastDate;
}
