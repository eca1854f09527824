const HYPHENATED_BREAK_PATTERN = /(?<=\p{Ll})-\n(?=\p{Ll})/gu;

/** The next line starts in lowercase, and not with a list marker such as "a)". */
const MID_SENTENCE_BREAK_PATTERN = /(?<=\S) ?\n {0,8}(?=\p{Ll}(?![.)] ))/gu;

/** A full line ends in a word or a comma. Headings are shorter, and table rows end in figures. */
const FULL_LINE_BREAK_PATTERN =
  / ?\n(?<=[^\n]{44}[\p{Ll},] ?\n) {0,8}(?!\d+[.)] )(?=[\p{Lu}\p{N}\p{Sc}(])/gu;

/** Joins the lines that a page's width broke, and keeps headings, list items and table rows apart. */
export function unwrapLines(text: string): string {
  return text
    .replace(HYPHENATED_BREAK_PATTERN, '')
    .replace(FULL_LINE_BREAK_PATTERN, ' ')
    .replace(MID_SENTENCE_BREAK_PATTERN, ' ');
}
