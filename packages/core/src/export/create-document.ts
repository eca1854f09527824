import { collapseWhitespace } from '@saidso/contracts/plain-text';
import { Lexer, type MarkedToken, type Token } from 'marked';

import type { Block, ExportDocument, Span } from './document';

export interface DocumentSource {
  /** Plain text, like `subtitle`. */
  title: string;
  subtitle: string;
  language?: string | null;
  markdown: string;
}

/** Removes the characters that XML forbids, which would make a DOCX file unreadable. */
function removeControlCharacters(text: string): string {
  return text.replace(/(?![\t\n])[\p{Cc}\uFFFE\uFFFF]/gu, '');
}

function normalizeLine(text: string): string {
  return collapseWhitespace(removeControlCharacters(text));
}

function narrowTokens(tokens: Token[]): MarkedToken[] {
  // oxlint-disable-next-line typescript/no-unsafe-type-assertion -- only extensions add other tokens, and the lexer has none.
  return tokens as MarkedToken[];
}

function convertInlineTokens(tokens: Token[], style: Omit<Span, 'text'> = {}): Span[] {
  return narrowTokens(tokens).flatMap((token): Span[] => {
    switch (token.type) {
      case 'strong':
        return convertInlineTokens(token.tokens, { ...style, isBold: true });
      case 'em':
        return convertInlineTokens(token.tokens, { ...style, isItalic: true });
      case 'link':
        return token.href.endsWith(token.text)
          ? [{ ...style, text: token.href }]
          : [...convertInlineTokens(token.tokens, style), { ...style, text: ` (${token.href})` }];
      case 'br':
        return [{ ...style, text: '\n' }];
      case 'escape':
      case 'codespan':
        return [{ ...style, text: token.text }];
      default:
        return [{ ...style, text: token.raw }];
    }
  });
}

/** The lexer splits text at every escape; renderers need one span for each run of a style. */
function createSpans(tokens: Token[]): Span[] {
  const spans: Span[] = [];
  for (const span of convertInlineTokens(tokens)) {
    const previous = spans.at(-1);
    if (previous && previous.isBold === span.isBold && previous.isItalic === span.isItalic) {
      previous.text += span.text;
    } else {
      spans.push(span);
    }
  }
  return spans;
}

function createBlocks(tokens: Token[]): Block[] {
  return narrowTokens(tokens).flatMap((token): Block[] => {
    switch (token.type) {
      case 'space':
      case 'hr':
        return [];
      case 'heading':
        return [
          { type: 'heading', level: token.depth <= 2 ? 2 : 3, spans: createSpans(token.tokens) },
        ];
      case 'paragraph':
      case 'text':
        return [{ type: 'paragraph', spans: createSpans(token.tokens ?? [token]) }];
      case 'blockquote':
        return [{ type: 'quote', blocks: createBlocks(token.tokens) }];
      case 'list': {
        const items = token.items.map((item) => createBlocks(item.tokens));
        return [{ type: 'list', start: token.start === '' ? null : token.start, items }];
      }
      default:
        return [{ type: 'paragraph', spans: [{ text: token.raw.trim() }] }];
    }
  });
}

/** Syntax that a `Block` cannot express, such as HTML or an image, becomes literal text. */
export function parseMarkdown(markdown: string): Block[] {
  // GFM's automatic links would keep the backslashes of an escaped URL.
  return createBlocks(Lexer.lex(removeControlCharacters(markdown), { gfm: false }));
}

export function parseInlineMarkdown(markdown: string): Span[] {
  return createSpans(Lexer.lexInline(markdown, { gfm: false }));
}

export function createDocument({
  title,
  subtitle,
  language = null,
  markdown,
}: DocumentSource): ExportDocument {
  return {
    title: normalizeLine(title),
    subtitle: normalizeLine(subtitle),
    language,
    blocks: parseMarkdown(markdown),
  };
}
