export interface TextPart {
  /** The offset in the source text. */
  start: number;
  text: string;
  isMatch: boolean;
}

/** Ignores case, Latin accents and the kind of apostrophe. Every character keeps its index. */
export function foldCharacters(text: string): string {
  return text
    .replace(/[\u00c0-\u024f]/g, (letter) => letter.normalize('NFD').charAt(0))
    .replaceAll('’', "'")
    .toLowerCase();
}

export function containsText(text: string, query: string): boolean {
  return foldCharacters(text).includes(foldCharacters(query.trim()));
}

/** Returns the indexes of the texts that contain `query`. Apply `foldCharacters` to the texts first. */
export function findMatchingIndexes(foldedTexts: string[], query: string): number[] {
  const term = foldCharacters(query.trim());
  if (term === '') return [];
  return foldedTexts.flatMap((text, index) => (text.includes(term) ? [index] : []));
}

export function splitTextByMatches(text: string, query: string): TextPart[] {
  const term = foldCharacters(query.trim());
  const gaps = term === '' ? [text] : foldCharacters(text).split(term);
  const lengths = gaps.flatMap((gap) => [gap.length, term.length]).slice(0, -1);
  const parts: TextPart[] = [];
  let start = 0;
  for (const [index, length] of lengths.entries()) {
    const isMatch = index % 2 === 1;
    if (length > 0) parts.push({ start, text: text.slice(start, start + length), isMatch });
    start += length;
  }
  return parts;
}
