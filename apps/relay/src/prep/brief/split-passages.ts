import type { BriefRequest } from '@saidso/contracts/brief';
import { PAGE_TERMINATOR } from '@saidso/contracts/extract';
import { collapseWhitespace } from '@saidso/contracts/plain-text';

import { unwrapLines } from '../../documents/unwrap-lines';
import { splitSentences } from '../../text/split-sentences';
import { countWords } from '../../text/split-words';
import { type Evidence, MAX_EVIDENCE_LENGTH } from './evidence';

const MAX_HEADING_LENGTH = 60;
const MAX_HEADING_WORD_COUNT = 5;
const MIN_SENTENCE_WORD_COUNT = 4;
const MAX_SHORT_DOCUMENT_LENGTH = 3000;

const BULLET_PATTERN = /^[-*•◦▪●–] /;
const NUMBERING_PATTERN = /^(?:#+|\d+(?:\.\d+)*[.)]|\d+(?:\.\d+)+(?= \p{Lu})|\(?[a-z]\)) /u;

/** Such a sentence is unclear without the one before it. */
const ANAPHORA_PATTERN =
  /^(?:It|They|He|She|Otherwise|But|As a result|Since then|We have since|(?:This|That|These|Those) (?:is|was|are|were|would|will|means))\b/;

/** The full stop in the German "bis 31. März" ends no sentence. */
const ORDINAL_ENDING_PATTERN = /\b\p{Ll}+ \d{1,2}\.$/u;

/** Bounds the work between two yields. A block ends at a line break where there is one. */
const BLOCK_PATTERN = /[^]{1,50000}(?:\n\n|$)|[^]{1,50000}[\n.]|[^]{1,50000}/g;
const FRAGMENT_PATTERN = new RegExp(
  `.{1,${MAX_EVIDENCE_LENGTH}}(?: |$)|.{1,${MAX_EVIDENCE_LENGTH}}`,
  'gu',
);

function isHeading(line: string): boolean {
  return (
    line.length <= MAX_HEADING_LENGTH &&
    !/[.!?。]$|: .| \| |[\p{Sc}%]/u.test(line) &&
    countWords(line) <= MAX_HEADING_WORD_COUNT
  );
}

function parseItemNumber(line: string | undefined): number | null {
  const match = line?.match(/^(\d+)[.)] /);
  return match ? Number(match[1]) : null;
}

/** The items of a numbered list are adjacent, whereas numbered headings have text between them. */
function isNumberedListItem(lines: string[], index: number): boolean {
  const itemNumber = parseItemNumber(lines[index]);
  if (itemNumber === null) return false;
  return (
    parseItemNumber(lines[index - 1]) === itemNumber - 1 ||
    parseItemNumber(lines[index + 1]) === itemNumber + 1
  );
}

function splitLine(line: string): string[] {
  const passages: string[] = [];
  for (const sentence of splitSentences(line)) {
    const previous = passages.at(-1);
    const isContinuation =
      previous !== undefined &&
      (ANAPHORA_PATTERN.test(sentence) || ORDINAL_ENDING_PATTERN.test(previous)) &&
      previous.length + sentence.length < MAX_EVIDENCE_LENGTH;
    if (isContinuation) passages.splice(-1, 1, `${previous} ${sentence}`);
    else passages.push(...(sentence.match(FRAGMENT_PATTERN) ?? []).map((text) => text.trim()));
  }
  return passages;
}

function isFragment(passage: string, isListItem: boolean): boolean {
  if (countWords(passage) < MIN_SENTENCE_WORD_COUNT) return true;
  return !isListItem && /^\p{Ll}|[^.!?。”")]$/u.test(passage);
}

/** Yields each sentence, list item and table row, with its page and the heading above it. */
export function* splitPassages(document: BriefRequest['documents'][number]): Generator<Evidence> {
  const pages = document.text.split(PAGE_TERMINATOR);
  const isFromShortDocument = document.text.length <= MAX_SHORT_DOCUMENT_LENGTH;
  let heading: string | undefined;
  for (const [pageIndex, page] of pages.entries()) {
    const pageNumber = pages.length > 1 ? pageIndex + 1 : null;
    const source = { kind: 'document', name: document.name, pageNumber } as const;
    for (const [block] of page.matchAll(BLOCK_PATTERN)) {
      const lines = unwrapLines(block).split('\n').map(collapseWhitespace).filter(Boolean);
      // A block of short lines alone is a list, and has no headings.
      const isList = lines.every(isHeading);
      for (const [lineIndex, line] of lines.entries()) {
        const content = line.replace(BULLET_PATTERN, '').replace(NUMBERING_PATTERN, '');
        const isListItem =
          isList ||
          BULLET_PATTERN.test(line) ||
          line.includes(' | ') ||
          isNumberedListItem(lines, lineIndex);
        if (!isListItem && isHeading(content)) {
          heading = content;
          continue;
        }
        for (const text of splitLine(content)) {
          const traits = { isFragment: isFragment(text, isListItem), isFromShortDocument };
          yield { kind: 'passage', text, heading, source, ...traits };
        }
      }
    }
  }
}
