import type { Conversation } from '@saidso/core/conversations/conversation';
import { createDocument } from '@saidso/core/export/create-document';
import type { ExportDocument } from '@saidso/core/export/document';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

/** "Draft message", in any language, is not for the recipient. A heading that the user wrote is. */
function removeDraftHeading(markdown: string, generatedMarkdown: string): string {
  const [heading = ''] = /^## .*\n/.exec(generatedMarkdown) ?? [];
  return markdown.startsWith(heading) ? markdown.slice(heading.length) : markdown;
}

export function createNotesDocument(
  { title, createdAt, durationSec, language, noteStyle, styledNotes }: Conversation,
  markdown: string,
): ExportDocument {
  const duration = formatDistanceStrict(0, durationSec * 1000, {
    unit: durationSec < 60 ? 'second' : 'minute',
  });
  const isMessage = noteStyle === 'followup';
  const document = createDocument({
    title,
    subtitle: `${format(createdAt, 'EEEE, MMMM d, yyyy')} · ${duration}`,
    language,
    markdown: isMessage ? removeDraftHeading(markdown, styledNotes ?? '') : markdown,
  });
  return { ...document, isMessage };
}
