import { splitSentences } from '../../text/split-sentences';
import { parseNumbers } from '../../text/parse-numbers';

const DATE_PATTERN =
  /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|january|february|march|april|june|july|august|september|october|november|december|tomorrow|tonight|this afternoon)\b/gi;

/** A capitalised word inside a sentence, or the "Helen" of "Helen will…". */
const NAME_PATTERN =
  /(?<=[\p{L},] )\p{Lu}\p{L}+|^(?!(?:We|It|He|She|You|They|That|This|There|Who|Someone|Things) )\p{Lu}\p{L}+(?= will )/gu;

export interface Specific {
  kind: 'percentage' | 'number' | 'date' | 'name';
  text: string;
  /** Equal for two spellings of the same figure, date or name. */
  key: string;
}

/** Returns the distinct figures, dates and names in `text`, in that order. */
export function findSpecifics(text: string, language: string): Specific[] {
  const figures = parseNumbers(text).map((figure): Specific => ({
    kind: /%|per ?cent/i.test(figure.text) ? 'percentage' : 'number',
    text: figure.text,
    key: String(figure.value),
  }));
  const dates = text.match(DATE_PATTERN) ?? [];
  // German capitalises every noun.
  const sentences = language === 'de' ? [] : splitSentences(text);
  const names = sentences.flatMap((sentence) => sentence.match(NAME_PATTERN) ?? []);

  const specificByKey = new Map(figures.map((figure) => [figure.key, figure]));
  for (const [kind, words] of [
    ['date', dates],
    ['name', names],
  ] as const) {
    for (const word of words) {
      const key = word.toLowerCase();
      if (!specificByKey.has(key)) specificByKey.set(key, { kind, text: word, key });
    }
  }
  return [...specificByKey.values()];
}

export function excludeSpecifics(specifics: Specific[], excluded: Specific[]): Specific[] {
  return specifics.filter(({ key }) => !excluded.some((other) => other.key === key));
}
