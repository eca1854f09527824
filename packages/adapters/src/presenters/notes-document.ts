import type { Conversation } from '@saidso/core/conversations/conversation';
import { createDocument } from '@saidso/core/export/create-document';
import type { ExportDocument } from '@saidso/core/export/document';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

export function createNotesDocument(
  { title, createdAt, durationSec, language }: Conversation,
  markdown: string,
): ExportDocument {
  const duration = formatDistanceStrict(0, durationSec * 1000, {
    unit: durationSec < 60 ? 'second' : 'minute',
  });
  return createDocument({
    title,
    subtitle: `${format(createdAt, 'EEEE, MMMM d, yyyy')} · ${duration}`,
    language,
    markdown,
  });
}
