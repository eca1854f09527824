import { NUMBER_WORD } from './number-words';
import { parseNumbers } from './parse-numbers';

/** Smaller integers are written as words, unless they have a unit. */
const MIN_NUMERAL_VALUE = 10;

const UNIT = 'one|two|three|four|five|six|seven|eight|nine';
const TEENS = String.raw`ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen`;
const TWO_DIGITS = String.raw`oh (?:${UNIT})|${TEENS}|(?:twen|thir|for|fif|six|seven|eigh|nine)ty(?:[ -](?:${UNIT}))?`;
const FIGURE = String.raw`(?:${NUMBER_WORD}|zero|one|billion|\d+)\b`;

const CLOCK_TIME_PATTERN = new RegExp(
  String.raw`\b(?<!ty[ -])(${UNIT}|ten|eleven|twelve)(?:[ -](${TWO_DIGITS}))? ([ap])(?:\. ?m(?:\.(?!$))?| ?m)(?!\p{L})`,
  'giu',
);
const YEAR_PATTERN = new RegExp(
  String.raw`(?<=\b(?:in|since|until) )(nineteen|twenty)[ -](${TWO_DIGITS})\b(?![ -]${FIGURE}|-)`,
  'gi',
);
/** Every word that may belong to one figure, so that no figure is converted in part. */
const FIGURE_RUN_PATTERN = new RegExp(
  String.raw`\b((?:(?:half )?a (?=hundred|thousand)|point )?${FIGURE}(?:(?:[ -]| (?:and|or|to|point|oh) (?:a )?)(?:${FIGURE}|half\b))*)(?: (percent|dollars|euros)\b)?`,
  'gi',
);
const SCALE_PATTERN = /hundred|thousand|illion/i;
const RANGE_PATTERN = /^(.+)( (?:to|or|and) )(.+)$/;

/** Speech recognition divides these words: "to-morrow", "per cent". */
const DIVIDED_WORD_PATTERN = /\b(?:to-(?:day|night|morrow)|per cent)\b/gi;

/** `parseNumbers` skips a lone "one", which is never a pronoun in a time, a year or a range. */
function parseInteger(words: string): number {
  return parseNumbers(words)[0]?.value ?? 1;
}

function formatTwoDigits(words: string): string {
  return String(parseInteger(words)).padStart(2, '0');
}

/** Returns `undefined` unless `words` are exactly one number: "two seventeen" is two. */
function formatNumeral(words: string, minValue: number): string | undefined {
  const [number] = parseNumbers(words);
  // "A thirty second video" is no ordinal, and a figure that has digits needs no conversion.
  if (number?.text !== words || /second$|\d/i.test(words)) return undefined;
  if (Number.isInteger(number.value) && number.value < minValue) return undefined;
  const numeral = number.value.toLocaleString('en', {
    notation: words.endsWith('illion') ? 'compact' : 'standard',
    compactDisplay: 'long',
    maximumSignificantDigits: 15,
    // Four digits may be a year.
    useGrouping: 'min2',
  });
  return numeral + (/(?:st|rd|th)$/.exec(words)?.[0] ?? '');
}

function formatFigure(words: string, minValue: number): string | undefined {
  const [, start, separator, end] = RANGE_PATTERN.exec(words) ?? [];
  // In "twenty to thirty thousand", the scale may or may not apply to both numbers.
  if (!start || !end || SCALE_PATTERN.test(words)) return formatNumeral(words, minValue);
  const numerals = [formatNumeral(start, minValue), formatNumeral(end, minValue)];
  return numerals.includes(undefined) ? undefined : numerals.join(separator);
}

function formatQuantity(spokenText: string, words: string, unit: string | undefined): string {
  const figure = formatFigure(words, unit ? 0 : MIN_NUMERAL_VALUE);
  if (figure === undefined) return spokenText;
  switch (unit?.toLowerCase()) {
    case 'percent':
      return `${figure}%`;
    case 'dollars':
      return `$${figure}`;
    case 'euros':
      return `€${figure}`;
    default:
      return figure;
  }
}

function formatClockTime(hour: string, minutes: string | undefined, meridiem: string): string {
  const time = minutes ? `${parseInteger(hour)}:${formatTwoDigits(minutes)}` : parseInteger(hour);
  return `${time} ${meridiem.toLowerCase()}m`;
}

/** Inverse text normalization: "nine thirty a m" becomes "9:30 am". Ambiguous figures stay as spoken. */
export function convertToWrittenForm(text: string): string {
  return text
    .replace(DIVIDED_WORD_PATTERN, (word) => word.replace(/[ -]/, ''))
    .replace(CLOCK_TIME_PATTERN, (_match, hour, minutes, meridiem) =>
      formatClockTime(hour, minutes, meridiem),
    )
    .replace(YEAR_PATTERN, (_match, century, year) => [century, year].map(formatTwoDigits).join(''))
    .replace(FIGURE_RUN_PATTERN, formatQuantity);
}
