import { languageCodeSchema } from '@saidso/contracts/transcribe';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz'.split('');
const TWO_LETTER_CODES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));
const LANGUAGE_NAMES = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });

/** Servers report a language as an ISO 639 code (`de`) or, as OpenAI does, by name (`german`). */
export function parseLanguageCode(language: string): string | undefined {
  const lowercaseLanguage = language.toLowerCase();
  const code = TWO_LETTER_CODES.find(
    (candidate) => LANGUAGE_NAMES.of(candidate)?.toLowerCase() === lowercaseLanguage,
  );
  // The locale replaces a withdrawn code, such as `in` for Indonesian.
  if (code !== undefined) return new Intl.Locale(code).language;
  return languageCodeSchema.safeParse(lowercaseLanguage).data;
}
