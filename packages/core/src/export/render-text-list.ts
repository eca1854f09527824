import type { Block, ListBlock } from './document';

/** Renders a list for a line-based format, with continuation lines indented past the marker. */
export function renderTextList(
  { start, items }: ListBlock,
  bullet: string,
  renderItem: (blocks: Block[]) => string,
): string {
  return items
    .map((item, index) => {
      const marker = start === null ? `${bullet} ` : `${start + index}. `;
      return marker + renderItem(item).replace(/\n(?=.)/g, `\n${' '.repeat(marker.length)}`);
    })
    .join('\n');
}
