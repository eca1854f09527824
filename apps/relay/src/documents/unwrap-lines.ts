/** Captures the letters before and after the break. */
const HYPHENATED_BREAK_PATTERN = /-\n(?<=(\p{L}*\p{Ll})-\n)(?=(\p{Ll}+))/gu;

/** The next line starts in lowercase, and not with a list marker such as "a)". */
const MID_SENTENCE_BREAK_PATTERN = /(?<=\S) ?\n {0,8}(?=\p{Ll}(?![.)] ))/gu;

/** A full line ends in a word or a comma. Headings are shorter, and table rows end in figures. */
const FULL_LINE_BREAK_PATTERN =
  / ?\n(?<=[^\n]{44}[\p{Ll},] ?\n) {0,8}(?!\d+[.)] )(?=[\p{Lu}\p{N}\p{Sc}(])/gu;

/** Keeps the hyphen of a compound, such as "two-year", if `text` also has both parts as words. */
function joinHyphenatedWords(text: string): string {
  if (!text.includes('-\n')) return text;
  const words = new Set(
    text
      .replace(HYPHENATED_BREAK_PATTERN, '')
      .toLowerCase()
      .match(/\p{L}+/gu),
  );
  return text.replace(HYPHENATED_BREAK_PATTERN, (_match, prefix: string, suffix: string) =>
    words.has(prefix.toLowerCase()) && words.has(suffix) ? '-' : '',
  );
}

/** Joins the lines that a page's width broke, and keeps headings, list items and table rows apart. */
export function unwrapLines(text: string): string {
  return joinHyphenatedWords(text)
    .replace(FULL_LINE_BREAK_PATTERN, ' ')
    .replace(MID_SENTENCE_BREAK_PATTERN, ' ');
}
