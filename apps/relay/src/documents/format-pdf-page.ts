import type { StructuredTextItem } from 'unpdf';

import { unwrapLines } from './unwrap-lines';

/** As multiples of the font size. */
const MAX_LINE_SPACING = 2.4;
const MIN_COLUMN_GAP = 1.1;

/** A line with a single wide gap is more often a list item than a table row. */
const MIN_ROW_GAP_COUNT = 2;

interface Line extends Pick<StructuredTextItem, 'y' | 'fontSize'> {
  items: StructuredTextItem[];
}

function groupLines(items: StructuredTextItem[]): Line[] {
  const lines: Line[] = [];
  let isLineOpen = false;
  for (const item of items) {
    if (isLineOpen) lines.at(-1)?.items.push(item);
    else if (item.str !== '') lines.push({ y: item.y, fontSize: item.fontSize, items: [item] });
    else continue;
    isLineOpen = !item.hasEOL;
  }
  return lines;
}

function isColumnGap({ str, width }: StructuredTextItem, line: Line): boolean {
  return str === ' ' && width >= line.fontSize * MIN_COLUMN_GAP;
}

function formatLine(line: Line): string {
  const gapCount = line.items.filter((item) => isColumnGap(item, line)).length;
  if (gapCount < MIN_ROW_GAP_COUNT) return line.items.map(({ str }) => str).join('');
  // The blank lines keep `unwrapLines` from joining the row to its neighbours.
  return `\n${line.items.map((item) => (isColumnGap(item, line) ? ' | ' : item.str)).join('')}\n`;
}

function isSameParagraph(previous: Line, line: Line): boolean {
  const isSameSize = Math.round(previous.fontSize) === Math.round(line.fontSize);
  // The distance is negative at the top of the next column, where a sentence can continue.
  return isSameSize && previous.y - line.y <= line.fontSize * MAX_LINE_SPACING;
}

/** Rebuilds a page's paragraphs and table rows from its positioned text. */
export function formatPdfPage(items: StructuredTextItem[]): string {
  const texts = groupLines(items).map((line, index, lines) => {
    const previous = lines[index - 1];
    return previous && !isSameParagraph(previous, line)
      ? `\n${formatLine(line)}`
      : formatLine(line);
  });
  return unwrapLines(texts.join('\n').replace(/\n{3,}/g, '\n\n'));
}
