const SENTENCE_END_PATTERN = /[.!?…؟।]["'”’)\]]{0,3}\s+|[。！？][」』”]?|\n/gu;
const ABBREVIATION_PATTERN = /\b(?:mrs?|ms|dr|prof|sra?|st|vs|approx|e\.g|i\.e)\.$/i;
const INITIALISM_PATTERN = /(?:\b\p{L}\.\p{L}|\b(?:etc|inc|ltd)|\.\.)\.$/iu;
const LOOKBEHIND_LENGTH = 8;

function isSentenceEnd(text: string, punctuationIndex: number, nextIndex: number): boolean {
  const ending = text.slice(
    Math.max(0, punctuationIndex - LOOKBEHIND_LENGTH),
    punctuationIndex + 1,
  );
  if (ABBREVIATION_PATTERN.test(ending)) return false;
  // "3 p.m. on Friday" continues, whereas "3 p.m. Then we left" does not.
  return !INITIALISM_PATTERN.test(ending) || /\p{Lu}/u.test(text.charAt(nextIndex));
}

/**
 * Returns the sentences of `text`, each a verbatim substring. `Intl.Segmenter` does not fit
 * transcripts: it splits after "Dr." and never before a lowercase letter.
 */
export function splitSentences(text: string): string[] {
  const sentences: string[] = [];
  let startIndex = 0;
  for (const match of text.matchAll(SENTENCE_END_PATTERN)) {
    const endIndex = match.index + match[0].length;
    if (!isSentenceEnd(text, match.index, endIndex)) continue;
    sentences.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  sentences.push(text.slice(startIndex));
  return sentences.map((sentence) => sentence.trim()).filter((sentence) => sentence !== '');
}
