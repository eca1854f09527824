import mammoth from 'mammoth';

import { RelayError } from '../relay-error';

/** A password turns the ZIP archive into a compound file that has a stream of this name. */
const ENCRYPTED_STREAM_NAME = Buffer.from('EncryptedPackage', 'utf16le');

const NOTE_LINK_PATTERN = /<a href="#(?:foot|end)note-[^>]*>[^<]*<\/a>/g;

/** Mammoth writes a fixed set of tags, and escapes only `&`, `<` and `>` in text. */
function convertHtmlToText(html: string): string {
  return html
    .replace(NOTE_LINK_PATTERN, '')
    .replace(/(?:<\/p>)?<\/t[dh]>(?!<\/tr>)/g, ' | ')
    .replace(/<\/(?:p|h\d|li|tr)>|<[ou]l>/g, '\n\n')
    .replaceAll('<br />', '\n')
    .replaceAll('<li>', '- ')
    .replace(/<[^>]*>/g, '')
    .replace(/\n{3,}/g, '\n\n')
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&')
    .trim();
}

/** Converts through HTML, because `extractRawText` omits footnotes and separates a row's cells. */
export async function parseDocx(file: Uint8Array): Promise<string> {
  const buffer = Buffer.from(file);
  if (buffer.includes(ENCRYPTED_STREAM_NAME)) {
    throw new RelayError('encrypted_document', 'The DOCX file requires a password');
  }
  const convertImage = mammoth.images.imgElement(async () => ({ src: '' }));
  const { value: html } = await mammoth.convertToHtml(
    { buffer },
    { convertImage, includeEmbeddedStyleMap: false },
  );
  return convertHtmlToText(html);
}
