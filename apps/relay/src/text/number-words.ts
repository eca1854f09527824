/** A pattern for one English number word. "One" is too often a pronoun to be included. */
export const NUMBER_WORD =
  'first|second|third|fifth|eighth|ninth|twelfth|twentieth|thirtieth|(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million)(?:th)?';

const NUMBER_PATTERN = new RegExp(String.raw`^(?:\d.*|${NUMBER_WORD})$`);

/** Whether a lowercase word is a cardinal or ordinal number, in digits or in English. */
export function isNumberWord(word: string): boolean {
  return NUMBER_PATTERN.test(word);
}
