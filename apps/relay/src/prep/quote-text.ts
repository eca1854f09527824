const MAX_QUOTE_LENGTH = 220;

/** Cuts `text` at a word boundary, and marks the omission. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const spaceIndex = text.lastIndexOf(' ', maxLength - 1);
  return `${text.slice(0, spaceIndex > 0 ? spaceIndex : maxLength - 1)}…`;
}

/** Returns `text` as a quotation that ends a sentence. */
export function quoteSentence(text: string): string {
  return `“${truncateText(text, MAX_QUOTE_LENGTH).replace(/(?<![.!?…。？！])$/, '.')}”`;
}

const LIST_FORMAT = new Intl.ListFormat('en-GB');

export function quoteList(texts: string[]): string {
  return LIST_FORMAT.format(texts.map((text) => `“${text}”`));
}
