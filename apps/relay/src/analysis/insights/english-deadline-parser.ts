import { type Chrono, en, type Parser } from 'chrono-node';
import {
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
  setDay,
} from 'date-fns';

const FRIDAY = 5;
const MAX_DAYS_BETWEEN_SAME_DAY_OF_MONTH = 62;

const ORDINAL = String.raw`\d{1,2}(?:st|nd|rd|th)|(?:(?:twenty|thirty)[- ])?(?:first|second|third|[a-z]+th)`;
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
    case 'day':
      return today;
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
    createParser(String.raw`\bthis (?:morning|afternoon|evening)\b`, (_match, today) => today),
    createParser(
      String.raw`\b(?:(?<!^at the )end of (?:the |this )?|this (?=week|month|quarter))(next )?(day(?! (?:on )?(?:tomorrow|\w+day))|week|month|quarter|year|${MONTH})\b`,
      resolvePeriodEnd,
    ),
    createParser(String.raw`\b(${MONTH}) the (${ORDINAL})\b`, ([, month, ordinal], today) =>
      parseForward(`${month} ${ordinal}`, today),
    ),
    createParser(
      String.raw`(?:\b[a-z]+day,? |(?<=^|\b(?:by|on|before|until|for|due) ))the (${ORDINAL})(?=$|[,.?!]| (?:at|so|and|or|if|then|please|to|for|with|because|of this month)\b)`,
      resolveDayOfMonth,
    ),
  );
  return parser;
}
