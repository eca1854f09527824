import { truncateText } from '@saidso/contracts/plain-text';

const MAX_QUOTE_LENGTH = 220;

/** Returns `text` as a quotation that ends a sentence. */
export function quoteSentence(text: string): string {
  return `“${truncateText(text, MAX_QUOTE_LENGTH).replace(/(?<![.!?…。？！])$/, '.')}”`;
}

const LIST_FORMAT = new Intl.ListFormat('en-GB');

export function quoteList(texts: string[]): string {
  return LIST_FORMAT.format(texts.map((text) => `“${text}”`));
}
