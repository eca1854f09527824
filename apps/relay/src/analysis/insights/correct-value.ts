import { type ClaimTerms, extractClaimTerms } from './claim-terms';

const TIME_SEPARATOR = ' at ';

function isValueOfSameType(text: string, correction: ClaimTerms): boolean {
  const { subjectTerms, valueTerms, hasDate } = extractClaimTerms(text);
  return subjectTerms.size === 0 && valueTerms.size > 0 && hasDate === correction.hasDate;
}

/**
 * Returns `text` with the date or number that `correction` gives, as in "Make it Thursday". Returns
 * `undefined` if `correction` says more than that, or `text` has no single value of that type.
 */
export function correctValue(text: string, correction: ClaimTerms): string | undefined {
  if (correction.subjectTerms.size > 0 || correction.valueText === '') return undefined;
  const { valueText } = extractClaimTerms(text);
  // Of "Sunday at four", a new day replaces only "Sunday", and a new hour only "four".
  const parts = correction.valueText.includes(TIME_SEPARATOR)
    ? [valueText]
    : valueText.split(TIME_SEPARATOR);
  const [replacedPart, otherPart] = parts.filter((part) => isValueOfSameType(part, correction));
  if (replacedPart === undefined || otherPart !== undefined) return undefined;
  const correctedParts = parts.with(parts.indexOf(replacedPart), correction.valueText);
  return text.replace(valueText, () => correctedParts.join(TIME_SEPARATOR));
}
