import type { Services } from '../services';
import type { ExportDocument } from './document';
import { renderHtmlFragment } from './render-html';
import { renderPlainText } from './render-plain-text';

/** Requires `mailComposer.isAvailable()`. */
export function emailDocument(
  { device }: Services,
  document: ExportDocument,
  recipient: string,
): Promise<void> {
  return device.mailComposer.composeMail({
    recipient,
    subject: document.title,
    html: renderHtmlFragment(document),
    text: renderPlainText(document),
  });
}
