/** `text` is literal: every renderer escapes it for its own format. It may contain line feeds. */
export interface Span {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
}

export interface ListBlock {
  type: 'list';
  /** The number of the first item, or null for a bulleted list. */
  start: number | null;
  items: Block[][];
}

export type Block =
  /** Level 1 is the document's title. */
  | { type: 'heading'; level: 2 | 3; spans: Span[] }
  | { type: 'paragraph'; spans: Span[] }
  | { type: 'quote'; blocks: Block[] }
  | ListBlock;

/** The input of every export format. It cannot express an image, a link or raw HTML. */
export interface ExportDocument {
  title: string;
  subtitle: string;
  /** A BCP 47 tag. It selects the glyph variants of Chinese, Japanese and Korean. */
  language: string | null;
  blocks: Block[];
  /** As text or an HTML fragment, a message starts with its greeting instead of its title. */
  isMessage?: boolean;
}

export interface DocxEncoder {
  encodeDocument(document: ExportDocument): Promise<Uint8Array>;
}

export function joinSpanTexts(spans: Span[]): string {
  return spans.map(({ text }) => text).join('');
}
