/** Shorter terms are too often ordinary words in another case, such as "Will" and "IT". */
const MIN_RESPELLED_LENGTH = 6;

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

/** Lowercases `text`, removes diacritics, and replaces each run of separators with one space. */
export function foldSpelling(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replaceAll(/[\u0300-\u036f]/g, '')
    .replaceAll(/[^\p{L}\p{M}\p{N}]+/gu, ' ');
}

function respellTerm(text: string, term: string): string {
  const foldedTerm = foldSpelling(term);
  const wordCount = foldedTerm.split(' ').length;
  const words = [...text.matchAll(WORD_PATTERN)];
  let result = '';
  let copiedLength = 0;
  for (const [index, firstWord] of words.entries()) {
    const lastWord = words[index + wordCount - 1];
    if (lastWord === undefined || firstWord.index < copiedLength) continue;
    const end = lastWord.index + lastWord[0].length;
    const candidate = text.slice(firstWord.index, end);
    if (foldSpelling(candidate) !== foldedTerm || /[.?!] /.test(candidate)) continue;
    result += text.slice(copiedLength, firstWord.index) + term;
    copiedLength = end;
  }
  return result + text.slice(copiedLength);
}

/** Gives each term in `text` the case, diacritics and punctuation that it has in `vocabulary`. */
export function applyVocabularySpelling(text: string, vocabulary: string[]): string {
  return vocabulary
    .filter((term) => term.length >= MIN_RESPELLED_LENGTH || /[^a-z]/i.test(term))
    .reduce(respellTerm, text);
}
