const SMALL_NUMBER_WORDS = `zero one|first two|second three|third four|fourth five|fifth six|sixth
  seven|seventh eight|eighth nine|ninth ten|tenth eleven|eleventh twelve|twelfth thirteen|thirteenth
  fourteen|fourteenth fifteen|fifteenth sixteen|sixteenth seventeen|seventeenth eighteen|eighteenth
  nineteen|nineteenth`.split(/\s+/);
const TENS_WORDS = 'twenty|twentieth thirty|thirtieth forty fifty sixty seventy eighty ninety';

function listEntries(words: string, value: number): [string, number][] {
  return words.split('|').map((word) => [word, value]);
}

const VALUE_BY_WORD = new Map([
  ...SMALL_NUMBER_WORDS.flatMap((words, value) => listEntries(words, value)),
  ...TENS_WORDS.split(' ').flatMap((words, index) => listEntries(words, 20 + index * 10)),
]);

const SCALE_BY_WORD = new Map([
  ...listEntries('hundred', 100),
  ...listEntries('thousand|k|grand', 1e3),
  ...listEntries('million|m', 1e6),
  ...listEntries('billion|bn', 1e9),
]);

/** Alone, these are more often a pronoun or a discourse marker than a figure. */
const AMBIGUOUS_WORDS = new Set(['one', 'first', 'second']);

const NUMERAL = String.raw`\d{1,15}(?:,\d{3}){0,5}(?:\.\d{1,6})?`;
const UNIT = SMALL_NUMBER_WORDS.slice(0, 10).join('|');
const WORD_GROUP = String.raw`(?:(?:${TENS_WORDS.replaceAll(' ', '|')})(?:[ -](?:${UNIT})\b)?|${SMALL_NUMBER_WORDS.join('|')})\b`;
const SCALE = String.raw`(?: ?(?:${[...SCALE_BY_WORD.keys()].join('|')})\b){1,2}`;
/** The article of "a hundred", but not of "half a million" or "a quarter of a million". */
const ARTICLE = String.raw`(?<!(?:half|quarter of|third of) )a(?= (?:hundred|thousand|million|billion)\b)`;
const SPOKEN_INTEGER = String.raw`(?:${WORD_GROUP}|${ARTICLE})(?:${SCALE}(?: and)? ${WORD_GROUP}){0,3}`;
const SPOKEN_FRACTION = String.raw` point(?: (?:${UNIT})\b){1,3}`;
const SUFFIX = String.raw`%| per ?cent\b|(?:st|nd|rd|th)\b`;
const NUMBER_PATTERN = new RegExp(
  String.raw`\p{Sc}?\b(?:${NUMERAL}|${SPOKEN_INTEGER}(?:${SPOKEN_FRACTION})?)(?:${SCALE})?(?:${SUFFIX})?`,
  'giu',
);

interface ParsedNumber {
  /** As written, with its currency or percent sign. */
  text: string;
  value: number;
}

function parseValue(text: string): number {
  let total = 0;
  let group = 0;
  let decimalPlace: number | undefined;
  for (const token of text.toLowerCase().match(/[\d,.]+|[a-z]+/g) ?? []) {
    const scale = SCALE_BY_WORD.get(token);
    const value = VALUE_BY_WORD.get(token) ?? Number(token.replaceAll(',', ''));
    if (token === 'a') {
      group = 1;
    } else if (token === 'point') {
      decimalPlace = 0;
    } else if (scale === 100) {
      group *= scale;
    } else if (scale !== undefined) {
      total += group * scale;
      group = 0;
    } else if (!Number.isNaN(value)) {
      if (decimalPlace !== undefined) decimalPlace += 1;
      group += value / 10 ** (decimalPlace ?? 0);
    }
  }
  return Number((total + group).toPrecision(12));
}

/** Finds numerals and English number words, so that "$48,000" equals "forty-eight thousand". */
export function parseNumbers(text: string): ParsedNumber[] {
  return (text.match(NUMBER_PATTERN) ?? [])
    .filter((match) => !AMBIGUOUS_WORDS.has(match.toLowerCase()))
    .map((match) => ({ text: match, value: parseValue(match) }));
}

export function isFigureWord(word: string): boolean {
  return /^\d/.test(word) || VALUE_BY_WORD.has(word) || SCALE_BY_WORD.has(word);
}
