import { findTermRanges, parseSearchTerms } from '@saidso/core/search/search-terms';
import type { TextPart } from '@saidso/core/transcripts/find-in-transcript';

const LEADING_LENGTH = 36;

/** More than a row displays. */
const HIGHLIGHTED_LENGTH = 400;

/** Returns the start of a word shortly before `matchStart`, or that index if there is none. */
function findSnippetStart(text: string, matchStart: number): number {
  if (matchStart <= LEADING_LENGTH) return 0;
  const spaceIndex = text.indexOf(' ', matchStart - LEADING_LENGTH);
  return spaceIndex === -1 ? matchStart : Math.min(spaceIndex + 1, matchStart);
}

/** Splits the part of `text` around the first match of `query` into matched and plain parts. */
export function createSearchSnippet(text: string, query: string): TextPart[] {
  const ranges = findTermRanges(text, parseSearchTerms(query));
  let offset = findSnippetStart(text, ranges[0]?.start ?? 0);
  const highlightEnd = offset + HIGHLIGHTED_LENGTH;
  const parts: TextPart[] = offset > 0 ? [{ start: 0, text: '…', isMatch: false }] : [];

  function appendPart(end: number, isMatch: boolean): void {
    if (end <= offset) return;
    parts.push({ start: offset, text: text.slice(offset, end), isMatch });
    offset = end;
  }

  for (const { start, end } of ranges.filter((range) => range.start < highlightEnd)) {
    appendPart(start, false);
    appendPart(end, true);
  }
  appendPart(text.length, false);
  return parts;
}
