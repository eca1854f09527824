import { getBOMEncoding } from '@exodus/bytes/encoding-lite.js';

import { RelayError } from '../relay-error';

function decodeUnicode(file: Uint8Array): string | undefined {
  try {
    return new TextDecoder(getBOMEncoding(file) ?? 'utf-8', { fatal: true }).decode(file);
  } catch {
    return undefined;
  }
}

/** Decodes by the byte order mark, and otherwise as UTF-8. */
export function decodePlainText(file: Uint8Array): string {
  const text = decodeUnicode(file);
  // ASCII text in UTF-16 without a byte order mark is valid UTF-8, with null characters.
  if (text === undefined || text.includes('\0')) {
    throw new RelayError('unsupported_text_encoding', 'body is not UTF-8, or UTF-16 with a BOM');
  }
  return text.replace(/\r\n?/g, '\n').trimEnd();
}
