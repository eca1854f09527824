import { escapeMarkdownSyntax } from '@saidso/contracts/markdown';
import { collapseWhitespace } from '@saidso/contracts/plain-text';

/** Returns Markdown that displays `text` literally, on one line. */
export function escapeMarkdown(text: string): string {
  return escapeMarkdownSyntax(collapseWhitespace(text));
}

export function joinBlocks(blocks: readonly string[]): string {
  return blocks.filter((block) => block !== '').join('\n\n');
}

/** Returns nothing for an empty `body`, which must already be Markdown. */
export function formatSection(heading: string, body: string): string {
  return body === '' ? '' : `## ${escapeMarkdown(heading)}\n\n${body}`;
}

export function formatBulletList(items: readonly string[]): string {
  return items.map((item) => `- ${item}`).join('\n');
}

export function formatNumberedList(items: readonly string[]): string {
  return items.map((item, index) => `${index + 1}. ${item}`).join('\n');
}
