import { type Block, type ExportDocument, joinSpanTexts } from './document';
import { renderTextList } from './render-text-list';

function renderNestedBlocks(blocks: Block[]): string {
  return blocks.map(renderBlock).join('\n');
}

function renderBlock(block: Block): string {
  switch (block.type) {
    case 'heading':
    case 'paragraph':
      return joinSpanTexts(block.spans);
    case 'quote':
      return renderNestedBlocks(block.blocks);
    case 'list':
      return renderTextList(block, '•', renderNestedBlocks);
  }
}

export function renderPlainTextBlocks(blocks: Block[]): string {
  const texts = blocks.map(
    (block) => renderBlock(block) + (block.type === 'heading' ? '\n' : '\n\n'),
  );
  return texts.join('').trimEnd();
}

/** For team chat. It has no markup, because each chat service reads another dialect. */
export function renderPlainText({ title, subtitle, blocks, isMessage }: ExportDocument): string {
  if (isMessage) return renderPlainTextBlocks(blocks);
  return `${title}\n${subtitle}\n\n${renderPlainTextBlocks(blocks)}`.trimEnd();
}
