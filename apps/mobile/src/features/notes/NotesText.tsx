import { parseMarkdown } from '@saidso/core/export/create-document';
import { renderMarkdownBlocks } from '@saidso/core/export/render-markdown';
import type { ReactNode } from 'react';

import { MarkdownText } from '../../components/MarkdownText';

/** Passes `markdown` through the exports' document model, so that it shows what would be sent. */
export function NotesText({ markdown }: { markdown: string }): ReactNode {
  return <MarkdownText markdown={renderMarkdownBlocks(parseMarkdown(markdown))} />;
}
