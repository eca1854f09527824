export interface Word {
  /** Lowercase, without diacritics or apostrophes. */
  normal: string;
  startIndex: number;
  endIndex: number;
}

/** Scripts that are written without spaces give one word per character. */
const WORD_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}]|(?:(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}])[\p{L}\p{M}\p{N}]|(?<=\p{L})['’](?=\p{L}))+/gu;

/** Splits text in any language into words that compare equal across case and punctuation. */
export function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    normal: match[0]
      .toLowerCase()
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]|['’]/g, ''),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}

export function countWords(text: string): number {
  return text.match(WORD_PATTERN)?.length ?? 0;
}
