import { type Chrono, en, type Parser } from 'chrono-node';
import {
  addBusinessDays,
  addDays,
  addMonths,
  addQuarters,
  addWeeks,
  addYears,
  endOfMonth,
  endOfQuarter,
  endOfYear,
  isFriday,
  nextFriday,
  nextMonday,
  setDay,
} from 'date-fns';

import { parseNumbers } from '../../text/parse-numbers';

const TUESDAY = 2;
const WEDNESDAY = 3;
const FRIDAY = 5;
const MAX_DAYS_BETWEEN_SAME_DAY_OF_MONTH = 62;

const ORDINAL = String.raw`\d{1,2}(?:st|nd|rd|th)|(?:(?:twenty|thirty)[- ])?(?:first|second|third|[a-z]+th)`;
const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';
const MONTH = `january|february|march|april|may|june|july|august|september|october|november|december`;

type DateResolver = (match: RegExpMatchArray, referenceDate: Date) => Date | null;

function createParser(pattern: string, resolveDate: DateResolver): Parser {
  const regularExpression = new RegExp(pattern, 'i');
  return {
    pattern: () => regularExpression,
    extract(context, match) {
      const date = resolveDate(match, context.refDate);
      return date && { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
    },
  };
}

function parseForward(text: string, referenceDate: Date): Date | null {
  return en.casual.parseDate(text, referenceDate, { forwardDate: true });
}

function resolvePeriodEnd([, next, period = '']: RegExpMatchArray, today: Date): Date | null {
  const offset = next ? 1 : 0;
  switch (period.toLowerCase()) {
    case 'week':
      if (next) return setDay(addWeeks(today, 1), FRIDAY, { weekStartsOn: 1 });
      return isFriday(today) ? today : nextFriday(today);
    case 'month':
      return endOfMonth(addMonths(today, offset));
    case 'quarter':
      return endOfQuarter(addQuarters(today, offset));
    case 'year':
      return endOfYear(addYears(today, offset));
    default: {
      // Day 28 exists in every month, and from the 1st it keeps "end of January" in this January.
      const dateInMonth = parseForward(`${period} 28`, addDays(today, 1 - today.getDate()));
      return dateInMonth && endOfMonth(dateInMonth);
    }
  }
}

/** "Friday week" and "a week on Friday" are seven days after that Friday. */
function resolveWeekAfter([, firstDay, secondDay]: RegExpMatchArray, today: Date): Date | null {
  const date = parseForward(firstDay ?? secondDay ?? '', today);
  return date && addWeeks(date, 1);
}

function resolveBusinessDays([, count = '']: RegExpMatchArray, today: Date): Date | null {
  const [dayCount] = parseNumbers(count);
  return dayCount ? addBusinessDays(today, dayCount.value) : null;
}

function resolveDayOfNextWeek([, firstDay, secondDay]: RegExpMatchArray, today: Date): Date | null {
  return parseForward(firstDay ?? secondDay ?? '', nextMonday(today));
}

function resolvePartOfNextWeek([, start, early, middle]: RegExpMatchArray, today: Date): Date {
  if (start) return nextMonday(today);
  if (early) return setDay(nextMonday(today), TUESDAY);
  return setDay(nextMonday(today), middle ? WEDNESDAY : FRIDAY);
}

function resolveDayOfMonth([, ordinal]: RegExpMatchArray, today: Date): Date | null {
  const [result] = en.casual.parse(`January ${ordinal}`, today);
  if (!result?.start.isCertain('day')) return null;
  const dates = Array.from({ length: MAX_DAYS_BETWEEN_SAME_DAY_OF_MONTH }, (_, dayCount) =>
    addDays(today, dayCount),
  );
  return dates.find((date) => date.getDate() === result.start.get('day')) ?? null;
}

/** Adds the spoken forms that chrono lacks: "by the 15th", "May the third", "end of the month". */
export function createEnglishDeadlineParser(): Chrono {
  const parser = en.casual.clone();
  parser.parsers.unshift(
    createParser(
      String.raw`\b(?:this (?:morning|afternoon|evening)|(?<!(?:day|tomorrow),? (?:by |at )?)(?:(?<!\bat the )end of (?:the )?day|(?:end|close) of (?:play|business)|midnight)(?!,? (?:on )?(?:tomorrow|next|\w+day)))\b`,
      (_match, today) => today,
    ),
    createParser(
      String.raw`\b(?:end of (?:the |this )?|this (?=week|month|quarter)|(?=(?:month|quarter|year)[- ]end\b)(?<=(?:by|before) ))(next )?(week(?! (?:\d|one|two|three|four|five|six|seven|eight|nine))|month|quarter|year|${MONTH})(?:[- ]end)?\b`,
      resolvePeriodEnd,
    ),
    createParser(
      String.raw`\bin the morning(?<=\bI(?:'ll| will|'m going to|'d better) .*)(?<!day.*)(?!.*day)`,
      (_match, today) => addDays(today, 1),
    ),
    createParser(
      String.raw`\b(?:in|within) ([a-z]+|\d\d?) (?:business|working) days\b(?! of)`,
      resolveBusinessDays,
    ),
    createParser(
      String.raw`\b(?:a week (?:on |from )?(${WEEKDAY}|tomorrow)|(${WEEKDAY}|tomorrow) week)\b`,
      resolveWeekAfter,
    ),
    createParser(
      String.raw`\b(?:(?:on )?(${WEEKDAY}),? (?:of )?next week|next week,? (?:on |by )?(${WEEKDAY}))\b`,
      resolveDayOfNextWeek,
    ),
    createParser(
      String.raw`\b(?:((?:start|beginning) of) |(early) |(mid|middle of) |(?<!(?:by|before|for|until|till) ))next week\b`,
      resolvePartOfNextWeek,
    ),
    createParser(
      String.raw`\b(?:${WEEKDAY},? )?(${MONTH}) the (${ORDINAL})\b`,
      ([, month, ordinal], today) => parseForward(`${month} ${ordinal}`, today),
    ),
    createParser(
      String.raw`\b(?:on )?(?:${WEEKDAY},? )?the (${ORDINAL}) of (${MONTH})\b(?!,? \d{4})`,
      ([, ordinal, month], today) => parseForward(`${month} ${ordinal}`, today),
    ),
    createParser(
      String.raw`(?:\b(?:on )?${WEEKDAY}(?:,? the|(?= \d))|(?<=^|\b(?:by|on|before|until|till|for|due|say|probably) )the) (${ORDINAL})(?=$|[,.?!]| (?:I|we|you|can|could|at|so|and|or|if|then|please|to|for|with|because|of this month)\b)`,
      resolveDayOfMonth,
    ),
  );
  return parser;
}
