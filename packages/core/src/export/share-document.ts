import { MIME_TYPE_BY_DOCUMENT_FORMAT } from '@saidso/contracts/extract';

import type { Services } from '../services';
import type { ExportDocument } from './document';
import { renderHtmlFragment, renderPrintHtml } from './render-html';
import { renderMarkdown } from './render-markdown';
import { renderPlainText } from './render-plain-text';
import { shareBytes } from './share-bytes';

export const EXPORT_FORMATS = ['text', 'clipboard', 'pdf', 'docx', 'markdown'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export async function shareDocument(
  { device, docxEncoder }: Services,
  document: ExportDocument,
  format: ExportFormat,
): Promise<void> {
  const { title } = document;
  switch (format) {
    case 'text':
      return device.shareSheet.shareText({ title, text: renderPlainText(document) });
    case 'clipboard':
      return device.clipboard.copyHtml(renderHtmlFragment(document));
    case 'pdf':
      return shareBytes(device, {
        name: `${title}.pdf`,
        mimeType: MIME_TYPE_BY_DOCUMENT_FORMAT.pdf,
        bytes: await device.printer.printToPdf(renderPrintHtml(document)),
      });
    case 'docx':
      return shareBytes(device, {
        name: `${title}.docx`,
        mimeType: MIME_TYPE_BY_DOCUMENT_FORMAT.docx,
        bytes: await docxEncoder.encodeDocument(document),
      });
    case 'markdown':
      return shareBytes(device, {
        name: `${title}.md`,
        mimeType: 'text/markdown',
        bytes: new TextEncoder().encode(renderMarkdown(document)),
      });
  }
}
