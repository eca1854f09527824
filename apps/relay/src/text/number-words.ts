const NUMBER_PATTERN =
  /^(?:\d.*|first|second|third|fifth|eighth|ninth|twelfth|twentieth|thirtieth|(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundred|thousand|million)(?:th)?)$/;

/** Whether a lowercase word is a cardinal or ordinal number, in digits or in English. */
export function isNumberWord(word: string): boolean {
  return NUMBER_PATTERN.test(word);
}
