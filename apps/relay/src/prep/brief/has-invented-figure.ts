import { parseNumbers } from '../../text/parse-numbers';

/** A numeral with any language's separators: "1,200.5", "1.200,5" or "1 200,5". */
const NUMERAL_PATTERN = /\d+(?:[.,]\d+|\s\d{3}(?!\d))*/g;

function removeSeparators(numeral: string): string {
  return numeral.replace(/\D/g, '');
}

/** Compares digits as well as values, because a translation changes the separators. */
export function hasInventedFigure(text: string, sourceText: string): boolean {
  const sourceDigits = new Set(sourceText.match(NUMERAL_PATTERN)?.map(removeSeparators));
  const sourceValues = new Set(parseNumbers(sourceText).map(({ value }) => value));
  const unmatchedText = text.replace(NUMERAL_PATTERN, (numeral) =>
    sourceDigits.has(removeSeparators(numeral)) ? '' : numeral,
  );
  return parseNumbers(unmatchedText).some(
    (figure) => /\d/.test(figure.text) && !sourceValues.has(figure.value),
  );
}
