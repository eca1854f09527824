import { createRequire } from 'node:module';
import { dirname } from 'node:path';

import { PAGE_TERMINATOR } from '@saidso/contracts/extract';
import { extractTextItems, getDocumentProxy } from 'unpdf';

import { RelayError } from '../relay-error';
import { formatPdfPage } from './format-pdf-page';

/** unpdf omits Adobe's character maps, without which many Chinese and Japanese PDFs have no text. */
const PDFJS_DIRECTORY = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
const DOCUMENT_OPTIONS = { cMapUrl: `${PDFJS_DIRECTORY}/cmaps/`, cMapPacked: true };

function throwOpenError(error: unknown): never {
  if (!(error instanceof Error) || error.name !== 'PasswordException') throw error;
  throw new RelayError('encrypted_document', 'The PDF requires a password');
}

export async function parsePdf(file: Uint8Array): Promise<string> {
  // PDF.js rejects a `Buffer`.
  const document = await getDocumentProxy(new Uint8Array(file), DOCUMENT_OPTIONS).catch(
    throwOpenError,
  );
  const { items: pages } = await extractTextItems(document);
  const text = pages.map((items) => formatPdfPage(items) + PAGE_TERMINATOR).join('');
  if (!/\S/.test(text)) {
    throw new RelayError('scanned_document', `None of the ${pages.length} pages has a text layer`);
  }
  return text;
}
