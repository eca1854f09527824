import { foldText } from '@saidso/contracts/question-terms';

const MAX_TERM_COUNT = 12;

/** Symbols, emoji and scripts without spaces, which the full-text index cannot find. */
const LITERAL_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{S}ー%*#&@_\\]+/gu;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** A shorter term is the prefix of too many words, so it must match a whole word. */
export const MIN_PREFIX_LENGTH = 3;

/** A text matches if it has a word that starts with each of `words`, and contains each literal. */
export interface SearchTerms {
  words: string[];
  literals: string[];
}

interface TextRange {
  start: number;
  end: number;
}

export function parseSearchTerms(query: string): SearchTerms {
  const words = query.normalize('NFC').replace(LITERAL_PATTERN, ' ').match(WORD_PATTERN) ?? [];
  const literals = query.match(LITERAL_PATTERN) ?? [];
  return { words: words.slice(0, MAX_TERM_COUNT), literals: literals.slice(0, MAX_TERM_COUNT) };
}

/** Returns the ranges of `text` that `terms` match, by start. Ranges of literals can overlap. */
export function findTermRanges(text: string, terms: SearchTerms): TextRange[] {
  const foldedWords = terms.words.map(foldText);
  const ranges: TextRange[] = [];
  for (const match of text.matchAll(WORD_PATTERN)) {
    const word = foldText(match[0]);
    const isMatch = foldedWords.some((term) =>
      term.length < MIN_PREFIX_LENGTH ? word === term : word.startsWith(term),
    );
    if (isMatch) ranges.push({ start: match.index, end: match.index + match[0].length });
  }
  for (const literal of terms.literals) {
    let start = text.indexOf(literal);
    while (start !== -1) {
      ranges.push({ start, end: start + literal.length });
      start = text.indexOf(literal, start + literal.length);
    }
  }
  return ranges.sort((first, second) => first.start - second.start);
}
