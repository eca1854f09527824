import { PAGE_TERMINATOR } from '@saidso/contracts/extract';
import { extractTextItems, type StructuredTextItem } from 'unpdf';

import { RelayError } from '../relay-error';
import { unwrapLines } from './unwrap-lines';

/** As multiples of the font size. */
const MIN_LINE_SPACING = 0.8;
const MAX_LINE_SPACING = 2.4;

function getSeparator(previous: StructuredTextItem, next: StructuredTextItem): string {
  const spacing = Math.abs(previous.y - next.y) / Math.max(previous.fontSize, next.fontSize);
  if (spacing < MIN_LINE_SPACING) return previous.hasEOL ? ' ' : '';
  const isSameSize = Math.round(previous.fontSize) === Math.round(next.fontSize);
  const isNextColumn = next.y > previous.y;
  return isSameSize && (spacing <= MAX_LINE_SPACING || isNextColumn) ? '\n' : '\n\n';
}

function formatPage(items: StructuredTextItem[]): string {
  let text = '';
  let previous: StructuredTextItem | undefined;
  for (const item of items.filter(({ str }) => str !== '')) {
    text += (previous ? getSeparator(previous, item) : '') + item.str;
    previous = item;
  }
  return unwrapLines(text) + PAGE_TERMINATOR;
}

export async function parsePdf(file: Uint8Array): Promise<string> {
  // PDF.js rejects a `Buffer`.
  const { items: pages } = await extractTextItems(new Uint8Array(file)).catch((error: unknown) => {
    if (!(error instanceof Error) || error.name !== 'PasswordException') throw error;
    throw new RelayError('encrypted_document', 'The PDF requires a password');
  });
  const text = pages.map(formatPage).join('');
  if (!/\S/.test(text)) {
    throw new RelayError('scanned_document', `None of the ${pages.length} pages has a text layer`);
  }
  return text;
}
