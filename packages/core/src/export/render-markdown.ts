import { escapeMarkdownSyntax } from '@saidso/contracts/markdown';

import type { Block, ExportDocument, Span } from './document';
import { renderTextList } from './render-text-list';

function renderSpan({ text, isBold, isItalic }: Span): string {
  const delimiter = (isBold ? '**' : '') + (isItalic ? '*' : '');
  // A delimiter that touches whitespace on its inner side is not emphasis.
  return escapeMarkdownSyntax(text).replace(/\S(?:[^]*\S)?/, `${delimiter}$&${delimiter}`);
}

/** An empty line before nested bullets would widen the spacing of the whole outer list. */
function renderListItem(blocks: Block[]): string {
  return renderMarkdownBlocks(blocks).replace(/\n\n(?=- )/g, '\n');
}

function renderBlock(block: Block): string {
  switch (block.type) {
    case 'heading':
      return `${'#'.repeat(block.level)} ${block.spans.map(renderSpan).join('')}`;
    case 'paragraph':
      // Without two trailing spaces, a Markdown viewer joins the lines.
      return block.spans.map(renderSpan).join('').replace(/\n/g, '  \n');
    case 'quote':
      return renderMarkdownBlocks(block.blocks).replace(/^/gm, '> ');
    case 'list':
      return renderTextList(block, '-', renderListItem);
  }
}

export function renderMarkdownBlocks(blocks: Block[]): string {
  return blocks.map(renderBlock).join('\n\n');
}

export function renderMarkdown({ title, subtitle, blocks }: ExportDocument): string {
  return `# ${escapeMarkdownSyntax(title)}\n\n${escapeMarkdownSyntax(subtitle)}\n\n${renderMarkdownBlocks(blocks)}\n`;
}
