import { type BriefRequest, MAX_BRIEF_DOCUMENT_COUNT } from '@saidso/contracts/brief';
import {
  DOCUMENT_FORMATS,
  MAX_DOCUMENT_MEGABYTES,
  MIME_TYPE_BY_DOCUMENT_FORMAT,
} from '@saidso/contracts/extract';
import { BYTES_PER_MEGABYTE } from '@saidso/contracts/limits';

import type { Attachment, AttachmentLimits } from '../attachments/attachment';
import { type AttachmentImport, importAttachments } from '../attachments/import-attachments';
import { AppError, normalizeError } from '../errors/app-error';
import type { Services } from '../services';
import type { BriefDocument } from './brief';

export const BRIEF_DOCUMENT_LIMITS: AttachmentLimits = {
  maxCount: MAX_BRIEF_DOCUMENT_COUNT,
  maxMegabytes: MAX_DOCUMENT_MEGABYTES,
};

/** About 8,000 pages. It leaves room for JSON escapes within the relay's body limit. */
const MAX_TOTAL_TEXT_BYTES = 24 * BYTES_PER_MEGABYTE;

/** Caused by the file's content, so a retry would fail too. */
const DOCUMENT_ERROR_CODES = new Set([
  'damaged_document',
  'document_too_complex',
  'empty_document',
  'encrypted_document',
  'scanned_document',
  'unsupported_document',
  'unsupported_text_encoding',
]);

/** Prefers the extension, because pickers report many documents as `application/octet-stream`. */
function getMimeType({ name, mime }: Attachment): string {
  const format =
    DOCUMENT_FORMATS.find((extension) => name.toLowerCase().endsWith(`.${extension}`)) ??
    DOCUMENT_FORMATS.find((extension) => MIME_TYPE_BY_DOCUMENT_FORMAT[extension] === mime);
  if (!format) throw new AppError('unsupported_document', `mime is ${mime}`);
  return MIME_TYPE_BY_DOCUMENT_FORMAT[format];
}

async function extractText(
  { agent, files }: Services,
  attachment: Attachment,
  signal?: AbortSignal,
): Promise<string> {
  const mimeType = getMimeType(attachment);
  const source = await files.openFile(attachment.file);
  const bytes = await source.readRange(0, source.sizeBytes);
  return (await agent.extractText({ bytes, mimeType }, { signal })).text;
}

/**
 * Extracts each picked file at once, so that the form can name an unreadable one. If the relay is
 * unavailable, the file is kept and `loadDocumentTexts` extracts it later.
 */
export async function pickDocuments(
  services: Services,
  existingCount: number,
): Promise<AttachmentImport> {
  const mimeTypes = Object.values(MIME_TYPE_BY_DOCUMENT_FORMAT);
  const pickedFiles = await services.device.filePicker.pickFiles({ mimeTypes, multiple: true });
  const { attachments, rejections } = await importAttachments(
    services,
    pickedFiles,
    existingCount,
    BRIEF_DOCUMENT_LIMITS,
  );

  const documents: BriefDocument[] = [];
  let isRelayAvailable = true;
  for (const attachment of attachments) {
    try {
      const text = isRelayAvailable ? await extractText(services, attachment) : undefined;
      documents.push({ ...attachment, text });
    } catch (error) {
      if (DOCUMENT_ERROR_CODES.has(normalizeError(error).code)) {
        rejections.push({ fileName: attachment.name, error });
        await services.files.deleteFile(attachment.file);
      } else {
        isRelayAvailable = false;
        documents.push(attachment);
      }
    }
  }
  return { attachments: documents, rejections };
}

async function loadDocumentText(
  services: Services,
  document: Attachment,
  signal?: AbortSignal,
): Promise<string> {
  const storedText = await services.stores.briefs.getDocumentText(document.id);
  if (storedText !== null) return storedText;
  const text = await extractText(services, document, signal).catch((cause: unknown) => {
    const { code, message } = normalizeError(cause);
    if (!DOCUMENT_ERROR_CODES.has(code)) throw cause;
    throw new AppError(code, message, { cause, details: { fileName: document.name } });
  });
  await services.stores.briefs.saveDocumentText(document.id, text);
  return text;
}

/** An error that one file causes has its name in `details.fileName`. */
export async function loadDocumentTexts(
  services: Services,
  documents: Attachment[],
  signal?: AbortSignal,
): Promise<BriefRequest['documents']> {
  const texts: BriefRequest['documents'] = [];
  let byteCount = 0;
  for (const document of documents) {
    const text = await loadDocumentText(services, document, signal);
    byteCount += new TextEncoder().encode(text).length;
    if (byteCount > MAX_TOTAL_TEXT_BYTES) {
      const message = `The texts have at least ${byteCount} bytes; the limit is ${MAX_TOTAL_TEXT_BYTES}`;
      throw new AppError('too_much_text', message, { details: { fileName: document.name } });
    }
    texts.push({ name: document.name, text });
  }
  return texts;
}
