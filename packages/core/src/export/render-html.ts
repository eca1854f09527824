import { encode } from 'html-entities';

import { PAGE_MARGIN_POINTS } from '../ports/printer';
import type { Block, ExportDocument, Span } from './document';

/** System fonts only: the platform's fallback covers every script without a download. */
const PRINT_STYLES = `
@page { margin: ${PAGE_MARGIN_POINTS}pt; }
body { margin: 0; color: #1f2937; font: 11pt/1.5 -apple-system, Roboto, 'Noto Sans', sans-serif; overflow-wrap: anywhere; text-wrap: pretty; }
header { margin-bottom: 18pt; padding-bottom: 10pt; border-bottom: 1.5pt solid #2158d6; }
header p { margin: 0; color: #5f6774; font-size: 10pt; }
h1 { margin: 0 0 4pt; color: #111827; font-size: 22pt; line-height: 1.25; }
h2 { margin: 18pt 0 6pt; color: #2158d6; font-size: 13pt; }
h3 { margin: 12pt 0 4pt; font-size: 11pt; }
h2, h3 { line-height: 1.3; break-after: avoid; }
p, ul, ol { margin: 0 0 8pt; }
ul, ol { padding-inline-start: 22pt; }
li { margin-bottom: 4pt; }
li::marker { color: #5f6774; }
li, blockquote { break-inside: avoid; }
blockquote { margin: 0 0 10pt; padding-inline-start: 12pt; border-inline-start: 2pt solid #d1d5db; }
`;

/** Without it, iOS decodes clipboard HTML as Latin-1. */
const CHARSET_ELEMENT = '<meta charset="utf-8">';

function renderSpan({ text, isBold, isItalic }: Span): string {
  let html = encode(text).replace(/\n/g, '<br>');
  if (isItalic) html = `<em>${html}</em>`;
  if (isBold) html = `<strong>${html}</strong>`;
  return html;
}

function renderSpans(spans: Span[]): string {
  return spans.map(renderSpan).join('');
}

/** Leaves the first paragraph unwrapped, so that its text sets the parent's `dir="auto"`. */
function renderNestedBlocks(blocks: Block[]): string {
  return blocks
    .map((block, index) =>
      index === 0 && block.type === 'paragraph' ? renderSpans(block.spans) : renderBlock(block),
    )
    .join('');
}

function renderBlock(block: Block): string {
  switch (block.type) {
    case 'heading':
      return `<h${block.level} dir="auto">${renderSpans(block.spans)}</h${block.level}>`;
    case 'paragraph':
      return `<p dir="auto">${renderSpans(block.spans)}</p>`;
    case 'quote':
      return `<blockquote dir="auto">${renderNestedBlocks(block.blocks)}</blockquote>`;
    case 'list': {
      const items = block.items.map((item) => `<li>${renderNestedBlocks(item)}</li>`).join('');
      return block.start === null
        ? `<ul dir="auto">${items}</ul>`
        : `<ol dir="auto" start="${block.start}">${items}</ol>`;
    }
  }
}

function renderBody({ title, subtitle, blocks }: ExportDocument): string {
  const header = `<header dir="auto"><h1>${encode(title)}</h1><p><bdi>${encode(subtitle)}</bdi></p></header>`;
  return header + blocks.map(renderBlock).join('');
}

/** For the clipboard and email. It has no style sheet, which Android would paste as text. */
export function renderHtmlFragment(document: ExportDocument): string {
  const body = document.isMessage
    ? document.blocks.map(renderBlock).join('')
    : renderBody(document);
  return CHARSET_ELEMENT + body;
}

export function renderPrintHtml(document: ExportDocument): string {
  return `<!DOCTYPE html>
<html lang="${encode(document.language)}">
<head>
${CHARSET_ELEMENT}
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${encode(document.title)}</title>
<style>${PRINT_STYLES}</style>
</head>
<body>${renderBody(document)}</body>
</html>`;
}
